import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

import type { Unsubscribe } from "@/src/types/services.types";

/** Runs `onBack` in place of Android's back navigation. Returns undefined on other platforms. */
export function interceptAndroidBack(onBack: () => void): Unsubscribe | undefined {
  if (Platform.OS !== "android") return undefined;
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}

/** Intercepts Android's Back while the screen is focused and `onBack`, which must be stable, is set. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  useFocusEffect(useCallback(() => onBack && interceptAndroidBack(onBack), [onBack]));
}
