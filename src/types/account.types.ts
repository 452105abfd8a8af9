import type { Tier } from "@/src/generated/types.gen";

export type { BillingPeriod, Entitlement, Passkey, Tier, User } from "@/src/generated/types.gen";

export type PaidTier = Exclude<Tier, "none">;
