import {
  addContactsChangeListener,
  Contact,
  getPermissionsAsync,
  requestPermissionsAsync
} from "expo-contacts";
import { Platform } from "react-native";
import { readContactGroups } from "./contact-groups";
import { createContactsSource } from "./contacts";

jest.mock("expo-contacts", () => ({
  ContactField: {
    FULL_NAME: "fullName",
    GIVEN_NAME: "givenName",
    COMPANY: "company",
    PHONES: "phones"
  },
  ContactsSortOrder: { GivenName: "givenName", FamilyName: "familyName" },
  Contact: { getAllDetails: jest.fn() },
  addContactsChangeListener: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn()
}));
jest.mock("./contact-groups");

const source = createContactsSource();
const MOBILE_PHONE = { id: "p1", number: "(212) 555-0123", label: "mobile" };

async function listContact(details) {
  Contact.getAllDetails.mockResolvedValue([
    { id: "c1", fullName: null, givenName: null, company: null, ...details }
  ]);
  const [contact] = await source.list("firstName");
  return contact;
}

beforeEach(() => {
  jest.clearAllMocks();
  getPermissionsAsync.mockResolvedValue({ status: "granted" });
  Contact.getAllDetails.mockResolvedValue([]);
});
afterEach(() => jest.restoreAllMocks());

describe("access", () => {
  it.each([
    [{ status: "undetermined", accessPrivileges: "none" }, "undetermined"],
    [{ status: "denied", accessPrivileges: "none" }, "denied"],
    [{ status: "granted", accessPrivileges: "all" }, "granted"],
    [{ status: "granted", accessPrivileges: "limited" }, "limited"],
    [{ status: "granted" }, "granted"]
  ])("converts %j to %s", async (permission, expected) => {
    getPermissionsAsync.mockResolvedValue(permission);

    expect(await source.getAccess()).toBe(expected);
  });

  it("treats a prompt without an answer as denied", async () => {
    requestPermissionsAsync.mockResolvedValue({ status: "undetermined" });

    expect(await source.requestAccess()).toBe("denied");
  });

  it("reads nothing without access, where Android would reject", async () => {
    getPermissionsAsync.mockResolvedValue({ status: "denied" });

    expect(await source.list("firstName")).toEqual([]);
    expect(await source.groups()).toEqual([]);
    expect(Contact.getAllDetails).not.toHaveBeenCalled();
    expect(readContactGroups).not.toHaveBeenCalled();
  });

  it("lists the shared contacts under limited access", async () => {
    getPermissionsAsync.mockResolvedValue({
      status: "granted",
      accessPrivileges: "limited"
    });

    expect(await listContact({ fullName: "Ana" })).toMatchObject({ id: "c1" });
  });
});

describe("list", () => {
  it.each([
    ["ios", "lastName", {}],
    ["android", "firstName", { sortOrder: "givenName" }],
    ["android", "lastName", { sortOrder: "familyName" }]
  ])("on %s, reads %s order with %j", async (system, sortOrder, options) => {
    jest.replaceProperty(Platform, "OS", system);

    await source.list(sortOrder);

    expect(Contact.getAllDetails.mock.calls).toStrictEqual([
      [["fullName", "givenName", "company", "phones"], options]
    ]);
  });

  it("converts a contact", async () => {
    const contact = await listContact({
      fullName: "Ana Silva",
      givenName: "Ana",
      company: "Acme",
      phones: [MOBILE_PHONE]
    });

    expect(contact).toEqual({
      id: "c1",
      name: "Ana Silva",
      firstName: "Ana",
      phoneNumbers: [MOBILE_PHONE]
    });
  });

  it.each([
    [{ fullName: "", company: "Acme", phones: [MOBILE_PHONE] }, "Acme"],
    [{ fullName: " ", phones: [MOBILE_PHONE] }, "(212) 555-0123"],
    [{ phones: null }, ""]
  ])("names the nameless contact %j as %j", async (details, name) => {
    expect(await listContact(details)).toMatchObject({ name, firstName: "" });
  });

  it("skips numbers that are null or have no digit", async () => {
    const phones = [null, "", "ask Ana", "٠٥٠١٢٣٤٥٦٧"].map((number, index) => ({
      id: String(index),
      number
    }));

    const { phoneNumbers } = await listContact({ phones });

    expect(phoneNumbers.map(({ number }) => number)).toEqual(["٠٥٠١٢٣٤٥٦٧"]);
  });

  it.each([
    ["workMobile", "workMobile"],
    ["Boat <summer>", "Boat <summer>"],
    ["_$!<Car>!$_", "Car"],
    [null, ""]
  ])("converts the label %j to %j", async (label, expected) => {
    const contact = await listContact({ phones: [{ ...MOBILE_PHONE, label }] });

    expect(contact.phoneNumbers[0].label).toBe(expected);
  });

  it("rejects when the read fails, instead of returning no contacts", async () => {
    Contact.getAllDetails.mockRejectedValue(new Error("Provider failed"));

    await expect(source.list("firstName")).rejects.toThrow("Provider failed");
  });
});

it("removes the change listener on unsubscribe", () => {
  const listener = jest.fn();
  const remove = jest.fn();
  addContactsChangeListener.mockReturnValue({ remove });

  const unsubscribe = source.subscribe(listener);
  unsubscribe();

  expect(addContactsChangeListener).toHaveBeenCalledWith(listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
