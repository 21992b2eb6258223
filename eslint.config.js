const { readdirSync } = require("node:fs");

const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

const APP = "apps/mobile";
const SOURCE = `${APP}/src`;
const TEST_FILES = ["**/*.test.{ts,tsx}", `${APP}/test/**`, "e2e/**", "playwright.config.ts"];

const featureNames = readdirSync(`${SOURCE}/features`);

/** Each layer may import only the layers below it. */
const importZones = [
  { target: "packages", from: "apps" },
  { target: [SOURCE, `${APP}/index.ts`], from: [`${APP}/dev`, `${APP}/test`] },
  { target: `${SOURCE}/features`, from: `${SOURCE}/app` },
  {
    target: ["components", "database", "api", "services", "theme"].map(
      (name) => `${SOURCE}/${name}`,
    ),
    from: [`${SOURCE}/features`, `${SOURCE}/app`],
  },
  { target: `${SOURCE}/{app,features,components}/**`, from: `${SOURCE}/services/device/**` },
  ...featureNames.map((name) => ({
    target: [
      `${SOURCE}/app`,
      ...featureNames
        .filter((other) => other !== name)
        .map((other) => `${SOURCE}/features/${other}`),
    ],
    from: `${SOURCE}/features/${name}`,
    except: ["./index.ts", "./queries/index.ts"],
    message: `Import features/${name} through its index.ts, or queries/index.ts for React-free code.`,
  })),
];

module.exports = defineConfig([
  globalIgnores(["**/build/", "**/.expo/", "**/*.gen.ts", `${APP}/{android,ios}/`, "server/"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    linterOptions: { noInlineConfig: true },
    rules: {
      "import/order": [
        "error",
        { groups: ["builtin", ["external", "internal"], ["parent", "sibling", "index"]] },
      ],
      // Catalog assets are build output, which a fresh clone lacks.
      "import/no-unresolved": ["error", { ignore: ["\\.db$"] }],
      // The type checker covers these, faster.
      "import/namespace": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: "tsconfig.json", tsconfigRootDir: __dirname },
    },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/await-thenable": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "max-lines": ["error", 350],
    },
  },
  {
    files: [`${SOURCE}/**/*.{ts,tsx}`],
    rules: {
      "no-restricted-globals": ["error", "__DEV__"],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXAttribute[name.name='className'] ~ JSXAttribute[name.name='style'] > * > ArrayExpression",
          message:
            "Beside className, pass style as an object: NativeWind appends to a memoised array.",
        },
      ],
      "no-restricted-imports": [
        "error",
        {
          name: "lucide-react-native",
          allowTypeImports: true,
          message: "Import one icon at a time, from lucide-react-native/icons/<name>.",
        },
      ],
    },
  },
  {
    files: ["packages/{rules,formats}/src/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["node:*", "react", "react-*", "expo*"] }],
      "no-restricted-properties": [
        "error",
        { object: "Math", property: "random", message: "Take a RandomSource parameter." },
        { object: "Date", property: "now", message: "Take the time as a parameter." },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its parameter pattern, even an empty one.
  {
    files: ["e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  { files: ["**/*.js"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  { files: [`${APP}/dev/index.ts`], rules: { "@typescript-eslint/no-require-imports": "off" } },
]);
