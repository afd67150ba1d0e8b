import { createTranslator } from "core/i18n/translator";
import { formatPhoneLabel } from "./phone-label";

const { t } = createTranslator("en");

test.each([
  ["workMobile", "Work mobile"],
  ["faxHome", "Fax"],
  ["", "Other"]
])("translates the system label %j", (label, expected) => {
  expect(formatPhoneLabel(label, t)).toBe(expected);
});

test.each(["Lake house", "iPhone", "constructor"])(
  "keeps the label %j",
  (label) => {
    expect(formatPhoneLabel(label, t)).toBe(label);
  }
);
