import * as fc from "fast-check";
import { createTypedRecipient } from "store/contacts/recipients";
import {
  findLongestNames,
  hasNameToken,
  measureLongestText,
  personalizeBody,
  splitAtNameTokens
} from "./personalize";

describe("with a first name", () => {
  test("replaces every token", () => {
    expect(personalizeBody("{name}! Hi {name}", "Ana")).toBe("Ana! Hi Ana");
  });

  test.each(["{Name}", "{ name }", "｛name｝"])("replaces %s", (token) => {
    expect(personalizeBody(`Hi ${token}`, "Ana")).toBe("Hi Ana");
  });

  test.each(["$&", "$1", "%{count}"])("inserts the name %s as is", (name) => {
    expect(personalizeBody("Hi {name}", name)).toBe(`Hi ${name}`);
  });

  test("keeps an honorific", () => {
    expect(personalizeBody("{name}さん、", "健二")).toBe("健二さん、");
  });
});

describe("without a first name", () => {
  test.each([
    ["Hi {name}, see you at six.", "Hi, see you at six."],
    ["Thanks, {name}!", "Thanks!"],
    ["Hi {name} how are you?", "Hi how are you?"],
    ["{name}, see you at six.", "See you at six."],
    ["{name} - see you at six.", "See you at six."],
    ["It is on. {name}, are you in?", "It is on. Are you in?"],
    ["{name}? Are you in?", "Are you in?"],
    ["Dear {name},\n\nSee you.", "Dear,\n\nSee you."],
    ["Salut {name} ! Ça va ?", "Salut ! Ça va ?"],
    ["¡{name}, ven ya!", "¡Ven ya!"],
    ["{name}, привет!", "Привет!"],
    ["你好，{name}！", "你好！"],
    ["你好。{name}，明天见。", "你好。明天见。"],
    ["{name}さん、こんにちは。", "こんにちは。"],
    ["こんにちは、{name}さん。", "こんにちは。"],
    ["안녕하세요 {name}님, 내일 봬요.", "안녕하세요, 내일 봬요."],
    ["مرحبا {name}، كيف حالك؟", "مرحبا، كيف حالك؟"],
    ["שלום {name}, מה נשמע?", "שלום, מה נשמע?"]
  ])("turns %j into %j", (body, expected) => {
    expect(personalizeBody(body, "")).toBe(expected);
  });

  test("leaves a text with no token as it is", () => {
    expect(personalizeBody(" hi ,  all ", "")).toBe(" hi ,  all ");
  });

  test("never leaves a token", () => {
    const part = fc.constantFrom("{name}", "{na", "me}", "{", "}", " ", ",");
    fc.assert(
      fc.property(fc.array(part), (parts) => {
        expect(hasNameToken(personalizeBody(parts.join(""), ""))).toBe(false);
      }),
      { seed: 1, numRuns: 1000 }
    );
  });
});

test("splitAtNameTokens puts the tokens at odd indices", () => {
  expect(splitAtNameTokens("Hi {name}!")).toEqual(["Hi ", "{name}", "!"]);
});

describe("the longest text", () => {
  function measureForNames(body, firstNames) {
    const recipients = firstNames.map((firstName) => ({
      ...createTypedRecipient("22395"),
      firstName
    }));
    return measureLongestText(body, findLongestNames(recipients));
  }

  test("has the characters of the longest name", () => {
    const { characterCount } = measureForNames("Hi {name}", ["Al", "Maria"]);
    expect(characterCount).toBe("Hi Maria".length);
  });

  test("has the segments of a short name that makes the text Unicode", () => {
    const body = `${"a".repeat(100)}{name}`;
    expect(measureForNames(body, ["Maximilian", "王"]).segmentCount).toBe(2);
  });
});
