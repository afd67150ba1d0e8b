import { createTypedRecipient } from "store/contacts/recipients";
import { getDraftError, MAX_MESSAGE_LENGTH } from "./draft";

const nameless = createTypedRecipient("22395");
const named = { ...nameless, firstName: "Ana" };

test.each([
  ["no recipient", { recipients: [] }, "noRecipients"],
  ["a blank message", { body: " \n" }, "empty"],
  ["the longest message", { body: "a".repeat(MAX_MESSAGE_LENGTH) }, undefined],
  ["a longer one", { body: "a".repeat(MAX_MESSAGE_LENGTH + 1) }, "tooLong"],
  ["a token, together", { mode: "together" }, "nameTokenInTogether"],
  ["only a token, for a named recipient", { body: "{name}" }, undefined],
  [
    "only a token, for a nameless recipient",
    { body: "{name}", recipients: [named, nameless] },
    "empty"
  ]
])("a draft with %s", (_title, changes, expected) => {
  const draft = { body: "Hi {name}", mode: "individual", recipients: [named] };
  expect(getDraftError({ ...draft, ...changes })).toBe(expected);
});
