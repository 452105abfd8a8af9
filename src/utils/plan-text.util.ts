import { CUSTOM_LIMITS } from "@/src/generated/limits.gen";
import type { Entitlement } from "@/src/types/account.types";

type Tier = Entitlement["tier"];

export const TIER_NAMES: Record<Tier, string> = {
  none: "No plan",
  division: "Division",
  state: "State",
  national: "National",
  world: "World",
};

export function describeCustomLimit(tier: Tier): string {
  const limit = CUSTOM_LIMITS[tier];
  if (limit === null) return "Unlimited custom formations, fronts and coverages";
  if (limit === 0) return "Presets only, no custom items";
  return `${limit} custom formations, fronts and coverages each`;
}
