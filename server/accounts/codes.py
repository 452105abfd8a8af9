"""Sign-in with a one-time code sent by email."""

import logging
import secrets
from datetime import timedelta
from typing import Any

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.module_loading import import_string
from kombu.exceptions import OperationalError
from redis import RedisError

from accounts.errors import InvalidCodeError
from accounts.hashing import compute_keyed_hash
from accounts.models import SignInCode
from accounts.rate_limits import count_request, increment_counter, lock_counter
from accounts.tasks import send_code_email
from common.errors import ServiceUnavailableError
from common.limits import SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=SIGN_IN_CODE_MINUTES)
MAX_FAILURES_PER_CODE = 5


def generate_random_code(email: str) -> str:
    """The default SIGN_IN_CODE_GENERATOR."""
    return str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)


def hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("sign_in_code", f"{email}:{code}")


def send_code(email: str) -> None:
    """Replace the code of `email` and enqueue its message."""
    count_request("code_requests_per_email", email)
    code = import_string(settings.SIGN_IN_CODE_GENERATOR)(email)
    expires_at = timezone.now() + CODE_LIFETIME
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email, code),
            "failure_count": 0,
            "expires_at": expires_at,
        },
    )
    # argsrepr keeps the address and the code out of the worker's log.
    task_options: dict[str, Any] = {"expires": expires_at, "argsrepr": "(redacted)"}
    try:
        send_code_email.apply_async((email, code), **task_options)
    except (OperationalError, RedisError) as error:
        logger.error("Could not enqueue the sign-in email: %s", error)
        raise ServiceUnavailableError from error


def consume_code(email: str, code: str) -> None:
    """Use up the code of `email`, or count the failure and raise `InvalidCodeError`."""
    with transaction.atomic():
        usable_codes = SignInCode.objects.filter(
            expires_at__gt=timezone.now(), failure_count__lt=MAX_FAILURES_PER_CODE
        )
        stored_code = usable_codes.select_for_update().filter(email=email).first()
        if stored_code is None:
            raise InvalidCodeError
        daily_failures = lock_counter("code_failures_per_email", email)
        if secrets.compare_digest(stored_code.code_hash, hash_code(email, code)):
            stored_code.delete()
            return
        stored_code.failure_count += 1
        stored_code.save()
        increment_counter(daily_failures)
    # Raised outside the transaction, so that the failure counts commit.
    raise InvalidCodeError
