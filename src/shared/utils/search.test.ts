import * as fc from "fast-check";
import { createSearchIndex, MAX_QUERY_LENGTH } from "./search";
import { foldText } from "./text";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

function searchNames(names, query) {
  return createSearchIndex(names, { getText: (name) => name }).search(query);
}

function searchContacts(contacts, query, region) {
  return createSearchIndex(contacts, {
    getText: (contact) => contact.name,
    getPhoneNumbers: (contact) => contact.numbers,
    region
  }).search(query);
}

describe("names", () => {
  test.each([
    ["cel", "Céline"],
    ["CÉL", "Celine"],
    ["lukasz", "Łukasz"],
    ["o'brien", "O’Brien"],
    ["smith john", "John Smith"],
    ["  mit   oh ", "John Smith"],
    ["محمد", "مُحَمَّد"],
    ["민수", "김민수"],
    ["2024", "Class of 2024"]
  ])("%j matches %j", (query, name) => {
    expect(searchNames([name], query)).toEqual([name]);
  });

  test.each([
    ["an", "Ben"],
    ["an", "Maria"],
    ["jon", "John"],
    ["smith jane", "John Smith"],
    ["가", "강민수"],
    ["か", "がく"]
  ])("%j does not match %j", (query, name) => {
    expect(searchNames([name], query)).toEqual([]);
  });

  test.each([
    "a|b",
    "a\\|b",
    "!x",
    "^a",
    "b$",
    "=ab",
    "'a",
    '"ab"',
    'a"$',
    ".*",
    "a\0b"
  ])("treats %j as plain text", (query) => {
    const name = `(${query})`;

    expect(searchNames(["ab", name, "a b"], query)).toEqual([name]);
  });
});

describe("numbers", () => {
  test.each([
    ["AU", "9111", "04 9999 1111"],
    ["US", "201-555", "+12015550123"],
    ["US", "(201) 555", "201.555.0123"],
    ["US", "+1 201", "(201) 555-0123"],
    ["US", "1201", "(201) 555-0123"],
    ["US", "+44 74", "011 44 7400 123456"],
    ["DE", "01512", "+4915123456789"],
    ["DE", "01512", "0049 151 23456789"],
    ["DE", "+49 1512", "0151 23456789"],
    ["DE", "491512", "0151 23456789"],
    ["DE", "0049 1512", "0151 23456789"],
    ["DE", "0044 74", "+447400123456"],
    ["GR", "+30 691", "691 234 5678"],
    ["HU", "06 20 123", "+36201234567"],
    ["IT", "+39 02 12", "02 1234 5678"],
    ["RU", "8 812", "+7 812 123-45-67"],
    ["RU", "+7 812", "8 812 123-45-67"],
    ["SA", "٠٥١٢", "+966512345678"],
    [null, "+1 201", "+12015550123"]
  ])("in %s, %j matches %j", (region, query, number) => {
    const contacts = [{ name: "Dana", numbers: [number] }];

    expect(searchContacts(contacts, query, region)).toEqual(contacts);
  });

  test.each([
    ["US", "room 5", "555 0100"],
    ["US", "dana 555", "555 0100"],
    ["US", "-", "555-0100"],
    ["US", "1", "(202) 555-0000"],
    ["US", "0111", "(202) 555-0000"],
    ["US", "2345", "(212) 555-0123,45"],
    ["DE", "915", "0151 23456780"],
    ["DE", "0740", "+447400123456"],
    [null, "01512", "+4915123456789"]
  ])("in %s, %j does not match %j", (region, query, number) => {
    const contacts = [{ name: "Dana", numbers: [number] }];

    expect(searchContacts(contacts, query, region)).toEqual([]);
  });

  test("does not match across two numbers of a contact", () => {
    const contacts = [{ name: "Dana", numbers: ["555 0123", "456 0000"] }];

    expect(searchContacts(contacts, "2345", "US")).toEqual([]);
  });

  test("lists name and number matches once each, in item order", () => {
    const contacts = [
      { name: "Ana", numbers: ["+4915123456789"] },
      { name: "Ben", numbers: ["0151 23456789"] },
      { name: "Desk 0151", numbers: [] },
      { name: "Room 0151", numbers: ["0151 23456789"] }
    ];

    expect(searchContacts(contacts, "0151", "DE")).toEqual(contacts);
  });
});

describe("index", () => {
  test.each(["", "  "])("returns the same array for the query %j", (query) => {
    const names = ["Ana"];

    expect(searchNames(names, query)).toBe(names);
  });

  test("accepts a query of the maximum length and no longer", () => {
    const names = ["a".repeat(MAX_QUERY_LENGTH + 1)];

    expect(searchNames(names, "a".repeat(MAX_QUERY_LENGTH))).toEqual(names);
    expect(searchNames(names, "a".repeat(MAX_QUERY_LENGTH + 1))).toEqual([]);
  });

  test("reads no item before the first non-empty query", () => {
    const getText = jest.fn();

    createSearchIndex(["Ana"], { getText }).search("");

    expect(getText).not.toHaveBeenCalled();
  });

  test("reads an item's text once for all queries", () => {
    const getText = jest.fn((name) => name);
    const index = createSearchIndex(["Ana"], { getText });

    index.search("a");
    index.search("an");

    expect(getText).toHaveBeenCalledTimes(1);
  });

  test("reads no number for a query with letters", () => {
    const getPhoneNumbers = jest.fn();

    createSearchIndex(["Ana"], { getText: String, getPhoneNumbers }).search(
      "a"
    );

    expect(getPhoneNumbers).not.toHaveBeenCalled();
  });
});

describe("properties", () => {
  test("a text search equals a substring filter", () => {
    const unit = fc.constantFrom(..."abÉeł가강 \n\0|\\\"'!^$=");
    const namesArbitrary = fc.array(
      fc.string({ unit, maxLength: 20, size: "max" })
    );

    fc.assert(
      fc.property(
        namesArbitrary,
        fc.string({ unit, maxLength: 5 }),
        (names, query) => {
          const words = foldText(query).split(/\s+/);
          expect(searchNames(names, query)).toEqual(
            names.filter((name) =>
              words.every((word) => foldText(name).includes(word))
            )
          );
        }
      ),
      PROPERTY_OPTIONS
    );
  });

  test("a digit search without a region equals a substring filter", () => {
    const contactArbitrary = fc.record({
      name: fc.stringMatching(/^[a0-2 ]{0,6}$/),
      numbers: fc.array(fc.stringMatching(/^\+?[0-2 ()-]{1,12}$/), {
        maxLength: 3
      })
    });

    fc.assert(
      fc.property(
        fc.array(contactArbitrary),
        fc.stringMatching(/^[0-2]{1,4}$/),
        (contacts, query) => {
          expect(searchContacts(contacts, query, null)).toEqual(
            contacts.filter(
              ({ name, numbers }) =>
                name.includes(query) ||
                numbers.some((number) =>
                  number.replace(/\D/g, "").includes(query)
                )
            )
          );
        }
      ),
      PROPERTY_OPTIONS
    );
  });
});
