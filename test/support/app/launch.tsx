import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { App } from "App";
import type { DeviceContact } from "core/services/contacts-source";
import { createGroup, markGroupOpened } from "store/groups/thunks";
import { saveTemplate } from "store/templates/thunks";
import type { AddressBookChange } from "test/fakes/address-book";
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions
} from "test/fakes/services";
// Its afterEach hook must precede the one in test-app.ts, which clears the timers.
import { unmountApp } from "test/support/app/lifecycle";
import { assignAll } from "test/support/store/actions";
import {
  advanceTime,
  launchApp,
  type TestApp,
  type TestAppOptions
} from "test/support/store/test-app";
import { runAndSettle, SETTLE_DURATION_MS, waitForDuration } from "./user";

const system = Platform.OS === "ios" ? "ios" : "android";
export const IS_IOS = system === "ios";
export const IS_ANDROID = system === "android";

export interface InstallOptions extends TestAppOptions {
  /** Each group's contacts. They are also the default address book. */
  groups?: Record<string, DeviceContact[]>;
  /** Each template's body by its title. */
  templates?: Record<string, string>;
  /** Stores further data through thunks. */
  seed?(app: TestApp): Promise<unknown>;
}

/** A phone on which the app has run and stored the given data. */
export async function installApp({
  groups = {},
  templates = {},
  seed,
  ...options
}: InstallOptions = {}) {
  const contacts = [...new Set(Object.values(groups).flat())];
  const app = await launchApp({
    system,
    ...options,
    contacts: { contacts, ...options.contacts },
    sms: { action: "manual", ...options.sms }
  });
  for (const [name, members] of Object.entries(groups)) {
    const { id } = await app.dispatch(createGroup(name));
    const contactIds = members.map((member) => member.id);
    // A long save yields to timers between chunks.
    await Promise.all([assignAll(app, id, contactIds), advanceTime(100)]);
    await app.dispatch(markGroupOpened(id));
  }
  for (const [title, body] of Object.entries(templates)) {
    await app.dispatch(saveTemplate(null, { title, body }));
  }
  await seed?.(app);
  app.kill();
  await advanceTime();
  return app.services;
}

export async function renderApp(services: FakeServices) {
  // sql.js loads outside the fake timers.
  await services.database.inspect("select 1");
  render(<App services={services} />);
  await waitForDuration(SETTLE_DURATION_MS);
  return services;
}

export async function openApp(options?: InstallOptions) {
  return renderApp(await installApp(options));
}

/** The first launch after an installation: nothing is stored. */
export function openFreshApp(options: Partial<FakeServicesOptions> = {}) {
  return renderApp(createFakeServices({ system, ...options }));
}

/** Kills the process and launches the app again on the same phone. */
export async function restartApp(services: FakeServices) {
  services.killApp();
  await unmountApp();
  await renderApp(services);
}

export function returnToForeground({ host }: FakeServices) {
  return runAndSettle(host.triggerForeground);
}

/** Applies `changes` while the app is in the background, then returns to it. */
export function changeContacts(
  services: FakeServices,
  ...changes: AddressBookChange[]
) {
  changes.forEach(services.contacts.changeAddressBook);
  return returnToForeground(services);
}
