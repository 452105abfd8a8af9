from enum import StrEnum


class Tier(StrEnum):
    NONE = "none"
    DIVISION = "division"
    STATE = "state"
    NATIONAL = "national"
    WORLD = "world"


class BillingPeriod(StrEnum):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class EntitlementStatus(StrEnum):
    TRIAL = "trial"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


PAID_TIERS = [tier for tier in Tier if tier != Tier.NONE]
GRACE_DAYS = 3

# Applies to formations, fronts and coverages separately. None is unlimited.
CUSTOM_LIMITS: dict[Tier, int | None] = {
    Tier.NONE: 0,
    Tier.DIVISION: 0,
    Tier.STATE: 10,
    Tier.NATIONAL: 20,
    Tier.WORLD: None,
}
