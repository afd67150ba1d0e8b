import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { exportPreview } from "./build";
import { launchChromium } from "./chromium";
import { openScenario, type ScenarioOptions } from "./open-scenario";
import { serveDirectory } from "./static-server";

export type Preview = Awaited<ReturnType<typeof startPreview>>;

/**
 * Builds and serves the preview, and launches Chromium. With `PREVIEW_URL` set,
 * uses the preview that runs there instead of a new build.
 */
export async function startPreview() {
  const browser = await launchChromium();
  const previewUrl = process.env.PREVIEW_URL;
  try {
    const { url, close } = previewUrl
      ? { url: previewUrl, close: undefined }
      : await serveNewBuild();
    return {
      browser,
      url,
      openScenario: (options?: ScenarioOptions) =>
        openScenario(browser, url, options),
      async close() {
        await browser.close();
        await close?.();
      }
    };
  } catch (error) {
    await browser.close();
    throw error;
  }
}

async function serveNewBuild() {
  const directory = await mkdtemp(path.join(tmpdir(), "tutti-preview-"));
  const removeBuild = () => rm(directory, { recursive: true, force: true });
  await exportPreview(directory).catch(async (error) => {
    await removeBuild();
    throw error;
  });
  const server = await serveDirectory(directory);
  return { url: server.url, close: () => server.close().then(removeBuild) };
}
