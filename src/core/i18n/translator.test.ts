import { createTranslator } from "./translator";

test.each(["%{count}", "%{name}", "$&", "{{name}}"])(
  "shows the value %s exactly as it is",
  (name) => {
    const { t } = createTranslator("en");

    expect(t("groupDetail.removed", { name })).toBe(`Removed ${name}`);
  }
);

test("formats a number for the locale", () => {
  const { t } = createTranslator("de");

  expect(t("counts.contacts", { count: 10000 })).toBe("10.000 Kontakte");
});

test("formats a number for the device's region", () => {
  expect(createTranslator("en", "en-IN").formatNumber(100000)).toBe("1,00,000");
});

test.each([
  [1, "1 контакт"],
  [3, "3 контакта"],
  [11, "11 контактов"],
  [21, "21 контакт"]
])("selects the Russian plural form for %d", (count, expected) => {
  expect(createTranslator("ru").t("counts.contacts", { count })).toBe(expected);
});

test("isolates a value in a right-to-left language", () => {
  const { t } = createTranslator("he");

  expect(t("groupDetail.removed", { name: "Ana" })).toContain(
    "\u2068Ana\u2069"
  );
});
