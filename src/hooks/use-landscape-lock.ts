import { useFocusEffect } from "@react-navigation/native";
import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";
import { useCallback } from "react";

/** Browsers and iPad split view refuse a lock. The screen then lays out in portrait. */
function ignoreRefusal(): void {}

/** Holds the device in landscape while the calling screen is focused. */
export function useLandscapeLock(): void {
  useFocusEffect(
    useCallback(() => {
      lockAsync(OrientationLock.LANDSCAPE).catch(ignoreRefusal);
      return () => void unlockAsync().catch(ignoreRefusal);
    }, []),
  );
}
