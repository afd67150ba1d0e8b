// Sequences of user actions that several tests start with.
import type { DeviceContact } from "core/services/contacts-source";
import { createContact } from "test/fakes/address-book";
import type { FakeServices } from "test/fakes/services";
import type { ComposerAction } from "test/fakes/sms-composer";
import { ANA, HOME_NUMBER } from "test/support/store/contacts";
import { IS_IOS, openApp, type InstallOptions } from "./launch";
import { enterText, pressButton, pressRadio, runAndSettle } from "./user";

export const CARLA_NUMBER = "+12125550103";
/** A home number, then a mobile number. */
export const CARLA = createContact(
  "carla",
  "Carla Diaz",
  ["home", HOME_NUMBER],
  CARLA_NUMBER
);

export const BODY = "Practice is at six.";
export const GROUP_ROW = /, \d+ contacts?$/;
export const THREE_GROUPS = { Choir: [ANA], Family: [ANA], Work: [ANA] };
export const SAVE_ERROR = "That couldn't be saved. Nothing was changed.";
export const SEND_BUTTON = /^Send to [\d,]+ recipients?$/;
/** Android does not report whether the text went out. */
export const SENT_STATUS = IS_IOS ? "Sent" : "Opened in Messages";

/** Opens Compose for the group "Team", which holds `contacts`. */
export async function openCompose(
  contacts: DeviceContact[],
  options?: InstallOptions
) {
  const services = await openApp({ groups: { Team: contacts }, ...options });
  await pressButton("Send a message to Team");
  return services;
}

/** From Compose, opens the composer for a Together send. */
export async function sendTogether(body = BODY) {
  await pressRadio("Together");
  await enterText("Message", body);
  await pressButton(SEND_BUTTON);
}

/** From Compose, opens the progress page of a One by one send. */
export async function sendOneByOne(body = "Hi {name}") {
  await pressRadio("One by one");
  await enterText("Message", body);
  await pressButton(SEND_BUTTON);
}

export function finishComposer({ sms }: FakeServices, action: ComposerAction) {
  return runAndSettle(() => sms.finish(action));
}

/** The numbers of each composer that was shown, in order. */
export function getComposerNumbers({ sms }: FakeServices) {
  return sms.requests.map(({ phoneNumbers }) => phoneNumbers);
}

/** From Groups, creates a group, which opens Assign contacts. */
export async function createGroup(name: string) {
  await pressButton("New group");
  await enterText("Group name", name);
  await pressButton("Create");
}

export async function submitReport(description: string) {
  await enterText("What happened?", description);
  await pressButton("Submit");
}

/** Makes the next statement that changes data fail. */
export function failNextWrite({ database }: FakeServices) {
  database.failStatement(1, /^(insert|update|delete)/i);
}

export async function countRows({ database }: FakeServices, table: string) {
  const [row] = await database.inspect(`select count(*) from ${table}`);
  return row?.[0];
}
