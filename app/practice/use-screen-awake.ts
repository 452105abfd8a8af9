import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

import { useServices } from "@/src/context/ServicesContext";

const KEEP_AWAKE_TAG = "practice";

/** A browser rejects the request in battery saver or without HTTPS. The screen then dims as usual. */
function ignoreWakeLockError(): void {}

function requestWakeLock(): void {
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreWakeLockError);
}

/** Unlike `useKeepAwake`, it requests again in the foreground: a browser releases the lock of a hidden tab. */
export function useScreenAwake(): void {
  const { foreground } = useServices();
  useEffect(() => {
    requestWakeLock();
    const unsubscribe = foreground.subscribe((isForeground) => {
      if (isForeground) requestWakeLock();
    });
    return () => {
      unsubscribe();
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreWakeLockError);
    };
  }, [foreground]);
}
