"""The default settings. docs/deployment.md describes each environment variable."""

import re
from urllib.parse import urlsplit

from config.settings.base import *  # noqa: F403
from config.settings.base import REST_FRAMEWORK, env
from config.settings.connections import build_channel_layers, build_databases

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "PUBLIC_URL",
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_HOST",
    "DEFAULT_FROM_EMAIL",
]

# SystemExit, because manage.py swallows ImproperlyConfigured and reports an unknown command.
if missing_variables := [name for name in REQUIRED_VARIABLES if not env.str(name, default="")]:
    raise SystemExit(
        f"Missing environment variables: {', '.join(missing_variables)}. See docs/deployment.md."
    )

public_url = urlsplit(env.str("PUBLIC_URL"))
if public_url.scheme != "https" or not public_url.hostname:
    raise SystemExit("PUBLIC_URL must be an https URL, such as https://cards.example.com.")

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = [public_url.hostname, *env.list("ALLOWED_HOSTS", default=[])]
CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])

DATABASES = build_databases(env.str("DATABASE_URL"), env.int("DATABASE_POOL_SIZE", default=10))
REDIS_URL = env.str("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)

EMAIL_HOST = env.str("EMAIL_HOST")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_SSL = env.bool("EMAIL_USE_SSL", default=False)
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=not EMAIL_USE_SSL)
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

PASSKEY_RELYING_PARTY_ID = public_url.hostname
PASSKEY_ORIGIN_PATTERN = re.escape(f"https://{public_url.netloc}")

# A reverse proxy terminates TLS and sets X-Forwarded-Proto and X-Forwarded-For.
REST_FRAMEWORK["NUM_PROXIES"] = env.int("NUM_PROXIES", default=1)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
