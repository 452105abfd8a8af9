from django.db import models

from accounts.models import User
from entitlements.plans import PAID_TIERS, BillingPeriod


class Subscription(models.Model):
    """A purchased or granted plan. The entitlement's status is derived from it when read."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    tier = models.CharField(max_length=16)
    period = models.CharField(max_length=16)
    is_trial = models.BooleanField()
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="subscription_tier_is_known",
                condition=models.Q(tier__in=[tier.value for tier in PAID_TIERS]),
            ),
            models.CheckConstraint(
                name="subscription_period_is_known",
                condition=models.Q(period__in=[period.value for period in BillingPeriod]),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.tier}.{self.period}"
