import type { ReactNode } from "react";
import { useStore } from "zustand";

import { LaunchMessage } from "@/app/launch/LaunchMessage";
import type { TabLock } from "@/src/services/platform/web/tab-lock";

type TabLockGateProps = { tabLock: TabLock; children: ReactNode };

export function TabLockGate({ tabLock, children }: TabLockGateProps): ReactNode {
  const status = useStore(tabLock.status);
  switch (status) {
    case "held":
      return children;
    case "waiting":
      return null;
    case "heldElsewhere":
      return (
        <LaunchMessage
          title="Chalkdeck is open in another tab"
          message="It runs in one tab at a time, so that your cards stay safe offline."
          action={{ label: "Use here", onPress: tabLock.takeOver }}
        />
      );
    case "unsupported":
      return (
        <LaunchMessage
          title="Chalkdeck cannot run here"
          message="It needs an up-to-date browser and an address that starts with https, to keep your cards on this device."
        />
      );
  }
}
