import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { createFixture } from "./support/fixture";
import { createReport, postReport } from "./support/reports";
import { waitUntil } from "./support/wait-until";

let fixture;
let server;

before(async () => {
  fixture = await createFixture();
  server = await fixture.startServerProcess();
});
after(() => fixture?.dispose());

/** Retries as the app does; a pooled connection may still be a closed one. */
function postUntilAccepted(report) {
  return waitUntil(
    async () => (await postReport(server.url, report)).status === 200
  );
}

/** Waits for the job runner to log a failure after this call. */
function waitForRunnerFailure() {
  const offset = server.getOutput().length;
  return waitUntil(() => server.getOutput().includes("runner failed", offset));
}

test("stores no report when its job cannot be added", async (context) => {
  const { query } = fixture.database;
  const report = createReport();
  await query("alter function graphile_worker.add_jobs rename to disabled");
  context.after(() =>
    query("alter function graphile_worker.disabled rename to add_jobs")
  );

  const { status } = await postReport(server.url, report);

  assert.equal(status, 503);
  assert.deepEqual(
    await query("select id from reports where id = $1", [report.id]),
    []
  );
});

test("answers 503 when the insert times out", async (context) => {
  context.after(await fixture.database.lockReportsTable());

  const { status } = await postReport(server.url, createReport());

  assert.equal(status, 503);
});

test("answers 503 during an outage", async (context) => {
  await fixture.database.startOutage();
  context.after(fixture.database.endOutage);

  const { status } = await postReport(server.url, createReport());

  assert.equal(status, 503);
});

test("accepts and forwards reports after an outage", async () => {
  const report = createReport();
  await postUntilAccepted(createReport());
  await fixture.waitForMails(report.id);
  await fixture.database.startOutage();
  await waitForRunnerFailure();
  await fixture.database.endOutage();

  await postUntilAccepted(report);

  assert.equal((await fixture.waitForMails(report.id)).length, 1);
});

test("forwards a report whose job lost its connection", async () => {
  const report = createReport();
  const hold = fixture.relay.holdNextMail();
  await postUntilAccepted(report);
  const heldMail = await hold;

  await fixture.database.startOutage();
  heldMail.refuse();
  await waitForRunnerFailure();
  await fixture.database.endOutage();

  assert.equal((await fixture.waitForMails(report.id)).length, 1);
});
