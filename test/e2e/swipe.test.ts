import assert from "node:assert/strict";
import { test } from "node:test";
import { waitForStableLayout } from "test/support/screens/stable-layout";
import { openGroup } from "test/support/screens/steps";
import { setUpBrowser } from "./support/fixture";

const { withApp } = setUpBrowser();

const SWIPE_DIRECTIONS = [
  { locale: "en", direction: "left" },
  { locale: "he", direction: "right" }
] as const;

for (const { locale, direction } of SWIPE_DIRECTIONS) {
  const options = { scenario: "free", locale } as const;

  test(`${locale}: a swipe to the ${direction} removes only that member`, () =>
    withApp(options, async (app) => {
      await openGroup(app, "Carpool");
      await app.swipeRow(app.getRow("Daniel Kim"));
      await app.waitForText("groupDetail.removed", { name: "Daniel Kim" });
      await waitForStableLayout(app.page);

      assert.equal(await app.root.getByRole("dialog").count(), 0);
      assert.equal(await app.getRow("Daniel Kim").count(), 0);
      assert.equal(await app.getRow(app.t("phoneLabels.mobile")).count(), 2);
    }));

  test(`${locale}: Undo restores a swiped member`, () =>
    withApp(options, async (app) => {
      const row = app.getRow("Daniel Kim");
      await openGroup(app, "Carpool");
      const initialBox = await row.boundingBox();
      await app.swipeRow(row);
      await app.tapButton("common.undo");
      await row.waitFor();
      await waitForStableLayout(app.page);

      assert.deepEqual(await row.boundingBox(), initialBox);
    }));
}
