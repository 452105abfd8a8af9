import { createFakeBilling } from "@/dev/fake-billing";
import { promptForOutcome } from "@/dev/PurchaseSheet";
import type { Billing, Services } from "@/src/types/services.types";

/**
 * Returns the test store, or for `storeMode` one of the paywall's other states: "production" keeps
 * the production entry's `billing`, "loading" never lists its products and "error" fails to.
 */
export function createDevBilling(realServices: Services, storeMode: string | null): Billing {
  const testStore = createFakeBilling(promptForOutcome, realServices.keyValueStorage);
  switch (storeMode) {
    case "production":
      return realServices.billing;
    case "loading":
      return { ...testStore, getProducts: () => new Promise(() => undefined) };
    case "error":
      return { ...testStore, getProducts: () => Promise.reject(new Error("getProducts failed.")) };
    default:
      return testStore;
  }
}
