import * as fc from "fast-check";
import { SegmentedMessage } from "sms-segments-calculator";
import { countSegments } from "./segments";

test.each([
  ["empty text", "", 0],
  ["160 letters", "a".repeat(160), 1],
  ["161 letters", "a".repeat(161), 2],
  ["306 letters", "a".repeat(306), 2],
  ["307 letters", "a".repeat(307), 3],
  ["158 letters and €", `${"a".repeat(158)}€`, 1],
  ["159 letters and €", `${"a".repeat(159)}€`, 2],
  ["€ before a boundary", `${"a".repeat(151)}€${"a".repeat(153)}`, 2],
  ["€ on a boundary", `${"a".repeat(152)}€${"a".repeat(152)}`, 3],
  ["69 letters and ’", `${"a".repeat(69)}’`, 1],
  ["70 letters and ’", `${"a".repeat(70)}’`, 2],
  ["134 Cyrillic letters", "я".repeat(134), 2],
  ["135 Cyrillic letters", "я".repeat(135), 3],
  ["€ as one Unicode code unit", `${"я".repeat(69)}€`, 1],
  ["35 emoji", "😀".repeat(35), 1],
  ["36 emoji", "😀".repeat(36), 2],
  ["an emoji on a boundary", `${"a".repeat(66)}😀${"a".repeat(66)}`, 3],
  ["a literal escape character", "\x1b".repeat(134), 2]
])("counts the segments of %s", (_, text, expectedCount) => {
  expect(countSegments(text).segmentCount).toBe(expectedCount);
});

test("counts a character of two code units as one character", () => {
  expect(countSegments("a€").characterCount).toBe(2);
  expect(countSegments("a😀").characterCount).toBe(2);
});

test("selects the encoding as sms-segments-calculator does", () => {
  const characters = Array.from({ length: 0x2100 }, (_, codePoint) =>
    String.fromCodePoint(codePoint)
  );

  expect(
    characters.filter((text) => countSegments(text).encoding === "gsm7")
  ).toEqual(
    characters.filter(
      (text) => new SegmentedMessage(text).encodingName === "GSM-7"
    )
  );
});

// The calculator counts empty text as one segment and keeps a grapheme of
// several code points together, so the generated text has neither.
test.each([
  ["GSM-7", "aZ0 \né@ñΩ€[]{}\\^~|\f"],
  ["Unicode", "a €[я中’😀🎉"]
])("agrees with sms-segments-calculator on %s text", (_, alphabet) => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...alphabet),
    minLength: 1,
    maxLength: 500,
    size: "max"
  });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(countSegments(text).segmentCount).toBe(
        new SegmentedMessage(text).segmentsCount
      );
    }),
    { seed: 1, numRuns: 200 }
  );
});
