import { screen, within } from "@testing-library/react-native";
import { createContact } from "test/fakes/address-book";
import {
  BODY,
  CARLA,
  countRows,
  createGroup,
  finishComposer,
  GROUP_ROW,
  openCompose,
  SEND_BUTTON,
  submitReport,
  THREE_GROUPS
} from "test/support/app/flows";
import {
  IS_ANDROID,
  openApp,
  openFreshApp,
  restartApp
} from "test/support/app/launch";
import {
  enterText,
  getButton,
  getButtonLabels,
  getCheckbox,
  getField,
  getHeading,
  getText,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
  runAndSettle
} from "test/support/app/user";
import {
  ANA,
  ANA_NUMBER,
  BEN,
  createContacts,
  createDeviceGroup
} from "test/support/store/contacts";

const DEVICE_GROUPS = [
  createDeviceGroup("Family", ANA, BEN, CARLA),
  createDeviceGroup("Work", BEN)
];

async function allowContactsOnFirstLaunch() {
  await openFreshApp({
    contacts: {
      access: "undetermined",
      contacts: [ANA, BEN, CARLA],
      groups: DEVICE_GROUPS
    }
  });
  await pressButton("Continue");
}

if (IS_ANDROID) {
  test("1. First import: Groups lists the device's groups with their counts", async () => {
    await allowContactsOnFirstLaunch();
    expect(getButtonLabels(GROUP_ROW)).toEqual([
      "Family, 3 contacts",
      "Work, 1 contact"
    ]);
  });
} else {
  test("1. First import: iOS skips it silently", async () => {
    await allowContactsOnFirstLaunch();
    expect(getHeading("No groups yet")).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByProps({ role: "alert" })).toBeNull();
  });
}

test("2. Permission denied: Groups shows the banner with Open settings", async () => {
  const { host } = await openFreshApp({
    contacts: { access: "undetermined", promptAnswer: "denied" }
  });
  await pressButton("Continue");
  expect(getHeading("No groups yet")).toBeOnTheScreen();
  expect(getText("Tutti can't see your contacts.")).toBeOnTheScreen();

  await pressButton("Open settings");
  expect(host.getOpenSettingsCount()).toBe(1);
});

test("3. Create and highlight: Assign contacts opens, and the group is first and new", async () => {
  await openApp({ isPremium: true, groups: { Choir: [ANA] } });
  await createGroup("Team");
  expect(getHeading("Assign contacts")).toBeOnTheScreen();

  await pressButton("Done");
  expect(getButtonLabels(GROUP_ROW)).toEqual([
    "Team, New, 0 contacts",
    "Choir, 1 contact"
  ]);
  expect(within(getButton("Team")).getByText("New")).toBeOnTheScreen();
});

