import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGE_NAMES } from "core/i18n/languages";
import { AppDriver, getBoundingBox } from "test/support/screens/app-driver";
import { openSetting } from "test/support/screens/steps";
import { setUpBrowser } from "./support/fixture";

const { withApp } = setUpBrowser();

/** Returns the driver for the reloaded app. */
async function chooseHebrew(app: AppDriver) {
  await openSetting(app, "settings.language");
  await app.tapRow(LANGUAGE_NAMES.he, "radio");
  const hebrewApp = new AppDriver(app.page, "he");
  await hebrewApp.waitForHeading("groups.title");
  return hebrewApp;
}

/** On Groups, the New group button is at the start and Settings at the end. */
async function getLayoutDirection(app: AppDriver) {
  const start = await getBoundingBox(
    app.getControl("button", "groups.newTitle")
  );
  const end = await getBoundingBox(app.getControl("button", "settings.title"));
  return start.x < end.x ? "ltr" : "rtl";
}

test("choosing Hebrew reloads once into a mirrored layout", () =>
  withApp({ scenario: "free" }, async (app) => {
    assert.equal(await getLayoutDirection(app), "ltr");
    let loadCount = 0;
    app.page.on("domcontentloaded", () => (loadCount += 1));

    const hebrewApp = await chooseHebrew(app);
    assert.equal(await getLayoutDirection(hebrewApp), "rtl");

    // A second reload would happen before the app can be used.
    await openSetting(hebrewApp, "faq.title");
    await hebrewApp.waitForHeading("faq.title");
    assert.equal(loadCount, 1);
  }));

test("Hebrew and its layout persist after a restart", () =>
  withApp({ scenario: "free" }, async (app) => {
    const hebrewApp = await chooseHebrew(app);
    await hebrewApp.restart();

    assert.equal(await getLayoutDirection(hebrewApp), "rtl");
    const title = await hebrewApp.root.getByRole("heading").innerText();
    assert.equal(title, "קבוצות");
  }));
