const resolveWithWorklets = require("react-native-worklets/jest/resolver");

/**
 * Metro loads these from their `react-native` field. The Babel plugin does not
 * recognize the worklets in their precompiled `main` builds.
 */
const SOURCE_PACKAGES = [
  "@backpackapp-io/react-native-toast",
  "@gorhom/bottom-sheet",
  "react-native-gesture-handler"
];

function filterManifest(request, manifest) {
  if (SOURCE_PACKAGES.some((name) => request.startsWith(name))) {
    return { ...manifest, main: manifest["react-native"] };
  }
  // React Native's Jest preset mocks subpaths that `exports` hides.
  if (manifest.name === "react-native") {
    return { ...manifest, exports: undefined };
  }
  return manifest;
}

module.exports = function resolveModule(request, options) {
  // Lucide's `react-native` condition gives .mjs files, which Jest cannot load.
  const conditions = request.startsWith("lucide-react-native")
    ? ["require"]
    : options.conditions;
  return resolveWithWorklets(request, {
    ...options,
    conditions,
    packageFilter: (manifest) => filterManifest(request, manifest)
  });
};
