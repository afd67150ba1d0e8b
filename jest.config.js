const { compilerOptions } = require("./tsconfig.json");

/** Packages that publish ES modules or uncompiled source to React Native. */
const TRANSFORMED_PACKAGES = [
  "@backpackapp-io",
  "@expo",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@shopify/flash-list",
  "expo",
  "immer",
  "make-plural",
  "react-native",
  "react-redux",
  "standard-navigation"
];

const pathAliases = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace("*", "(.*)")}$`,
    target.replace("./", "<rootDir>/").replace("*", "$1")
  ])
);

const unitProject = {
  displayName: "unit",
  testEnvironment: "node",
  testMatch: [
    "<rootDir>/src/**/*.test.ts",
    "<rootDir>/test/{store,faults}/**/*.test.ts"
  ],
  testPathIgnorePatterns: ["<rootDir>/src/platform/"],
  transformIgnorePatterns: ["/node_modules/(?!make-plural)"],
  moduleNameMapper: pathAliases
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      "<rootDir>/{src,test/acceptance}/**/*.test.tsx",
      "<rootDir>/{src/platform,modules}/**/*.test.ts"
    ],
    resolver: "<rootDir>/test/setup/resolver.js",
    moduleNameMapper: pathAliases,
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/"
    ],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/setup/native-modules.js"
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup/layout.js"]
  };
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    unitProject,
    createPlatformProject("ios"),
    createPlatformProject("android")
  ]
};
