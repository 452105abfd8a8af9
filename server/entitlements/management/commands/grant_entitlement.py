from datetime import UTC, datetime, timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.utils import timezone

from accounts.schemas import normalize_email
from accounts.services import get_or_create_user
from common.schemas import convert_to_utc, format_timestamp
from entitlements.plans import PAID_TIERS, BillingPeriod, Tier
from entitlements.receipts import Plan
from entitlements.services import grant_plan

PERIOD_DURATIONS = {
    BillingPeriod.MONTHLY: timedelta(days=31),
    BillingPeriod.YEARLY: timedelta(days=366),
}


def parse_expiry(value: str) -> datetime:
    expires_at = datetime.fromisoformat(value)
    return convert_to_utc(expires_at.replace(tzinfo=expires_at.tzinfo or UTC))


class Command(BaseCommand):
    help = "Set the plan of an account, creating the account if it does not exist."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=normalize_email)
        parser.add_argument("tier", choices=[tier.value for tier in PAID_TIERS])
        parser.add_argument(
            "--period", choices=[period.value for period in BillingPeriod], default="yearly"
        )
        parser.add_argument(
            "--expires-at",
            type=parse_expiry,
            help="ISO 8601 date or time, UTC if it has no offset. Default: one period from now.",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        period = BillingPeriod(options["period"])
        expires_at = options["expires_at"] or timezone.now() + PERIOD_DURATIONS[period]
        user = get_or_create_user(options["email"])
        grant_plan(user, Plan(Tier(options["tier"]), period, expires_at))
        self.stdout.write(
            f"Granted {options['tier']} ({period}) to {user.email} "
            f"until {format_timestamp(expires_at)}."
        )
