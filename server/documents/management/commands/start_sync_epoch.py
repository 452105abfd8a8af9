from typing import Any

from django.core.management.base import BaseCommand

from documents.models import SyncEpoch


class Command(BaseCommand):
    help = "Make every device send again what the server lacks. Run it after restoring a backup."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Started sync epoch {SyncEpoch.objects.create()}.")
