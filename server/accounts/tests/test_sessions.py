from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import DeviceSession, PasskeyChallenge, RateLimitCounter, SignInCode, User
from accounts.services import get_or_create_user, start_session
from accounts.tasks import prune_expired_credentials
from documents.models import Document, Revision
from entitlements.models import Subscription
from tests.builders import EMAIL, build_api_client, build_bearer_header, build_card
from tests.sync import pull_one, push


def get_account_status(client, token):
    return client.get("/account", headers=build_bearer_header(token)).status_code


def test_account_has_user_and_entitlement(api_client):
    account = api_client.get("/account").json()

    assert (account["user"]["email"], account["entitlement"]["tier"]) == (EMAIL, "world")


def test_request_without_token_returns_401(anonymous_client):
    response = anonymous_client.get("/account")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


@pytest.mark.parametrize("token", ["", "not-a-token", "a.b.c", "é"])
def test_malformed_token_returns_401(anonymous_client, token):
    assert get_account_status(anonymous_client, token) == 401


def test_token_lasts_90_days(coach):
    token = AccessToken(start_session(coach))

    assert token["exp"] - token["iat"] == 90 * 24 * 60 * 60


def test_expired_token_returns_401(anonymous_client, coach):
    token = AccessToken(start_session(coach))
    token.set_exp(lifetime=timedelta(seconds=-1))

    assert get_account_status(anonymous_client, token) == 401


def test_renewal_keeps_both_tokens_valid(api_client):
    new_token = api_client.post("/auth/renew").json()["token"]

    assert api_client.get("/account").status_code == 200
    assert get_account_status(api_client, new_token) == 200


def test_renewal_saves_the_session_from_pruning(api_client):
    DeviceSession.objects.update(expires_at=timezone.now())
    api_client.post("/auth/renew")

    prune_expired_credentials()

    assert DeviceSession.objects.count() == 1


def test_sign_out_revokes_every_token_of_the_session(api_client):
    new_token = api_client.post("/auth/renew").json()["token"]

    api_client.post("/auth/sign-out")

    assert api_client.get("/account").status_code == 401
    assert get_account_status(api_client, new_token) == 401


def test_sign_out_keeps_other_devices_signed_in(api_client, coach):
    build_api_client(coach).post("/auth/sign-out")

    assert api_client.get("/account").status_code == 200


def test_revoked_token_does_not_block_a_code_request(api_client):
    api_client.post("/auth/sign-out")

    assert api_client.post("/auth/code", {"email": EMAIL}).status_code == 202


def test_account_deletion_removes_all_its_data(api_client):
    push(api_client, build_card(name="First"))
    push(api_client, build_card(name="Second"))

    api_client.delete("/account")

    models = (User, DeviceSession, Subscription, Document, Revision)
    assert [model.objects.count() for model in models] == [0, 0, 0, 0, 0]


def test_account_deletion_keeps_other_accounts(api_client, other_api_client):
    push(api_client, build_card())
    push(other_api_client, build_card(name="Theirs"))

    api_client.delete("/account")

    assert pull_one(other_api_client)["name"] == "Theirs"


def test_other_device_learns_of_the_account_deletion(api_client, coach):
    other_device = build_api_client(coach)
    api_client.delete("/account")

    response = other_device.get("/sync/pull")

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_revoked_token_is_not_reported_as_an_account_deletion(api_client):
    api_client.post("/auth/sign-out")

    assert api_client.get("/account").json()["code"] == "authentication_failed"


def test_deleted_account_comes_back_with_a_new_id(api_client, coach):
    api_client.delete("/account")

    assert get_or_create_user(EMAIL).id != coach.id


def test_account_lost_in_a_restore_comes_back_with_the_same_id(coach):
    User.objects.all().delete()

    assert get_or_create_user(EMAIL).id == coach.id


@pytest.mark.parametrize("model", [SignInCode, PasskeyChallenge, DeviceSession, RateLimitCounter])
def test_pruning_deletes_only_expired_rows(api_client, model):
    api_client.post("/auth/code", {"email": EMAIL})
    api_client.post("/auth/passkey/sign-in/options")
    prune_expired_credentials()
    assert model.objects.exists()

    model.objects.update(expires_at=timezone.now())
    prune_expired_credentials()

    assert not model.objects.exists()
