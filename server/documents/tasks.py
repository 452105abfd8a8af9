from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from common.limits import REVISION_RETENTION_DAYS
from documents.models import Revision


@shared_task
def prune_expired_revisions() -> None:
    cutoff = timezone.now() - timedelta(days=REVISION_RETENTION_DAYS)
    Revision.objects.filter(archived_at__lte=cutoff).delete()
