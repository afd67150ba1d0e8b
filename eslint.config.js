const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const i18next = require("eslint-plugin-i18next");
const { defineConfig } = require("eslint/config");
const globals = require("globals");
const typescript = require("typescript-eslint");

const { readdirSync } = require("node:fs");

/** A layer imports only the layers after it. */
const LAYERS = ["navigation", "features", "hooks", "store", "shared", "core"];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
  message: `Imports follow the order ${LAYERS.join(", ")}.`
}));

const featureZones = readdirSync(`${__dirname}/src/features`).map((name) => ({
  target: `src/features/${name}`,
  from: "src/features",
  except: [name],
  message: "Features reach one another by route."
}));

const boundaryZones = [
  {
    target: ["src/App.tsx", ...LAYERS.map((layer) => `src/${layer}`)],
    from: ["src/platform", "modules"],
    message: "Only an entry point imports src/platform."
  },
  {
    target: ["src", "index.ts"],
    from: ["dev", "test", "bench", "server"],
    message: "Production code imports no development code."
  }
];

const MISSING_IN_HERMES = [
  ...["PluralRules", "RelativeTimeFormat", "Segmenter"].map(getIntlProperty),
  ...["ListFormat", "DisplayNames"].map(getIntlProperty),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { property: "toSorted" },
  { property: "toRelative" },
  { property: "toRelativeCalendar" }
].map((entry) => ({ ...entry, message: "Hermes does not support this API." }));

function getIntlProperty(property) {
  return { object: "Intl", property };
}

const USER_TEXT_PROPS = [
  "aria-label",
  "accessibilityLabel",
  "accessibilityHint",
  "actionLabel",
  "description",
  "label",
  "message",
  "placeholder",
  "subtitle",
  "title"
];

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "ios", "android", "screenshots"] },
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", "parent", "sibling"],
          alphabetize: { order: "asc" },
          "newlines-between": "never"
        }
      ]
    }
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    plugins: { i18next },
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname }
    },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-default-export": "error",
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, ...boundaryZones] }
      ],
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": { include: USER_TEXT_PROPS },
          callees: { exclude: [".*"] }
        }
      ],
      "no-restricted-globals": ["error", "crypto", "__DEV__"],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "lucide-react-native",
              allowTypeImports: true,
              message: "Import one icon from lucide-react-native/icons/<name>."
            },
            ...["zod", "zod/mini", "zod/v4"].map((name) => ({
              name,
              message: "Import zod/v3. Version 4 bundles all of zod's locales."
            }))
          ],
          patterns: [{ group: ["../*"], message: "Import from the src root." }]
        }
      ],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "Property[key.name=/^(left|right)$|^(margin|padding|border).*(Left|Right)/]",
          message: "Use start and end, which mirror in right-to-left layouts."
        },
        {
          selector: `Property[key.name=/^(${USER_TEXT_PROPS.join("|")})$/] > Literal[value=/^[A-Z]/]`,
          message: "User text belongs in src/core/i18n/locales."
        }
      ]
    }
  }
]);
