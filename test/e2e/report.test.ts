import assert from "node:assert/strict";
import { test } from "node:test";
import type { ReportPayload } from "core/services/reports-client";
import type { AppDriver } from "test/support/screens/app-driver";
import { setDevOption } from "test/support/screens/dev-controls";
import { openSetting } from "test/support/screens/steps";
import { setUpBrowser } from "./support/fixture";

const { withApp, getReportsUrl } = setUpBrowser();

async function submitIdea(app: AppDriver, description: string) {
  await openSetting(app, "report.title");
  await app.tap(app.getControl("radio", "report.idea"));
  await app.fillField("report.ideaLabel", description);
  await app.fillField("report.emailLabel", "ana@example.com");
  await app.tapButton("report.submit");
}

async function fetchReports(description: string) {
  const response = await fetch(`${getReportsUrl()}/reports`);
  const reports: ReportPayload[] = await response.json();
  return reports.filter((report) => report.description === description);
}

test("a submitted report reaches the server", () =>
  withApp({ scenario: "free" }, async (app) => {
    const description = "Let me pin a group to the top.";
    await submitIdea(app, description);
    await app.waitForText("report.sent");

    const reports = await fetchReports(description);
    assert.deepEqual(
      reports.map(({ category, replyEmail, locale }) => ({
        category,
        replyEmail,
        locale
      })),
      [{ category: "idea", replyEmail: "ana@example.com", locale: "en" }]
    );
  }));

test("a report submitted offline reaches the server after a reconnect", () =>
  withApp({ scenario: "free" }, async (app) => {
    const description = "Let me schedule a text.";
    await setDevOption(app, "Device", "Online", false);
    await submitIdea(app, description);
    await app.waitForText("report.queued");
    assert.deepEqual(await fetchReports(description), []);

    await setDevOption(app, "Device", "Online", true);
    await app.waitForText("report.sent");
    assert.equal((await fetchReports(description)).length, 1);
  }));
