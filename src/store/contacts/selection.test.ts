import { createContact } from "test/fakes/address-book";
import { ANA, createRecipients } from "test/support/store/contacts";
import { createDirectory, getContactNumbers } from "./directory";
import {
  countSelectedNumbers,
  createSelection,
  deselectContacts,
  findRecipients,
  selectDefaultNumbers,
  subtractSelection,
  toggleContact,
  toggleNumber
} from "./selection";

const EMPTY_SELECTION = new Map();
const dana = createContact("dana", "Dana", ["home", "555 0100"], "555 0101");
const [danaHome, danaMobile] = getContactNumbers(dana);

test.each(["mobile", "iPhone", "workMobile"])(
  "Select All prefers a number labelled %s",
  (label) => {
    const contact = createContact("1", "Eli", ["home", "1"], [label, "2"]);
    const selection = selectDefaultNumbers(EMPTY_SELECTION, [contact]);
    expect(selection.get("1")).toMatchObject([{ phone: { number: "2" } }]);
  }
);

test("Select All takes the first number if none is mobile", () => {
  const contact = createContact("1", "Eli", ["home", "1"], ["work", "2"]);
  const selection = selectDefaultNumbers(EMPTY_SELECTION, [contact]);
  expect(selection.get("1")).toMatchObject([{ phone: { number: "1" } }]);
});

test("Select All leaves out a contact with no number", () => {
  const contact = createContact("1", "Eli");
  expect(selectDefaultNumbers(EMPTY_SELECTION, [contact]).size).toBe(0);
});

test("Select All leaves a contact with a ticked number as it is", () => {
  const selection = toggleNumber(EMPTY_SELECTION, danaHome);
  expect(selectDefaultNumbers(selection, [dana])).toEqual(selection);
});

test("Deselect All keeps the contacts that are not listed", () => {
  const selection = selectDefaultNumbers(EMPTY_SELECTION, [ANA, dana]);
  expect([...deselectContacts(selection, [ANA]).keys()]).toEqual(["dana"]);
});

test("two ticked numbers of a contact count as one contact", () => {
  const selection = [danaHome, danaMobile].reduce(
    toggleNumber,
    EMPTY_SELECTION
  );
  expect([selection.size, countSelectedNumbers(selection)]).toEqual([1, 2]);
});

test("unticking the last number unmarks the contact", () => {
  const selection = toggleContact(EMPTY_SELECTION, dana);
  expect(toggleNumber(selection, danaMobile).size).toBe(0);
});

test("an unavailable recipient is not marked", () => {
  const recipients = [{ ...createRecipients(ANA)[0], isUnavailable: true }];
  const directory = createDirectory([ANA], "US", true);
  expect(createSelection(recipients, directory).size).toBe(0);
});

test("the unticked numbers lead back to their recipients", () => {
  const recipients = createRecipients(ANA, dana);
  const directory = createDirectory([ANA, dana], "US", true);
  const stored = createSelection(recipients, directory);
  const unticked = subtractSelection(stored, toggleContact(stored, dana));
  expect(findRecipients(recipients, unticked)).toEqual([recipients[1]]);
});
