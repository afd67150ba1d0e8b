import { requestContactsAccess } from "store/contacts/thunks";
import { reimportGroups } from "store/groups/reimport-thunk";
import { selectGroups, selectMembers } from "store/groups/selectors";
import { createGroup, deleteGroup, renameGroup } from "store/groups/thunks";
import { createContact } from "test/fakes/address-book";
import { getGroupNames } from "test/support/store/actions";
import {
  ANA,
  BEN,
  createDeviceGroup,
  HOME_NUMBER,
  NEW_NUMBER
} from "test/support/store/contacts";
import { launchApp, SYSTEMS } from "test/support/store/test-app";

const FAMILY = createDeviceGroup("Family", ANA);

function launchWithDeviceGroups(groups, { system = "android", ...state } = {}) {
  return launchApp({
    system,
    contacts: { contacts: [ANA, BEN], groups, ...state }
  });
}

function getFirstGroup(app) {
  return selectGroups(app.getState())[0];
}

/** The members' names, by group name. */
function getMemberNames(app) {
  return Object.fromEntries(
    selectGroups(app.getState()).map(({ id, name }) => [
      name,
      selectMembers(app.getState(), id).map((member) => member.displayName)
    ])
  );
}

describe("the first-use import", () => {
  test("stores each device group with its count, not as new", async () => {
    const app = await launchWithDeviceGroups([
      FAMILY,
      createDeviceGroup("Work", ANA, BEN)
    ]);
    expect(selectGroups(app.getState())).toMatchObject([
      { name: "Family", contactCount: 1, source: "device", isNew: false },
      { name: "Work", contactCount: 2, source: "device", isNew: false }
    ]);
  });

  test("takes each member's first mobile number", async () => {
    const dana = createContact("1", "Dana", ["home", HOME_NUMBER], NEW_NUMBER);
    const app = await launchWithDeviceGroups(
      [createDeviceGroup("Work", dana)],
      { contacts: [dana] }
    );
    expect(selectMembers(app.getState(), getFirstGroup(app).id)).toMatchObject([
      { phoneNumber: NEW_NUMBER }
    ]);
  });

  test("leaves out groups with no title or no number", async () => {
    const eli = createContact("eli", "Eli");
    const groups = [
      createDeviceGroup("Empty"),
      createDeviceGroup("No numbers", eli),
      createDeviceGroup(" ", ANA)
    ];
    const app = await launchWithDeviceGroups(groups, { contacts: [ANA, eli] });
    expect(getGroupNames(app)).toEqual([]);
  });

  test("runs once", async () => {
    const app = await launchWithDeviceGroups([FAMILY]);
    await app.dispatch(deleteGroup(getFirstGroup(app).id));
    await app.restart();
    expect(getGroupNames(app)).toEqual([]);
  });

  test("is skipped silently on iOS", async () => {
    const app = await launchWithDeviceGroups([FAMILY], { system: "ios" });
    expect(getGroupNames(app)).toEqual([]);
    expect(app.getState().groups).toMatchObject({
      importDone: true,
      skippedGroupCount: 0
    });
  });

  test("follows the permission prompt", async () => {
    const app = await launchWithDeviceGroups([FAMILY], {
      access: "undetermined"
    });
    expect(getGroupNames(app)).toEqual([]);
    await app.dispatch(requestContactsAccess());
    expect(getGroupNames(app)).toEqual(["Family"]);
  });

  test("follows a grant in the phone's settings, even after a re-import without access", async () => {
    const app = await launchWithDeviceGroups([FAMILY], { access: "denied" });
    await expect(app.dispatch(reimportGroups())).rejects.toThrow("access");
    app.services.contacts.setState({ access: "granted" });
    await app.returnToForeground();
    expect(getGroupNames(app)).toEqual(["Family"]);
  });

  test("waits for a read that succeeds", async () => {
    const app = await launchWithDeviceGroups([FAMILY], { isReadFailing: true });
    expect(app.getState().groups.importDone).toBe(false);
    app.services.contacts.setState({ isReadFailing: false });
    await app.returnToForeground();
    expect(getGroupNames(app)).toEqual(["Family"]);
  });

  test("numbers a name that the user's own group has", async () => {
    const app = await launchWithDeviceGroups([FAMILY], { access: "denied" });
    await app.dispatch(createGroup("family"));
    app.services.contacts.setState({ access: "granted" });
    await app.returnToForeground();
    expect(getMemberNames(app)).toEqual({
      family: [],
      "Family 2": [ANA.name]
    });
  });
});

describe.each(SYSTEMS)("a re-import on %s", (system) => {
  async function launchImported(groups) {
    const app = await launchWithDeviceGroups(groups, { system });
    await app.dispatch(reimportGroups());
    return app;
  }

  test("merges two groups of one title, with no member twice", async () => {
    const app = await launchImported([
      FAMILY,
      createDeviceGroup("family", BEN, ANA)
    ]);
    await app.dispatch(reimportGroups());
    expect(getMemberNames(app)).toEqual({ Family: [ANA.name, BEN.name] });
  });

  test("adds and counts new groups and members, and removes none", async () => {
    const app = await launchImported([FAMILY]);
    app.services.contacts.setState({
      groups: [createDeviceGroup("Family", BEN), createDeviceGroup("Work", BEN)]
    });
    expect(await app.dispatch(reimportGroups())).toEqual({
      groupCount: 1,
      contactCount: 1,
      skippedCount: 0
    });
    expect(getMemberNames(app)).toEqual({
      Family: [ANA.name, BEN.name],
      Work: [BEN.name]
    });
  });

  test("recognizes a group that the user renamed", async () => {
    const app = await launchImported([FAMILY]);
    await app.dispatch(renameGroup(getFirstGroup(app).id, "Home"));
    await app.dispatch(reimportGroups());
    expect(getGroupNames(app)).toEqual(["Home"]);
  });

  test("adds nobody after a restore changed the contact ids", async () => {
    const app = await launchImported([FAMILY]);
    app.services.contacts.changeAddressBook({ type: "restore" });
    await app.dispatch(reimportGroups());
    expect(getMemberNames(app)).toEqual({ Family: [ANA.name] });
  });

  test("rejects when the contacts read fails", async () => {
    const app = await launchImported([FAMILY]);
    app.services.contacts.setState({ isReadFailing: true });
    await expect(app.dispatch(reimportGroups())).rejects.toThrow("failed");
  });
});
