import * as fc from "fast-check";
import { createNumber, createRecipients } from "test/support/store/contacts";
import { createDirectory } from "./directory";
import { followContact } from "./follow-contact";

const PERSON_COUNT = 6;

/**
 * `personId` is the identity that the app cannot see. Each two people share a
 * family name and a home number.
 */
function createPeople() {
  return Array.from({ length: PERSON_COUNT }, (_, personId) => {
    const familyId = Math.floor(personId / 2);
    const person = {
      personId,
      name: `Given${personId} Family${familyId}`,
      firstName: `Given${personId}`,
      phoneNumbers: [
        { label: "mobile", number: createNumber(personId) },
        { label: "home", number: createNumber(100 + familyId) }
      ]
    };
    return assignId(person, `id-${personId}`);
  });
}

function assignId(person, id) {
  const phoneNumbers = person.phoneNumbers.map((phone, index) => ({
    ...phone,
    id: `${id}-${index}`
  }));
  return { ...person, id, phoneNumbers };
}

/** Each edit gives what replaces `person`. `step` makes new values unique. */
const EDITS = {
  delete: () => [],
  rename: (person, step) => ({ ...person, name: `Renamed${step}` }),
  merge: (person, step) => assignId(person, `merged-${step}`),
  deleteNumber: (person) => ({
    ...person,
    phoneNumbers: person.phoneNumbers.slice(1)
  }),
  editNumber: (person, step) => ({
    ...person,
    phoneNumbers: person.phoneNumbers.map((phone, index) =>
      index === 0 ? { ...phone, number: createNumber(1000 + step) } : phone
    )
  })
};

function applyChange(people, { type, personId }, step) {
  if (type === "restore") {
    return people.map((person, index) =>
      assignId(person, `id-${(index + personId) % people.length}`)
    );
  }
  return people.flatMap((person) =>
    person.personId === personId ? EDITS[type](person, step) : person
  );
}

function createLinks(people, phoneIndex) {
  return people.map((person) => {
    const phoneNumbers = person.phoneNumbers.slice(phoneIndex);
    const [link] = createRecipients({ ...person, phoneNumbers });
    return { ...link, personId: person.personId };
  });
}

/** Follows links after each change that `isRead`, and checks their owners. */
function checkChanges(phoneIndex, changes) {
  let people = createPeople();
  let links = createLinks(people, phoneIndex);
  changes.forEach((change, step) => {
    people = applyChange(people, change, step);
    if (!change.isRead) return;
    const directory = createDirectory(people, change.region, true);
    links = links.map((link) => followContact(link, directory));
    for (const link of links.filter(({ isUnavailable }) => !isUnavailable)) {
      const owner = people.find(({ personId }) => personId === link.personId);
      expect(link.contactId).toBe(owner?.id);
      expect(owner.phoneNumbers.map(({ number }) => number)).toContain(
        link.phoneNumber
      );
    }
  });
}

function createChangesArbitrary(isReadArbitrary) {
  const changeArbitrary = fc.record({
    type: fc.constantFrom("restore", ...Object.keys(EDITS)),
    personId: fc.nat(PERSON_COUNT - 1),
    region: fc.constantFrom("US", "DE", null),
    isRead: isReadArbitrary
  });
  return fc.array(changeArbitrary, { maxLength: 25, size: "max" });
}

test("no sequence of changes links an own number to another person", () => {
  fc.assert(
    fc.property(createChangesArbitrary(fc.boolean()), (changes) =>
      checkChanges(0, changes)
    ),
    { seed: 1, numRuns: 500 }
  );
});

// With a shared number, a deletion and a restore between two reads can equal
// a rename in every field, so this property reads after each change.
test("no sequence of changes links a shared number to another person", () => {
  fc.assert(
    fc.property(createChangesArbitrary(fc.constant(true)), (changes) =>
      checkChanges(1, changes)
    ),
    { seed: 1, numRuns: 500 }
  );
});
