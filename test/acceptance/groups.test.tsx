import { createContact } from "test/fakes/address-book";
import {
  BODY,
  CARLA,
  countRows,
  createGroup,
  failNextWrite,
  GROUP_ROW,
  openCompose,
  SAVE_ERROR
} from "test/support/app/flows";
import { changeContacts, IS_ANDROID, openApp } from "test/support/app/launch";
import {
  dismissDrawer,
  enterText,
  getButton,
  getButtonLabels,
  getField,
  getHeading,
  getText,
  pressButton,
  pressHardwareBack,
  queryButton,
  queryText,
  runAccessibilityAction,
  swipeRow
} from "test/support/app/user";
import {
  ANA,
  ANA_NUMBER,
  BEN,
  deleteContact
} from "test/support/store/contacts";

const SEARCH_FIELD = "Search groups and contacts";

describe("a group name", () => {
  test.each([
    ["blank", "   ", "Give the group a name."],
    [
      "too long",
      "a".repeat(51),
      "That's too long. The limit is 50 characters."
    ],
    ["a duplicate", " équipe ", "You already have a group with this name."]
  ])("that is %s is refused and stays in the field", async (_, name, error) => {
    const services = await openApp({ groups: { Équipe: [] } });
    await createGroup(name);
    expect(getText(error)).toBeOnTheScreen();
    expect(getField("Group name")).toHaveProp("value", name);
    expect(await countRows(services, "groups")).toBe(1);
  });

  test("is back in the field after its drawer was dismissed", async () => {
    await openApp();
    await pressButton("Create a group");
    await enterText("Group name", "Choir");
    await dismissDrawer();
    await pressButton("New group");
    expect(getField("Group name")).toHaveDisplayValue("Choir");
  });

  test("survives a failed write, and Retry creates the group", async () => {
    const services = await openApp();
    failNextWrite(services);
    await createGroup("Choir");
    expect(getText(SAVE_ERROR)).toBeOnTheScreen();
    expect(getField("Group name")).toHaveDisplayValue("Choir");

    await pressButton("Retry", "Done");
    expect(getButtonLabels(GROUP_ROW)).toEqual(["Choir, New, 0 contacts"]);
  });

  test("that looks like a placeholder is shown as it is", async () => {
    await openApp({ groups: { "%{count}": [ANA] } });
    expect(getButton("Send a message to %{count}")).toBeOnTheScreen();

    await pressButton("%{count}", "Group options", "Delete group");
    expect(getHeading("Delete “%{count}”?")).toBeOnTheScreen();
  });
});

describe("search", () => {
  const groups = { Équipe: [ANA], Choir: [BEN] };

  test.each([
    ["name", "equi", "Équipe, 1 contact"],
    ["member", "okafor", "Choir, 1 contact"]
  ])("finds a group by its %s", async (_, query, expectedLabel) => {
    await openApp({ groups });
    await enterText(SEARCH_FIELD, query);
    expect(getButtonLabels(GROUP_ROW)).toEqual([expectedLabel]);
  });

  test("says when nothing matches, and Clear search lists every group", async () => {
    await openApp({ groups });
    await enterText(SEARCH_FIELD, "zebra");
    expect(getText(/^Nothing matches “zebra”/)).toBeOnTheScreen();

    await pressButton("Clear search");
    expect(getButtonLabels(GROUP_ROW)).toHaveLength(2);
  });

  test("states its limit for an overlong query", async () => {
    await openApp({ groups });
    await enterText(SEARCH_FIELD, "a".repeat(101));
    expect(getText("Search with up to 100 characters.")).toBeOnTheScreen();
  });

  test("does not hide a group that is created during it", async () => {
    await openApp({ groups });
    await enterText(SEARCH_FIELD, "choir");
    await createGroup("Team");
    await pressButton("Done");
    expect(getButton("Team, New, 0 contacts")).toBeOnTheScreen();
  });
});

test("a new group loses its highlight when it is opened", async () => {
  await openApp({ groups: { Choir: [] } });
  await createGroup("Team");
  await pressButton("Done", "Team", "Back");
  expect(getButtonLabels(GROUP_ROW)).toEqual([
    "Choir, 0 contacts",
    "Team, 0 contacts"
  ]);
});

