// The thunk sequences that the screens run.
import type { DeviceContact } from "core/services/contacts-source";
import {
  createSelection,
  selectDefaultNumbers,
  subtractSelection
} from "store/contacts/selection";
import { selectContacts, selectDirectory } from "store/contacts/selectors";
import { assignContacts } from "store/groups/member-thunks";
import { selectGroups, selectMembers } from "store/groups/selectors";
import { createGroup } from "store/groups/thunks";
import type { SendDraft } from "store/sends/draft";
import {
  createSend,
  openNextComposer,
  recordBatchResult
} from "store/sends/thunks";
import { launchApp, type TestApp, type TestAppOptions } from "./test-app";

export const REPORT_VALUES = {
  category: "bug",
  description: "The Send button does nothing.",
  replyEmail: null
} as const;

/** Select All and Done, on every contact or on those in `contactIds`. */
export function assignAll(
  app: TestApp,
  groupId: string,
  contactIds?: string[]
) {
  const state = app.getState();
  const contacts = selectContacts(state).filter(
    ({ id }) => contactIds?.includes(id) ?? true
  );
  const stored = createSelection(
    selectMembers(state, groupId),
    selectDirectory(state)
  );
  const added = subtractSelection(
    selectDefaultNumbers(stored, contacts),
    stored
  );
  return app.dispatch(assignContacts(groupId, { added, removed: [] }));
}

/** Launches a premium app with the group "Team", which holds `contacts`. */
export async function launchWithGroup(
  contacts: DeviceContact[],
  options: TestAppOptions = {}
) {
  const app = await launchApp({
    isPremium: true,
    ...options,
    contacts: { contacts, ...options.contacts }
  });
  const { id: groupId } = await app.dispatch(createGroup("Team"));
  await assignAll(app, groupId);
  const getMembers = () => selectMembers(app.getState(), groupId);

  return {
    ...app,
    groupId,
    getMembers,
    getGroup: () => app.getState().groups.groupsById[groupId]!,
    /** Stores a send to the group's members, and resolves to its id. */
    async createGroupSend(changes: Partial<SendDraft> = {}) {
      const draft = createDraft({
        groupId,
        recipients: getMembers(),
        ...changes
      });
      return (await app.dispatch(createSend(draft))).record.id;
    }
  };
}

export function createDraft(changes: Partial<SendDraft>): SendDraft {
  return {
    groupId: null,
    groupName: "Team",
    body: "Practice is at six.",
    recipients: [],
    mode: "together",
    batchSize: null,
    ...changes
  };
}

/** Resolves to whether a composer was opened. */
export async function sendNextBatch(app: TestApp, sendId: string) {
  const result = await app.dispatch(openNextComposer(sendId));
  if (result) await app.dispatch(recordBatchResult(sendId, result));
  return result !== undefined;
}

export async function sendAllBatches(app: TestApp, sendId: string) {
  while (await sendNextBatch(app, sendId));
}

export function getGroupNames(app: TestApp) {
  return selectGroups(app.getState()).map(({ name }) => name);
}

/** The numbers of every text that left the phone, in order. */
export function getTextedNumbers(app: TestApp) {
  return app.services.sms.sentRequests.flatMap(
    ({ phoneNumbers }) => phoneNumbers
  );
}