test("4. Group cap: + shows the Upgrade sheet and creates no group", async () => {
  const services = await openApp({ groups: THREE_GROUPS });
  await pressButton("New group");
  expect(getHeading("Tutti Premium")).toBeOnTheScreen();
  expect(getText("You've used all 3 free groups.")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Group name")).toBeNull();
  expect(await countRows(services, "groups")).toBe(3);
});

test("5. Multiple numbers: two marked numbers are 1 member and 2 recipients", async () => {
  await openApp({ groups: { Team: [] }, contacts: { contacts: [CARLA] } });
  await pressButton("Team", "Assign contacts", "Numbers of Carla Diaz");
  await pressCheckbox("Home");
  await pressCheckbox("Mobile");
  await pressButton("Done");
  expect(getText("1 contact · 2 numbers")).toBeOnTheScreen();

  await pressButton("Assign contacts", "Numbers of Carla Diaz");
  expect(getCheckbox("Home")).toBeChecked();
  expect(getCheckbox("Mobile")).toBeChecked();

  await pressButton("Done", "Send message");
  expect(getText("2 recipients")).toBeOnTheScreen();
});

test("6. Select All: only the filtered contacts are assigned", async () => {
  const dan = createContact("dan", "Dan Weiss", "(212) 555-0104");
  await openApp({
    groups: { Team: [] },
    contacts: { contacts: [ANA, BEN, CARLA, dan] }
  });
  await pressButton("Team", "Assign contacts");
  await enterText("Search name or number", "an");
  await pressButton("Select All", "Done");
  expect(getText("2 contacts · 2 numbers")).toBeOnTheScreen();
  expect(getButton("Ana Silva")).toBeOnTheScreen();
  expect(getButton("Dan Weiss")).toBeOnTheScreen();
});

test("7. Recipient cap: Send is disabled until one of 6 chips is removed", async () => {
  await openCompose(createContacts(6));
  await enterText("Message", BODY);
  expect(getButton("Send to 6 recipients")).toBeDisabled();

  await pressButton("Remove Name0005 Lee");
  expect(getButton("Send to 5 recipients")).toBeEnabled();
});

test("8. Template edit: the composer gets the edited text and the template is unchanged", async () => {
  const services = await openCompose([ANA], {
    isPremium: true,
    templates: { Reminder: BODY }
  });
  await pressButton("Templates", "Reminder");
  expect(getField("Message")).toHaveDisplayValue(BODY);

  await enterText("Message", "Practice is at seven.");
  await pressButton(SEND_BUTTON);
  await finishComposer(services, "send");
  expect(services.sms.requests).toEqual([
    { phoneNumbers: [ANA_NUMBER], body: "Practice is at seven." }
  ]);
  expect(await services.database.inspect("select body from templates")).toEqual(
    [[BODY]]
  );
});

test("9. Templates locked: the tab shows the lock and Upgrade, and no editor", async () => {
  await openApp();
  await pressTab("Templates");
  expect(getText(/^Templates are part of Tutti Premium/)).toBeOnTheScreen();
  expect(getButton("Upgrade")).toBeOnTheScreen();

  await pressButton("New template");
  expect(getHeading("Tutti Premium")).toBeOnTheScreen();
  expect(
    screen.queryByLabelText("Title", { includeHiddenElements: true })
  ).toBeNull();
});

test("10. Queued report: it is queued offline and sent when back online", async () => {
  const { connectivity, reports } = await openApp({
    connectivity: { isOnline: false }
  });
  await pressButton("Settings", "Report a problem");
  await submitReport("The Send button does nothing.");
  expect(getText("Queued")).toBeOnTheScreen();
  expect(reports.requests).toEqual([]);

  await runAndSettle(() => connectivity.setOnline(true));
  expect(getText("Sent")).toBeOnTheScreen();
  expect(reports.getAcceptedReports()).toHaveLength(1);
});

test("11. Restore purchase: the limits are lifted", async () => {
  await openCompose(createContacts(6), {
    billing: { ownership: "restorable" },
    groups: { Team: createContacts(6), Choir: [], Work: [] }
  });
  await pressButton("Upgrade", "Restore purchase", "Continue");
  await enterText("Message", BODY);
  expect(getButton("Send to 6 recipients")).toBeEnabled();

  await pressButton("Close", "Discard");
  await createGroup("Fourth");
  expect(getHeading("Assign contacts")).toBeOnTheScreen();

  await pressButton("Done");
  await pressTab("Templates");
  expect(getHeading("No templates")).toBeOnTheScreen();
});

test("12. Language: Groups is in Hebrew, right to left", async () => {
  const services = await openApp({ groups: { Team: [ANA] } });
  await pressButton("Settings", "Language");
  await pressRadio("עברית");
  expect(services.locale.reloads).toEqual([true]);

  await restartApp(services);
  expect(getHeading("קבוצות")).toHaveStyle({ writingDirection: "rtl" });
  expect(screen.getByRole("searchbox")).toHaveStyle({ textAlign: "right" });
  expect(services.locale.reloads).toEqual([true]);
});
