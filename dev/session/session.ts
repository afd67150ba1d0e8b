import type { AppHost } from "core/services/device";
import type { Services } from "core/services/services";
import { randomUUID } from "expo-crypto";
import { createReportsClient } from "shared/api/reports/reports-client";
import { createFakeDeviceInfo } from "test/fakes/device-info";
import { createEmitter, createFakeState } from "test/fakes/fake-state";
import { createFakeLocaleSource } from "test/fakes/locale";
import {
  getInstallationId,
  parseLaunchOptions,
  updateQuery,
  type LaunchOptions
} from "../runtime/launch-options";
import { runtime } from "../runtime/runtime";
import { createScenario } from "../scenarios/scenarios";
import { seedScenario } from "../scenarios/seed";
import { openWithFaults } from "./database-faults";
import { createFakeDevice } from "./fake-device";
import { createInstallation, evictInstallations } from "./installation";

/** Written after seeding, so its absence means that the data must be seeded. */
const SNAPSHOT_KEY = "dev/device";

export type MenuTab = "Launch" | "Contacts" | "Device" | "Store" | "Reports";

export type Session = Awaited<ReturnType<typeof startSession>>;

/** Builds the services of one launch, and seeds the scenario on its first. */
export async function startSession(host: AppHost) {
  const query = await runtime.readQuery();
  const options = parseLaunchOptions(query);
  const installationId = getInstallationId(options);
  await evictInstallations(installationId);
  const installation = createInstallation(installationId);
  const storedSnapshot = await installation.storage.getItem(SNAPSHOT_KEY);

  const scenario = createScenario(options);
  const foregroundEvents = createEmitter();
  const menu = createFakeState<{ tab: MenuTab | null }>({ tab: null });
  const device = createFakeDevice(
    options.platform,
    scenario,
    JSON.parse(storedSnapshot ?? "{}"),
    foregroundEvents.emit
  );
  const reportsUrl = `http://${runtime.getServerHostname()}:${options.reportsPort}`;

  const services: Services = {
    billing: device.billing,
    connectivity: device.connectivity,
    contacts: device.contacts,
    device: createFakeDeviceInfo(options.platform),
    host: {
      ...host,
      openSettings: async () => menu.setState({ tab: "Contacts" }),
      subscribeToForeground(listener) {
        const cleanups = [
          host.subscribeToForeground(listener),
          foregroundEvents.subscribe(listener)
        ];
        return () => cleanups.forEach((cleanup) => cleanup());
      }
    },
    locale: {
      ...createFakeLocaleSource({ languageTags: [options.locale] }),
      // History calls this while it renders, so a throw is a render error.
      uses24HourClock() {
        if (device.clock.getState().isFailing) {
          throw new Error("uses24HourClock failed: isFailing is true");
        }
        return null;
      },
      isRightToLeft: runtime.isRightToLeft,
      reloadWithDirection: runtime.reloadWithDirection
    },
    reports: createReportsClient(reportsUrl),
    sms: device.sms,
    storage: installation.storage,
    createId: randomUUID,
    openDatabase: () =>
      openWithFaults(installation.openDatabase, device.database)
  };

  function saveSnapshot() {
    const snapshot = JSON.stringify(device.getSnapshot());
    return installation.storage.setItem(SNAPSHOT_KEY, snapshot);
  }

  if (storedSnapshot === null) {
    await installation.erase();
    await seedScenario(scenario, services);
    await saveSnapshot();
  }
  device.observeChanges(saveSnapshot);
  // Benchmarks measure from this mark, which excludes the work above.
  performance.mark("session-started");

  return {
    options,
    services,
    device,
    menu,
    reportsUrl,
    /** To the app, this is a return from the system settings. */
    closeMenu() {
      menu.setState({ tab: null });
      foregroundEvents.emit();
    },
    relaunch: (changes: Partial<LaunchOptions> = {}) =>
      runtime.reloadWithQuery(updateQuery(query, changes)),
    async reset() {
      await installation.clearStorage();
      await runtime.reloadWithQuery(query);
    }
  };
}
