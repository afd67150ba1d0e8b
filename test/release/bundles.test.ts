import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import { REPORTS_URL, runCli } from "./project";

const PLATFORMS = ["ios", "android"];
const PRODUCTION_SOURCE = /^\/(index\.ts$|(src|modules)\/)/;

const outputDirectory = mkdtempSync(path.join(tmpdir(), "tutti-export-"));

function exportBundles(reportsUrl) {
  return runCli(
    [
      ...["expo", "export", "--source-maps", "--output-dir", outputDirectory],
      ...PLATFORMS.flatMap((platform) => ["--platform", platform])
    ],
    { EXPO_PUBLIC_REPORTS_URL: reportsUrl }
  );
}

function readOutputFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath), "utf8");
}

function getBundlePath(platform) {
  const { fileMetadata } = JSON.parse(readOutputFile("metadata.json"));
  return fileMetadata[platform].bundle;
}

/** Returns the bundled files of this repository, as paths from its root. */
function listProjectSources(platform) {
  const { sources } = JSON.parse(
    readOutputFile(`${getBundlePath(platform)}.map`)
  );
  return sources.filter(
    (source) => source.startsWith("/") && !source.includes("/node_modules/")
  );
}

after(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe("a release build", () => {
  for (const reportsUrl of [undefined, "http://example.com", "https://"]) {
    test(`fails when the report server's URL is ${reportsUrl}`, async () => {
      await assert.rejects(
        exportBundles(reportsUrl),
        /requires EXPO_PUBLIC_REPORTS_URL to be the https URL/
      );
    });
  }
});

describe("the production export", () => {
  before(() => exportBundles(REPORTS_URL));

  for (const platform of PLATFORMS) {
    test(`for ${platform} contains the app and the real services`, () => {
      const sources = listProjectSources(platform);

      assert.ok(sources.includes("/src/App.tsx"));
      assert.ok(sources.includes("/src/platform/create-services.ts"));
    });

    test(`for ${platform} contains no development or test code`, () => {
      const developmentSources = listProjectSources(platform).filter(
        (source) => !PRODUCTION_SOURCE.test(source) || source.includes(".test.")
      );

      assert.deepEqual(developmentSources, []);
    });

    test(`for ${platform} contains the report server's URL`, () => {
      assert.ok(readOutputFile(getBundlePath(platform)).includes(REPORTS_URL));
    });
  }
});
