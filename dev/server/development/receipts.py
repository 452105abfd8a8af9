"""Verifies the receipts of the fake store."""

from datetime import timedelta

from django.utils import timezone

from accounts.models import User
from entitlements.errors import InvalidReceiptError
from entitlements.plans import GRACE_DAYS, PAID_TIERS, BillingPeriod
from entitlements.receipts import Plan

PRODUCTS = {f"{tier}.{period}": (tier, period) for tier in PAID_TIERS for period in BillingPeriod}
TRIAL_DURATIONS = {
    BillingPeriod.MONTHLY: timedelta(days=7),
    BillingPeriod.YEARLY: timedelta(days=30),
}


def verify_receipt(user: User, product_id: str, receipt: str) -> Plan:
    if product_id not in PRODUCTS:
        raise InvalidReceiptError("productId must be TIER.PERIOD, such as state.monthly.")
    tier, period = PRODUCTS[product_id]
    if receipt == "dev:success":
        return Plan(tier, period, timezone.now() + TRIAL_DURATIONS[period], is_trial=True)
    if receipt == "dev:expired":
        return Plan(tier, period, timezone.now() - timedelta(days=GRACE_DAYS + 1))
    raise InvalidReceiptError
