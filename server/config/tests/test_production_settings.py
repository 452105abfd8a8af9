import os
import secrets
import subprocess
import sys

from django.conf import settings

from config.celery import app as celery_app

VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://cards.example.test",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://localhost",
    "EMAIL_HOST": "localhost",
    "DEFAULT_FROM_EMAIL": "sign-in@example.test",
}


def run_deployment_check(variables):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"]
    environment = {"PATH": os.environ["PATH"], **variables}
    return subprocess.run(command, env=environment, capture_output=True, text=True)


def test_deployment_check_is_clean():
    result = run_deployment_check(VARIABLES)

    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


def test_start_up_is_refused_with_the_missing_variables():
    result = run_deployment_check({})

    assert (result.returncode, result.stderr) == (
        1,
        "Missing environment variables: SECRET_KEY, PUBLIC_URL, DATABASE_URL, REDIS_URL, "
        "EMAIL_HOST, DEFAULT_FROM_EMAIL. See docs/deployment.md.\n",
    )


def test_start_up_is_refused_without_https():
    result = run_deployment_check({**VARIABLES, "PUBLIC_URL": "http://cards.example.test"})

    assert result.stderr.startswith("PUBLIC_URL must be an https URL")


def test_every_scheduled_task_exists():
    celery_app.loader.import_default_modules()

    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}
    assert scheduled_names - set(celery_app.tasks) == set()
