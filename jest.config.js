// Tests state local times, so they run in one time zone unless they select another.
process.env.TZ = "UTC";

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "@react-navigation",
  "uuid",
  "color.*",
];

module.exports = {
  preset: "@react-native/jest-preset",
  haste: { defaultPlatform: "android", platforms: ["android", "native"] },
  resolver: "react-native-reanimated/jest/resolver",
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testEnvironment: "<rootDir>/test/helpers/TimeZoneEnvironment.js",
  testMatch: ["**/*.test.{ts,tsx}"],
  // The first screen test transforms React Native, and each fault test runs 10,000 steps.
  testTimeout: 300_000,
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/helpers/setupJest.ts"],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`],
  collectCoverageFrom: ["src/**/*.{ts,tsx}", "!src/core/platform/native/**"],
  coverageReporters: ["text-summary", "lcov"],
  coverageThreshold: { global: { statements: 90, branches: 85, functions: 90, lines: 90 } },
};
