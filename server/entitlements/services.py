from dataclasses import asdict

from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

from accounts.models import User
from accounts.services import lock_user
from entitlements.models import Subscription
from entitlements.receipts import Plan
from events.notifications import notify_devices_on_commit


@transaction.atomic
def grant_plan(user: User, plan: Plan) -> None:
    lock_user(user)
    Subscription.objects.update_or_create(user=user, defaults=asdict(plan))
    notify_devices_on_commit(user.id)


def redeem_receipt(user: User, product_id: str, receipt: str) -> None:
    """Store the plan that `receipt` proves. A rejected receipt leaves the current plan as it is."""
    verify_receipt = import_string(settings.RECEIPT_VERIFIER)
    grant_plan(user, verify_receipt(user, product_id, receipt))
