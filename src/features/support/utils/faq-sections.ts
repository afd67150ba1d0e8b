import type { FaqSection, FaqTopic } from "core/i18n/translations";

export const FAQ_SECTIONS: { section: FaqSection; topics: FaqTopic[] }[] = [
  {
    section: "sending",
    topics: [
      "visibility",
      "carrierLimits",
      "internetMessaging",
      "confirmation",
      "openedInMessages",
      "segments",
      "firstNames",
      "resume"
    ]
  },
  {
    section: "groups",
    topics: [
      "multipleNumbers",
      "unavailable",
      "contactChanges",
      "import",
      "permission",
      "order"
    ]
  },
  { section: "premium", topics: ["plans", "restore", "refund"] },
  { section: "privacy", topics: ["privacy", "ads", "support"] }
];
