"""RECEIPT_VERIFIER names a function that returns a `Plan` or raises `InvalidReceiptError`."""

from dataclasses import dataclass
from datetime import datetime

from accounts.models import User
from entitlements.errors import InvalidReceiptError
from entitlements.plans import BillingPeriod, Tier


@dataclass(frozen=True)
class Plan:
    tier: Tier
    period: BillingPeriod
    expires_at: datetime
    is_trial: bool = False


def reject_receipt(user: User, product_id: str, receipt: str) -> Plan:
    """The default verifier. Without a store to ask, a client's claim is never trusted."""
    raise InvalidReceiptError("This server is not connected to a store.")
