import type { AppDriver } from "./app-driver";
import type { AppOptions } from "./app-launcher";

export interface Screen {
  /** Also the base name of the screenshot. */
  name: string;
  launchOptions: AppOptions;
  /** Goes from the app's first page to the screen, and waits for its content. */
  open(app: AppDriver): Promise<unknown>;
}

/** Defines screens, keyed by name, that start from the same `launchOptions`. */
export function defineScreens(
  launchOptions: AppOptions,
  openersByName: Record<string, Screen["open"]>
): Screen[] {
  return Object.entries(openersByName).map(([name, open]) => ({
    name,
    launchOptions,
    open
  }));
}
