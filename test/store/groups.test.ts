import { getContactNumbers } from "store/contacts/directory";
import { getSendableRecipients } from "store/contacts/recipients";
import { selectContacts } from "store/contacts/selectors";
import {
  assignContacts,
  removeMembers,
  restoreMembers
} from "store/groups/member-thunks";
import { selectGroupMatches } from "store/groups/selectors";
import {
  createGroup,
  deleteGroup,
  markGroupOpened,
  rememberSendMode,
  renameGroup
} from "store/groups/thunks";
import { createContact } from "test/fakes/address-book";
import {
  assignAll,
  getGroupNames,
  launchWithGroup
} from "test/support/store/actions";
import {
  ANA,
  ANA_NUMBER,
  BEN,
  createContacts,
  createDeviceGroup,
  editNumber,
  HOME_NUMBER,
  NEW_NUMBER
} from "test/support/store/contacts";
import { readStoredData } from "test/support/store/stored-data";
import { advanceTime, DAY_MS, launchApp } from "test/support/store/test-app";

const DANA = createContact("dana", "Dana", ["home", HOME_NUMBER], NEW_NUMBER);

describe("names", () => {
  test("a name is stored without extra white space", async () => {
    const app = await launchApp();
    await app.dispatch(createGroup("  Book \n club "));
    await app.restart();
    expect(getGroupNames(app)).toEqual(["Book club"]);
  });

  test.each(["%{count}", `"a": ['b']`, "007", "null", "🎻 עברית"])(
    "the name %s is stored exactly so",
    async (name) => {
      const app = await launchApp();
      await app.dispatch(createGroup(name));
      await app.restart();
      expect(getGroupNames(app)).toEqual([name]);
    }
  );

  test("a duplicate is refused, also while the first is being saved", async () => {
    const app = await launchApp();
    void app.dispatch(createGroup("Équipe"));
    await expect(app.dispatch(createGroup(" équipe "))).rejects.toThrow(
      "duplicate"
    );
    expect(getGroupNames(app)).toEqual(["Équipe"]);
  });

  test("a rename to another group's name is refused", async () => {
    const app = await launchWithGroup([]);
    await app.dispatch(createGroup("Choir"));
    await expect(
      app.dispatch(renameGroup(app.groupId, "CHOIR"))
    ).rejects.toThrow("duplicate");
  });

  test("a rename keeps the members", async () => {
    const app = await launchWithGroup([ANA]);
    await app.dispatch(renameGroup(app.groupId, "Choir"));
    await app.restart();
    expect(app.getGroup().name).toBe("Choir");
    expect(app.getMembers()).toHaveLength(1);
  });
});

describe("a new group", () => {
  const launchBesideChoir = () =>
    launchWithGroup([ANA], {
      contacts: { groups: [createDeviceGroup("Choir", ANA)] }
    });

  test("stays pinned after its contacts are assigned", async () => {
    const app = await launchBesideChoir();
    expect(getGroupNames(app)).toEqual(["Team", "Choir"]);
  });

  test("is unpinned for good when it is opened", async () => {
    const app = await launchBesideChoir();
    await app.dispatch(markGroupOpened(app.groupId));
    await app.restart();
    expect(getGroupNames(app)).toEqual(["Choir", "Team"]);
  });

  test("is unpinned after 24 hours", async () => {
    const app = await launchBesideChoir();
    await advanceTime(DAY_MS - 1);
    await app.returnToForeground();
    expect(getGroupNames(app)).toEqual(["Team", "Choir"]);
    await advanceTime(1);
    await app.returnToForeground();
    expect(getGroupNames(app)).toEqual(["Choir", "Team"]);
  });
});

