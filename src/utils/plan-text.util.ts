import { CUSTOM_LIMITS } from "@/src/generated/limits.gen";
import type { BillingPeriod, Tier } from "@/src/types/account.types";

export const TIER_NAMES: Record<Tier, string> = {
  none: "No plan",
  division: "Division",
  state: "State",
  national: "National",
  world: "World",
};

/** Follows a price, as in "$72 a year". */
export const PERIOD_SUFFIXES: Record<BillingPeriod, string> = {
  monthly: "a month",
  yearly: "a year",
};

export function describeCustomLimit(tier: Tier): string {
  const limit = CUSTOM_LIMITS[tier];
  if (limit === null) return "Unlimited custom formations, fronts and coverages";
  if (limit === 0) return "Presets only, no custom items";
  return `${limit} custom formations, fronts and coverages each`;
}
