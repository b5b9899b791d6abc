const COMPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "jest-expo",
  "@react-navigation",
  "standard-navigation",
  "sonner-native",
  "immer",
  "react-redux",
  "sql-template-tag",
];

const project = (platform, tests) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: import.meta.dirname,
  testMatch: [`<rootDir>/test/screens/${tests}.test.js`],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/screens/support/setup.js"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${COMPILED_PACKAGES.join("|")}))`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
});

export default {
  globalSetup: "<rootDir>/test/screens/support/startServer.js",
  globalTeardown: "<rootDir>/test/screens/support/stopServer.js",
  testTimeout: 240_000,
  maxWorkers: 3,
  // The screens have no platform branches, so Android takes only the acceptance checks and Back.
  projects: [project("ios", "!(backButton)"), project("android", "{acceptance,backButton}")],
};
