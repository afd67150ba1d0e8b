import { createGroup, GROUP_ROW } from "test/support/app/flows";
import {
  installApp,
  IS_ANDROID,
  IS_IOS,
  openApp,
  openFreshApp,
  renderApp,
  returnToForeground
} from "test/support/app/launch";
import { takeConsoleMessages } from "test/support/app/lifecycle";
import {
  getButton,
  getButtonLabels,
  getCheckbox,
  getHeading,
  getText,
  pressButton,
  queryButton,
  queryText
} from "test/support/app/user";
import { ANA, BEN, createDeviceGroup } from "test/support/store/contacts";

const DENIED_MESSAGE = "Tutti can't see your contacts.";
const READ_ERROR = "Your contacts couldn't be read.";

describe("start-up", () => {
  test("explains the permission before the prompt appears", async () => {
    const { contacts } = await openFreshApp({
      contacts: { access: "undetermined" }
    });
    expect(getHeading("One text. Everyone.")).toBeOnTheScreen();
    expect(contacts.getPromptCount()).toBe(0);
  });

  test("shows the groups while the contacts are still being read", async () => {
    const services = await installApp({ groups: { Team: [ANA, BEN] } });
    services.contacts.setState({ isReadPaused: true });
    await renderApp(services);
    expect(getButton("Team, 2 contacts")).toBeOnTheScreen();
    expect(services.host.isSplashScreenVisible()).toBe(false);
  });
});

describe("contacts access", () => {
  test("that is granted later in the phone's settings is picked up on return", async () => {
    const services = await openFreshApp({
      contacts: {
        access: "denied",
        contacts: [ANA],
        groups: [createDeviceGroup("Family", ANA)]
      }
    });
    expect(getText(DENIED_MESSAGE)).toBeOnTheScreen();

    services.contacts.setState({ access: "granted" });
    await returnToForeground(services);
    expect(queryText(DENIED_MESSAGE)).toBeNull();
    expect(getButtonLabels(GROUP_ROW)).toEqual(
      IS_ANDROID ? ["Family, 1 contact"] : []
    );
  });

  test("that is denied makes Assign contacts lead to the phone's settings", async () => {
    const { host } = await openFreshApp({ contacts: { access: "denied" } });
    await createGroup("Team");
    expect(getHeading("Allow contacts first")).toBeOnTheScreen();

    await pressButton("Open settings");
    expect(host.getOpenSettingsCount()).toBe(1);
  });

  test("that is revoked keeps the members and offers no clean-up", async () => {
    const services = await openApp({ groups: { Team: [ANA, BEN] } });
    services.contacts.setState({ access: "denied" });
    await returnToForeground(services);
    await pressButton("Team");
    expect(getText("2 contacts · 2 numbers")).toBeOnTheScreen();
    expect(getText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(queryButton("Clean up")).toBeNull();
  });

  if (IS_IOS) {
    test("that is limited has a banner whose picker shares more contacts", async () => {
      await openFreshApp({
        contacts: {
          access: "limited",
          contacts: [ANA, BEN],
          sharedContactIds: [ANA.id],
          pickerAnswer: [BEN.id]
        }
      });
      await createGroup("Team");
      expect(
        getText("Tutti sees only the contacts you shared.")
      ).toBeOnTheScreen();
      expect(queryText("Ben Okafor")).toBeNull();

      await pressButton("Share more");
      expect(getCheckbox("Ben Okafor")).toBeOnTheScreen();
    });
  }
});

describe("a failed contacts read", () => {
  async function openWithFailedRead() {
    const services = await installApp({ groups: { Team: [ANA] } });
    services.contacts.setState({ isReadFailing: true });
    await renderApp(services);
    services.contacts.setState({ isReadFailing: false });
  }

  test("shows a banner on Groups until Retry succeeds", async () => {
    await openWithFailedRead();
    expect(getText(READ_ERROR)).toBeOnTheScreen();
    expect(getButton("Team, 1 contact")).toBeOnTheScreen();

    await pressButton("Retry");
    expect(queryText(READ_ERROR)).toBeNull();
  });

  test("shows an error in Assign contacts until Retry succeeds", async () => {
    await openWithFailedRead();
    await pressButton("Team", "Assign contacts");
    expect(getHeading("This couldn't be loaded")).toBeOnTheScreen();

    await pressButton("Retry");
    expect(getCheckbox("Ana Silva")).toBeChecked();
  });
});

describe("the recovery screen", () => {
  test("follows a render error, and Retry returns to the groups", async () => {
    const { locale } = await openApp({ groups: { Team: [ANA] } });
    // History calls this while it renders.
    const clockSpy = jest
      .spyOn(locale, "uses24HourClock")
      .mockImplementation(() => {
        throw new Error("uses24HourClock failed");
      });
    await pressButton("History");
    expect(getHeading("Something went wrong")).toBeOnTheScreen();
    expect(takeConsoleMessages()).toEqual([
      expect.stringContaining("uses24HourClock failed")
    ]);

    clockSpy.mockRestore();
    await pressButton("Retry");
    expect(getButton("Team, 1 contact")).toBeOnTheScreen();
  });

  test("asks for an update when the database is from a newer version", async () => {
    const services = await installApp({ groups: { Team: [ANA] } });
    await services.database.inspect("PRAGMA user_version = 999");
    await renderApp(services);
    expect(getHeading("Please update Tutti")).toBeOnTheScreen();
    expect(services.host.isSplashScreenVisible()).toBe(false);
  });

  test("explains a database that will not open, and Retry opens it", async () => {
    const services = await installApp({ groups: { Team: [ANA] } });
    services.database.setOpenFailing(true);
    await renderApp(services);
    expect(getHeading("Tutti can't open your groups")).toBeOnTheScreen();

    services.database.setOpenFailing(false);
    await pressButton("Retry");
    expect(getButton("Team, 1 contact")).toBeOnTheScreen();
  });
});
