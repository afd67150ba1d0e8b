import type { Browser, Page } from "playwright-core";
import {
  updateQuery,
  type LaunchOptions
} from "../../../dev/runtime/launch-options";

export interface ScenarioOptions extends Partial<LaunchOptions> {
  viewport?: { width: number; height: number };
  colorScheme?: "light" | "dark";
  deviceScaleFactor?: number;
}

export interface ScenarioPage {
  page: Page;
  /** Uncaught exceptions and `console.error` messages, in order. */
  errors: string[];
  close(): Promise<void>;
}

/** Covers seeding the largest scenario on a slow machine. */
const SESSION_TIMEOUT_MS = 120_000;

/**
 * Opens a scenario with empty storage, and resolves once it is seeded and
 * `App` is mounted. The dev menu's tab is hidden unless `menu` is `visible`.
 */
export async function openScenario(
  browser: Browser,
  baseUrl: string,
  {
    viewport = { width: 390, height: 844 },
    colorScheme = "light",
    deviceScaleFactor = 1,
    ...launchOptions
  }: ScenarioOptions = {}
): Promise<ScenarioPage> {
  const context = await browser.newContext({
    viewport,
    colorScheme,
    deviceScaleFactor,
    locale: launchOptions.locale ?? "en-US"
  });
  const page = await context.newPage();
  const errors: string[] = [];
  page.on("pageerror", (error) => errors.push(error.message));
  page.on("console", (message) => {
    if (message.type() === "error") errors.push(message.text());
  });

  try {
    await page.goto(`${baseUrl}/?${updateQuery("menu=hidden", launchOptions)}`);
    await waitForSession(page);
  } catch (cause) {
    await context.close();
    throw new Error([String(cause), ...errors].join("\n"), { cause });
  }
  return { page, errors, close: () => context.close() };
}

/** Also call this after `page.reload()`, which acts as a kill and restart. */
export async function waitForSession(page: Page): Promise<void> {
  const sessionError = page.getByTestId("session-error");
  await page
    .getByTestId("app-root")
    .or(sessionError)
    .waitFor({ timeout: SESSION_TIMEOUT_MS });
  if (await sessionError.isVisible()) {
    throw new Error(await sessionError.innerText());
  }
}
