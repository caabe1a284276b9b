const path = require("node:path");

const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@reduxjs/toolkit",
  "immer",
  "react-redux",
  "msw",
  "@mswjs",
  "rettime",
  "until-async",
  "@open-draft",
];

function buildProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    rootDir: __dirname,
    testMatch: ["<rootDir>/src/**/*.test.ts?(x)"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join("|")}))`,
      "/node_modules/@react-native/babel-preset/",
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^@/(.*)$": path.join(__dirname, "src/$1"),
      // The presets resolve packages as a phone does, but these two must use Node's HTTP stack.
      "^axios$": require.resolve("axios"),
      "^msw/node$": require.resolve("msw/node").replace(/\.mjs$/, ".js"),
    },
  };
}

module.exports = {
  projects: ["ios", "android"].map(buildProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1.5GB",
};
