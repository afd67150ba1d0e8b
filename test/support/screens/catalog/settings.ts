import type { AppDriver } from "../app-driver";
import { setDevOption } from "../dev-controls";
import { defineScreens } from "../screen";
import { completeOnboarding, openSetting, setDatabaseFault } from "../steps";

async function openSettings(app: AppDriver) {
  await app.tapButton("settings.title");
  await app.waitForHeading("settings.title");
}

async function writeReportOffline(app: AppDriver) {
  await setDevOption(app, "Device", "Online", false);
  await openSetting(app, "report.title");
  await app.fillField(
    "report.bugLabel",
    "My choir group opens with only the first person filled in."
  );
  await app.waitForText("report.offline");
}

export const SETTINGS_SCREENS = [
  ...defineScreens(
    { scenario: "premium" },
    {
      settings: openSettings,
      async "settings-contact-order"(app) {
        await openSetting(app, "settings.contactOrder");
        await app.waitForText("settings.lastName");
      },
      async language(app) {
        await openSetting(app, "settings.language");
        await app.waitForText("settings.deviceLanguage");
      },
      async "import-nothing-added"(app) {
        await openSetting(app, "settings.reimport");
        await app.waitForHeading("import.nothingTitle");
      },
      async faq(app) {
        await openSetting(app, "faq.title");
        await app.waitForText("faq.topics.visibility.answer");
      },
      async report(app) {
        await openSetting(app, "report.title");
        await app.waitForText("report.sent");
      },
      "report-offline": writeReportOffline,
      async "report-errors"(app) {
        await openSetting(app, "report.title");
        await app.fillField("report.bugLabel", "Help");
        await app.fillField("report.emailLabel", "ana@example");
        await app.tapButton("report.submit");
        await app.waitForText("report.emailInvalid");
      },
      async "report-list"(app) {
        await writeReportOffline(app);
        await app.tapButton("report.submit");
        await app.waitForText("report.queued");
        await app.waitForText("report.submittedOffline");
        await app.root.getByRole("status").waitFor({ state: "detached" });
        await app.getText("report.failed").scrollIntoViewIfNeeded();
      }
    }
  ),
  ...defineScreens(
    { scenario: "first-run", platform: "ios" },
    {
      async "import-summary"(app) {
        await completeOnboarding(app);
        await app.tapButton("import.action");
        await app.waitForHeading("import.doneTitle");
      }
    }
  ),
  ...defineScreens(
    { scenario: "free" },
    {
      "settings-free": openSettings,
      async "recovery-database"(app) {
        await setDatabaseFault(app, "open");
        await app.restart();
        await app.waitForHeading("errors.databaseTitle");
      },
      async "recovery-newer-version"(app) {
        await setDatabaseFault(app, "newer schema");
        await app.restart();
        await app.waitForHeading("errors.tooNewTitle");
      }
    }
  )
];
