import { parsePhoneNumberFromString } from "libphonenumber-js/core";
import { refreshContacts } from "store/contacts/thunks";
import { getGroupNames, launchWithGroup } from "test/support/store/actions";
import { ANA, BEN, editNumber, NEW_NUMBER } from "test/support/store/contacts";

jest.mock("libphonenumber-js/core", () => {
  const actual = jest.requireActual("libphonenumber-js/core");
  return {
    ...actual,
    parsePhoneNumberFromString: jest.fn(actual.parsePhoneNumberFromString)
  };
});

/** Launches, and then clears the statement log and the parser's calls. */
async function launchAndClearLogs() {
  const app = await launchWithGroup([ANA, BEN]);
  app.services.database.statements.length = 0;
  parsePhoneNumberFromString.mockClear();
  return app;
}

describe("start-up", () => {
  test("shows the groups without reading a contact or a member", async () => {
    const app = await launchAndClearLogs();
    const { contacts, database } = app.services;
    const listCount = contacts.getListCount();
    app.kill();
    await app.start();
    expect(getGroupNames(app)).toEqual(["Team"]);
    expect(app.getGroup().contactCount).toBe(2);
    expect(contacts.getListCount()).toBe(listCount);
    expect(database.statements.join()).not.toContain("group_members");
  });

  test("and the first refresh parse no number and write nothing", async () => {
    const app = await launchAndClearLogs();
    await app.restart();
    expect(app.getState().contacts.status).toBe("loaded");
    expect(parsePhoneNumberFromString).not.toHaveBeenCalled();
    expect(app.services.database.statements).not.toContain("BEGIN");
  });
});

describe("a refresh", () => {
  test("with no change writes nothing, parses nothing and keeps the state", async () => {
    const app = await launchAndClearLogs();
    const state = app.getState();
    await app.dispatch(refreshContacts());
    expect(app.services.database.statements).toEqual([]);
    expect(parsePhoneNumberFromString).not.toHaveBeenCalled();
    expect(app.getState()).toBe(state);
  });

  test("with one edit parses only that number", async () => {
    const app = await launchAndClearLogs();
    await app.changeContacts(editNumber(ANA, NEW_NUMBER));
    const parsedNumbers = parsePhoneNumberFromString.mock.calls.map(
      ([number]) => number
    );
    expect(new Set(parsedNumbers)).toEqual(new Set([NEW_NUMBER]));
  });
});
