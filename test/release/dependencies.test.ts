import assert from "node:assert/strict";
import { test } from "node:test";
import lockFile from "../../package-lock.json";

const TRACKING_PACKAGE = new RegExp(
  [
    "(^|[@/-])(ads?|adjust|branch|heap|segment|singular)($|[/-])",
    "admob|adsense|advertising|applovin|fbads|fbsdk|ironsource|unity-?ads",
    "amplitude|analytics|appcenter|appsflyer|aptabase|expo-insights|firebase",
    "flurry|kochava|matomo|mixpanel|posthog|tracking-?transparency",
    "bugsnag|crashlytics|datadog|logrocket|newrelic|sentry|smartlook|uxcam"
  ].join("|")
);

test("the pattern recognizes advertising and analytics packages", () => {
  for (const packageName of [
    "react-native-google-mobile-ads",
    "@react-native-firebase/app",
    "@segment/sovran-react-native",
    "@sentry/react-native",
    "expo-tracking-transparency"
  ]) {
    assert.match(packageName, TRACKING_PACKAGE);
  }
});

test("no direct or transitive dependency is for advertising or analytics", () => {
  const packageNames = Object.keys(lockFile.packages).map((installPath) =>
    installPath.split("node_modules/").at(-1)
  );

  assert.ok(packageNames.includes("react-native"));
  assert.deepEqual(
    packageNames.filter((name) => TRACKING_PACKAGE.test(name)),
    []
  );
});
