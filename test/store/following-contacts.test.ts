import { getSendableRecipients } from "store/contacts/recipients";
import { extendContactsAccess } from "store/contacts/thunks";
import { removeUnavailableMembers } from "store/groups/member-thunks";
import { selectSortedMembers } from "store/groups/selectors";
import { changeContactSortOrder } from "store/settings/thunks";
import { createContact } from "test/fakes/address-book";
import { launchWithGroup } from "test/support/store/actions";
import {
  ANA,
  ANA_NUMBER,
  BEN,
  BEN_NUMBER,
  deleteContact,
  editNumber,
  NEW_NUMBER
} from "test/support/store/contacts";
import { advanceTime } from "test/support/store/test-app";

function getSendableNumbers(app) {
  return getSendableRecipients(app.getMembers()).map(
    ({ phoneNumber }) => phoneNumber
  );
}

describe("an edited number is followed", () => {
  test("at start", async () => {
    const app = await launchWithGroup([ANA]);
    app.services.contacts.changeAddressBook(editNumber(ANA, NEW_NUMBER));
    await app.restart();
    expect(getSendableNumbers(app)).toEqual([NEW_NUMBER]);
  });

  test("on return to the foreground", async () => {
    const app = await launchWithGroup([ANA]);
    await app.changeContacts(editNumber(ANA, NEW_NUMBER));
    expect(getSendableNumbers(app)).toEqual([NEW_NUMBER]);
  });

  test("with one read after a doubled change event", async () => {
    const app = await launchWithGroup([ANA], {
      contacts: { changeEventDelaysMs: [100, 200] }
    });
    const { contacts } = app.services;
    const listCount = contacts.getListCount();
    contacts.changeAddressBook(editNumber(ANA, NEW_NUMBER));
    await advanceTime(1000);
    expect(getSendableNumbers(app)).toEqual([NEW_NUMBER]);
    expect(contacts.getListCount()).toBe(listCount + 1);
  });
});

test("an edited name reaches the group's preview", async () => {
  const app = await launchWithGroup([ANA]);
  const changes = { name: "Mum", firstName: "Mum" };
  await app.changeContacts({ type: "edit", contactId: ANA.id, changes });
  expect(app.getGroup().previewNames).toEqual(["Mum"]);
});

test("two members that merge under a new id become one", async () => {
  const duplicate = createContact("duplicate", "Ana", ANA_NUMBER);
  const app = await launchWithGroup([ANA, duplicate]);
  const contactIds = [ANA.id, duplicate.id];
  await app.changeContacts({ type: "merge", contactIds, mergedId: "merged" });
  expect(app.getMembers()).toMatchObject([
    { contactId: "merged", isUnavailable: false }
  ]);
  expect(app.getGroup().contactCount).toBe(1);
});

describe("a deleted contact", () => {
  async function launchWithDeletedAna() {
    const app = await launchWithGroup([ANA, BEN], { system: "ios" });
    await app.changeContacts(deleteContact(ANA));
    return app;
  }

  test("stays a member that is left out of sends", async () => {
    const app = await launchWithDeletedAna();
    expect(app.getMembers()).toHaveLength(2);
    expect(getSendableNumbers(app)).toEqual([BEN_NUMBER]);
  });

  test("is removed by Clean up", async () => {
    const app = await launchWithDeletedAna();
    await app.dispatch(removeUnavailableMembers(app.groupId));
    expect(app.getMembers()).toMatchObject([{ contactId: BEN.id }]);
  });

  test.each([
    { access: "limited" },
    { access: "denied" },
    { isReadFailing: true }
  ])("is kept by Clean up with %j", async (contactsState) => {
    const app = await launchWithDeletedAna();
    app.services.contacts.setState(contactsState);
    await app.returnToForeground();
    await app.dispatch(removeUnavailableMembers(app.groupId));
    expect(app.getMembers()).toHaveLength(2);
  });
});

test.each([
  ["limited access", { access: "limited", sharedContactIds: [BEN.id] }],
  ["revoked access", { access: "denied" }],
  ["a failed read", { isReadFailing: true }]
])("%s changes no member", async (_title, contactsState) => {
  const app = await launchWithGroup([ANA, BEN], { system: "ios" });
  const members = app.getMembers();
  app.services.contacts.setState(contactsState);
  await app.returnToForeground();
  expect(app.getMembers()).toEqual(members);
  await app.restart();
  expect(app.getMembers()).toEqual(members);
});

test("travel changes no stored number", async () => {
  const app = await launchWithGroup([ANA, BEN]);
  app.services.locale.setState({ region: "DE" });
  await app.restart();
  expect(getSendableNumbers(app)).toEqual([ANA_NUMBER, BEN_NUMBER]);
});

test("a contact that the access picker adds is followed", async () => {
  const app = await launchWithGroup([ANA], { system: "ios" });
  app.services.contacts.setState({ access: "limited", pickerAnswer: [ANA.id] });
  await app.changeContacts(editNumber(ANA, NEW_NUMBER));
  expect(getSendableNumbers(app)).toEqual([ANA_NUMBER]);
  await app.dispatch(extendContactsAccess());
  expect(getSendableNumbers(app)).toEqual([NEW_NUMBER]);
});

test("members are listed in the chosen contact order", async () => {
  const app = await launchWithGroup([ANA, BEN]);
  await app.dispatch(changeContactSortOrder("lastName"));
  expect(selectSortedMembers(app.getState(), app.groupId)).toMatchObject([
    { displayName: "Ben Okafor" },
    { displayName: "Ana Silva" }
  ]);
});
