import type {
  ContactsAccess,
  ContactSortOrder,
  ContactsSource
} from "core/services/contacts-source";
import {
  applyChange,
  sortContacts,
  type AddressBook,
  type AddressBookChange
} from "./address-book";
import type { System } from "./device-info";
import {
  createEmitter,
  createFakeState,
  waitForState,
  type FakeState
} from "./fake-state";

export type PromptAnswer = Exclude<ContactsAccess, "undetermined">;

export interface ContactsState extends AddressBook {
  access: ContactsAccess;
  /** With `manual`, the permission prompt stays open until `answerPrompt`. */
  promptAnswer: PromptAnswer | "manual";
  /** The ids that the access picker adds. With `manual`, see `closePicker`. */
  pickerAnswer: string[] | "manual";
  /** The contacts that `limited` access shows. */
  sharedContactIds: string[];
  /** The order in the iOS settings. Android uses the order passed to `list`. */
  systemSortOrder: ContactSortOrder;
  /** While true, `list` and `groups` reject. */
  isReadFailing: boolean;
  /** While true, `list` and `groups` wait. */
  isReadPaused: boolean;
  /** One event follows a change per delay. Empty means no event. */
  changeEventDelaysMs: number[];
  /** The system dialog on screen. Only the fake sets it. */
  openDialog: "prompt" | "picker" | null;
}

export interface FakeContactsSource
  extends ContactsSource, FakeState<ContactsState> {
  answerPrompt(answer: PromptAnswer): void;
  closePicker(addedContactIds: string[]): void;
  /** Changes the address book now, and emits the change events later. */
  changeAddressBook(change: AddressBookChange): void;
  emitChangeEvent(): void;
  getListCount(): number;
  getPromptCount(): number;
  getListenerCount(): number;
}

export function createFakeContactsSource(
  system: System,
  initialState: Partial<ContactsState> = {}
): FakeContactsSource {
  const state = createFakeState<ContactsState>({
    contacts: [],
    groups: [],
    access: "granted",
    promptAnswer: "granted",
    pickerAnswer: [],
    sharedContactIds: [],
    systemSortOrder: "firstName",
    isReadFailing: false,
    isReadPaused: false,
    changeEventDelaysMs: [100, 200],
    openDialog: null,
    ...initialState
  });
  const { getState, setState } = state;
  const changeEvents = createEmitter();
  let listCount = 0;
  let promptCount = 0;

  function hasAccess() {
    return ["granted", "limited"].includes(getState().access);
  }

  function isVisible(contactId: string) {
    const { access, sharedContactIds } = getState();
    return access === "granted" || sharedContactIds.includes(contactId);
  }

  async function startRead() {
    await waitForState(state, ({ isReadPaused }) => !isReadPaused);
    if (getState().isReadFailing) {
      throw new Error("The contacts read failed: isReadFailing is true");
    }
  }

  function answerPrompt(access: PromptAnswer) {
    if (access === "limited" && system !== "ios") {
      throw new Error(`access "limited" does not exist on system "${system}"`);
    }
    setState({ access, openDialog: null });
  }

  function closePicker(addedContactIds: string[]) {
    const sharedContactIds = [
      ...new Set([...getState().sharedContactIds, ...addedContactIds])
    ];
    setState({ sharedContactIds, openDialog: null });
  }

  return {
    ...state,
    getAccess: async () => getState().access,

    async requestAccess() {
      const { access, promptAnswer } = getState();
      if (access !== "undetermined") return access;
      promptCount += 1;
      setState({ openDialog: "prompt" });
      if (promptAnswer !== "manual") answerPrompt(promptAnswer);
      await waitForState(state, ({ openDialog }) => openDialog === null);
      return getState().access;
    },
    async presentAccessPicker() {
      const { access, pickerAnswer } = getState();
      if (access !== "limited") {
        throw new Error(`access is "${access}", expected "limited"`);
      }
      setState({ openDialog: "picker" });
      if (pickerAnswer !== "manual") closePicker(pickerAnswer);
      await waitForState(state, ({ openDialog }) => openDialog === null);
    },
    async list(sortOrder) {
      listCount += 1;
      if (!hasAccess()) return [];
      await startRead();
      const { contacts, systemSortOrder } = getState();
      // Each native read returns new objects.
      return sortContacts(
        contacts.filter(({ id }) => isVisible(id)),
        system === "ios" ? systemSortOrder : sortOrder
      ).map((contact) => ({
        ...contact,
        phoneNumbers: contact.phoneNumbers.map((number) => ({ ...number }))
      }));
    },
    async groups() {
      if (!hasAccess()) return [];
      await startRead();
      return getState().groups.map((group) => ({
        ...group,
        contactIds: group.contactIds.filter(isVisible)
      }));
    },
    subscribe(listener) {
      if (!hasAccess()) {
        throw new Error(`subscribe failed: access is "${getState().access}"`);
      }
      return changeEvents.subscribe(listener);
    },

    answerPrompt,
    closePicker,
    changeAddressBook(change) {
      const { contacts, groups, changeEventDelaysMs } = getState();
      setState(applyChange({ contacts, groups }, change));
      for (const delayMs of changeEventDelaysMs) {
        setTimeout(() => changeEvents.emit(), delayMs);
      }
    },
    emitChangeEvent: () => changeEvents.emit(),
    getListCount: () => listCount,
    getPromptCount: () => promptCount,
    getListenerCount: changeEvents.getListenerCount
  };
}
