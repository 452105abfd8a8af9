from django.db import transaction
from django.utils import timezone

from accounts.models import User
from accounts.services import lock_user
from documents import selectors
from documents.edits import Edit, parse_edits
from documents.merge import BatchMerger
from documents.models import Document, Revision
from documents.schemas.sync import PushRequest, PushResponse, PushResult
from entitlements.errors import EntitlementRequiredError
from entitlements.plans import CUSTOM_LIMITS, EntitlementStatus
from entitlements.selectors import get_entitlement
from events.notifications import notify_devices_on_commit

MUTABLE_FIELDS = [
    "content",
    "byte_count",
    "updated_at",
    "deleted",
    "cursor",
    "conflict_count",
    "device_id",
    "edit_numbers",
]


def push_documents(owner: User, request: PushRequest) -> PushResponse:
    entitlement = get_entitlement(owner)
    if entitlement.status == EntitlementStatus.EXPIRED:
        raise EntitlementRequiredError
    items = parse_edits(list(request.documents), request.device_id, timezone.now())
    results = apply_edits(owner, items, CUSTOM_LIMITS[entitlement.tier])
    return PushResponse(server_time=timezone.now(), results=results)


@transaction.atomic
def apply_edits(
    owner: User, items: list[Edit | PushResult], custom_limit: int | None
) -> list[PushResult]:
    # The lock lasts until the commit, so cursors become visible in increasing order and a
    # concurrent pull cannot pass one that is still uncommitted.
    lock_user(owner)
    document_ids = [item.document_id for item in items if isinstance(item, Edit)]
    current_documents = selectors.get_documents_by_id(owner, document_ids)
    merger = BatchMerger(
        owner,
        custom_counts=selectors.count_customs(owner),
        custom_limit=custom_limit,
        last_cursor=max(timezone.now(), selectors.get_last_cursor(owner)),
    )
    results = [
        merger.apply_edit(item, current_documents.get(item.document_id))
        if isinstance(item, Edit)
        else item
        for item in items
    ]
    if merger.changed_documents:
        Document.objects.bulk_create(
            merger.changed_documents,
            update_conflicts=True,
            unique_fields=["owner", "document_id"],
            update_fields=MUTABLE_FIELDS,
        )
        Revision.objects.bulk_create(merger.revisions)
        notify_devices_on_commit(owner.id)
    return results
