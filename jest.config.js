const sharedConfig = {
  roots: ["app", "component", "src", "dev", "scripts", "test-support"].map(
    (directory) => `<rootDir>/${directory}`,
  ),
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
};

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "@sentry",
  "@shopify",
  "nativewind",
  "standard-navigation",
  "uuid",
];

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/__tests__/**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test-support/setup-screen-tests.ts"],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["**/__tests__/**/*.test.ts"],
      transform: {
        "\\.ts$": [
          "babel-jest",
          {
            configFile: false,
            presets: ["@babel/preset-typescript"],
            plugins: ["@babel/plugin-transform-modules-commonjs"],
          },
        ],
      },
    },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