describe("Group Detail", () => {
  async function openGroupDetail(contacts = [ANA, BEN]) {
    const services = await openApp({ groups: { Team: contacts } });
    await pressButton("Team");
    return services;
  }

  test("lists each member with the chosen number", async () => {
    await openGroupDetail([CARLA]);
    expect(getButton("Carla Diaz")).toHaveTextContent(
      /Mobile · \(212\) 555-0103$/
    );
    expect(queryText(/555-0150/)).toBeNull();
  });

  test("counts two contacts that share a number as one number", async () => {
    await openGroupDetail([ANA, createContact("rui", "Rui Silva", ANA_NUMBER)]);
    expect(getText("2 contacts · 1 number")).toBeOnTheScreen();
  });

  test("Rename changes the name here and on Groups", async () => {
    await openGroupDetail();
    await pressButton("Rename");
    expect(getField("Group name")).toHaveDisplayValue("Team");

    await enterText("Group name", "Crew");
    await pressButton("Save");
    expect(getHeading("Crew")).toBeOnTheScreen();

    await pressButton("Back");
    expect(getButtonLabels(GROUP_ROW)).toEqual(["Crew, 2 contacts"]);
  });

  test("Delete removes the group once it is confirmed", async () => {
    await openGroupDetail();
    await pressButton("Group options", "Delete group", "Delete");
    expect(getText("Group deleted")).toBeOnTheScreen();
    expect(getHeading("No groups yet")).toBeOnTheScreen();
  });

  test("Delete keeps the group when it is cancelled", async () => {
    await openGroupDetail();
    await pressButton("Group options", "Delete group", "Cancel", "Back");
    expect(getButton("Team, 2 contacts")).toBeOnTheScreen();
  });

  test.each([
    ["a swipe", () => swipeRow("Ana Silva")],
    [
      "the accessibility action",
      () => runAccessibilityAction("Ana Silva", "Remove")
    ],
    ["the row's menu", () => pressButton("Ana Silva", "Remove from group")]
  ])("%s removes a member with haptics and Undo", async (_, removeMember) => {
    const { host } = await openGroupDetail();
    await removeMember();
    expect(queryButton("Ana Silva")).toBeNull();
    expect(getText("Removed Ana Silva")).toBeOnTheScreen();
    expect(host.haptics).toEqual(["removal"]);

    await pressButton("Undo");
    expect(getButton("Ana Silva")).toBeOnTheScreen();
    expect(getText("2 contacts · 2 numbers")).toBeOnTheScreen();
  });

  test("a failed removal keeps the member until Retry", async () => {
    failNextWrite(await openGroupDetail());
    await swipeRow("Ana Silva");
    expect(getText(SAVE_ERROR)).toBeOnTheScreen();
    expect(getButton("Ana Silva")).toBeOnTheScreen();

    await pressButton("Retry");
    expect(queryButton("Ana Silva")).toBeNull();
  });

  test("a deleted contact is Unavailable until Clean up", async () => {
    await changeContacts(await openGroupDetail(), deleteContact(ANA));
    expect(getButton("Ana Silva")).toHaveTextContent(/Unavailable$/);

    await pressButton("Clean up");
    expect(queryButton("Ana Silva")).toBeNull();
    expect(getText("1 contact · 1 number")).toBeOnTheScreen();
  });
});

if (IS_ANDROID) {
  describe("the back button", () => {
    test("closes a drawer and leaves the page under it", async () => {
      await openApp({ groups: { Team: [ANA] } });
      await pressButton("Team", "Rename");
      await pressHardwareBack();
      expect(queryText("Rename group")).toBeNull();
      expect(getHeading("Team")).toBeOnTheScreen();
    });

    test("leaves the page once the drawer has closed", async () => {
      await openApp({ groups: { Team: [ANA] } });
      await pressButton("Team", "Rename");
      await pressHardwareBack();
      await pressHardwareBack();
      expect(getHeading("Groups")).toBeOnTheScreen();
    });

    test("asks before it discards a message", async () => {
      await openCompose([ANA]);
      await enterText("Message", BODY);
      await pressHardwareBack();
      expect(getHeading("Discard your changes?")).toBeOnTheScreen();

      await pressHardwareBack();
      expect(getField("Message")).toHaveDisplayValue(BODY);
    });
  });
}
