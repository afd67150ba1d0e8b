import { createSelector } from "@reduxjs/toolkit";
import { createSearchIndex } from "shared/utils/search";
import type { RootState } from "store/root-reducer";
import { createDirectory } from "./directory";

export function selectContacts(state: RootState) {
  return state.contacts.contacts;
}

export function selectRegion(state: RootState) {
  return state.contacts.region;
}

export function selectHasContactsAccess({ contacts }: RootState) {
  return contacts.access === "granted" || contacts.access === "limited";
}

export function selectIsAddressBookComplete({ contacts }: RootState) {
  return contacts.access === "granted" && contacts.status === "loaded";
}

export const selectDirectory = createSelector(
  [selectContacts, selectRegion, selectIsAddressBookComplete],
  createDirectory
);

export const selectContactSearchIndex = createSelector(
  [selectContacts, selectRegion],
  (contacts, region) =>
    createSearchIndex(contacts, {
      getText: (contact) => contact.name,
      getPhoneNumbers: (contact) =>
        contact.phoneNumbers.map((phone) => phone.number),
      region
    })
);
