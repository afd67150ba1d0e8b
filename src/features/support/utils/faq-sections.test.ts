import { TRANSLATIONS } from "core/i18n/translations";
import { FREE_GROUP_LIMIT, FREE_RECIPIENT_LIMIT } from "store/premium/limits";
import { FAQ_SECTIONS } from "./faq-sections";

const { topics } = TRANSLATIONS.en.faq;

test("every answer is in exactly one section", () => {
  const listedTopics = FAQ_SECTIONS.flatMap((section) => section.topics);

  expect(listedTopics.sort()).toEqual(Object.keys(topics).sort());
});

test("the answer on plans states the limits that the app enforces", () => {
  expect(topics.plans.answer).toContain(
    `${FREE_GROUP_LIMIT} groups and ${FREE_RECIPIENT_LIMIT} recipients`
  );
});
