import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { createFakeReportServer } from "../../dev/report-server/fake-report-server";
import { createReportsClient } from "../../src/shared/api/reports/reports-client";
import { createFixture } from "./support/fixture";
import { createReport } from "./support/reports";

async function startRealServer() {
  const { database, startServer, dispose } = await createFixture();
  return {
    url: await startServer(),
    listReports: () => database.query("select id from reports"),
    startFailing: database.startOutage,
    stop: dispose
  };
}

async function startFakeServer() {
  const app = createFakeReportServer();
  return {
    url: await app.listen({ host: "127.0.0.1", port: 0 }),
    listReports: async () => (await app.inject("/reports")).json(),
    startFailing: () =>
      app.inject({ method: "PUT", url: "/mode", body: { mode: "fail" } }),
    stop: () => app.close()
  };
}

for (const [name, startServer] of [
  ["real", startRealServer],
  ["fake", startFakeServer]
]) {
  describe(`the app's client against the ${name} server`, () => {
    let server;

    before(async () => (server = await startServer()));
    after(() => server?.stop());

    function submitReport(report) {
      return createReportsClient(server.url).submit(report);
    }

    test("a valid report is accepted", async () => {
      const report = createReport({ replyEmail: "dana@tutti.test" });

      assert.equal(await submitReport(report), "accepted");
    });

    test("a repeated report is accepted and recorded once", async () => {
      const report = createReport();
      await submitReport(report);

      assert.equal(await submitReport(report), "accepted");
      const reports = await server.listReports();
      assert.equal(reports.filter(({ id }) => id === report.id).length, 1);
    });

    test("an invalid report is rejected", async () => {
      const report = createReport({ description: "Short" });

      assert.equal(await submitReport(report), "rejected");
    });

    test("an oversized body is rejected", async () => {
      const report = { ...createReport(), padding: "a".repeat(33_000) };

      assert.equal(await submitReport(report), "rejected");
    });

    test("a failing server is unavailable", async (context) => {
      const failingServer = await startServer();
      context.after(failingServer.stop);
      await failingServer.startFailing();

      const client = createReportsClient(failingServer.url);

      assert.equal(await client.submit(createReport()), "unavailable");
    });
  });
}
