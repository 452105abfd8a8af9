import type { ReactNode } from "react";
import { useStore } from "zustand";

import { LaunchMessage } from "@/app/launch/LaunchMessage";
import type { TabLock } from "@/src/services/platform/web/tab-lock";

type TabLockGateProps = { tabLock: TabLock; children: ReactNode };

export function TabLockGate({ tabLock, children }: TabLockGateProps): ReactNode {
  const status = useStore(tabLock.status);
  if (status === "held") return children;
  if (status === "waiting") return null;
  return (
    <LaunchMessage
      title="Chalkdeck is open in another tab"
      message="It runs in one tab at a time, so that your cards stay safe offline."
      action={{ label: "Use here", onPress: tabLock.takeOver }}
    />
  );
}
