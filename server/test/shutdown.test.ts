import assert from "node:assert/strict";
import { test } from "node:test";
import { createTestFixture } from "./support/fixture";
import { createReport, postReport } from "./support/reports";
import { waitUntil } from "./support/wait-until";

async function startShutdown(server) {
  server.kill("SIGTERM");
  await waitUntil(() => server.getOutput().includes("Server stopping"));
}

test("forwards a report after a SIGKILL that follows the 200", async (context) => {
  const fixture = await createTestFixture(context);
  const server = await fixture.startServerProcess();
  const report = createReport();
  const hold = fixture.relay.holdNextMail();
  await postReport(server.url, report);
  await hold;

  await server.kill("SIGKILL");
  await fixture.startServer();

  assert.equal((await fixture.waitForMails(report.id)).length, 1);
});

test("SIGTERM finishes a request in progress", async (context) => {
  const { database, startServerProcess } = await createTestFixture(context);
  const server = await startServerProcess();
  const unlockTable = await database.lockReportsTable();
  const response = postReport(server.url, createReport());
  await waitUntil(database.countLockWaiters);

  await startShutdown(server);
  await unlockTable();

  assert.equal((await response).status, 200);
  assert.equal(await server.exitCode, 0);
});

test("SIGTERM finishes a mail in progress", async (context) => {
  const fixture = await createTestFixture(context);
  const server = await fixture.startServerProcess();
  const hold = fixture.relay.holdNextMail();
  await postReport(server.url, createReport());
  const heldMail = await hold;

  await startShutdown(server);
  heldMail.accept();

  assert.equal(await server.exitCode, 0);
  const [report] = await fixture.database.query("select * from reports");
  assert.ok(report.forwarded_at instanceof Date);
});

test("SIGTERM stops the server during a database outage", async (context) => {
  const fixture = await createTestFixture(context);
  const server = await fixture.startServerProcess();
  await fixture.database.startOutage();

  assert.equal(await server.kill("SIGTERM"), 0);
});
