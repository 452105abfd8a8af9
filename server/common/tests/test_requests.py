import pytest
from django.db import OperationalError


def get_error(response):
    return response.status_code, response.json()["code"]


def test_health_reports_both_dependencies(anonymous_client):
    assert anonymous_client.get("/health").json() == {"database": "ok", "redis": "ok"}


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000], ids=len)
def test_malformed_json_returns_400(api_client, body):
    assert get_error(api_client.post("/sync/push", body)) == (400, "parse_error")


def test_request_over_8_mb_returns_413(api_client):
    response = api_client.post("/sync/push", b" " * 8_000_001)

    assert get_error(response) == (413, "request_too_large")


def test_form_body_returns_415(api_client):
    response = api_client.post("/sync/push", b"a=b", content_type="text/plain")

    assert get_error(response) == (415, "unsupported_media_type")


def test_wrong_method_returns_405(api_client):
    assert get_error(api_client.get("/sync/push")) == (405, "method_not_allowed")


def test_database_failure_returns_503(api_client, monkeypatch):
    def raise_operational_error(*_):
        raise OperationalError

    monkeypatch.setattr("documents.selectors.pull_documents", raise_operational_error)

    assert get_error(api_client.get("/sync/pull")) == (503, "service_unavailable")


def test_api_response_is_not_cacheable(api_client):
    assert "no-store" in api_client.get("/sync/pull")["Cache-Control"]
