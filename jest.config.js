const createScreensProject = require("./apps/mobile/test/jest-project");

const nodeProject = {
  testEnvironment: "node",
  transform: { "\\.ts$": "@swc/jest" },
  modulePathIgnorePatterns: ["/build/"],
  setupFiles: ["<rootDir>/jest.setup.js"],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeProject,
      displayName: "logic",
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "\\.data\\.test\\.ts$"],
    },
    { ...nodeProject, displayName: "data", testMatch: ["**/*.data.test.ts"] },
    createScreensProject("ios"),
    createScreensProject("android"),
  ],
};
