const path = require("node:path");

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@tamagui",
  "@shopify/flash-list",
  "lucide-react-native",
  "mana-font",
];

/** Returns the Jest project that renders screens under jest-expo's preset for `platform`. */
module.exports = function createScreensProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform["\\.[jt]sx?$"];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: path.dirname(require.resolve("../package.json")),
    testMatch: ["**/*.test.tsx"],
    fakeTimers: { enableGlobally: true },
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["<rootDir>/test/setup.js"],
    transform: {
      // Metro applies React Compiler to the app's own code, so the tests do too.
      "mobile.src.+\\.tsx?$": [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
      "\\.mjs$": [transformer, { caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
};
