import { screen, within } from "@testing-library/react-native";
import { createSend } from "store/sends/thunks";
import {
  BODY,
  openCompose,
  SEND_BUTTON,
  sendOneByOne,
  sendTogether,
  SENT_STATUS
} from "test/support/app/flows";
import { openApp } from "test/support/app/launch";
import {
  enterText,
  getButton,
  getButtonLabels,
  getField,
  getHeading,
  getText,
  getTexts,
  pressButton,
  queryText,
  runAccessibilityAction,
  scrollList,
  swipeRow
} from "test/support/app/user";
import { createDraft, sendAllBatches } from "test/support/store/actions";
import { ANA, BEN, createRecipients } from "test/support/store/contacts";
import { advanceTime, DAY_MS, type TestApp } from "test/support/store/test-app";

/** Sends `BODY` to Ben alone, from the group of Ana and Ben. */
async function sendToBen() {
  const services = await openCompose([ANA, BEN], { sms: { action: "send" } });
  await pressButton("Remove Ana Silva");
  await sendTogether();
  return services;
}

/** Stores the sends "Text 1" to "Text <sendCount>", `intervalMs` apart. */
function seedSends(sendCount: number, intervalMs: number) {
  return async (app: TestApp) => {
    app.services.sms.setState({ action: "send" });
    for (let index = 1; index <= sendCount; index++) {
      await advanceTime(intervalMs);
      const draft = createDraft({
        body: `Text ${index}`,
        recipients: createRecipients(ANA)
      });
      const { record } = await app.dispatch(createSend(draft));
      await sendAllBatches(app, record.id);
    }
  };
}

function openWithSends(sendCount: number, intervalMs = 1000) {
  return openApp({
    contacts: { contacts: [ANA] },
    seed: seedSends(sendCount, intervalMs)
  });
}

test("an empty History leads to Groups", async () => {
  await openApp();
  await pressButton("History");
  expect(getHeading("Nothing sent yet")).toBeOnTheScreen();

  await pressButton("Choose a group");
  expect(getHeading("Groups")).toBeOnTheScreen();
});

test("an entry shows the group, the status, the time and the recipient count", async () => {
  await sendToBen();
  await pressButton("History");
  const entry = within(getButton(BODY));
  expect(entry.getByText("Team")).toBeOnTheScreen();
  expect(entry.getByText(SENT_STATUS)).toBeOnTheScreen();
  expect(entry.getByText(/^\d+:\d\d [AP]M · 1 recipient$/)).toBeOnTheScreen();
});

test("entries are listed by day, newest first", async () => {
  await openWithSends(2, DAY_MS);
  await pressButton("History");
  expect(getTexts(/^(TODAY|YESTERDAY|Text \d)$/)).toEqual([
    "TODAY",
    "Text 2",
    "YESTERDAY",
    "Text 1"
  ]);
});

describe("an entry reopens Compose with its recipients and text", () => {
  async function expectEntryToReopen(groupName: string) {
    await pressButton("History", BODY);
    expect(getText(groupName)).toBeOnTheScreen();
    expect(getButtonLabels(/^Remove /)).toEqual(["Remove Ben Okafor"]);
    expect(getField("Message")).toHaveDisplayValue(BODY);
  }

  test("after the group is renamed", async () => {
    await sendToBen();
    await pressButton("Team", "Rename");
    await enterText("Group name", "Crew");
    await pressButton("Save", "Back");
    await expectEntryToReopen("Crew");
  });

  test("after the group is deleted", async () => {
    await sendToBen();
    await pressButton("Team", "Group options", "Delete group", "Delete");
    await expectEntryToReopen("Team");
  });
});

test("an entry that is sent again appears a second time", async () => {
  await sendToBen();
  await pressButton("History", BODY, SEND_BUTTON);
  expect(getTexts(/^Practice/)).toEqual([BODY, BODY]);
});

test("Details shows each person's status in a send of several batches", async () => {
  await openCompose([ANA, BEN], { sms: { action: "send" } });
  await sendOneByOne();
  await pressButton("Skip", "Send to Ben", "Done", "History");
  expect(getText("1 of 2")).toBeOnTheScreen();

  await pressButton("Details");
  expect(getButton("Ana Silva")).toHaveTextContent(/Skipped$/);
});

test("scrolling to the end loads older entries", async () => {
  await openWithSends(45);
  await pressButton("History");
  expect(queryText("Text 1")).toBeNull();

  for (const offset of [500, 1500, 1800]) {
    await scrollList(screen.getAllByText(/^Text \d+$/)[0]!, offset);
  }
  expect(getText("Text 1")).toBeOnTheScreen();
});

test.each([
  ["a swipe", () => swipeRow("Text 1")],
  ["the accessibility action", () => runAccessibilityAction("Text 1", "Delete")]
])("%s deletes an entry, and Undo restores it", async (_, deleteEntry) => {
  await openWithSends(2);
  await pressButton("History");
  await deleteEntry();
  expect(getTexts(/^Text /)).toEqual(["Text 2"]);

  await pressButton("Undo");
  expect(getTexts(/^Text /)).toEqual(["Text 2", "Text 1"]);
});

test("a failed load shows an error until Retry", async () => {
  const { database } = await openWithSends(1);
  database.failStatement(1);
  await pressButton("History");
  expect(getHeading("This couldn't be loaded")).toBeOnTheScreen();

  await pressButton("Retry");
  expect(getText("Text 1")).toBeOnTheScreen();
});
