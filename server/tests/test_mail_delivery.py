"""A server process, Redis, a Celery worker process and an SMTP server, end to end."""

import queue
import re
import socket

import pytest
import requests
from aiosmtpd.controller import Controller

from tests.builders import EMAIL
from tests.processes import TIMEOUT_SECONDS, run_worker

pytestmark = pytest.mark.django_db(transaction=True)


class Inbox:
    def __init__(self):
        self.envelopes = queue.Queue()
        self.pending_refusals = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.pending_refusals:
            return self.pending_refusals.pop()
        self.envelopes.put(envelope)
        return "250 OK"


@pytest.fixture(scope="module")
def inbox(django_db_setup):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(Inbox(), "127.0.0.1", port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    with run_worker(EMAIL_PORT=str(port)):
        yield controller.handler
    controller.stop()


def test_code_from_the_worker_signs_in(server_origin, inbox):
    requests.post(f"{server_origin}/auth/code", json={"email": EMAIL})
    envelope = inbox.envelopes.get(timeout=TIMEOUT_SECONDS)
    code = re.search(r"code is (\d{6})", envelope.content.decode())[1]

    response = requests.post(f"{server_origin}/auth/verify", json={"email": EMAIL, "code": code})

    assert response.json()["user"]["email"] == "coach@example.test"


def test_worker_retries_after_smtp_failure(server_origin, inbox):
    inbox.pending_refusals.append("451 Try again later")

    requests.post(f"{server_origin}/auth/code", json={"email": EMAIL})

    assert inbox.envelopes.get(timeout=TIMEOUT_SECONDS).rcpt_tos == ["coach@example.test"]
    assert inbox.pending_refusals == []
