import assert from "node:assert/strict";
import { after, before } from "node:test";
import type { AppDriver } from "test/support/screens/app-driver";
import {
  startAppLauncher,
  type AppLauncher,
  type AppOptions
} from "test/support/screens/app-launcher";

/** Starts Chromium and the fake report server for the calling test file. */
export function setUpBrowser() {
  let launcher: AppLauncher;
  before(async () => {
    launcher = await startAppLauncher();
  });
  after(() => launcher?.close());

  return {
    getReportsUrl: () => launcher.reportsUrl,
    /** Runs `callback` on a new installation, and fails on a console error. */
    async withApp(
      options: AppOptions,
      callback: (app: AppDriver) => Promise<void>
    ) {
      const { app, errors, close } = await launcher.launchApp(options);
      try {
        await callback(app);
        assert.deepEqual(errors, []);
      } finally {
        await close();
      }
    }
  };
}
