import * as fc from "fast-check";
import { getCountries, getExampleNumber } from "libphonenumber-js/max";
import examples from "libphonenumber-js/mobile/examples";
import {
  formatPhoneNumber,
  normalizePhoneNumber,
  toDialString
} from "./phone-number";

describe("toDialString", () => {
  test.each([
    ["(212) 555-0123", "2125550123"],
    ["+1 212.555.0123", "+12125550123"],
    ["(+30) 691 234 5678", "+306912345678"],
    ["030/123456", "030123456"],
    ["212\u00a0555\u20110123", "2125550123"],
    ["＋８１ ９０ー１２３４ー５６７８", "+819012345678"],
    ["٠٥٠ ١٢٣ ٤٥٦٧", "0501234567"],
    ["tel:22395", "22395"],
    ["Tel. 212 555 0123", "2125550123"],
    ["212 555 0123 home", "2125550123"]
  ])("keeps the digits of %s", (rawNumber, expected) => {
    expect(toDialString(rawNumber)).toBe(expected);
  });

  test.each([
    ",45",
    ",,45#",
    ";45",
    ";ext=45",
    " x45",
    " Ext. 45",
    "p45",
    "w45",
    "#45",
    "*45",
    " доб. 45"
  ])("cuts the pause or extension %s", (suffix) => {
    expect(toDialString(`555-0123${suffix}`)).toBe("5550123");
  });

  test.each([" / ", " or ", "\n", " +1 ", " & "])(
    "keeps only the first of two numbers joined by %j",
    (separator) => {
      expect(toDialString(`212 555 0123${separator}212 555 0124`)).toBe(
        "2125550123"
      );
    }
  );

  test.each([
    "",
    "+",
    "( )",
    "unknown",
    "ana2125550123@example.com",
    "2125550123＠example.com",
    "room 5",
    "1-800-FLOWERS",
    "*67 212 555 0123",
    "#31#2125550123"
  ])("returns nothing for %j", (rawNumber) => {
    expect(toDialString(rawNumber)).toBe("");
  });
});

describe("normalizePhoneNumber", () => {
  test.each([
    ["GR", "691 234 5678", "+306912345678"],
    ["GR", "+30 691 234 5678", "+306912345678"],
    ["US", "+1 201 555 0123", "+12015550123"],
    ["US", "+61 412 550 123", "+61412550123"],
    ["US", "(212) 555-0123,45", "+12125550123"],
    ["US", "\u202a(212) 555-0123\u202c", "+12125550123"],
    ["US", "011 44 7400 123456", "+447400123456"],
    ["us", "212 555 0123", "+12125550123"],
    ["DE", "0044 7400 123456", "+447400123456"],
    ["DE", "030 123456", "+4930123456"],
    ["GB", "+44 (0) 7400 123456", "+447400123456"],
    ["IN", "81234 56789", "+918123456789"],
    ["IT", "02 1234 5678", "+390212345678"],
    ["RU", "8 912 345-67-89", "+79123456789"],
    [null, "+1 212 555 0123", "+12125550123"]
  ])("in %s, converts %s to E.164", (region, rawNumber, expected) => {
    expect(normalizePhoneNumber(rawNumber, region)).toBe(expected);
  });

  test.each([
    ["US", "22395", "22395"],
    ["US", "555-0123", "5550123"],
    ["US", "+999 123 456", "+999123456"],
    ["DE", "234 5678", "2345678"],
    ["DE", "89123", "89123"],
    ["DE", "354910", "354910"],
    ["FI", "401234", "401234"],
    ["XX", "212 555 0123", "2125550123"],
    [null, "212 555 0123", "2125550123"]
  ])("in %s, keeps %s as dialed", (region, rawNumber, expected) => {
    expect(normalizePhoneNumber(rawNumber, region)).toBe(expected);
  });

  test("takes no number from an email address", () => {
    expect(normalizePhoneNumber("2125550123@example.com", "US")).toBe("");
  });

  test("converts the national form of a mobile number in every region", () => {
    for (const region of getCountries()) {
      const example = getExampleNumber(region, examples);
      expect(normalizePhoneNumber(example.formatNational(), region)).toBe(
        example.number
      );
    }
  });

  const inputArbitrary = fc.tuple(
    fc.oneof(
      fc.string({ unit: "binary" }),
      fc.string({
        unit: fc.constantFrom(..."0123456789+ ()-/,;#*xp@٣５\u202a"),
        size: "medium"
      }),
      fc.stringMatching(/^(\+|0|00)?\d{3,14}$/)
    ),
    fc.option(fc.oneof(fc.constantFrom(...getCountries()), fc.string()))
  );
  const propertyOptions = { seed: 1, numRuns: 5000 };

  test("returns only digits after an optional plus sign for any input", () => {
    fc.assert(
      fc.property(inputArbitrary, ([rawNumber, region]) => {
        expect(normalizePhoneNumber(rawNumber, region)).toMatch(/^(\+?\d+)?$/);
      }),
      propertyOptions
    );
  });

  test("is idempotent", () => {
    fc.assert(
      fc.property(inputArbitrary, ([rawNumber, region]) => {
        const phoneNumber = normalizePhoneNumber(rawNumber, region);
        expect(normalizePhoneNumber(phoneNumber, region)).toBe(phoneNumber);
      }),
      propertyOptions
    );
  });
});

describe("formatPhoneNumber", () => {
  test.each([
    ["US", "+12125550123", "(212) 555-0123"],
    ["de", "+4915123456789", "01512 3456789"],
    ["US", "+972502345678", "+972 50 234 5678"],
    [null, "+12125550123", "+1 212 555 0123"],
    [null, "+80012345678", "+800 1234 5678"],
    ["US", "22395", "22395"],
    ["US", "+999123456", "+999123456"],
    ["DE", "2125550123", "2125550123"],
    ["US", "", ""]
  ])("in %s, shows %j as %j", (region, phoneNumber, expected) => {
    expect(formatPhoneNumber(phoneNumber, region)).toBe(expected);
  });
});
