import type { AppDriver } from "../app-driver";
import { setDevOption } from "../dev-controls";
import { defineScreens } from "../screen";
import { openCompose, openTemplates } from "../steps";

const PRICE = { price: "$4.99" };

/** Expects a free plan that has no group left. */
async function openUpgrade(app: AppDriver) {
  await app.tapButton("groups.newTitle");
  await app.waitForText("premium.buy", PRICE);
}

async function tapUpgrade(app: AppDriver) {
  await app.tapButton("common.upgrade");
  await app.waitForText("premium.buy", PRICE);
}

async function buyPremium(app: AppDriver, outcome: string) {
  await setDevOption(app, "Store", "Outcome of Buy", outcome);
  await openUpgrade(app);
  await app.tapButton("premium.buy", PRICE);
}

export const UPGRADE_SCREENS = defineScreens(
  { scenario: "free" },
  {
    "upgrade-groups": openUpgrade,
    async "upgrade-recipients"(app) {
      await openCompose(app, "Family");
      await tapUpgrade(app);
    },
    async "upgrade-templates"(app) {
      await openTemplates(app);
      await tapUpgrade(app);
    },
    async "upgrade-general"(app) {
      await app.tapButton("settings.title");
      await tapUpgrade(app);
    },
    async "upgrade-loading"(app) {
      await setDevOption(app, "Store", "Requests wait", true);
      await app.tapButton("groups.newTitle");
      await app.waitForText("premium.loadingPrice");
    },
    async "upgrade-unreachable"(app) {
      await setDevOption(app, "Store", "Store is reachable", false);
      await app.tapButton("groups.newTitle");
      await app.waitForText("premium.unreachable");
    },
    async "upgrade-purchasing"(app) {
      await openUpgrade(app);
      await setDevOption(app, "Store", "Requests wait", true);
      await app.tapButton("premium.buy", PRICE);
      await app.root.locator("[aria-busy=true]").waitFor();
    },
    async "upgrade-pending"(app) {
      await buyPremium(app, "pending");
      await app.waitForText("premium.pending");
    },
    async "upgrade-refused"(app) {
      await buyPremium(app, "failure");
      await app.waitForText("premium.buyFailed");
    },
    async "upgrade-nothing-to-restore"(app) {
      await openUpgrade(app);
      await app.tapButton("premium.restore");
      await app.waitForText("premium.nothingToRestore");
    },
    async "upgrade-restore-failure"(app) {
      await openUpgrade(app);
      await setDevOption(app, "Store", "Store is reachable", false);
      await app.tapButton("premium.restore");
      await app.waitForText("premium.restoreFailed");
    },
    async "upgrade-success"(app) {
      await buyPremium(app, "success");
      await app.waitForHeading("premium.successTitle");
    }
  }
);
