import type { Language } from "core/i18n/languages";
import { TRANSLATIONS } from "core/i18n/translations";
import type { AppDriver } from "test/support/screens/app-driver";
import { waitForStableLayout } from "test/support/screens/stable-layout";
import { parseLaunchOptions } from "../../../dev/runtime/launch-options";
import { createScenario } from "../../../dev/scenarios/scenarios";
import { measureTexts, readAccessibilityLabels } from "./rendered-text";

const UNRESOLVED_TRANSLATION = /\[missing |%\{/;
const DIRECTION_ISOLATES = /[\u2066-\u2069]/g;

const SAMPLE_DATA = createScenario(parseLaunchOptions("scenario=premium"));
const USER_TEXTS = new Set([
  ...SAMPLE_DATA.addressBook.contacts.flatMap(({ name, firstName }) => [
    name,
    firstName
  ]),
  ...SAMPLE_DATA.groups.map(({ name }) => name),
  ...SAMPLE_DATA.templates.flatMap(({ title, body }) => [title, body]),
  ...SAMPLE_DATA.sends.map(({ body }) => body),
  ...SAMPLE_DATA.reports.map(({ description }) => description)
]);

/** Describes each text on the screen that is untranslated or does not fit. */
export async function findTextDefects(app: AppDriver): Promise<string[]> {
  await waitForStableLayout(app.page);
  const texts = await measureTexts(app.page);
  const labels = await readAccessibilityLabels(app.page);
  if (texts.length === 0) return ["no text is rendered"];

  const defects = new Set<string>();
  for (const { text, isTruncated, isOverflowing, hasBrokenWord } of texts) {
    if (isOverflowing) defects.add(`"${text}" overflows`);
    if (isUserText(app, text)) continue;
    if (isTruncated) defects.add(`"${text}" is truncated`);
    if (hasBrokenWord) defects.add(`"${text}" wraps inside a word or number`);
  }

  const englishOnlyMessages = getEnglishOnlyMessages(app.language);
  for (const text of [...texts.map((item) => item.text), ...labels]) {
    const isEnglish = englishOnlyMessages.has(text) && !isUserText(app, text);
    if (isEnglish || UNRESOLVED_TRANSLATION.test(text)) {
      defects.add(`"${text}" is not translated`);
    }
  }
  return [...defects];
}

/** True for one item of the sample data, or for a list of them. */
function isUserText({ t }: AppDriver, text: string) {
  const plainText = text.replace(DIRECTION_ISOLATES, "");
  return (
    USER_TEXTS.has(plainText) ||
    plainText
      .split(t("common.listSeparator"))
      .every((item) => USER_TEXTS.has(item))
  );
}

function getEnglishOnlyMessages(language: Language) {
  const ownMessages = new Set(listMessages(TRANSLATIONS[language]));
  return new Set(
    listMessages(TRANSLATIONS.en).filter((message) => !ownMessages.has(message))
  );
}

function listMessages(node: string | object = {}): string[] {
  return typeof node === "string"
    ? [node]
    : Object.values(node).flatMap(listMessages);
}
