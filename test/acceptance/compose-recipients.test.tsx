import { screen } from "@testing-library/react-native";
import { createContact } from "test/fakes/address-book";
import {
  BODY,
  CARLA,
  finishComposer,
  getComposerNumbers,
  openCompose,
  sendOneByOne,
  sendTogether
} from "test/support/app/flows";
import { changeContacts, openApp } from "test/support/app/launch";
import { trackRenders } from "test/support/app/track-renders";
import {
  enterText,
  getButton,
  getButtonLabels,
  getField,
  getText,
  pressButton,
  pressCheckbox,
  queryText
} from "test/support/app/user";
import {
  ANA,
  ANA_NUMBER,
  BEN,
  BEN_NUMBER,
  createContacts,
  deleteContact,
  editNumber,
  NEW_NUMBER
} from "test/support/store/contacts";

const CHIP = /^Remove /;
const NUMBERS_FIELD = "Phone numbers";

describe("chips", () => {
  test("show which of a contact's numbers is used", async () => {
    await openCompose([ANA, CARLA]);
    expect(getButtonLabels(CHIP)).toEqual([
      "Remove Ana Silva",
      "Remove Carla Diaz · Mobile"
    ]);
  });

  test("that are removed leave the send but not the group", async () => {
    const services = await openCompose([ANA, BEN]);
    await pressButton("Remove Ana Silva");
    await sendTogether();
    await finishComposer(services, "send");
    expect(getComposerNumbers(services)).toEqual([[BEN_NUMBER]]);
    expect(getButton("Team, 2 contacts")).toBeOnTheScreen();
  });

  test("collapse when there are many, and a drawer removes the hidden ones", async () => {
    await openCompose(createContacts(9), { isPremium: true });
    expect(getButtonLabels(CHIP)).toHaveLength(5);

    await pressButton(
      "+4 more",
      "Remove Name0008 Lee",
      "Remove Name0007 Lee",
      "Close"
    );
    expect(getButton("+2 more")).toBeOnTheScreen();
    expect(getText("7 recipients")).toBeOnTheScreen();
  });

  test("do not render again while the user types", async () => {
    await openCompose([ANA, BEN]);
    const getRenderedTexts = trackRenders([
      "Ana Silva",
      "Ben Okafor",
      "Templates"
    ]);
    await enterText("Message", "H");
    expect(getRenderedTexts()).toEqual(["Templates"]);
  });
});

describe("the picker", () => {
  const options = { contacts: { contacts: [ANA, BEN, CARLA] } };

  test("changes the recipients and keeps the message", async () => {
    await openCompose([ANA], options);
    await enterText("Message", BODY);
    await pressButton("Add recipients");
    await pressCheckbox("Ben Okafor");
    await pressCheckbox("Ana Silva");
    await pressButton("Done");
    expect(getButtonLabels(CHIP)).toEqual(["Remove Ben Okafor"]);
    expect(getField("Message")).toHaveDisplayValue(BODY);
  });

  test("keeps its marks when numbers are typed too", async () => {
    await openCompose([], options);
    await pressButton("Add recipients");
    await pressCheckbox("Ben Okafor");
    await pressButton("Type or paste numbers");
    await enterText(NUMBERS_FIELD, "22395");
    await pressButton("Add");
    expect(getButtonLabels(CHIP)).toEqual([
      "Remove Ben Okafor",
      "Remove 22395"
    ]);
  });

  test("keeps a typed number when it is opened again", async () => {
    await openCompose([ANA], options);
    await addNumbers("22395");
    await pressButton("Add recipients");
    await pressCheckbox("Ben Okafor");
    await pressButton("Done");
    expect(getText("3 recipients")).toBeOnTheScreen();
  });
});

async function addNumbers(text: string) {
  await pressButton("Add recipients", "Type or paste numbers");
  await enterText(NUMBERS_FIELD, text);
  await pressButton("Add");
}

describe("typed numbers", () => {
  test("are normalized, and a repeated one is texted once", async () => {
    const services = await openCompose([ANA]);
    await addNumbers(
      "212-555-0199, +1 212 555 0101\n(212) 555-0199; +44 7400 123456"
    );
    await sendTogether();
    expect(getComposerNumbers(services)).toEqual([
      [ANA_NUMBER, NEW_NUMBER, "+447400123456"]
    ]);
  });

  test.each([
    ["empty", " ", "Enter a phone number."],
    [
      "without digits",
      "212 555 0199\nmom",
      "“mom” isn't a phone number. Fix it or take it out."
    ],
    [
      "oversized",
      "1".repeat(50_001),
      "That's too long. The limit is 50,000 characters."
    ]
  ])(
    "that are %s are refused and stay in the field",
    async (_, text, error) => {
      await openCompose([ANA]);
      await addNumbers(text);
      expect(getText(error)).toBeOnTheScreen();
      expect(getField(NUMBERS_FIELD)).toHaveProp("value", text);
    }
  );
});

describe("a change to the contacts", () => {
  test("leaves a deleted contact out and says so", async () => {
    const services = await openCompose([ANA, BEN]);
    await changeContacts(services, deleteContact(ANA));
    expect(getText("1 unavailable number is left out.")).toBeOnTheScreen();

    await sendTogether();
    expect(getComposerNumbers(services)).toEqual([[BEN_NUMBER]]);
  });

  test("reaches recipients that the user has already edited", async () => {
    const services = await openCompose([ANA, BEN]);
    await pressButton("Remove Ben Okafor");
    await changeContacts(services, editNumber(ANA, NEW_NUMBER));
    await sendTogether();
    expect(getComposerNumbers(services)).toEqual([[NEW_NUMBER]]);
  });
});

test.each([
  [100, false],
  [101, true]
])(
  "for %i recipients the carrier warning shows: %s",
  async (recipientCount, isExpected) => {
    await openCompose(createContacts(recipientCount), { isPremium: true });
    const warning = queryText(
      "Your carrier may restrict a send to more than 100 recipients."
    );
    expect(warning !== null).toBe(isExpected);
  }
);

describe("1,000 recipients", () => {
  const MAX_ROW_COUNT = 40;
  const openLargeCompose = () =>
    openCompose(createContacts(1000), { isPremium: true });
  const countRenderedRows = () => screen.getAllByText(/^Name\d+ Lee$/).length;

  test("render few chips and few rows in Compose", async () => {
    await openLargeCompose();
    expect(countRenderedRows()).toBe(5);

    await pressButton("+995 more");
    expect(countRenderedRows()).toBeLessThan(MAX_ROW_COUNT);
  });

  test("render few rows on the progress page", async () => {
    await openLargeCompose();
    await sendOneByOne();
    expect(getText("0 of 1,000")).toBeOnTheScreen();
    expect(countRenderedRows()).toBeLessThan(MAX_ROW_COUNT);
  });
});

test("a number reads left to right in Hebrew", async () => {
  const noa = createContact("noa", "נועה כהן", "+972 50 123 4567");
  await openApp({
    groups: { Team: [noa] },
    locale: { languageTags: ["he-IL"], isRightToLeft: true }
  });
  await pressButton(/^Team/);
  // U+2066 and U+2069 enclose a left-to-right isolate.
  expect(getText(/\u2066\+972 ?50 ?123 ?4567\u2069/)).toBeOnTheScreen();
});
