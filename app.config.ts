/// <reference types="node" />
import type { ExpoConfig } from "expo/config";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { version } from "./package.json";

const APPLICATION_ID = "com.tuttiapp.tutti";
/** Both stores require a higher value for each upload. */
const BUILD_NUMBER = 1;

const LOCALE_DIRECTORY = path.join(__dirname, "src/core/i18n/locales");
const IMAGE_DIRECTORY = "./src/assets/images";

/** Libraries and the project template request these. The app uses none. */
const BLOCKED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_PHONE_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_CONTACTS",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE"
];

/** The required-reason APIs that React Native and the linked libraries call. */
const API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ["85F4.1", "E174.1"],
  NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1"],
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1"]
};

/** The contents of a support report. Its reply address links it to the user. */
const COLLECTED_DATA_TYPES = [
  "NSPrivacyCollectedDataTypeCustomerSupport",
  "NSPrivacyCollectedDataTypeEmailAddress",
  "NSPrivacyCollectedDataTypeOtherDiagnosticData"
];

function assertReportsUrl(url = ""): void {
  if (!url.startsWith("https://") || !URL.canParse(url)) {
    throw new Error(
      `A release build requires EXPO_PUBLIC_REPORTS_URL to be the https URL of the report server, but it is "${url}". See docs/release.md.`
    );
  }
}

function readContactsPermissionText(languageTag: string): string {
  const filePath = path.join(LOCALE_DIRECTORY, `${languageTag}.json`);
  const text: unknown = JSON.parse(readFileSync(filePath, "utf8")).system
    ?.contactsPermission;
  // Expo writes the text into InfoPlist.strings without escaping it.
  if (typeof text !== "string" || text.includes('"')) {
    throw new Error(
      `system.contactsPermission in ${filePath} must be a string without a double quote.`
    );
  }
  return text;
}

const languageTags = readdirSync(LOCALE_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".json"))
  .map((fileName) => path.basename(fileName, ".json"));

const config: ExpoConfig = {
  name: "Tutti",
  slug: "tutti",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  locales: Object.fromEntries(
    languageTags.map((tag) => [
      tag,
      { ios: { NSContactsUsageDescription: readContactsPermissionText(tag) } }
    ])
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons
        })
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: dataType,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [
          "NSPrivacyCollectedDataTypePurposeAppFunctionality"
        ]
      }))
    }
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      backgroundColor: "#155EEF"
    }
  },
  plugins: [
    ["expo-contacts", { contactsPermission: readContactsPermissionText("en") }],
    // supportsRTL and forcesRTL would overwrite the direction set at runtime.
    ["expo-localization", { supportedLocales: languageTags }],
    [
      "expo-splash-screen",
      {
        image: `${IMAGE_DIRECTORY}/splash-icon.png`,
        imageWidth: 112,
        backgroundColor: "#FFFFFF",
        dark: {
          image: `${IMAGE_DIRECTORY}/splash-icon.png`,
          backgroundColor: "#131316"
        }
      }
    ]
  ]
};

// The check must run on each call: `expo export` loads this module once, before
// it sets NODE_ENV and reads .env.
export default function getConfig(): ExpoConfig {
  if (process.env.NODE_ENV === "production") {
    assertReportsUrl(process.env.EXPO_PUBLIC_REPORTS_URL);
  }
  return config;
}
