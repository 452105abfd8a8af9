"""Builds the PostgreSQL and Redis settings from their URLs."""

from typing import Any

import environ

# Tries TCP, then the Unix socket (the empty host), where Linux packages admit the OS user.
LOCAL_DATABASE_URL = "postgres:///chalkdeck?host=localhost,"
REDIS_TIMEOUT_SECONDS = 1


def build_databases(database_url: str, pool_size: int = 10) -> dict[str, Any]:
    database = environ.Env.db_url_config(database_url)
    # Daphne runs each request in its own thread. Without a pool, each would open a connection.
    database["OPTIONS"] = {
        "connect_timeout": 5,
        **database.get("OPTIONS", {}),
        "pool": {"min_size": 1, "max_size": pool_size, "timeout": 30},
    }
    database["CONN_HEALTH_CHECKS"] = True
    return {"default": database}


def build_channel_layers(redis_url: str) -> dict[str, Any]:
    # No socket_timeout: a consumer's read blocks for 5 seconds by design.
    host = {"address": redis_url, "socket_connect_timeout": REDIS_TIMEOUT_SECONDS}
    return {
        "default": {"BACKEND": "channels_redis.core.RedisChannelLayer", "CONFIG": {"hosts": [host]}}
    }
