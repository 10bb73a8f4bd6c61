const { availableParallelism } = require("node:os");
const expoPreset = require("jest-expo/jest-preset");

/** Packages that ship ES modules or TypeScript, besides those that the preset already transforms. */
const UNTRANSPILED_PACKAGES = [
  "@backpackapp-io",
  "@formatjs",
  "@gorhom",
  "@reduxjs",
  "@shopify",
  "immer",
  "react-redux",
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["app", "components", "hooks", "lib"].map((directory) => `<rootDir>/${directory}`),
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/jest-setup.js"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      // Screen tests call the real API, and Jest has no XMLHttpRequest.
      "^axios$": "axios/dist/node/axios.cjs",
    },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = {
  projects: ["ios", "android"].map(buildProject),
  // Jest's default is one worker on two cores. More than four would only wait for the one shared server.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: "1500MB",
  testTimeout: 90_000,
};
