import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.chalkdeck";
const BACKGROUND_COLOR = "#060B28";

/** Passkeys and links are bound to the server's host, which serves the association files. */
const serverHost = process.env.EXPO_PUBLIC_API_URL
  ? new URL(process.env.EXPO_PUBLIC_API_URL).hostname
  : undefined;

const LINKED_PATH_PREFIXES = ["/cards/", "/scripts/", "/playbooks/"];

export default {
  name: "Chalkdeck",
  slug: "chalkdeck",
  description: "Football play cards",
  scheme: "chalkdeck",
  version: "1.0.0",
  orientation: "default",
  userInterfaceStyle: "light",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // iPadOS ignores an orientation lock in apps that allow Split View.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    associatedDomains: serverHost ? [`webcredentials:${serverHost}`, `applinks:${serverHost}`] : [],
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would give two phones the same deviceId and edit numbers.
    allowBackup: false,
    // Expo's template requests these. Files arrive through the system picker, which needs none.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
    intentFilters: serverHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: LINKED_PATH_PREFIXES.map((pathPrefix) => ({
              scheme: "https",
              host: serverHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: { favicon: "./assets/favicon.png", output: "single", themeColor: BACKGROUND_COLOR },
  plugins: [
    // This plugin uploads source maps during a release build, which then fails without a token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ["@sentry/react-native/expo"] : []),
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-sqlite",
    "expo-screen-orientation",
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
} satisfies ExpoConfig;
