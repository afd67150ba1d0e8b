import { fireEvent } from "@testing-library/react-native";
import {
  BODY,
  countRows,
  failNextWrite,
  openCompose,
  SAVE_ERROR
} from "test/support/app/flows";
import { openApp } from "test/support/app/launch";
import {
  enterText,
  getButton,
  getField,
  getHeading,
  getText,
  getTexts,
  pressButton,
  pressTab,
  runAccessibilityAction,
  swipeRow
} from "test/support/app/user";
import { ANA } from "test/support/store/contacts";

const TEMPLATES = { Reminder: BODY, Thanks: "Merci à tous!" };
const TITLE = /^(Reminder|Thanks)$/;

async function openTemplates(templates: Record<string, string> = TEMPLATES) {
  const services = await openApp({
    isPremium: true,
    groups: { Team: [ANA] },
    templates
  });
  await pressTab("Templates");
  return services;
}

async function saveTemplate(title: string, body: string) {
  await enterText("Title", title);
  await enterText("Message", body);
  await pressButton("Save");
}

describe("the Templates tab", () => {
  test("leads from its empty state to a saved template", async () => {
    await openTemplates({});
    expect(getHeading("No templates")).toBeOnTheScreen();

    await pressButton("Create a template");
    await saveTemplate("Reminder", BODY);
    expect(getButton("Reminder")).toHaveTextContent(BODY, { exact: false });
  });

  test("filters by the search query", async () => {
    await openTemplates();
    await enterText("Search templates", "merci a");
    expect(getTexts(TITLE)).toEqual(["Thanks"]);
  });

  test.each([
    ["a swipe", () => swipeRow("Reminder")],
    [
      "the accessibility action",
      () => runAccessibilityAction("Reminder", "Delete")
    ],
    ["the editor", () => pressButton("Reminder", "Delete template")]
  ])("offers Undo after %s deletes a template", async (_, deleteTemplate) => {
    await openTemplates();
    await deleteTemplate();
    expect(getTexts(TITLE)).toEqual(["Thanks"]);

    await pressButton("Undo");
    expect(getButton("Reminder")).toBeOnTheScreen();
  });
});

describe("the editor", () => {
  test("changes a template in place", async () => {
    const services = await openTemplates();
    await pressButton("Reminder");
    await saveTemplate("Practice", "Now at seven.");
    expect(getButton("Practice")).toHaveTextContent(/Now at seven\.$/);
    expect(await countRows(services, "templates")).toBe(2);
  });

  test.each([
    ["a blank title", " ", BODY, "Give the template a title."],
    ["a blank message", "Title", " ", "Write the template's message."],
    [
      "an overlong title",
      "a".repeat(41),
      BODY,
      "That's too long. The limit is 40 characters."
    ],
    [
      "an overlong message",
      "Title",
      "a".repeat(1001),
      "That's too long. The limit is 1,000 characters."
    ]
  ])("refuses %s and keeps the text", async (_, title, body, error) => {
    await openTemplates();
    await pressButton("New template");
    await saveTemplate(title, body);
    expect(getText(error)).toBeOnTheScreen();
    expect(getField("Title")).toHaveProp("value", title);
    expect(getField("Message")).toHaveProp("value", body);
  });

  test("counts an emoji as one character", async () => {
    await openTemplates();
    await pressButton("New template");
    await enterText("Title", "Hi 🎉");
    expect(getText("4 / 40")).toBeOnTheScreen();
  });

  test("inserts the name token at the caret", async () => {
    await openTemplates({ Reminder: "Hi , see you" });
    await pressButton("Reminder");
    fireEvent(getField("Message"), "selectionChange", {
      nativeEvent: { selection: { start: 3, end: 3 } }
    });
    await pressButton("Insert each person's first name");
    expect(getField("Message")).toHaveDisplayValue("Hi {name}, see you");
  });

  test("asks before it discards an edit", async () => {
    await openTemplates();
    await pressButton("Reminder");
    await enterText("Message", "Unsaved");
    await pressButton("Back", "Discard");
    expect(getButton("Reminder")).toHaveTextContent(BODY, { exact: false });
  });

  test("keeps the text after a failed save, and Retry stores it", async () => {
    failNextWrite(await openTemplates({}));
    await pressButton("New template");
    await saveTemplate("Reminder", BODY);
    expect(getText(SAVE_ERROR)).toBeOnTheScreen();

    await pressButton("Retry");
    expect(getTexts(TITLE)).toEqual(["Reminder"]);
  });

  test("Send to a group opens Compose with the edited text", async () => {
    await openTemplates();
    await pressButton("Reminder");
    await enterText("Message", "Now at seven.");
    await pressButton("Send to a group", "Team");
    expect(getField("Message")).toHaveDisplayValue("Now at seven.");
    expect(getButton("Remove Ana Silva")).toBeOnTheScreen();
  });

  test("stores a new template once when Save follows Send to a group", async () => {
    await openTemplates({});
    await pressButton("New template");
    await enterText("Title", "Reminder");
    await enterText("Message", BODY);
    await pressButton("Send to a group", "Close", "Save");
    expect(getTexts(TITLE)).toEqual(["Reminder"]);
  });
});

describe("the picker in Compose", () => {
  async function openPickerOverText() {
    await openCompose([ANA], { isPremium: true, templates: TEMPLATES });
    await enterText("Message", "My own words");
    await pressButton("Templates");
  }

  test("filters by the search query", async () => {
    await openPickerOverText();
    await enterText("Search templates", "remind");
    expect(getTexts(TITLE)).toEqual(["Reminder"]);
  });

  test.each([
    ["Replace", BODY],
    ["Cancel", "My own words"]
  ])(
    "asks before it replaces typed text, and follows %s",
    async (answer, expectedBody) => {
      await openPickerOverText();
      await pressButton("Reminder", answer);
      expect(getField("Message")).toHaveDisplayValue(expectedBody);
    }
  );

  test("leads to the editor and back to the same message", async () => {
    await openPickerOverText();
    await pressButton("New template");
    await saveTemplate("Agenda", "Bring your notes.");
    expect(getField("Message")).toHaveDisplayValue("My own words");

    await pressButton("Templates");
    expect(getButton("Agenda")).toBeOnTheScreen();
  });
});
