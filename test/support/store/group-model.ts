// A model of the groups that shares no logic with the store. Each command
// changes both the model and the app.
import {
  removeMembers,
  removeUnavailableMembers
} from "store/groups/member-thunks";
import { reimportGroups } from "store/groups/reimport-thunk";
import { selectMembers } from "store/groups/selectors";
import { createGroup, deleteGroup, renameGroup } from "store/groups/thunks";
import { buyPremium } from "store/premium/thunks";
import { deleteSend, loadHistoryPage } from "store/sends/history-thunks";
import { selectHistory } from "store/sends/selectors";
import { createSend } from "store/sends/thunks";
import {
  assignAll,
  createDraft,
  getTextedNumbers,
  sendAllBatches
} from "./actions";
import {
  createContacts,
  createDeviceGroup,
  createNumber,
  deleteContact,
  editNumber
} from "./contacts";
import { launchApp, type TestApp } from "./test-app";

const CONTACTS = createContacts(8);
const DEVICE_GROUP = createDeviceGroup("Imported", ...CONTACTS.slice(0, 3));
const NAMES = ["Team", " team", "Équipe", "ÉQUIPE", "Choir", "Work", "Club"];

interface ModelGroup {
  id: string;
  name: string;
  isImported?: boolean;
  /** The members' contact names, which no command changes. */
  people: Set<string>;
}

export interface Model {
  groups: ModelGroup[];
  /** The number of each person who is in the address book. */
  numbers: Map<string, string>;
  sendCount: number;
  editCount: number;
  isPremium: boolean;
}

export async function launchWithModel(system: "ios" | "android") {
  const app = await launchApp({ system, contacts: { contacts: CONTACTS } });
  app.services.contacts.setState({ groups: [DEVICE_GROUP] });
  const model: Model = {
    groups: [],
    numbers: new Map(
      CONTACTS.map(({ name }, index) => [name, createNumber(index)])
    ),
    sendCount: 0,
    editCount: 0,
    isPremium: false
  };
  return { app, model };
}

interface Context {
  app: TestApp;
  model: Model;
  /** A random number that selects the command's arguments. */
  choice: number;
}

function pickItem<Item>(items: readonly Item[], choice: number) {
  return items[choice % items.length];
}

function isNameFree({ groups }: Model, name: string, owner?: ModelGroup) {
  const foldName = (text: string) => text.trim().toLowerCase();
  return groups.every(
    (group) => group === owner || foldName(group.name) !== foldName(name)
  );
}

function hasRoomForGroup({ groups, isPremium }: Model) {
  return isPremium || groups.length < 3;
}

/** Resolves to the result of `promise`, which must reject unless `isAllowed`. */
async function expectOutcome<Result>(
  promise: Promise<Result>,
  isAllowed: boolean
) {
  if (isAllowed) return promise;
  await expect(promise).rejects.toThrow(/limit|Invalid/);
}

function createGroupCommand(
  run: (context: Context, group: ModelGroup) => Promise<unknown>
) {
  return async (context: Context) => {
    const group = pickItem(context.model.groups, context.choice);
    if (group) await run(context, group);
  };
}

function createContactCommand(
  run: (
    context: Context,
    contact: (typeof CONTACTS)[number]
  ) => Promise<unknown>
) {
  return async (context: Context) => {
    const { contacts } = context.app.services.contacts.getState();
    const contact = pickItem(contacts, context.choice);
    if (contact) await run(context, contact);
  };
}

