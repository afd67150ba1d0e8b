export interface DevicePhoneNumber {
  id: string;
  /** As stored in the address book. Contains at least one digit. */
  number: string;
  /** A system key such as `mobile` or `work`, custom text, or empty. */
  label: string;
}

export interface DeviceContact {
  id: string;
  /** The full name, else the company, else the first number, else empty. */
  name: string;
  /** The given name. Empty for a company or a nameless contact. */
  firstName: string;
  phoneNumbers: DevicePhoneNumber[];
}

export interface DeviceGroup {
  id: string;
  /** Not unique: each account has its own groups. */
  name: string;
  contactIds: string[];
}

export type ContactsAccess = "undetermined" | "granted" | "limited" | "denied";

export type ContactSortOrder = "firstName" | "lastName";

export interface ContactsSource {
  getAccess(): Promise<ContactsAccess>;
  /** Shows the system prompt. Never resolves to `undetermined`. */
  requestAccess(): Promise<ContactsAccess>;
  /** Lets the user extend `limited` access (iOS). */
  presentAccessPicker(): Promise<void>;
  /** Empty without access. iOS ignores `sortOrder` and uses its own setting. */
  list(sortOrder: ContactSortOrder): Promise<DeviceContact[]>;
  /** Empty without access. */
  groups(): Promise<DeviceGroup[]>;
  /**
   * Requires access. `listener` can run late, and twice for one change.
   * Returns the unsubscribe function.
   */
  subscribe(listener: () => void): () => void;
}
