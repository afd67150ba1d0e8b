import { reloadAppAsync } from "expo";
import { getIsoCountryCodeAsync } from "expo-cellular";
import { getCalendars, getLocales } from "expo-localization";
import { I18nManager } from "react-native";
import { createLocaleSource } from "./locale";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-cellular", () => ({ getIsoCountryCodeAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(),
  getLocales: jest.fn()
}));

const locale = createLocaleSource();

it("lists the language tags in the user's order", () => {
  getLocales.mockReturnValue([
    { languageTag: "zh-TW" },
    { languageTag: "en-GB" }
  ]);

  expect(locale.getLanguageTags()).toEqual(["zh-TW", "en-GB"]);
});

it("reads the 24-hour clock setting", () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(locale.uses24HourClock()).toBe(true);
});

it.each([
  ["gr", "US", "GR"],
  ["", "US", "US"],
  [null, "US", "US"],
  [null, "419", null],
  [null, null, null]
])(
  "with SIM country %j and region setting %j, returns region %j",
  async (simCountry, regionCode, expected) => {
    getIsoCountryCodeAsync.mockResolvedValue(simCountry);
    getLocales.mockReturnValue([{ regionCode }]);

    expect(await locale.getRegion()).toBe(expected);
  }
);

it("uses the region setting when the SIM cannot be read", async () => {
  getIsoCountryCodeAsync.mockRejectedValue(new Error("No telephony"));
  getLocales.mockReturnValue([{ regionCode: "DE" }]);

  expect(await locale.getRegion()).toBe("DE");
});

it.each([true, false])(
  "stores isRightToLeft=%s in both flags before it reloads",
  async (isRightToLeft) => {
    const calls = [];
    for (const method of ["allowRTL", "forceRTL"]) {
      jest
        .spyOn(I18nManager, method)
        .mockImplementation((value) => calls.push([method, value]));
    }
    reloadAppAsync.mockImplementation(async () => calls.push(["reload"]));

    await locale.reloadWithDirection(isRightToLeft);

    expect(calls).toEqual([
      ["allowRTL", isRightToLeft],
      ["forceRTL", isRightToLeft],
      ["reload"]
    ]);
  }
);
