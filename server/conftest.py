import pytest
import redis
from django.conf import settings as django_settings

from tests.builders import build_api_client, create_coach


@pytest.fixture(scope="session", autouse=True)
def _delete_redis_keys():
    yield
    with redis.Redis.from_url(django_settings.REDIS_URL) as client:
        for key in client.scan_iter(f"{django_settings.TEST_RUN_NAME}*"):
            client.delete(key)


@pytest.fixture(autouse=True)
def _run_tasks_eagerly(settings):
    settings.CELERY_TASK_ALWAYS_EAGER = True


@pytest.fixture
def coach(db):
    return create_coach()


@pytest.fixture
def api_client(coach):
    return build_api_client(coach)


@pytest.fixture
def other_api_client(db):
    return build_api_client(create_coach("rival@example.test"))


@pytest.fixture
def anonymous_client(db):
    return build_api_client()
