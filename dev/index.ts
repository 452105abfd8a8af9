import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";

import { registerDevApp } from "@/dev/register-dev-app";
import { createNativeServices } from "@/src/services/platform/native/native-services";
import { unavailablePasskeys } from "@/src/services/platform/unavailable-services";
import type { Passkeys } from "@/src/types/services.types";

function loadPasskeys(): Passkeys {
  if (isRunningInExpoGo()) return unavailablePasskeys;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- throws on import in Expo Go
  return require("@/src/services/platform/native/native-passkeys").nativePasskeys;
}

// The API runs on the computer that runs Metro.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

registerDevApp(createNativeServices({ apiUrl, passkeys: loadPasskeys() }));
