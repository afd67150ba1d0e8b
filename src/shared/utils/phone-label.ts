import type { TranslationKey } from "core/i18n/translations";
import type { Translate } from "core/i18n/translator";

const LABEL_KEYS = new Map<string, TranslationKey>([
  ["mobile", "phoneLabels.mobile"],
  ["mms", "phoneLabels.mobile"],
  ["home", "phoneLabels.home"],
  ["work", "phoneLabels.work"],
  ["companyMain", "phoneLabels.work"],
  ["workMobile", "phoneLabels.workMobile"],
  ["main", "phoneLabels.main"],
  ["school", "phoneLabels.school"],
  ["faxHome", "phoneLabels.fax"],
  ["faxWork", "phoneLabels.fax"],
  ["otherFax", "phoneLabels.fax"],
  ["pager", "phoneLabels.pager"],
  ["workPager", "phoneLabels.pager"],
  ["car", "phoneLabels.car"],
  ["assistant", "phoneLabels.assistant"],
  ...["", "other", "callback", "isdn", "radio", "telex", "ttyTdd"].map(
    (label) => [label, "phoneLabels.other"] as const
  )
]);

/** Translates a system label. Custom text and product names stay as they are. */
export function formatPhoneLabel(label: string, t: Translate) {
  if (label === "appleWatch") return "Apple Watch";
  const key = LABEL_KEYS.get(label);
  return key ? t(key) : label;
}
