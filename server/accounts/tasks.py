from celery import shared_task
from django.core.mail import send_mail
from django.utils import timezone

from accounts.models import DeviceSession, PasskeyChallenge, RateLimitCounter, SignInCode
from common.limits import SIGN_IN_CODE_MINUTES


# SMTPException is an OSError. The retries span at most 8.5 minutes, within the code's lifetime.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, max_retries=8, acks_late=True)
def send_code_email(email: str, code: str) -> None:
    send_mail(
        subject=f"{code} is your Chalkdeck sign-in code",
        message=(
            f"Your Chalkdeck sign-in code is {code}.\n\n"
            f"It works once and expires in {SIGN_IN_CODE_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        ),
        from_email=None,
        recipient_list=[email],
    )


@shared_task
def prune_expired_credentials() -> None:
    for model in (SignInCode, PasskeyChallenge, DeviceSession, RateLimitCounter):
        model.objects.filter(expires_at__lte=timezone.now()).delete()
