import { getInitials } from "./avatar";

test.each([
  ["Ana Silva", "AS"],
  ["  ángel   ruiz ortega", "ÁR"],
  ["Choir", "C"],
  ["🎉 Street party", "SP"],
  ["山田 太郎", "山"],
  ["(650) 555-0199", ""],
  ["", ""]
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
