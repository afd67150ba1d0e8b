import type { ContactsAccess } from "core/services/contacts-source";
import type { TemplateValues } from "store/templates/rules";
import { sortContacts, type AddressBook } from "test/fakes/address-book";
import type { LaunchOptions } from "../runtime/launch-options";
import {
  generateContacts,
  generateGroups,
  generateSends,
  generateTemplates
} from "./generated-data";
import { SAMPLE_CONTACTS } from "./sample-contacts";
import {
  SAMPLE_REPORTS,
  SAMPLE_SENDS,
  SAMPLE_TEMPLATES,
  type ReportSeed,
  type SendSeed
} from "./sample-content";
import {
  BOOK_CLUB,
  CARPOOL,
  CHOIR,
  createGroupSeed,
  FAMILY,
  NIGHT_SHIFT,
  SAMPLE_DEVICE_GROUPS,
  SOCCER_PARENTS,
  STREET_PARTY,
  toDeviceGroup,
  type GroupSeed
} from "./sample-groups";

/** The device and the app's data before the first launch. */
export interface Scenario {
  addressBook: AddressBook;
  access: ContactsAccess;
  isPremium: boolean;
  /** With `granted` access, the first-use import counts as done. */
  groups: GroupSeed[];
  templates: TemplateValues[];
  sends: SendSeed[];
  reports: ReportSeed[];
}

const FIRST_RUN: Scenario = {
  addressBook: { contacts: SAMPLE_CONTACTS, groups: SAMPLE_DEVICE_GROUPS },
  access: "undetermined",
  isPremium: false,
  groups: [],
  templates: [],
  sends: [],
  reports: []
};

export function createScenario(options: LaunchOptions): Scenario {
  switch (options.scenario) {
    case "demo":
      return { ...FIRST_RUN, isPremium: true, templates: SAMPLE_TEMPLATES };
    case "first-run":
      return FIRST_RUN;
    case "denied":
      return { ...FIRST_RUN, access: "denied" };
    case "free":
      return {
        ...FIRST_RUN,
        access: "granted",
        groups: [CARPOOL, FAMILY, STREET_PARTY]
      };
    case "premium":
      return {
        ...FIRST_RUN,
        access: "granted",
        isPremium: true,
        groups: [
          { ...STREET_PARTY, isNew: true },
          BOOK_CLUB,
          CHOIR,
          FAMILY,
          NIGHT_SHIFT,
          SOCCER_PARENTS
        ],
        templates: SAMPLE_TEMPLATES,
        sends: SAMPLE_SENDS,
        reports: SAMPLE_REPORTS
      };
    case "large":
      return createLargeScenario(options);
  }
}

function createLargeScenario(options: LaunchOptions): Scenario {
  const contacts = generateContacts(options.contacts ?? 10_000);
  const alumni = createGroupSeed("Alumni", contacts.slice(-1000));
  const volunteers = createGroupSeed("Volunteers", contacts.slice(-150));
  return {
    addressBook: {
      // Sorted input keeps the fake's own sorting out of the app's timings.
      contacts: sortContacts(contacts, "firstName"),
      groups: [alumni, volunteers].map(toDeviceGroup)
    },
    access: "granted",
    isPremium: true,
    groups: [
      alumni,
      volunteers,
      ...generateGroups(options.groups ?? 0, contacts)
    ],
    templates: [
      ...SAMPLE_TEMPLATES,
      ...generateTemplates(options.templates ?? 0)
    ],
    sends: generateSends(options.history ?? 0, volunteers),
    reports: []
  };
}
