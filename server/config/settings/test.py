"""Settings for pytest, and for the server and worker processes that its tests start."""

import secrets

from config.settings.base import *  # noqa: F403
from config.settings.base import CELERY_BROKER_TRANSPORT_OPTIONS, env
from config.settings.connections import LOCAL_DATABASE_URL, build_channel_layers, build_databases

# Names the database and the Redis keys, so that concurrent test runs share nothing.
TEST_RUN_NAME = env.str("TEST_RUN_NAME", default=f"test_chalkdeck_{secrets.token_hex(4)}")

SECRET_KEY = env.str("SECRET_KEY", default=secrets.token_urlsafe(50))
ALLOWED_HOSTS = ["127.0.0.1"]

DATABASES = build_databases(env.str("DATABASE_URL", default=LOCAL_DATABASE_URL))
DATABASES["default"]["TEST"] = {"NAME": TEST_RUN_NAME}

REDIS_URL = env.str("REDIS_URL", default="redis://localhost:6379")
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = TEST_RUN_NAME
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = TEST_RUN_NAME

EMAIL_PORT = env.int("EMAIL_PORT", default=0)
DEFAULT_FROM_EMAIL = "sign-in@cards.example.test"
PASSKEY_RELYING_PARTY_ID = "cards.example.test"
PASSKEY_ORIGIN_PATTERN = r"https://cards\.example\.test"
