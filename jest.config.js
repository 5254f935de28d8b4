const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

// firebase-admin otherwise probes the cloud metadata address.
process.env.METADATA_SERVER_DETECTION = "none";

const SOURCE_PATTERN = "\\.[jt]sx?$";

const ES_MODULE_PACKAGES = ["uuid", "jose"];

const NATIVE_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@rnmapbox",
  "@shopify/flash-list",
];

const commonOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/.local/", "<rootDir>/(functions|dev/[a-z]+)/(lib|dist)/"],
};

/** Runs TypeScript in plain Node, without the React Native preset and its start-up cost. */
const createNodeProject = (displayName, testMatch) => ({
  ...commonOptions,
  displayName,
  testMatch,
  testEnvironment: "node",
  transform: {
    [SOURCE_PATTERN]: [
      "babel-jest",
      {
        configFile: false,
        presets: ["@babel/preset-typescript"],
        plugins: [
          "@babel/plugin-transform-dynamic-import",
          "@babel/plugin-transform-export-namespace-from",
          "@babel/plugin-transform-modules-commonjs",
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
});

const createEmulatorProject = (displayName, testMatch) => ({
  ...createNodeProject(displayName, testMatch),
  setupFilesAfterEnv: ["<rootDir>/tests/setup/emulatorSetup.ts"],
});

const createPlatformProject = (displayName, { watchPlugins, ...preset }) => {
  const [transformer, { caller }] = preset.transform[SOURCE_PATTERN];
  return {
    ...preset,
    ...commonOptions,
    displayName,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    moduleNameMapper: { ...preset.moduleNameMapper, ...commonOptions.moduleNameMapper },
    resolver: "react-native-worklets/jest/resolver",
    // Without supportsReactCompiler, render counts would measure code that the app does not ship.
    transform: {
      ...preset.transform,
      [SOURCE_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join("|")}))`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/setup/platformSetup.ts"],
  };
};

module.exports = {
  projects: [
    {
      ...createNodeProject("node", ["<rootDir>/**/*.test.ts"]),
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/tests/(rules|integration|simulation|media|e2e)/"],
    },
    createPlatformProject("ios", iosPreset),
    createPlatformProject("android", androidPreset),
    createEmulatorProject("rules", ["<rootDir>/tests/rules/**/*.test.ts"]),
    createEmulatorProject("integration", ["<rootDir>/tests/{integration,simulation}/**/*.test.ts"]),
    createNodeProject("media", ["<rootDir>/tests/media/**/*.test.ts"]),
  ],
  testTimeout: 60_000,
};
