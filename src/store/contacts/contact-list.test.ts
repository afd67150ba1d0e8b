import { ANA, BEN } from "test/support/store/contacts";
import { areContactListsEqual } from "./contact-list";

const [ANA_PHONE] = ANA.phoneNumbers;

test("a copy of a contact list is equal", () => {
  const contacts = [ANA, BEN];
  expect(areContactListsEqual(contacts, structuredClone(contacts))).toBe(true);
});

test("an added contact is a change", () => {
  expect(areContactListsEqual([ANA], [ANA, BEN])).toBe(false);
});

test.each(Object.keys(ANA))("a contact's %s is compared", (fieldName) => {
  expect(areContactListsEqual([ANA], [{ ...ANA, [fieldName]: "" }])).toBe(
    false
  );
});

test.each(Object.keys(ANA_PHONE))("a number's %s is compared", (fieldName) => {
  const phoneNumbers = [{ ...ANA_PHONE, [fieldName]: "" }];
  expect(areContactListsEqual([ANA], [{ ...ANA, phoneNumbers }])).toBe(false);
});
