import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { before, describe, test } from "node:test";
import english from "../../src/core/i18n/locales/en.json";
import {
  listAndroidSourceDirectories,
  PROJECT_DIRECTORY,
  runCli
} from "./project";

/** Android grants these at installation, without a prompt. */
const NORMAL_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.INTERNET",
  "android.permission.VIBRATE"
];

let config;
let sourceDirectories;

before(async () => {
  config = JSON.parse(
    await runCli(["expo", "config", "--type", "introspect", "--json"])
  );
  sourceDirectories = await listAndroidSourceDirectories();
});

function readLibraryPermissions(sourceDirectory) {
  const filePath = path.join(sourceDirectory, "src/main/AndroidManifest.xml");
  const manifest = existsSync(filePath) ? readFileSync(filePath, "utf8") : "";
  const matches = manifest.matchAll(
    /<uses-permission[^>]*android:name="([^"]+)"/g
  );
  return [...matches].map(([, permission]) => permission);
}

describe("Android", () => {
  test("requests no sensitive permission but reading contacts", () => {
    const { manifest } = config._internal.modResults.android.manifest;
    const appEntries = manifest["uses-permission"].map((entry) => entry.$);
    const libraryPermissions = sourceDirectories.flatMap(
      readLibraryPermissions
    );
    assert.notDeepEqual(libraryPermissions, []);

    const permissions = new Set(libraryPermissions);
    for (const entry of appEntries) {
      if (entry["tools:node"] === "remove") {
        permissions.delete(entry["android:name"]);
      } else {
        permissions.add(entry["android:name"]);
      }
    }

    assert.deepEqual(
      [...permissions].filter((name) => !NORMAL_PERMISSIONS.includes(name)),
      ["android.permission.READ_CONTACTS"]
    );
  });

  test("links both local modules", () => {
    for (const moduleName of ["contact-groups", "store-billing"]) {
      const directory = path.join(PROJECT_DIRECTORY, "modules", moduleName);
      assert.ok(sourceDirectories.includes(path.join(directory, "android")));
    }
  });
});

describe("iOS", () => {
  test("requests no permission but contacts", () => {
    const { infoPlist } = config._internal.modResults.ios;

    assert.deepEqual(
      Object.entries(infoPlist).filter(([key]) => /UsageDescription/.test(key)),
      [["NSContactsUsageDescription", english.system.contactsPermission]]
    );
  });

  test("has the permission text in each declared language", () => {
    const { infoPlist } = config._internal.modResults.ios;

    assert.ok(infoPlist.CFBundleLocalizations.includes("en"));
    for (const tag of infoPlist.CFBundleLocalizations) {
      assert.match(config.locales[tag].ios.NSContactsUsageDescription, /\S/);
    }
  });

  test("leaves the layout direction to the app", () => {
    const { infoPlist } = config._internal.modResults.ios;

    assert.equal(infoPlist.ExpoLocalization_supportsRTL, undefined);
    assert.equal(infoPlist.ExpoLocalization_forcesRTL, undefined);
  });

  test("links the billing module", async () => {
    const { modules } = JSON.parse(
      await runCli([
        "expo-modules-autolinking",
        "resolve",
        "--platform=apple",
        "--json"
      ])
    );

    assert.ok(modules.some((module) => module.packageName === "store-billing"));
  });
});