describe("members", () => {
  test("Select All takes the mobile number that follows a home number", async () => {
    const app = await launchWithGroup([DANA]);
    expect(app.getMembers()).toMatchObject([
      { phoneNumber: NEW_NUMBER, label: "mobile" }
    ]);
  });

  test("two contacts that share a number are 2 members and 1 recipient", async () => {
    const rui = createContact("rui", "Rui Silva", ANA_NUMBER);
    const app = await launchWithGroup([ANA, rui]);
    expect(app.getGroup().contactCount).toBe(2);
    expect(getSendableRecipients(app.getMembers())).toHaveLength(1);
  });

  test("two numbers of a contact are 1 member and 2 recipients", async () => {
    const app = await launchWithGroup([DANA]);
    const added = getContactNumbers(DANA);
    await app.dispatch(assignContacts(app.groupId, { added, removed: [] }));
    expect(app.getGroup().contactCount).toBe(1);
    expect(getSendableRecipients(app.getMembers())).toHaveLength(2);
  });

  test("ticking one of two numbers gives one recipient with its label", async () => {
    const app = await launchWithGroup([DANA]);
    const [home] = getContactNumbers(DANA);
    await app.dispatch(
      assignContacts(app.groupId, { added: [home], removed: app.getMembers() })
    );
    expect(getSendableRecipients(app.getMembers())).toMatchObject([
      { phoneNumber: HOME_NUMBER, label: "home" }
    ]);
  });

  test("an entry that cannot be texted is never assigned", async () => {
    const app = await launchWithGroup([
      createContact("1", "Balance", "*100#"),
      createContact("2", "Eli", "eli1@example.com", ["home", HOME_NUMBER])
    ]);
    expect(app.getMembers()).toMatchObject([{ phoneNumber: HOME_NUMBER }]);
  });

  test("a number that is edited between the tick and Done is followed", async () => {
    const app = await launchWithGroup([ANA]);
    const added = selectContacts(app.getState()).flatMap(getContactNumbers);
    await app.dispatch(removeMembers(app.groupId, app.getMembers()));
    await app.changeContacts(editNumber(ANA, NEW_NUMBER));
    await app.dispatch(assignContacts(app.groupId, { added, removed: [] }));
    expect(app.getMembers()).toMatchObject([{ phoneNumber: NEW_NUMBER }]);
  });

  test("a number that is edited during a long save is followed", async () => {
    const contacts = createContacts(1200);
    const app = await launchApp({ contacts: { contacts } });
    const { id } = await app.dispatch(createGroup("Everyone"));
    void assignAll(app, id);
    await app.changeContacts(editNumber(contacts[0], NEW_NUMBER));
    await advanceTime(1000);
    const { members } = await readStoredData(app);
    expect(members).toHaveLength(1200);
    expect(members[0].phoneNumber).toBe(NEW_NUMBER);
  });

  test("Undo brings a removed member back once", async () => {
    const app = await launchWithGroup([ANA, BEN]);
    const [ana, ben] = app.getMembers();
    await app.dispatch(removeMembers(app.groupId, [ana]));
    expect(app.getGroup().contactCount).toBe(1);
    await app.dispatch(restoreMembers(app.groupId, [ana]));
    await app.dispatch(restoreMembers(app.groupId, [ana]));
    await app.restart();
    expect(app.getMembers()).toEqual([ben, ana]);
  });

  test("Undo does nothing after the group is deleted", async () => {
    const app = await launchWithGroup([ANA]);
    const members = app.getMembers();
    await app.dispatch(deleteGroup(app.groupId));
    await app.dispatch(restoreMembers(app.groupId, members));
    expect(await readStoredData(app)).toMatchObject({
      groups: [],
      members: []
    });
  });
});

test("a group remembers its send mode", async () => {
  const app = await launchWithGroup([ANA]);
  await app.dispatch(rememberSendMode(app.groupId, "individual"));
  await app.restart();
  expect(app.getGroup().sendMode).toBe("individual");
});

test.each([
  ["tea", [""]],
  ["okaf", ["Ben Okafor"]],
  ["555-0101", ["Ana Silva"]],
  ["zoe", []]
])("a search for %s matches by the members %j", async (query, expected) => {
  const app = await launchWithGroup([ANA, BEN]);
  const matches = selectGroupMatches(app.getState(), query);
  expect(matches.map(({ memberName }) => memberName)).toEqual(expected);
});
