import * as fc from "fast-check";
import { getCountries, getExampleNumber } from "libphonenumber-js/max";
import examples from "libphonenumber-js/mobile/examples";
import {
  MAX_PHONE_NUMBER_LIST_LENGTH,
  parsePhoneNumberList
} from "./phone-number";

const FIRST_NUMBER = "+14155550132";
const SECOND_NUMBER = "+14155550133";

test.each([
  "415 555 0132",
  "Ana: 415 555 0132",
  "Ana 415-555-0132",
  "Ana <+1 415 555 0132>",
  "(415) 555-0132 (Ana)",
  "Room 5: 415 555 0132",
  "2. 415 555 0132",
  "- 415 555 0132",
  "* 415 555 0132",
  '"415 555 0132"',
  "tel:+1-415-555-0132",
  "Ana\tSmith\t415 555 0132",
  "415 555 0132 x45",
  "415 555 0132 (ext. 22395)",
  "415 555 0132#45",
  "\u202a٤١٥ ٥٥٥ ٠١٣٢\u202c",
  "415 555 0132, +1 (415) 555-0132",
  "\n 415 555 0132,,\n\n"
])("reads one number from %j", (text) => {
  expect(parsePhoneNumberList(text, "US")).toEqual({
    phoneNumbers: [FIRST_NUMBER],
    invalidEntries: []
  });
});

test.each([
  "\n",
  "\r\n",
  ",",
  ", ",
  ";",
  "\t",
  " ",
  " +1 ",
  " 1 ",
  " / ",
  " and ",
  "，",
  "،",
  " Ben: "
])("reads two numbers separated by %j", (separator) => {
  expect(
    parsePhoneNumberList(`415 555 0132${separator}415 555 0133`, "US")
  ).toEqual({
    phoneNumbers: [FIRST_NUMBER, SECOND_NUMBER],
    invalidEntries: []
  });
});

test.each([
  [",45", "45"],
  [",22395", "22395"],
  [",5550123", "5550123"],
  [",,2125550123", ",2125550123"],
  [",2125550123#", "2125550123#"],
  [";ext=123", "ext=123"],
  [", room 5", "room 5"],
  ["\t94110", "94110"],
  [", Ben", "Ben"]
])("reports %j after a number instead of adding it", (suffix, invalidEntry) => {
  expect(parsePhoneNumberList(`415 555 0132${suffix}`, "US")).toEqual({
    phoneNumbers: [FIRST_NUMBER],
    invalidEntries: [invalidEntry]
  });
});

test.each([
  ["US", "45"],
  ["US", "room 5"],
  ["US", "Room 101"],
  ["US", "2024-05-01"],
  ["US", "1-800-FLOWERS"],
  ["US", "4155550132@example.com"],
  ["US", "*67 415 555 0132"],
  ["US", "415 555 013"],
  ["US", "+1 415 555"],
  ["US", "415 555 0132 45"],
  ["US", "555-0123 555-0124"],
  ["US", "41555501324155550133"],
  ["US", "22395 40404"],
  ["US", "20256 22395"],
  ["DE", "2345678 3456789"],
  ["DE", "0301234 0891234"],
  [null, "22395 40404"],
  [null, "415 555 0132 415 555 0133"]
])("in %s, reports %j as invalid", (region, text) => {
  expect(parsePhoneNumberList(text, region)).toEqual({
    phoneNumbers: [],
    invalidEntries: [text]
  });
});

test.each([
  ["US", "22395", ["22395"]],
  ["US", "tel:22395\n555-0123", ["22395", "5550123"]],
  ["US", "555 123 4567", ["5551234567"]],
  [null, "212 555 0123, 212 555 0124", ["2125550123", "2125550124"]],
  ["IN", "81234 56789", ["+918123456789"]],
  ["DE", "0151/23456789", ["+4915123456789"]],
  ["DE", "030 123456 030 654321", ["+4930123456", "+4930654321"]],
  ["FR", "06 12 34 56 78 06 12 34 56 79", ["+33612345678", "+33612345679"]],
  ["GB", "+44 (0) 7400 123456", ["+447400123456"]],
  ["CN", "王伟13123456789", ["+8613123456789"]],
  ["US", " \n,;", []]
])("in %s, reads %j as %j", (region, text, phoneNumbers) => {
  expect(parsePhoneNumberList(text, region)).toEqual({
    phoneNumbers,
    invalidEntries: []
  });
});

test("reads a mobile number of every region in both forms", () => {
  for (const region of getCountries()) {
    const example = getExampleNumber(region, examples);
    const text = `${example.formatNational()}\n${example.formatInternational()}`;
    expect(parsePhoneNumberList(text, region)).toEqual({
      phoneNumbers: [example.number],
      invalidEntries: []
    });
  }
});

test("never glues two numbers together in any region", () => {
  for (const region of getCountries()) {
    const example = getExampleNumber(region, examples);
    const text = `${example.formatNational()} ${example.formatNational()}`;
    const { phoneNumbers } = parsePhoneNumberList(text, region);
    expect([[example.number], []]).toContainEqual(phoneNumbers);
  }
});

test("refuses text over the length limit", () => {
  const text = "415 555 0132".padEnd(MAX_PHONE_NUMBER_LIST_LENGTH + 1);

  expect(parsePhoneNumberList(text, "US")).toEqual({
    phoneNumbers: [],
    invalidEntries: [text]
  });
});

test("returns only dialable numbers for any text", () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom("415 555 0132", "22395", ..."05+ ()-,;\n\t#x:é@"),
    size: "medium"
  });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { phoneNumbers } = parsePhoneNumberList(text, "US");
      expect(
        phoneNumbers.filter((number) => !/^\+?\d{3,}$/.test(number))
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 }
  );
});
