from datetime import timedelta

from django.utils import timezone

from accounts.models import User
from entitlements.models import Subscription
from entitlements.plans import GRACE_DAYS, BillingPeriod, EntitlementStatus, Tier
from entitlements.schemas import Entitlement


def get_status(subscription: Subscription) -> EntitlementStatus:
    time_since_expiry = timezone.now() - subscription.expires_at
    if time_since_expiry >= timedelta(days=GRACE_DAYS):
        return EntitlementStatus.EXPIRED
    if time_since_expiry >= timedelta(0):
        return EntitlementStatus.GRACE
    return EntitlementStatus.TRIAL if subscription.is_trial else EntitlementStatus.ACTIVE


def get_entitlement(user: User) -> Entitlement:
    subscription = Subscription.objects.filter(user=user).first()
    if subscription is None:
        return Entitlement(user_id=user.id, tier=Tier.NONE, status=EntitlementStatus.EXPIRED)
    return Entitlement(
        user_id=user.id,
        tier=Tier(subscription.tier),
        status=get_status(subscription),
        period=BillingPeriod(subscription.period),
        expires_at=subscription.expires_at,
    )
