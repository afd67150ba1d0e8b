// Usage: npm run screenshots -- [--name <substring>]... [--variant <name>]...
import { Semaphore } from "async-mutex";
import path from "node:path";
import { parseArgs } from "node:util";
import {
  SMALL_VIEWPORT,
  startAppLauncher,
  type AppLauncher,
  type AppOptions
} from "test/support/screens/app-launcher";
import { SCREENS } from "test/support/screens/catalog";
import { DEV_MENU_SELECTOR } from "test/support/screens/dev-controls";
import type { Screen } from "test/support/screens/screen";
import { waitForStableLayout } from "test/support/screens/stable-layout";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const PARALLEL_PAGE_COUNT = 3;

const VARIANTS: Record<string, AppOptions> = {
  light: {},
  dark: { colorScheme: "dark" },
  de: { locale: "de" },
  ja: { locale: "ja" },
  he: { locale: "he" },
  small: { viewport: SMALL_VIEWPORT }
};

function parseFilters() {
  const {
    name: nameFilters = [""],
    variant: variants = Object.keys(VARIANTS)
  } = parseArgs({
    options: {
      name: { type: "string", multiple: true },
      variant: { type: "string", multiple: true }
    }
  }).values;

  const unknownVariant = variants.find((variant) => !VARIANTS[variant]);
  if (unknownVariant !== undefined) {
    throw new Error(
      `--variant is "${unknownVariant}", expected one of ${Object.keys(VARIANTS).join(", ")}`
    );
  }
  const screens = SCREENS.filter(({ name }) =>
    nameFilters.some((nameFilter) => name.includes(nameFilter))
  );
  if (screens.length === 0) {
    throw new Error(`--name "${nameFilters.join(", ")}" matches no screen`);
  }
  return { screens, variants };
}

async function captureScreen(
  launcher: AppLauncher,
  screen: Screen,
  variant: string
) {
  const { app, close } = await launcher.launchApp({
    ...screen.launchOptions,
    ...VARIANTS[variant],
    deviceScaleFactor: 2
  });
  try {
    await screen.open(app);
    await waitForStableLayout(app.page);
    await app.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant, `${screen.name}.png`),
      style: `${DEV_MENU_SELECTOR} { visibility: hidden }`
    });
  } finally {
    await close();
  }
}

async function main() {
  const { screens, variants } = parseFilters();
  const launcher = await startAppLauncher();
  const pageSlots = new Semaphore(PARALLEL_PAGE_COUNT);

  async function captureAndLog(screen: Screen, variant: string) {
    const fileName = `${variant}/${screen.name}.png`;
    try {
      await captureScreen(launcher, screen, variant);
      console.log(`screenshots/${fileName}`);
    } catch (error) {
      console.error(`${fileName} failed: ${error}`);
      process.exitCode = 1;
    }
  }

  await Promise.all(
    variants.flatMap((variant) =>
      screens.map((screen) =>
        pageSlots.runExclusive(() => captureAndLog(screen, variant))
      )
    )
  );
  await launcher.close();
}

main().catch((error) => {
  console.error(String(error));
  process.exitCode = 1;
});
