"""Development settings: they need no environment variable and hand in the stand-ins."""

from datetime import timedelta

from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS, LOGGING, RATE_LIMITS, env
from config.settings.connections import LOCAL_DATABASE_URL, build_channel_layers, build_databases
from development.secret_key import load_secret_key

SECRET_KEY = load_secret_key()
# A phone reaches the server by this computer's network address, and Expo has its own port.
ALLOWED_HOSTS = ["*"]
CORS_ALLOW_ALL_ORIGINS = True

# Daphne replaces `runserver` with one that also serves WebSockets.
INSTALLED_APPS.insert(0, "daphne")
LOGGING["loggers"]["django.channels.server"] = {"level": "ERROR"}
WHITENOISE_AUTOREFRESH = True

DATABASES = build_databases(env.str("DATABASE_URL", default="") or LOCAL_DATABASE_URL)

REDIS_URL = env.str("REDIS_URL", default="")
if REDIS_URL:
    CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
    CELERY_BROKER_URL = REDIS_URL
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CELERY_BROKER_URL = "memory://localhost"
    CELERY_TASK_ALWAYS_EAGER = True

EMAIL_BACKEND = "development.mail.TerminalEmailBackend"
SIGN_IN_CODE_GENERATOR = "development.codes.generate_code"
RECEIPT_VERIFIER = "development.receipts.verify_receipt"

PASSKEY_RELYING_PARTY_ID = "localhost"
PASSKEY_ORIGIN_PATTERN = r"http://localhost(:\d+)?"

# A browser test suite signs in hundreds of times from one client address.
for scope in RATE_LIMITS:
    RATE_LIMITS[scope] = (100_000, timedelta(hours=1))
