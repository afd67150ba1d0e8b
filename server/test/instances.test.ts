import assert from "node:assert/strict";
import { test } from "node:test";
import { createTestFixture } from "./support/fixture";
import { createReport, postReport } from "./support/reports";
import { waitUntil } from "./support/wait-until";

test("two instances migrate an empty database together", async (context) => {
  const { database, startServer } = await createTestFixture(context);

  await Promise.all([startServer(), startServer()]);

  assert.deepEqual(await database.query("select name from migrations"), [
    { name: "0001_create-reports" }
  ]);
});

test("two instances send one mail for each report that both receive", async (context) => {
  const fixture = await createTestFixture(context);
  const [first, second] = await Promise.all([
    fixture.startServerProcess(),
    fixture.startServerProcess()
  ]);
  const reports = Array.from({ length: 20 }, () => createReport());

  const responses = await Promise.all([
    ...reports.map((report) => postReport(first.url, report)),
    ...reports.toReversed().map((report) => postReport(second.url, report))
  ]);

  assert.ok(responses.every(({ status }) => status === 200));
  for (const { id } of reports) {
    assert.equal((await fixture.waitForMails(id)).length, 1);
  }
});

test("a starting instance does not repeat a mail in progress", async (context) => {
  const { database, relay, startServer } = await createTestFixture(context);
  const url = await startServer();
  const hold = relay.holdNextMail();
  await postReport(url, createReport());
  const heldMail = await hold;

  await startServer();
  await waitUntil(database.countLockWaiters);
  heldMail.accept();

  await waitUntil(async () => (await database.countMailJobs()) === 0);
  assert.equal(relay.mails.length, 1);
});

test("an instance takes over the stale job of a killed one", async (context) => {
  const fixture = await createTestFixture(context);
  const { database } = fixture;
  // A forwarded report shows that the release of locks at start-up is over.
  await postReport(await fixture.startServer(), createReport());
  await waitUntil(async () => (await database.countMailJobs()) === 0);
  const report = createReport();
  // The state that a killed instance leaves, committed before a worker sees it.
  await database.query(`
    insert into reports (id, category, description, app_version, platform, locale)
    values ('${report.id}', 'bug', 'Left by a killed instance', '1', 'iOS', 'en');
    select graphile_worker.add_job('forward_report', '{"reportId":"${report.id}"}');
    update graphile_worker._private_jobs
    set locked_by = 'killed', locked_at = now() - interval '3 minutes'`);

  await database.query("select graphile_worker.add_job('release_stale_locks')");

  assert.equal((await fixture.waitForMails(report.id)).length, 1);
});
