import assert from "node:assert/strict";
import { test } from "node:test";
import type { AppDriver } from "test/support/screens/app-driver";
import { waitForStableLayout } from "test/support/screens/stable-layout";
import { openAssignContacts } from "test/support/screens/steps";
import { setUpBrowser } from "./support/fixture";

const { withApp } = setUpBrowser();

/** About ten rows fit on the screen. */
const MAX_RENDERED_ROW_COUNT = 60;

async function openAddressBook(app: AppDriver) {
  await openAssignContacts(app, "Volunteers");
  await app.waitForText("counts.contacts", { count: 10_000 });
  await app.getRow("(650)", "checkbox").first().waitFor();
}

async function assertFewRowsRendered(app: AppDriver) {
  await waitForStableLayout(app.page);
  const rowCount = await app.root.locator("[role=checkbox]").count();
  assert.ok(
    rowCount > 0 && rowCount <= MAX_RENDERED_ROW_COUNT,
    `rowCount is ${rowCount}, expected 1 to ${MAX_RENDERED_ROW_COUNT}`
  );
}

test("Assign Contacts scrolls through 10,000 contacts with few rows", () =>
  withApp({ scenario: "large" }, async (app) => {
    await openAddressBook(app);
    await assertFewRowsRendered(app);

    await app.root.getByRole("checkbox").first().hover();
    await app.page.mouse.wheel(0, 10_000_000);
    await app.getRow("王小明", "checkbox").waitFor();
    await assertFewRowsRendered(app);
  }));

test("a search with hundreds of matches renders few rows", () =>
  withApp({ scenario: "large" }, async (app) => {
    await openAddressBook(app);
    await app.fillSearch("zoe");
    await app.getRow("Zoë", "checkbox").first().waitFor();
    await assertFewRowsRendered(app);

    const rows = await app.root.getByRole("checkbox").allInnerTexts();
    assert.deepEqual(
      rows.filter((row) => !row.includes("Zoë")),
      []
    );
  }));
