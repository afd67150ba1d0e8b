const resolveWithWorklets = require("react-native-worklets/jest/resolver");

/**
 * Metro loads these from their `react-native` field. Their `main` builds
 * contain worklets that the Babel plugin cannot compile.
 */
const SOURCE_PACKAGES = new Set([
  "@backpackapp-io/react-native-toast",
  "@gorhom/bottom-sheet",
  "react-native-gesture-handler"
]);

function filterPackage(manifest) {
  if (SOURCE_PACKAGES.has(manifest.name)) {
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
    packageFilter: filterPackage
  });
};
