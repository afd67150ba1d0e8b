import { Group } from "expo-contacts";
import { Platform } from "react-native";
import { getContactGroupsModule } from "modules/contact-groups";
import { readContactGroups } from "./contact-groups";

jest.mock("expo-contacts", () => ({ Group: { getAll: jest.fn() } }));
jest.mock("modules/contact-groups", () => ({
  getContactGroupsModule: jest.fn()
}));

afterEach(() => jest.restoreAllMocks());

describe("on iOS", () => {
  function readGroup(name, contactIds) {
    jest.replaceProperty(Platform, "OS", "ios");
    Group.getAll.mockResolvedValue([
      {
        id: "g1",
        getName: async () => name,
        getContacts: async () => contactIds.map((id) => ({ id }))
      }
    ]);
    return readContactGroups();
  }

  it("reads a list through expo-contacts", async () => {
    expect(await readGroup("Choir", ["c1", "c2"])).toEqual([
      { id: "g1", name: "Choir", contactIds: ["c1", "c2"] }
    ]);
  });

  it("omits a list without a name", async () => {
    expect(await readGroup(null, ["c1"])).toEqual([]);
  });
});

describe("on Android", () => {
  const CHOIR_ROW = {
    id: "1",
    title: "Choir",
    isDeleted: false,
    isAutoAdd: false,
    isFavorites: false
  };

  function readGroups(groupRows, membershipRows = []) {
    jest.replaceProperty(Platform, "OS", "android");
    getContactGroupsModule.mockReturnValue({
      getGroups: async () => groupRows,
      getMemberships: async () => membershipRows
    });
    return readContactGroups();
  }

  it("keeps the members of two groups with one title apart", async () => {
    const groups = await readGroups(
      [CHOIR_ROW, { ...CHOIR_ROW, id: "2" }],
      [
        { groupId: "1", contactId: "10" },
        { groupId: "2", contactId: "20" },
        { groupId: "1", contactId: "30" }
      ]
    );

    expect(groups).toEqual([
      { id: "1", name: "Choir", contactIds: ["10", "30"] },
      { id: "2", name: "Choir", contactIds: ["20"] }
    ]);
  });

  it("lists a merged contact once", async () => {
    const membership = { groupId: "1", contactId: "10" };

    const [group] = await readGroups([CHOIR_ROW], [membership, membership]);

    expect(group.contactIds).toEqual(["10"]);
  });

  it("ignores a membership without a contact", async () => {
    const membership = { groupId: "1", contactId: null };

    const [group] = await readGroups([CHOIR_ROW], [membership]);

    expect(group.contactIds).toEqual([]);
  });

  it.each([
    { isDeleted: true },
    { isAutoAdd: true },
    { isFavorites: true },
    { title: null },
    { title: " " }
  ])("omits a group with %j", async (columns) => {
    expect(await readGroups([{ ...CHOIR_ROW, ...columns }])).toEqual([]);
  });
});
