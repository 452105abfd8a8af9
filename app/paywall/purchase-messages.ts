import type { PurchaseOutcome } from "@/src/services/entitlement/entitlement.service";

const UNVERIFIED_MESSAGE =
  "Could not confirm your purchase. Check your connection, then tap Restore purchase.";

/** Returns what to tell the coach, or `undefined` after a success or a cancellation. */
export function getPurchaseErrorMessage(
  outcome: PurchaseOutcome | undefined,
  error: Error | null,
): string | undefined {
  if (error) return UNVERIFIED_MESSAGE;
  switch (outcome?.status) {
    case "refused":
      return outcome.message;
    case "expired":
      return "That subscription has expired. Choose a plan to keep editing.";
    case "nothingToRestore":
      return "The store has no purchase to restore.";
    case "unavailable":
      return "The store is not available on this device.";
    default:
      return undefined;
  }
}
