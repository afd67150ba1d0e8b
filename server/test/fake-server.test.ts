import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { createFakeReportServer } from "../../dev/report-server/fake-report-server";
import { createReport, postReport } from "./support/reports";

const DELAY_MS = 200;

let app;
let url;

beforeEach(async () => {
  app = createFakeReportServer({ delayMs: DELAY_MS });
  url = await app.listen({ host: "127.0.0.1", port: 0 });
});
afterEach(() => app.close());

function setMode(mode) {
  return fetch(`${url}/mode`, {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ mode })
  });
}

async function getJson(path) {
  return (await fetch(url + path)).json();
}

test("lists recorded reports", async () => {
  const report = createReport();

  await postReport(url, report);

  assert.deepEqual(await getJson("/reports"), [report]);
});

test("refuses an unknown mode and stays in accept", async () => {
  assert.equal((await setMode("unknown")).status, 400);
  assert.deepEqual(await getJson("/mode"), { mode: "accept" });
});

for (const [mode, status] of [
  ["refuse", 400],
  ["fail", 503]
]) {
  test(`${mode} answers ${status} and records nothing`, async () => {
    await setMode(mode);

    assert.equal((await postReport(url, createReport())).status, status);
    assert.deepEqual(await getJson("/reports"), []);
  });
}

test("delay answers 200 after delayMs", async () => {
  await setMode("delay");
  const startTime = performance.now();

  const { status } = await postReport(url, createReport());

  assert.equal(status, 200);
  assert.ok(performance.now() - startTime > DELAY_MS * 0.9);
});

test("offline closes a report's connection but serves the control API", async () => {
  await setMode("offline");

  await assert.rejects(postReport(url, createReport()), /fetch failed/);
  assert.deepEqual(await getJson("/mode"), { mode: "offline" });
});

test("allows the browser preview's preflight for PUT", async () => {
  const { headers } = await fetch(`${url}/mode`, {
    method: "OPTIONS",
    headers: {
      Origin: "http://localhost:8081",
      "Access-Control-Request-Method": "PUT"
    }
  });

  assert.equal(headers.get("Access-Control-Allow-Origin"), "*");
  assert.match(headers.get("Access-Control-Allow-Methods"), /PUT/);
});
