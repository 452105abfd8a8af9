from datetime import UTC, datetime, timedelta

import pytest
from django.core.management import CommandError, call_command

from entitlements.models import Subscription
from entitlements.plans import BillingPeriod, Tier
from entitlements.receipts import Plan
from tests.builders import EMAIL, build_card, set_plan
from tests.sync import pull_one, push

RECEIPT = {"productId": "state.yearly", "receipt": "dev:success"}


def accept_receipt(user, product_id, receipt):
    return Plan(Tier.STATE, BillingPeriod.YEARLY, datetime(2999, 1, 1, tzinfo=UTC), is_trial=True)


def accept_expired_receipt(user, product_id, receipt):
    return Plan(Tier.STATE, BillingPeriod.YEARLY, datetime(2020, 1, 1, tzinfo=UTC))


def get_entitlement(client):
    return client.get("/account").json()["entitlement"]


def test_account_without_plan_has_tier_none(api_client, coach):
    Subscription.objects.all().delete()

    expected = {"userId": str(coach.id), "tier": "none", "status": "expired"}
    assert get_entitlement(api_client) == expected


@pytest.mark.parametrize(
    ("expires_in_hours", "is_trial", "expected_status"),
    [
        (1, True, "trial"),
        (1, False, "active"),
        (-1, True, "grace"),
        (-71, False, "grace"),
        (-73, False, "expired"),
    ],
)
def test_status_follows_the_expiry(api_client, coach, expires_in_hours, is_trial, expected_status):
    set_plan(coach, expires_in=timedelta(hours=expires_in_hours), is_trial=is_trial)

    assert get_entitlement(api_client)["status"] == expected_status


@pytest.mark.parametrize(("expires_in_hours", "expected_status"), [(-71, 200), (-73, 403)])
def test_push_works_until_grace_ends(api_client, coach, expires_in_hours, expected_status):
    set_plan(coach, expires_in=timedelta(hours=expires_in_hours))

    response = api_client.post("/sync/push", {"documents": [build_card()]})

    assert response.status_code == expected_status


def test_push_without_plan_returns_403(api_client):
    Subscription.objects.all().delete()

    response = api_client.post("/sync/push", {"documents": [build_card()]})

    assert (response.status_code, response.json()["code"]) == (403, "entitlement_required")


def test_lapsed_coach_can_pull(api_client, coach):
    push(api_client, build_card())
    set_plan(coach, expires_in=timedelta(days=-30))

    assert pull_one(api_client)["name"] == "Flood"


def test_default_verifier_trusts_no_receipt(api_client):
    response = api_client.post("/entitlement/verify", RECEIPT)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_receipt")


def test_rejected_receipt_keeps_the_plan(api_client):
    api_client.post("/entitlement/verify", RECEIPT)

    assert get_entitlement(api_client)["tier"] == "world"


def test_verified_receipt_sets_the_plan(api_client, coach, settings):
    settings.RECEIPT_VERIFIER = f"{__name__}.accept_receipt"

    assert api_client.post("/entitlement/verify", RECEIPT).json() == {
        "userId": str(coach.id),
        "tier": "state",
        "status": "trial",
        "period": "yearly",
        "expiresAt": "2999-01-01T00:00:00.000Z",
    }


def test_restore_of_an_expired_receipt_keeps_the_plan(api_client, settings):
    settings.RECEIPT_VERIFIER = f"{__name__}.accept_expired_receipt"

    entitlement = api_client.post("/entitlement/verify", {**RECEIPT, "isRestore": True}).json()

    assert (entitlement["tier"], entitlement["status"]) == ("world", "active")


def test_restore_of_a_current_receipt_replaces_a_longer_plan(api_client, coach, settings):
    settings.RECEIPT_VERIFIER = f"{__name__}.accept_receipt"
    Subscription.objects.update(expires_at=datetime(3999, 1, 1, tzinfo=UTC))

    api_client.post("/entitlement/verify", {**RECEIPT, "isRestore": True})

    assert get_entitlement(api_client)["tier"] == "state"


def test_grant_command_replaces_the_plan(api_client, coach):
    arguments = [EMAIL.upper(), "national", "--period=monthly", "--expires-at=2999-08-01"]

    call_command("grant_entitlement", *arguments)

    assert get_entitlement(api_client) == {
        "userId": str(coach.id),
        "tier": "national",
        "status": "active",
        "period": "monthly",
        "expiresAt": "2999-08-01T00:00:00.000Z",
    }


def test_grant_command_creates_a_missing_account(db):
    call_command("grant_entitlement", "new@example.test", "state")

    assert Subscription.objects.get(user__email="new@example.test").tier == "state"


@pytest.mark.parametrize(
    "arguments", [["coach", "state"], [EMAIL, "gold"], [EMAIL, "state", "--expires-at=soon"]]
)
def test_grant_command_refuses_invalid_arguments(arguments):
    with pytest.raises(CommandError, match="invalid"):
        call_command("grant_entitlement", *arguments)
