"""Counts in PostgreSQL: REST framework's throttles are not atomic and depend on a cache."""

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from accounts.hashing import compute_keyed_hash
from accounts.models import RateLimitCounter


def lock_counter(scope: str, subject: str) -> RateLimitCounter:
    """Lock the counter of `subject` in `scope`, and raise `Throttled` if it is at its limit."""
    max_count, window = settings.RATE_LIMITS[scope]
    now = timezone.now()
    counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
        key=compute_keyed_hash(scope, subject), defaults={"expires_at": now + window}
    )
    if counter.expires_at <= now:
        counter.event_count = 0
        counter.expires_at = now + window
    if counter.event_count >= max_count:
        raise Throttled(wait=(counter.expires_at - now).total_seconds())
    return counter


def increment_counter(counter: RateLimitCounter) -> None:
    counter.event_count += 1
    counter.save()


@transaction.atomic
def count_request(scope: str, subject: str) -> None:
    increment_counter(lock_counter(scope, subject))


def count_client_request(scope: str, request: Request) -> None:
    count_request(scope, BaseThrottle().get_ident(request) or "")
