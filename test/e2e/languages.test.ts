import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { LANGUAGES, type Language } from "core/i18n/languages";
import {
  SMALL_VIEWPORT,
  type AppOptions
} from "test/support/screens/app-launcher";
import { getScreen } from "test/support/screens/catalog";
import { returnToGroups } from "test/support/screens/steps";
import { setUpBrowser } from "./support/fixture";
import { findTextDefects } from "./support/text-defects";

const { withApp } = setUpBrowser();

/**
 * The screens of one list share a launch, which is the slowest step. Only the
 * last one may have unsaved edits, or a drawer without a Close button.
 */
const MAIN_SCREEN_NAMES = [
  ["onboarding"],
  ["templates-locked", "progress-summary", "upgrade-groups"],
  [
    "groups-unfinished",
    "group-detail-unavailable",
    "assign-expanded",
    "compose-all-recipients",
    "progress-one-by-one",
    "history",
    "template-editor",
    "settings",
    "faq",
    "report",
    "compose-batches"
  ]
];

async function findDefectsOnScreens(locale: Language, screenNames: string[]) {
  const screens = screenNames.map(getScreen);
  const options: AppOptions = {
    ...screens[0]?.launchOptions,
    locale,
    viewport: SMALL_VIEWPORT
  };
  const defects: string[] = [];
  await withApp(options, async (app) => {
    for (const screen of screens) {
      if (screen !== screens[0]) await returnToGroups(app);
      await screen.open(app);
      for (const defect of await findTextDefects(app)) {
        defects.push(`${screen.name}: ${defect}`);
      }
    }
  });
  return defects;
}

describe("the main screens at 320 wide", { concurrency: 2 }, () => {
  for (const language of LANGUAGES) {
    test(`${language}: all text is translated and fits`, async () => {
      const defects: string[] = [];
      for (const screenNames of MAIN_SCREEN_NAMES) {
        defects.push(...(await findDefectsOnScreens(language, screenNames)));
      }
      assert.deepEqual(defects, []);
    });
  }
});
