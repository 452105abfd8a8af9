from typing import Annotated
from uuid import UUID

from pydantic import Field

from common.limits import MAX_RECEIPT_LENGTH
from common.schemas import Identifier, Schema, Text, Timestamp
from entitlements.plans import BillingPeriod, EntitlementStatus, Tier


class Entitlement(Schema):
    """An account that never had a plan has tier `none`, status `expired` and no expiry."""

    user_id: UUID
    tier: Tier
    status: EntitlementStatus
    period: BillingPeriod | None = None
    expires_at: Timestamp | None = None


class VerifyReceiptRequest(Schema):
    product_id: Identifier
    receipt: Annotated[Text, Field(max_length=MAX_RECEIPT_LENGTH)]
    is_restore: bool | None = Field(
        None, description="If true, an expired receipt never shortens the account's plan."
    )
