from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import RateLimitCounter, SignInCode, User
from tests.builders import EMAIL


@pytest.fixture
def request_code(anonymous_client, mailoutbox):
    def send_request(email=EMAIL):
        assert anonymous_client.post("/auth/code", {"email": email}).status_code == 202
        return mailoutbox[-1].subject[:6]

    return send_request


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, email=EMAIL: anonymous_client.post(
        "/auth/verify", {"email": email, "code": code}
    )


def test_first_sign_in_creates_the_account(request_code, verify_code):
    response = verify_code(request_code())

    assert response.json()["user"]["id"] == str(User.objects.get(email=EMAIL).id)


def test_code_request_creates_no_account(request_code):
    request_code()

    assert User.objects.count() == 0


def test_known_and_unknown_addresses_get_the_same_response(anonymous_client, coach):
    responses = [
        anonymous_client.post("/auth/code", {"email": email})
        for email in (coach.email, "new@example.test")
    ]

    assert [(response.status_code, response.content) for response in responses] == [(202, b"")] * 2


def test_address_is_trimmed_and_case_insensitive(request_code, verify_code):
    response = verify_code(request_code("  Coach@Example.TEST "), "COACH@example.test")

    assert response.json()["user"]["email"] == "coach@example.test"


@pytest.mark.parametrize("email", ["", "coach", "a@b.test\nBcc: c@d.test", "\u212a@b.test", 7])
def test_invalid_address_is_a_field_error(anonymous_client, email):
    response = anonymous_client.post("/auth/code", {"email": email})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["email"])


def test_only_a_hash_of_the_code_is_stored(request_code):
    code = request_code()

    assert code not in SignInCode.objects.values_list().get()


def test_code_lasts_ten_minutes(request_code):
    request_code()

    lifetime = SignInCode.objects.get().expires_at - timezone.now()
    assert round(lifetime / timedelta(minutes=1)) == 10


def test_wrong_code_returns_401(request_code, verify_code):
    request_code()

    response = verify_code("wrong")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_code")


def test_code_works_once(request_code, verify_code):
    code = request_code()

    assert [verify_code(code).status_code for _ in range(2)] == [200, 401]


def test_expired_code_returns_401(request_code, verify_code):
    code = request_code()
    SignInCode.objects.update(expires_at=timezone.now())

    assert verify_code(code).status_code == 401


def test_code_does_not_work_for_another_address(request_code, verify_code):
    assert verify_code(request_code(), "rival@example.test").status_code == 401


def test_new_code_replaces_the_previous_one(request_code, verify_code, monkeypatch):
    random_numbers = iter([1, 2])
    monkeypatch.setattr("accounts.codes.secrets.randbelow", lambda _: next(random_numbers))
    request_code()
    request_code()

    assert [verify_code(code).status_code for code in ("000001", "000002")] == [401, 200]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_failures_end_a_code(request_code, verify_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code("wrong")

    assert verify_code(code).status_code == expected_status


def test_twenty_failures_block_the_address(request_code, verify_code):
    for _ in range(4):
        request_code()
        for _ in range(5):
            verify_code("wrong")

    assert verify_code(request_code()).status_code == 429


def test_eleventh_code_request_for_an_address_is_throttled(request_code, anonymous_client):
    for _ in range(10):
        request_code()

    response = anonymous_client.post("/auth/code", {"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
    assert response.has_header("Retry-After")


def test_limit_resets_after_its_window(request_code, anonymous_client):
    for _ in range(10):
        request_code()
    RateLimitCounter.objects.update(expires_at=timezone.now())

    assert anonymous_client.post("/auth/code", {"email": EMAIL}).status_code == 202


def test_forty_coaches_sign_in_from_one_client_address(request_code, verify_code):
    emails = [f"coach{index}@example.test" for index in range(40)]

    assert {verify_code(request_code(email), email).status_code for email in emails} == {200}


def test_forwarded_for_header_does_not_reset_the_client_limit(anonymous_client, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "code_requests_per_client": (2, timedelta(1))}

    responses = [
        anonymous_client.post(
            "/auth/code",
            {"email": f"coach{index}@example.test"},
            headers={"X-Forwarded-For": f"192.0.2.{index}"},
        )
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [202, 202, 429]
