import { registerRootComponent } from "expo";

import { App } from "@/app/App";
import { createFakeBilling } from "@/dev/fake-billing";
import { promptForOutcome, PurchaseSheet } from "@/dev/PurchaseSheet";
import type { TabLock } from "@/src/services/platform/web/tab-lock";
import type { Services } from "@/src/types/services.types";

/** Starts the app with the real services, except for a fake store. */
export function registerDevApp(realServices: Services, tabLock?: TabLock): void {
  const billing = createFakeBilling(promptForOutcome, realServices.keyValueStorage);
  const services = { ...realServices, billing };
  registerRootComponent(() => (
    <App services={services} tabLock={tabLock}>
      <PurchaseSheet />
    </App>
  ));
}
