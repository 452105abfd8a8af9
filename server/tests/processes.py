"""Runs Daphne and Celery as separate processes on the test database."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from urllib.parse import urlsplit

from django.conf import settings

from config.settings.connections import LOCAL_DATABASE_URL

# Reached only when a test fails.
TIMEOUT_SECONDS = 60


def build_environment(**variables):
    database_url = urlsplit(os.environ.get("DATABASE_URL", LOCAL_DATABASE_URL))
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings.test",
        "DATABASE_URL": (
            f"postgres://{database_url.netloc}/{settings.TEST_RUN_NAME}?{database_url.query}"
        ),
        "SECRET_KEY": settings.SECRET_KEY,
        "TEST_RUN_NAME": settings.TEST_RUN_NAME,
        **variables,
    }


@contextmanager
def run_module(arguments, variables, pass_fds=()):
    command = [sys.executable, "-m", *arguments]
    process = subprocess.Popen(command, env=build_environment(**variables), pass_fds=pass_fds)
    try:
        yield
    finally:
        process.terminate()
        process.wait(TIMEOUT_SECONDS)


@contextmanager
def run_server(**variables):
    """Yield the server's origin. Its socket queues the requests that arrive during start-up."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setblocking(False)
        descriptor = listener.fileno()
        arguments = ["daphne", "--verbosity=0", f"--fd={descriptor}", "config.asgi:application"]
        with run_module(arguments, variables, pass_fds=[descriptor]):
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"


def run_worker(**variables):
    options = ["--concurrency=1", "--without-mingle", "--without-gossip"]
    return run_module(["celery", "--app=config", "--quiet", "worker", *options], variables)
