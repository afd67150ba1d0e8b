import assert from "node:assert/strict";
import { test } from "node:test";
import { closeComposer, readComposer } from "test/support/screens/dev-controls";
import {
  completeOnboarding,
  openCompose,
  submitGroupName
} from "test/support/screens/steps";
import { setUpBrowser } from "./support/fixture";

const { withApp } = setUpBrowser();

test("allowing contacts shows the phone's groups with their counts", () =>
  withApp({}, async (app) => {
    await completeOnboarding(app);
    await app.getRow("Family").waitFor();

    const labels = await app.root
      .getByRole("button", { name: /\d+ contacts$/ })
      .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
    assert.deepEqual(labels.sort(), [
      "Book club, 7 contacts",
      "Choir, 32 contacts",
      "Family, 6 contacts",
      "Night shift, 11 contacts",
      "Soccer parents, 17 contacts"
    ]);
  }));

test("a new user creates a group and texts two numbers of one contact", () =>
  withApp({}, async (app) => {
    await completeOnboarding(app);
    await app.getRow("Family").waitFor();

    await submitGroupName(app, "Neighbors");
    await app.tapButton("contacts.showNumbers", { name: "Ana Silva" });
    await app.tapRow("0132", "checkbox");
    await app.tapRow("0177", "checkbox");
    await app.tapButton("common.done");

    await openCompose(app, "Neighbors");
    await app.fillField("compose.messageLabel", "Barbecue at 6 on Saturday!");
    await app.tapButton("compose.send", { count: 2 });

    const { phoneNumbers, body } = await readComposer(app);
    assert.deepEqual(phoneNumbers.sort(), ["+14155550132", "+14155550177"]);
    assert.equal(body, "Barbecue at 6 on Saturday!");

    await closeComposer(app, "Send");
    await app.waitForHeading("groups.title");
  }));
