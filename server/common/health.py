from typing import Literal

import psycopg
import redis
from django.conf import settings
from django.db import connection
from rest_framework.request import Request
from rest_framework.response import Response

from common.schemas import Schema
from common.views import PublicView, describe_operation

TIMEOUT_SECONDS = 2

DependencyStatus = Literal["ok", "unavailable", "not_configured"]


class HealthResponse(Schema):
    database: DependencyStatus
    redis: DependencyStatus


def get_database_status() -> DependencyStatus:
    # Django's own checkout would wait for the pool's full timeout. The pool pings on checkout.
    pool = connection.pool  # type: ignore[attr-defined]
    pool.open()
    try:
        with pool.connection(timeout=TIMEOUT_SECONDS):
            return "ok"
    except psycopg.Error:
        return "unavailable"


def get_redis_status() -> DependencyStatus:
    if not settings.REDIS_URL:
        return "not_configured"
    try:
        with redis.Redis.from_url(
            settings.REDIS_URL,
            socket_timeout=TIMEOUT_SECONDS,
            socket_connect_timeout=TIMEOUT_SECONDS,
        ) as client:
            client.ping()
    except redis.RedisError:
        return "unavailable"
    return "ok"


class HealthView(PublicView):
    @describe_operation("getHealth", {200: HealthResponse, 503: HealthResponse})
    def get(self, request: Request) -> Response:
        health = HealthResponse(database=get_database_status(), redis=get_redis_status())
        is_healthy = "unavailable" not in (health.database, health.redis)
        return Response(health, status=200 if is_healthy else 503)
