import { createUniqueName, getGroupNameError, getNameKey } from "./group-name";
import { createEmptyGroup } from "./rules";

describe("getGroupNameError", () => {
  test.each([
    ["Équipe", " équipe "],
    ["Équipe", "E\u0301quipe"],
    ["Book club", "book   CLUB"],
    ["Straße", "STRASSE"],
    ["İzmir", "izmir"],
    ["ΟΔΟΣ", "οδος"],
    ["Team", "Ｔｅａｍ"],
    ["Team", "Te\u200bam"]
  ])("beside %s, refuses %s as a duplicate", (existingName, name) => {
    const groups = [createEmptyGroup("1", existingName)];
    expect(getGroupNameError(name, groups)).toBe("duplicate");
  });

  test("accepts a name that differs by an accent", () => {
    const groups = [createEmptyGroup("1", "Équipe")];
    expect(getGroupNameError("Equipe", groups)).toBeUndefined();
  });

  test("lets a group change the case of its own name", () => {
    const groups = [createEmptyGroup("1", "team")];
    expect(getGroupNameError("Team", groups, "1")).toBeUndefined();
  });

  test.each(["", "   ", "\u200b\n"])("refuses %j as empty", (name) => {
    expect(getGroupNameError(name, [])).toBe("empty");
  });

  test("allows 50 characters, and counts an emoji as one", () => {
    expect(getGroupNameError("🎻".repeat(50), [])).toBeUndefined();
    expect(getGroupNameError("🎻".repeat(51), [])).toBe("tooLong");
  });
});

describe("createUniqueName", () => {
  test("takes the lowest free suffix", () => {
    const usedKeys = new Set(["family", "family 2"]);
    expect(createUniqueName("Family", usedKeys)).toBe("Family 3");
  });

  test("shortens the title to fit the suffix, without cutting an emoji", () => {
    const usedKeys = new Set([getNameKey("🎻".repeat(50))]);
    expect(createUniqueName("🎻".repeat(60), usedKeys)).toBe(
      `${"🎻".repeat(48)} 2`
    );
  });
});
