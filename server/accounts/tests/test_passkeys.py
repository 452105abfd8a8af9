import pytest
from django.utils import timezone

from accounts.models import PasskeyChallenge
from accounts.tests.authenticator import USER_PRESENT, Authenticator

ANDROID_FINGERPRINT = ":".join(["FF"] * 32)


def build_registration(client, authenticator):
    challenge = client.post("/auth/passkey/register/options").json()
    credential = authenticator.create_credential(challenge["options"])
    return {"challengeId": challenge["challengeId"], "name": "Phone", "credential": credential}


def register_passkey(client, authenticator):
    return client.post("/auth/passkey/register", build_registration(client, authenticator))


def build_sign_in(client, authenticator):
    challenge = client.post("/auth/passkey/sign-in/options").json()
    credential = authenticator.get_assertion(challenge["options"])
    return {"challengeId": challenge["challengeId"], "credential": credential}


def sign_in(client, authenticator):
    return client.post("/auth/passkey/sign-in", build_sign_in(client, authenticator))


def list_passkeys(client):
    return client.get("/auth/passkey/credentials").json()["passkeys"]


@pytest.fixture
def authenticator(api_client):
    authenticator = Authenticator()
    assert register_passkey(api_client, authenticator).status_code == 201
    return authenticator


def test_registered_passkey_signs_in(anonymous_client, authenticator):
    assert sign_in(anonymous_client, authenticator).json()["user"]["email"] == "coach@example.test"


def test_list_shows_only_own_passkeys(api_client, other_api_client, authenticator):
    assert [passkey["name"] for passkey in list_passkeys(api_client)] == ["Phone"]
    assert list_passkeys(other_api_client) == []


def test_sign_in_records_last_use(api_client, authenticator):
    sign_in(api_client, authenticator)

    assert "lastUsedAt" in list_passkeys(api_client)[0]


def test_removed_passkey_no_longer_signs_in(api_client, authenticator):
    api_client.delete(f"/auth/passkey/credentials/{list_passkeys(api_client)[0]['id']}")

    assert sign_in(api_client, authenticator).status_code == 401


def test_other_account_cannot_remove_a_passkey(api_client, other_api_client, authenticator):
    path = f"/auth/passkey/credentials/{list_passkeys(api_client)[0]['id']}"

    assert other_api_client.delete(path).status_code == 404


def test_challenge_works_once(anonymous_client, authenticator):
    challenge = anonymous_client.post("/auth/passkey/sign-in/options").json()
    bodies = [
        {**challenge, "credential": authenticator.get_assertion(challenge["options"])}
        for _ in range(2)
    ]

    responses = [anonymous_client.post("/auth/passkey/sign-in", body) for body in bodies]

    assert [response.status_code for response in responses] == [200, 401]


def test_expired_challenge_is_refused(anonymous_client, authenticator):
    body = build_sign_in(anonymous_client, authenticator)
    PasskeyChallenge.objects.update(expires_at=timezone.now())

    assert anonymous_client.post("/auth/passkey/sign-in", body).status_code == 401


def test_sign_in_requires_user_verification(anonymous_client, authenticator):
    authenticator.flags = USER_PRESENT

    assert sign_in(anonymous_client, authenticator).status_code == 401


def test_registration_requires_user_verification(api_client):
    authenticator = Authenticator()
    authenticator.flags = USER_PRESENT

    assert register_passkey(api_client, authenticator).status_code == 400


def test_signature_of_another_key_is_refused(anonymous_client, authenticator):
    authenticator.private_key = Authenticator().private_key

    assert sign_in(anonymous_client, authenticator).status_code == 401


def test_repeated_sign_count_is_refused(anonymous_client, authenticator):
    sign_in(anonymous_client, authenticator)
    authenticator.sign_count = 0

    assert sign_in(anonymous_client, authenticator).status_code == 401


def test_other_origin_is_refused(anonymous_client, authenticator):
    authenticator.origin = "https://cards.example.test.other.test"

    assert sign_in(anonymous_client, authenticator).status_code == 401


def test_android_app_origin_is_accepted(anonymous_client, authenticator, settings):
    settings.ANDROID_CERT_FINGERPRINTS = [ANDROID_FINGERPRINT]
    authenticator.origin = f"android:apk-key-hash:{'_' * 42}8"

    assert sign_in(anonymous_client, authenticator).status_code == 200


def test_registration_challenge_belongs_to_its_account(api_client, other_api_client):
    body = build_registration(api_client, Authenticator())

    assert other_api_client.post("/auth/passkey/register", body).status_code == 400


def test_credential_cannot_be_registered_twice(other_api_client, authenticator):
    assert register_passkey(other_api_client, authenticator).status_code == 400


@pytest.mark.parametrize("field_name", ["clientDataJSON", "attestationObject"])
@pytest.mark.parametrize("value", [None, "", "A", "AAAA", "oA", "W10", "e30", "é"])
def test_malformed_registration_returns_400(api_client, field_name, value):
    body = build_registration(api_client, Authenticator())
    body["credential"]["response"][field_name] = value

    assert api_client.post("/auth/passkey/register", body).json()["code"] == "invalid_passkey"


def test_account_holds_at_most_20_passkeys(api_client):
    for _ in range(20):
        register_passkey(api_client, Authenticator())

    assert api_client.post("/auth/passkey/register/options").json()["code"] == "passkey_limit"


def test_apple_association_lists_the_apps(client, settings):
    settings.IOS_APP_IDS = ["TEAMID.test.example.cards"]

    response = client.get("/.well-known/apple-app-site-association")

    assert response.json()["webcredentials"] == {"apps": ["TEAMID.test.example.cards"]}


def test_apple_association_links_cards_scripts_and_playbooks(client, settings):
    settings.IOS_APP_IDS = ["TEAMID.test.example.cards"]

    [app] = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert app["components"] == [{"/": "/cards/*"}, {"/": "/scripts/*"}, {"/": "/playbooks/*"}]


def test_android_association_names_the_app(client, settings):
    settings.ANDROID_PACKAGE_NAME = "test.example.cards"
    settings.ANDROID_CERT_FINGERPRINTS = [ANDROID_FINGERPRINT]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "test.example.cards",
        "sha256_cert_fingerprints": [ANDROID_FINGERPRINT],
    }
