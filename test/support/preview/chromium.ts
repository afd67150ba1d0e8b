import { existsSync } from "node:fs";
import path from "node:path";
import { chromium, type Browser } from "playwright-core";

const EXECUTABLE_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "chrome.exe"
];

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ["--disable-background-networking", "--disable-component-update"]
  });
}

function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = configuredPath
    ? [configuredPath]
    : directories.flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name))
      );
  const executablePath = candidates.find(existsSync);
  if (executablePath) return executablePath;

  throw new Error(
    configuredPath
      ? `CHROMIUM_PATH is "${configuredPath}", which does not exist.`
      : `Chromium is required, but PATH has none of ${EXECUTABLE_NAMES.join(", ")}. Install it, or set CHROMIUM_PATH to its executable.`
  );
}
