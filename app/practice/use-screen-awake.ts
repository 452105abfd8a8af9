import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

import { useServices } from "@/src/context/ServicesContext";

const KEEP_AWAKE_TAG = "practice";

/** A browser refuses in battery saver or without HTTPS. The screen then dims as usual. */
function ignoreRefusal(): void {}

function keepAwake(): void {
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreRefusal);
}

/** Unlike `useKeepAwake`, it asks again on return: a browser drops the lock of a hidden tab. */
export function useScreenAwake(): void {
  const { foreground } = useServices();
  useEffect(() => {
    keepAwake();
    const unsubscribe = foreground.subscribe((isForeground) => {
      if (isForeground) keepAwake();
    });
    return () => {
      unsubscribe();
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreRefusal);
    };
  }, [foreground]);
}
