/**
 * Renders the app's icons from src/assets/images/logo-mark.svg.
 * Usage: npx tsx scripts/render-icons.ts (requires `chromium` on PATH).
 */
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const IMAGE_DIRECTORY = path.join(__dirname, "../src/assets/images");
const BRAND_GRADIENT = "linear-gradient(#2970FF, #155EEF 55%, #004EEB)";

interface Icon {
  fileName: string;
  /** Width and height in pixels. */
  size: number;
  /** Width of the mark as a fraction of `size`. */
  markScale: number;
  /** Downward shift as a fraction of the mark's height. */
  markOffset: number;
  /** CSS declarations for the square behind the mark. */
  backgroundStyle?: string;
}

/** The bubble's tail is light, so a centered mark appears too high. */
const OPTICAL_OFFSET = 0.035;

const ICONS: Icon[] = [
  {
    fileName: "icon.png",
    size: 1024,
    markScale: 0.69,
    markOffset: OPTICAL_OFFSET,
    backgroundStyle: `background: ${BRAND_GRADIENT}`
  },
  {
    // Foreground and monochrome layer. Launcher masks can crop everything
    // outside a centered circle with a diameter of 66/108 of the image.
    fileName: "adaptive-icon.png",
    size: 1024,
    markScale: 0.43,
    markOffset: OPTICAL_OFFSET
  },
  {
    fileName: "splash-icon.png",
    size: 1024,
    markScale: 0.64,
    markOffset: OPTICAL_OFFSET,
    backgroundStyle: `background: ${BRAND_GRADIENT}; border-radius: 26%`
  },
  { fileName: "logo-mark.png", size: 256, markScale: 1, markOffset: 0 }
];

function createIconHtml(icon: Icon, markSvg: string): string {
  return `
    <style>
      body { margin: 0 }
      div { display: grid; place-items: center; height: 100vh; ${icon.backgroundStyle ?? ""} }
      svg { width: ${icon.markScale * 100}vw; translate: 0 ${icon.markOffset * 100}% }
    </style>
    <div>${markSvg}</div>`;
}

async function renderIcons(): Promise<void> {
  const markSvg = readFileSync(
    path.join(IMAGE_DIRECTORY, "logo-mark.svg"),
    "utf8"
  );
  const browser = await chromium.launch({
    executablePath: execFileSync("which", ["chromium"]).toString().trim(),
    args: ["--disable-background-networking", "--disable-component-update"]
  });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.size, height: icon.size });
      await page.setContent(createIconHtml(icon, markSvg));
      await page.screenshot({
        path: path.join(IMAGE_DIRECTORY, icon.fileName),
        omitBackground: true
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
