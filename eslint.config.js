const fs = require("node:fs");

const reactNativeConfig = require("@react-native/eslint-config/flat");
const importPlugin = require("eslint-plugin-import");
const simpleImportSort = require("eslint-plugin-simple-import-sort");

/** A layer may import only from the layers after it. */
const LAYERS = [
  "test",
  "scripts",
  "dev",
  "src/app",
  "src/navigation",
  "src/features",
  "src/components",
  "src/hooks",
  "src/theme",
  "src/engine",
  "src/atoms",
  "src/core",
  "src/models",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
}));

const featureZones = fs.readdirSync(`${__dirname}/src/features`).flatMap((name) => [
  { target: `src/features/${name}`, from: "src/features", except: [name] },
  { target: `src/features/${name}/logic`, from: `src/features/${name}`, except: ["logic"] },
  { target: `src/features/${name}/logic`, from: ["src/components", "src/hooks", "src/theme"] },
]);

const HEADLESS_MESSAGE = "This code runs without an Activity; use the Scheduler or context.timeMs.";

module.exports = [
  { ignores: ["android/", "build/", "coverage/", "test-results/"] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin, "simple-import-sort": simpleImportSort },
    settings: { "import/resolver": { node: { extensions: [".js", ".ts", ".tsx"] } } },
    rules: {
      curly: ["error", "multi-line"],
      "import/no-duplicates": "error",
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [...layerZones, ...featureZones, { target: "index.js", from: ["dev", "test"] }],
        },
      ],
      "simple-import-sort/exports": "error",
      "simple-import-sort/imports": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: [
      "src/{engine,atoms,models}/**",
      "src/core/{matrix,motion,storage}/**",
      "src/features/*/logic/**",
    ],
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "setTimeout", message: HEADLESS_MESSAGE },
        { name: "setInterval", message: HEADLESS_MESSAGE },
      ],
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "@react-*/*"] }],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: HEADLESS_MESSAGE },
      ],
    },
  },
  { files: ["src/features/studio/logic/gif/**"], rules: { "no-bitwise": "off" } },
];
