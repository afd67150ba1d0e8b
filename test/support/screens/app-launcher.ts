import type { AddressInfo } from "node:net";
import type { Language } from "core/i18n/languages";
import { createFakeReportServer } from "../../../dev/report-server/fake-report-server";
import type { ScenarioOptions } from "../preview/open-scenario";
import { startPreview } from "../preview/preview";
import { AppDriver } from "./app-driver";

export interface AppOptions extends ScenarioOptions {
  locale?: Language;
}

export type AppLauncher = Awaited<ReturnType<typeof startAppLauncher>>;

export const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Starts the preview, and a fake report server on a free loopback port. */
export async function startAppLauncher() {
  const preview = await startPreview();
  const reportServer = createFakeReportServer();
  const reportsUrl = await reportServer.listen({ host: "127.0.0.1", port: 0 });
  const { port: reportsPort } = reportServer.server.address() as AddressInfo;

  return {
    reportsUrl,
    async launchApp({ locale = "en", ...options }: AppOptions = {}) {
      const { page, errors, close } = await preview.openScenario({
        menu: "visible",
        reportsPort,
        locale,
        ...options
      });
      return { app: new AppDriver(page, locale), errors, close };
    },
    async close() {
      await preview.close();
      await reportServer.close();
    }
  };
}
