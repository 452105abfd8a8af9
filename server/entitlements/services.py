from dataclasses import asdict

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.module_loading import import_string

from accounts.models import User
from accounts.services import lock_user
from entitlements.models import Subscription
from entitlements.receipts import Plan
from entitlements.schemas import VerifyReceiptRequest
from events.notifications import notify_devices_on_commit


@transaction.atomic
def grant_plan(user: User, plan: Plan) -> None:
    lock_user(user)
    Subscription.objects.update_or_create(user=user, defaults=asdict(plan))
    notify_devices_on_commit(user.id)


def would_shorten_plan(user: User, plan: Plan) -> bool:
    return Subscription.objects.filter(user=user, expires_at__gt=plan.expires_at).exists()


def redeem_receipt(user: User, request: VerifyReceiptRequest) -> None:
    """Store the plan that the receipt proves. A rejected receipt leaves the current plan."""
    verify_receipt = import_string(settings.RECEIPT_VERIFIER)
    plan = verify_receipt(user, request.product_id, request.receipt)
    # A store may hold an old purchase while the plan comes from another store or an operator.
    is_expired_restore = request.is_restore and plan.expires_at <= timezone.now()
    if not (is_expired_restore and would_shorten_plan(user, plan)):
        grant_plan(user, plan)
