"""Settings common to every environment. Secrets and addresses belong to the importing module."""

from datetime import timedelta
from typing import Any

import environ
from celery.schedules import crontab

from config.settings.connections import REDIS_TIMEOUT_SECONDS

env = environ.Env()

DEBUG = False
ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
AUTH_USER_MODEL = "accounts.User"

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "corsheaders",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "entitlements",
    "documents",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "common.web_app.add_content_security_policy",
    "django.middleware.gzip.GZipMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
]

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"level": "WARNING"}, "django.request": {"level": "ERROR"}},
}

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.SizeLimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["common.renderers.SchemaRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "common.error_handlers.handle_api_exception",
    "URL_FORMAT_OVERRIDE": None,
    "NUM_PROXIES": 0,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Chalkdeck API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "POSTPROCESSING_HOOKS": ["config.openapi.add_limits"],
}

CORS_EXPOSE_HEADERS = ["Retry-After"]

# Accounts and plans

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=90)}
SIGN_IN_CODE_GENERATOR = "accounts.codes.generate_random_code"
RECEIPT_VERIFIER = "entitlements.receipts.reject_receipt"
EMAIL_TIMEOUT = 10

# Scope: (maximum count, window). One client address may be a whole school's network.
RATE_LIMITS = {
    "code_requests_per_email": (10, timedelta(hours=1)),
    "code_requests_per_client": (300, timedelta(hours=1)),
    "code_failures_per_email": (20, timedelta(days=1)),
    "sign_in_requests_per_client": (1000, timedelta(hours=1)),
}

PASSKEY_RELYING_PARTY_NAME = "Chalkdeck"
IOS_APP_IDS: list[str] = env.list("IOS_APP_IDS", default=[])
ANDROID_PACKAGE_NAME: str = env.str("ANDROID_PACKAGE_NAME", default="")
ANDROID_CERT_FINGERPRINTS: list[str] = env.list("ANDROID_CERT_FINGERPRINTS", default=[])

# Web app

WHITENOISE_ROOT: str | None = env.str("WEB_ROOT", default="") or None
# Expo puts a content hash in the name of every bundle and asset.
WHITENOISE_IMMUTABLE_FILE_TEST = r"[.-][0-9a-f]{32}(@\dx)?\.\w+$"
WHITENOISE_MAX_AGE = 0
CSP_CONNECT_ORIGINS: list[str] = env.list("CSP_CONNECT_ORIGINS", default=[])

# Background tasks

CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_CONNECTION_TIMEOUT = REDIS_TIMEOUT_SECONDS
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "max_retries": 0,
}
CELERY_BEAT_SCHEDULE = {
    "prune-expired-credentials": {
        "task": "accounts.tasks.prune_expired_credentials",
        "schedule": crontab(minute="10"),
    },
    "prune-expired-revisions": {
        "task": "documents.tasks.prune_expired_revisions",
        "schedule": crontab(minute="40"),
    },
}
