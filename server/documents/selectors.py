from collections import Counter
from datetime import datetime
from typing import Any, TypeVar

from django.db.models import Count, Max, QuerySet
from django.utils import timezone
from pydantic_core import from_json
from rest_framework.exceptions import NotFound

from accounts.models import User
from common.limits import MAX_BATCH_DOCUMENTS
from common.schemas import MIN_DATETIME
from documents.models import Document, DocumentVersion, Revision, SyncEpoch
from documents.schemas import sync
from entitlements.selectors import get_entitlement

CUSTOM_KINDS = ["formation", "front", "coverage"]
INITIAL_SYNC_EPOCH = "initial"
# Small enough for a slow connection to finish within the app's 10-second timeout.
MAX_PAGE_BYTES = 2_000_000

VersionT = TypeVar("VersionT", bound=DocumentVersion)


def read_fields(version: DocumentVersion) -> dict[str, Any]:
    return {**from_json(bytes(version.content)), "updatedAt": version.updated_at}


def build_synced_document(document: Document) -> sync.SyncedDocument:
    fields = {**read_fields(document), "conflictCount": document.conflict_count}
    return sync.SyncedDocument.model_validate(fields)


def get_documents_by_id(owner: User, document_ids: list[str]) -> dict[str, Document]:
    documents = Document.objects.filter(owner=owner, document_id__in=document_ids)
    return {document.document_id: document for document in documents}


def count_customs(owner: User) -> Counter[str]:
    customs = Document.objects.filter(owner=owner, kind__in=CUSTOM_KINDS, deleted=False)
    return Counter(dict(customs.values_list("kind").annotate(Count("kind"))))


def get_last_cursor(owner: User) -> datetime:
    aggregate = Document.objects.filter(owner=owner).aggregate(cursor=Max("cursor"))
    return aggregate["cursor"] or MIN_DATETIME


def get_sync_epoch() -> str:
    return str(SyncEpoch.objects.last() or INITIAL_SYNC_EPOCH)


def read_page(versions: QuerySet[VersionT]) -> list[VersionT]:
    """Read the first `versions` that fit the count and byte limits, and always at least one."""
    row_count = 0
    page_bytes = 0
    for byte_count in versions.values_list("byte_count", flat=True)[:MAX_BATCH_DOCUMENTS]:
        page_bytes += byte_count
        if row_count > 0 and page_bytes > MAX_PAGE_BYTES:
            break
        row_count += 1
    return list(versions[:row_count])


def pull_documents(owner: User, since: datetime | None) -> sync.PullResponse:
    documents = Document.objects.filter(owner=owner).order_by("cursor")
    cursor = since or MIN_DATETIME
    page = read_page(documents.filter(cursor__gt=cursor))
    if page:
        cursor = page[-1].cursor
    remaining_count = documents.filter(cursor__gt=cursor).count()
    return sync.PullResponse(
        documents=[build_synced_document(document) for document in page],
        cursor=cursor,
        has_more=remaining_count > 0,
        remaining_count=remaining_count,
        sync_epoch=get_sync_epoch(),
        server_time=timezone.now(),
        entitlement=get_entitlement(owner),
    )


def build_revision(revision: Revision) -> sync.Revision:
    return sync.Revision(
        id=revision.id,
        reason="superseded" if revision.lost_conflict else "replaced",
        archived_at=revision.archived_at,
        document=sync.DocumentEnvelope.model_validate(read_fields(revision)),
    )


def list_revisions(owner: User, query: sync.RevisionQuery) -> sync.RevisionListResponse:
    if not Document.objects.filter(owner=owner, document_id=query.id).exists():
        raise NotFound
    revisions = Revision.objects.filter(owner=owner, document_id=query.id).order_by("-id")
    page = read_page(revisions if query.before is None else revisions.filter(id__lt=query.before))
    return sync.RevisionListResponse(
        revisions=[build_revision(revision) for revision in page],
        has_more=bool(page) and revisions.filter(id__lt=page[-1].id).exists(),
    )
