import { useStore } from "zustand";

import { useAccount } from "@/src/context/SessionContext";
import { getCustomLimit } from "@/src/services/entitlement/entitlement-rules";
import type { Entitlement } from "@/src/types/account.types";

export type EntitlementStatus = Entitlement & {
  /** False without a plan, and once the grace period after `expiresAt` has ended. */
  canEdit: boolean;
  /** The customs allowed of each kind. `Infinity` for no limit. */
  customLimit: number;
};

export function useEntitlement(): EntitlementStatus {
  const { entitlements, sync } = useAccount();
  const entitlement = useStore(entitlements.state);
  // Every sync attempt, also offline, evaluates this again, so the end of the grace period shows.
  const status = useStore(sync.status, () => entitlements.getCurrentStatus());
  const canEdit = status !== "expired";
  return { ...entitlement, status, canEdit, customLimit: getCustomLimit(entitlement.tier) };
}
