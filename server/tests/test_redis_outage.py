import socket

import pytest
import requests

from tests.builders import EMAIL, build_card
from tests.processes import run_server

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(scope="module", params=["refusing", "unresponsive"])
def origin(request, django_db_setup):
    with socket.socket() as redis_socket:
        redis_socket.bind(("127.0.0.1", 0))
        if request.param == "unresponsive":
            redis_socket.listen()
        with run_server(REDIS_URL=f"redis://127.0.0.1:{redis_socket.getsockname()[1]}") as origin:
            yield origin


def test_health_reports_redis_unavailable(origin):
    response = requests.get(f"{origin}/health")

    assert response.status_code == 503
    assert response.json() == {"database": "ok", "redis": "unavailable"}


def test_push_is_stored(origin, auth_header):
    body = {"documents": [build_card()]}

    response = requests.post(f"{origin}/sync/push", json=body, headers=auth_header)

    assert response.json()["results"][0]["status"] == "stored"


def test_code_request_returns_503(origin):
    response = requests.post(f"{origin}/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
