import { millisecondsInDay } from "date-fns/constants";

import { CUSTOM_LIMITS, GRACE_DAYS } from "@/src/generated/limits.gen";
import type { Entitlement, Tier } from "@/src/types/account.types";

/** The cached `status` may be days old, so the expiry is checked against `now` as well. */
export function allowsEditing({ status, expiresAt }: Entitlement, now: number): boolean {
  if (status === "expired" || expiresAt === undefined) return false;
  return now < Date.parse(expiresAt) + GRACE_DAYS * millisecondsInDay;
}

/** The status at `now`, which is later than the cached one when the device has been offline. */
export function getCurrentStatus(entitlement: Entitlement, now: number): Entitlement["status"] {
  if (!allowsEditing(entitlement, now)) return "expired";
  const { status, expiresAt } = entitlement;
  return expiresAt !== undefined && Date.parse(expiresAt) <= now ? "grace" : status;
}

/** The customs allowed of each kind. `Infinity` for no limit. */
export function getCustomLimit(tier: Tier): number {
  return CUSTOM_LIMITS[tier] ?? Infinity;
}
