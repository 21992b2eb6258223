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
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: path.dirname(require.resolve("../package.json")),
    testMatch: ["**/*.test.tsx"],
    fakeTimers: { enableGlobally: true },
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["<rootDir>/test/setup.js"],
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
};
