import { createContact } from "test/fakes/address-book";
import {
  ANA,
  ANA_NUMBER,
  createRecipients,
  NEW_NUMBER
} from "test/support/store/contacts";
import { createDirectory } from "./directory";
import { followContact } from "./follow-contact";
import { createTypedRecipient } from "./recipients";

const [ANA_LINK] = createRecipients(ANA);
const UNAVAILABLE_LINK = { ...ANA_LINK, isUnavailable: true };

function followLink(
  contacts,
  { link = ANA_LINK, region = "US", isComplete = true } = {}
) {
  return followContact(link, createDirectory(contacts, region, isComplete));
}

describe("a link stays", () => {
  test("identical when nothing changed", () => {
    expect(followLink([ANA])).toBe(ANA_LINK);
  });

  test("identical in another region", () => {
    expect(followLink([ANA], { region: "DE" })).toBe(ANA_LINK);
  });

  test("identical when it is a typed number", () => {
    const link = createTypedRecipient(NEW_NUMBER);
    expect(followLink([], { link })).toBe(link);
  });

  test("on its number when only the spelling changes abroad", () => {
    const contacts = [createContact("ana", "Ana Silva", "212.555.0101")];
    expect(followLink(contacts, { region: "DE" })).toMatchObject({
      phoneNumber: ANA_NUMBER,
      rawPhoneNumber: "212.555.0101"
    });
  });

  test("identical when limited access hides its contact", () => {
    const contacts = [createContact("other", "Ana", ANA_NUMBER)];
    expect(followLink(contacts, { isComplete: false })).toBe(ANA_LINK);
  });
});

describe("a link follows", () => {
  test("an edited name", () => {
    const contacts = [createContact("ana", "Mum", ANA_NUMBER)];
    expect(followLink(contacts)).toMatchObject({
      displayName: "Mum",
      firstName: "Mum",
      isUnavailable: false
    });
  });

  test("an edited number", () => {
    const contacts = [createContact("ana", "Ana Silva", NEW_NUMBER)];
    expect(followLink(contacts).phoneNumber).toBe(NEW_NUMBER);
  });

  test.each(["Ana Silva", "Ana", "Silva, Aná Maria"])(
    "its number to a new contact named %s",
    (name) => {
      expect(
        followLink([createContact("new", name, ANA_NUMBER)])
      ).toMatchObject({
        contactId: "new",
        displayName: name,
        isUnavailable: false
      });
    }
  );

  test("its number when a namesake takes its id", () => {
    const contacts = [
      createContact("ana", "Ana Silva", NEW_NUMBER),
      createContact("new", "Ana Silva", ANA_NUMBER)
    ];
    expect(followLink(contacts).contactId).toBe("new");
  });

  test("a contact that comes back after a deletion", () => {
    expect(followLink([ANA], { link: UNAVAILABLE_LINK })).toEqual(ANA_LINK);
  });
});

describe("a link becomes unavailable", () => {
  const workNumber = { id: "ana-1", label: "work", number: NEW_NUMBER };

  test.each([
    ["its contact is deleted", []],
    ["another person takes its id", [createContact("ana", "Bo", NEW_NUMBER)]],
    [
      "only the contact's other number is left",
      [{ ...ANA, phoneNumbers: [workNumber] }]
    ],
    [
      "the contact's other number takes its entry id",
      [createContact("ana", "Ana Silva", ["work", NEW_NUMBER])]
    ],
    [
      "only a relative holds its number",
      [createContact("rui", "Rui Silva", ANA_NUMBER)]
    ],
    [
      "only a contact with no word in its name holds its number",
      [createContact("love", "❤️", ANA_NUMBER)]
    ],
    [
      "two compatible names hold its number",
      [
        createContact("1", "Ana Silva Sr", ANA_NUMBER),
        createContact("2", "Ana Silva Jr", ANA_NUMBER)
      ]
    ],
    [
      "a namesake's number only ends like its number",
      [createContact("new", "Ana Silva", "+1 415 555 0101")]
    ]
  ])("when %s", (_title, contacts) => {
    expect(followLink(contacts)).toEqual(UNAVAILABLE_LINK);
  });

  test("under limited access, when its visible contact lost the number", () => {
    const contacts = [createContact("ana", "Ana Silva")];
    expect(followLink(contacts, { isComplete: false })).toEqual(
      UNAVAILABLE_LINK
    );
  });
});

test.each([
  ["a relative with its number", createContact("ana", "Rui Silva", ANA_NUMBER)],
  ["a namesake", createContact("ana", "Ana Silva", NEW_NUMBER)]
])("an unavailable link ignores %s who takes its ids", (_title, contact) => {
  expect(followLink([contact], { link: UNAVAILABLE_LINK })).toBe(
    UNAVAILABLE_LINK
  );
});
