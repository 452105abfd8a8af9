import { registerRootComponent } from "expo";

import { App } from "@/app/App";
import { createDevBilling } from "@/dev/dev-billing";
import { PurchaseSheet } from "@/dev/PurchaseSheet";
import type { TabLock } from "@/src/services/platform/web/tab-lock";
import type { Services } from "@/src/types/services.types";

type DevAppOptions = { tabLock?: TabLock; storeMode?: string | null };

/** Starts the app with the real services, except for the store that `storeMode` selects. */
export function registerDevApp(
  realServices: Services,
  { tabLock, storeMode = null }: DevAppOptions = {},
): void {
  const services = { ...realServices, billing: createDevBilling(realServices, storeMode) };
  registerRootComponent(() => (
    <App services={services} tabLock={tabLock}>
      <PurchaseSheet />
    </App>
  ));
}