export const COMMANDS: Record<string, (context: Context) => Promise<unknown>> =
  {
    async createGroup({ app, model, choice }) {
      const name = pickItem(NAMES, choice)!;
      const group = await expectOutcome(
        app.dispatch(createGroup(name)),
        hasRoomForGroup(model) && isNameFree(model, name)
      );
      if (group)
        model.groups.push({
          id: group.id,
          name: name.trim(),
          people: new Set()
        });
    },
    renameGroup: createGroupCommand(async ({ app, model, choice }, group) => {
      const name = pickItem(NAMES, choice)!;
      const isAllowed = isNameFree(model, name, group);
      await expectOutcome(app.dispatch(renameGroup(group.id, name)), isAllowed);
      if (isAllowed) group.name = name.trim();
    }),
    deleteGroup: createGroupCommand(({ app, model }, group) => {
      model.groups = model.groups.filter((other) => other !== group);
      return app.dispatch(deleteGroup(group.id));
    }),
    assignContacts: createGroupCommand(({ app, choice }, group) => {
      const contacts = app.services.contacts
        .getState()
        .contacts.slice(choice % 5);
      contacts.forEach(({ name }) => group.people.add(name));
      return assignAll(
        app,
        group.id,
        contacts.map(({ id }) => id)
      );
    }),
    removeMember: createGroupCommand(async ({ app, choice }, group) => {
      const member = pickItem(selectMembers(app.getState(), group.id), choice);
      if (!member) return;
      group.people.delete(member.displayName);
      await app.dispatch(removeMembers(group.id, [member]));
    }),
    cleanUpGroup: createGroupCommand(({ app, model }, group) => {
      group.people = new Set(
        [...group.people].filter((name) => model.numbers.has(name))
      );
      return app.dispatch(removeUnavailableMembers(group.id));
    }),
    sendText: createGroupCommand(async ({ app, model, choice }, group) => {
      const numbers = [...group.people].flatMap(
        (name) => model.numbers.get(name) ?? []
      );
      const draft = createDraft({
        groupId: group.id,
        recipients: selectMembers(app.getState(), group.id),
        mode: pickItem(["together", "individual"] as const, choice)
      });
      const send = await expectOutcome(
        app.dispatch(createSend(draft)),
        numbers.length > 0 && (model.isPremium || numbers.length <= 5)
      );
      if (!send) return;
      const textedCount = getTextedNumbers(app).length;
      await sendAllBatches(app, send.record.id);
      expect(getTextedNumbers(app).slice(textedCount).sort()).toEqual(
        numbers.sort()
      );
      model.sendCount++;
    }),
    async deleteSend({ app, model, choice }) {
      await app.dispatch(loadHistoryPage());
      const record = pickItem(selectHistory(app.getState()), choice);
      if (!record) return;
      await app.dispatch(deleteSend(record.id));
      model.sendCount--;
    },
    async reimportGroups({ app, model }) {
      await app.dispatch(reimportGroups());
      const people = CONTACTS.slice(0, 3)
        .map(({ name }) => name)
        .filter((name) => model.numbers.has(name));
      const isImported = model.groups.some((group) => group.isImported);
      if (!isImported && people.length > 0 && hasRoomForGroup(model)) {
        const id = Object.keys(app.getState().groups.groupsById).at(-1)!;
        model.groups.push({
          id,
          name: DEVICE_GROUP.name,
          isImported: true,
          people: new Set()
        });
      }
      const group = model.groups.find((other) => other.isImported);
      people.forEach((name) => group?.people.add(name));
    },
    editNumber: createContactCommand(({ app, model }, contact) => {
      const number = createNumber(100 + model.editCount++);
      model.numbers.set(contact.name, number);
      return app.changeContacts(editNumber(contact, number));
    }),
    deleteContact: createContactCommand(({ app, model }, contact) => {
      model.numbers.delete(contact.name);
      return app.changeContacts(deleteContact(contact));
    }),
    mergeContact: createContactCommand(({ app, model }, { id }) => {
      const mergedId = `merged-${model.editCount++}`;
      return app.changeContacts({ type: "merge", contactIds: [id], mergedId });
    }),
    restoreContacts: ({ app }) => app.changeContacts({ type: "restore" }),
    async togglePremium({ app, model }) {
      if (model.isPremium) app.services.billing.refundPurchase();
      else await app.dispatch(buyPremium());
      model.isPremium = !model.isPremium;
    },
    restartApp: ({ app }) => app.restart()
  };
