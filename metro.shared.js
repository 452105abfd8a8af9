const path = require("node:path");

const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const { withNativeWind } = require("nativewind/metro");

/** Builds the Metro config of an Expo root: this directory, or the development root. */
function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot);
  config.resolver.assetExts.push("wasm");
  // A release build inlines these variables, so a cached file could keep an old server address.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_")),
  );
  return withNativeWind(config, {
    input: path.join(__dirname, "app/global.css"),
    configPath: path.join(__dirname, "tailwind.config.ts"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
