import type { AppDriver } from "../app-driver";
import { setDevOption } from "../dev-controls";
import { defineScreens } from "../screen";
import {
  completeOnboarding,
  openGroup,
  setDatabaseFault,
  submitGroupName,
  waitForDrawerClosed
} from "../steps";

async function openGroupMenu(app: AppDriver) {
  await openGroup(app, "Family");
  await app.tapButton("groupDetail.options");
  await app.waitForText("groupDetail.delete");
}

export const GROUP_SCREENS = [
  ...defineScreens(
    { scenario: "first-run" },
    {
      onboarding: (app) => app.waitForHeading("onboarding.title"),
      async "groups-loading"(app) {
        await setDevOption(app, "Contacts", "Reads wait", true);
        await completeOnboarding(app);
        await app.getControl("progressbar", "common.loading").waitFor();
      },
      async "groups-skipped"(app) {
        await completeOnboarding(app);
        await app.waitForText("import.skipped", { count: 2, max: 3 });
      }
    }
  ),
  ...defineScreens(
    { scenario: "first-run", platform: "ios" },
    {
      async "groups-empty"(app) {
        await completeOnboarding(app);
        await app.waitForText("import.action");
      },
      async "groups-limited"(app) {
        await completeOnboarding(app, "Limited");
        await app.waitForText("contacts.limited");
        await app.waitForHeading("groups.emptyTitle");
      }
    }
  ),
  ...defineScreens(
    { scenario: "denied" },
    { "groups-denied": (app) => app.waitForText("contacts.denied") }
  ),
  ...defineScreens(
    { scenario: "free" },
    {
      async "groups-read-failure"(app) {
        await setDevOption(app, "Contacts", "Reads fail", true);
        await app.waitForText("contacts.readFailed");
      }
    }
  ),
  ...defineScreens(
    { scenario: "premium" },
    {
      async groups(app) {
        await app.tapButton("common.dismiss");
        await app.tapButton("progress.skipRest");
        await waitForDrawerClosed(app);
        await app.root.getByRole("alert").waitFor({ state: "detached" });
      },
      "groups-unfinished": (app) => app.waitForText("progress.resume"),
      async "groups-unfinished-menu"(app) {
        await app.tapButton("common.dismiss");
        await app.waitForText("progress.skipRest");
      },
      async "groups-no-match"(app) {
        await app.fillSearch("Orchestra");
        await app.waitForHeading("common.noMatchTitle");
      },
      async "group-name"(app) {
        await app.tapButton("groups.newTitle");
        await app.waitForHeading("groups.newTitle");
      },
      async "group-name-error"(app) {
        await submitGroupName(app, "family");
        await app.waitForText("groups.nameDuplicate");
      },
      async "group-name-save-failure"(app) {
        await setDatabaseFault(app, "write");
        await submitGroupName(app, "Neighbors");
        await app.waitForText("errors.save");
      },
      async "group-detail"(app) {
        await openGroup(app, "Family");
        await app.getRow("Ana Silva").waitFor();
      },
      async "group-detail-unavailable"(app) {
        await openGroup(app, "Soccer parents");
        await app.waitForText("groupDetail.cleanUp");
      },
      async "group-detail-empty"(app) {
        await submitGroupName(app, "Neighbors");
        await app.tapButton("common.done");
        await openGroup(app, "Neighbors");
        await app.waitForHeading("groupDetail.emptyTitle");
      },
      "group-detail-menu": openGroupMenu,
      async "group-detail-member-menu"(app) {
        await openGroup(app, "Soccer parents");
        await app.tapRow("Ana Silva");
        await app.waitForText("groupDetail.removeContact");
      },
      async "group-detail-delete"(app) {
        await openGroupMenu(app);
        await app.tapButton("groupDetail.delete");
        await app.waitForText("groupDetail.deleteDescription");
      },
      async "group-detail-swipe"(app) {
        await openGroup(app, "Family");
        await app.dragRow(app.getRow("Carlos Silva"), 112);
      },
      async "group-detail-undo"(app) {
        await openGroup(app, "Family");
        await app.swipeRow(app.getRow("Carlos Silva"));
        await app.waitForText("common.undo");
      }
    }
  )
];
