import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "@/src/context/ServicesContext";
import { useAccount } from "@/src/context/SessionContext";
import type { PurchaseOutcome } from "@/src/services/entitlement/entitlement.service";
import type { BillingProduct } from "@/src/types/services.types";

/** `data` is empty when the store is unavailable. */
export function useProducts(): UseQueryResult<BillingProduct[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ["products"], queryFn: () => billing.getProducts() });
}

/** Takes a `productId`. An error means that the server did not verify it; Restore tries again. */
export function usePurchase(): UseMutationResult<PurchaseOutcome, Error, string> {
  const { entitlements, sync } = useAccount();
  return useMutation({ mutationFn: entitlements.purchase, onSuccess: () => void sync.syncNow() });
}

export function useRestorePurchases(): UseMutationResult<PurchaseOutcome, Error, void> {
  const { entitlements, sync } = useAccount();
  return useMutation({
    mutationFn: entitlements.restorePurchases,
    onSuccess: () => void sync.syncNow(),
  });
}
