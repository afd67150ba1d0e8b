import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { createFixture } from "./support/fixture";
import { createReport, postReport } from "./support/reports";

let fixture;

before(async () => (fixture = await createFixture()));
after(() => fixture?.dispose());

async function getStatusesForAddresses(url, addresses) {
  const statuses = [];
  for (const address of addresses) {
    const headers = { "X-Forwarded-For": address };
    statuses.push((await postReport(url, createReport(), headers)).status);
  }
  return statuses;
}

test("answers 429 with Retry-After beyond RATE_LIMIT_MAX", async () => {
  const url = await fixture.startServer({ RATE_LIMIT_MAX: "1" });
  await postReport(url, createReport());

  const { status, headers } = await postReport(url, createReport());

  assert.equal(status, 429);
  assert.ok(Number(headers.get("Retry-After")) > 0);
});

test("ignores X-Forwarded-For without TRUST_PROXY", async () => {
  const url = await fixture.startServer({ RATE_LIMIT_MAX: "1" });

  const statuses = await getStatusesForAddresses(url, [
    "192.0.2.1",
    "192.0.2.2"
  ]);

  assert.deepEqual(statuses, [200, 429]);
});

test("limits each forwarded address separately with TRUST_PROXY", async () => {
  const url = await fixture.startServer({
    RATE_LIMIT_MAX: "1",
    TRUST_PROXY: "loopback"
  });

  const statuses = await getStatusesForAddresses(url, [
    "192.0.2.1",
    "192.0.2.2",
    "192.0.2.1"
  ]);

  assert.deepEqual(statuses, [200, 200, 429]);
});
