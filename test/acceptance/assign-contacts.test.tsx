import { createContact } from "test/fakes/address-book";
import { CARLA, failNextWrite, SAVE_ERROR } from "test/support/app/flows";
import { changeContacts, openApp } from "test/support/app/launch";
import { trackRenders } from "test/support/app/track-renders";
import {
  enterText,
  getCheckbox,
  getHeading,
  getText,
  getTexts,
  pressButton,
  pressCheckbox
} from "test/support/app/user";
import { ANA, BEN, NEW_NUMBER } from "test/support/store/contacts";

const SEARCH_FIELD = "Search name or number";
const NO_NUMBER = createContact("dan", "Dan Weiss");

/** Opens Assign contacts for "Team", which holds Ben. */
async function openAssignContacts(contacts = [ANA, BEN, CARLA, NO_NUMBER]) {
  const services = await openApp({
    groups: { Team: [BEN] },
    contacts: { contacts }
  });
  await pressButton("Team", "Assign contacts");
  return services;
}

test("a member is marked when the page opens", async () => {
  await openAssignContacts();
  expect(getCheckbox("Ben Okafor")).toBeChecked();
  expect(getCheckbox("Ben Okafor")).toHaveTextContent(/Added$/);
  expect(getCheckbox("Ana Silva")).not.toBeChecked();
});

test("one tap takes a contact's mobile number", async () => {
  await openAssignContacts();
  await pressCheckbox("Carla Diaz");
  expect(getCheckbox("Carla Diaz")).toHaveTextContent(/1 of 2$/);

  await pressButton("Numbers of Carla Diaz");
  expect(getCheckbox("Mobile")).toBeChecked();
  expect(getCheckbox("Home")).not.toBeChecked();
});

test("a contact with no number cannot be selected", async () => {
  await openAssignContacts();
  expect(getCheckbox("Dan Weiss")).toBeDisabled();
  expect(getCheckbox("Dan Weiss")).toHaveTextContent(/No phone number$/);
});

test("search finds a contact by the digits of a number", async () => {
  await openAssignContacts();
  await enterText(SEARCH_FIELD, "555-0150");
  expect(getText("1 contact matches")).toBeOnTheScreen();
  expect(getCheckbox("Carla Diaz")).toBeOnTheScreen();
});

test("Select All marks every contact that has a number, with haptics", async () => {
  const { host } = await openAssignContacts();
  await pressButton("Select All");
  expect(getText("3 contacts")).toBeOnTheScreen();
  expect(getText("3 numbers")).toBeOnTheScreen();
  expect(host.haptics).toEqual(["selection"]);
});

test("Deselect All clears only the listed contacts", async () => {
  await openAssignContacts();
  await pressButton("Select All");
  await enterText(SEARCH_FIELD, "ben");
  await pressButton("Deselect All", "Done");
  expect(getTexts(/^(Ana|Ben|Carla) /)).toEqual(["Ana Silva", "Carla Diaz"]);
});

describe("closing the page", () => {
  test("asks nothing when no mark changed", async () => {
    await openAssignContacts();
    await pressButton("Close");
    expect(getHeading("Team")).toBeOnTheScreen();
  });

  test("keeps the marks after Keep editing", async () => {
    await openAssignContacts();
    await pressCheckbox("Ana Silva");
    await pressButton("Close", "Keep editing");
    expect(getCheckbox("Ana Silva")).toBeChecked();
  });

  test("stores nothing after Discard", async () => {
    await openAssignContacts();
    await pressCheckbox("Ana Silva");
    await pressButton("Close", "Discard");
    expect(getText("1 contact · 1 number")).toBeOnTheScreen();
  });
});

test("unsaved marks survive a refresh of the contacts", async () => {
  const services = await openAssignContacts();
  await pressCheckbox("Ana Silva");
  await pressCheckbox("Ben Okafor");
  await changeContacts(services, {
    type: "add",
    contact: createContact("abe", "Abe Cohen", NEW_NUMBER)
  });
  expect(getCheckbox("Abe Cohen")).not.toBeChecked();
  expect(getCheckbox("Ana Silva")).toBeChecked();
  expect(getCheckbox("Ben Okafor")).not.toBeChecked();
});

test("an unsaved mark does not pass to the person who takes the contact's id", async () => {
  const services = await openAssignContacts();
  await pressCheckbox("Carla Diaz");
  await pressCheckbox("Ana Silva");
  await pressCheckbox("Ben Okafor");
  await changeContacts(services, { type: "restore" });
  expect(getCheckbox("Ben Okafor")).not.toBeChecked();

  await pressButton("Done");
  expect(getTexts(/^(Ana|Ben|Carla) /)).toEqual(["Ana Silva", "Carla Diaz"]);
});

test("a failed save keeps the marks, and Retry stores them", async () => {
  failNextWrite(await openAssignContacts());
  await pressCheckbox("Ana Silva");
  await pressButton("Done");
  expect(getText(SAVE_ERROR)).toBeOnTheScreen();
  expect(getCheckbox("Ana Silva")).toBeChecked();

  await pressButton("Retry");
  expect(getText("2 contacts · 2 numbers")).toBeOnTheScreen();
});

test("ticking one number renders no other row", async () => {
  await openAssignContacts();
  await pressButton("Numbers of Carla Diaz");
  const getRenderedTexts = trackRenders([
    "Ana Silva",
    "Ben Okafor",
    "Carla Diaz",
    "Dan Weiss"
  ]);
  await pressCheckbox("Home");
  expect(getRenderedTexts()).toEqual(["Carla Diaz"]);
});
