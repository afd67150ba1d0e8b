import {
  CARLA,
  createGroup,
  failNextWrite,
  GROUP_ROW
} from "test/support/app/flows";
import {
  changeContacts,
  IS_ANDROID,
  openApp,
  restartApp
} from "test/support/app/launch";
import {
  getButtonLabels,
  getHeading,
  getRadio,
  getText,
  getTexts,
  pressButton,
  pressRadio,
  queryButton
} from "test/support/app/user";
import { ANA, BEN, createDeviceGroup } from "test/support/store/contacts";

test("Settings shows the plan's usage and the version", async () => {
  await openApp({ groups: { Team: [], Choir: [] } });
  await pressButton("Settings");
  expect(getText("2 of 3 groups used")).toBeOnTheScreen();
  expect(getText(/^Tutti 1\.0\.0/)).toBeOnTheScreen();
});

describe("the language", () => {
  test("follows the device by default", async () => {
    await openApp({ locale: { languageTags: ["sv-SE", "de-DE"] } });
    expect(getHeading("Gruppen")).toBeOnTheScreen();
  });

  test("that is picked applies at once, without a reload, and persists", async () => {
    const services = await openApp();
    await pressButton("Settings", "Language");
    expect(getRadio("Same as phone")).toBeChecked();

    await pressRadio("Deutsch");
    expect(getHeading("Sprache")).toBeOnTheScreen();
    expect(services.locale.reloads).toEqual([]);

    await restartApp(services);
    expect(getHeading("Gruppen")).toBeOnTheScreen();
  });
});

describe("the contact order", () => {
  const NAME = /^(Ana|Ben|Carla) /;
  const BY_LAST_NAME = ["Carla Diaz", "Ben Okafor", "Ana Silva"];

  if (IS_ANDROID) {
    test("is chosen in Settings", async () => {
      await openApp({ contacts: { contacts: [ANA, BEN, CARLA] } });
      await pressButton("Settings", "Sort contacts by");
      await pressRadio("Last name");
      await pressButton("Back");
      await createGroup("Team");
      expect(getTexts(NAME)).toEqual(BY_LAST_NAME);
    });
  } else {
    test("is the phone's own, with no row in Settings", async () => {
      await openApp({
        contacts: { contacts: [ANA, BEN, CARLA], systemSortOrder: "lastName" }
      });
      await pressButton("Settings");
      expect(queryButton("Sort contacts by")).toBeNull();

      await pressButton("Back");
      await createGroup("Team");
      expect(getTexts(NAME)).toEqual(BY_LAST_NAME);
    });
  }
});

describe("an import on request", () => {
  /** The phone gains the group "Family" after the first launch. */
  async function openWithNewDeviceGroup() {
    const services = await openApp({ contacts: { contacts: [ANA, BEN] } });
    await changeContacts(services, {
      type: "setGroups",
      groups: [createDeviceGroup("Family", ANA, BEN)]
    });
    return services;
  }

  test("from Settings sums up what it added", async () => {
    await openWithNewDeviceGroup();
    await pressButton("Settings", "Re-import phone groups");
    expect(
      getText("1 group was added. 2 contacts were added to your groups.")
    ).toBeOnTheScreen();
  });

  test("from the empty Groups page lists the groups", async () => {
    await openWithNewDeviceGroup();
    await pressButton("Import phone groups", "Done");
    expect(getButtonLabels(GROUP_ROW)).toEqual(["Family, 2 contacts"]);
  });

  test("says when it added nothing", async () => {
    await openApp();
    await pressButton("Settings", "Re-import phone groups");
    expect(getHeading("Nothing was added")).toBeOnTheScreen();
  });

  test("shows an error after a failed write, until Retry", async () => {
    failNextWrite(await openWithNewDeviceGroup());
    await pressButton("Settings", "Re-import phone groups");
    expect(getText(/^Your groups couldn't be imported/)).toBeOnTheScreen();

    await pressButton("Retry");
    expect(getHeading("Import finished")).toBeOnTheScreen();
  });

  test("leads to the phone's settings without access", async () => {
    const { host } = await openApp({ contacts: { access: "denied" } });
    await pressButton("Settings", "Re-import phone groups", "Open settings");
    expect(host.getOpenSettingsCount()).toBe(1);
  });
});
