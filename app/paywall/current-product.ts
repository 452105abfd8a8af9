import type { EntitlementStatus } from "@/src/hooks/use-entitlement";
import type { BillingProduct } from "@/src/types/services.types";

/** False in the grace period, when the same product can be bought again. */
export function isCurrentProduct(product: BillingProduct, entitlement: EntitlementStatus): boolean {
  const isRunning = entitlement.status === "active" || entitlement.status === "trial";
  return isRunning && product.tier === entitlement.tier && product.period === entitlement.period;
}
