"""The requests and responses of push, pull and version history."""

from enum import StrEnum
from typing import Annotated, Literal

from pydantic import ConfigDict, Field, SkipValidation

from common import limits
from common.schemas import Count, Cursor, Identifier, Schema, Timestamp
from documents.schemas.stored import StoredDocument
from entitlements.schemas import Entitlement


class RejectionCode(StrEnum):
    INVALID_DOCUMENT = "invalid_document"
    DOCUMENT_TOO_LARGE = "document_too_large"
    UNKNOWN_KIND = "unknown_kind"
    UNSUPPORTED_SCHEMA_VERSION = "unsupported_schema_version"
    DUPLICATE_ID = "duplicate_id"
    LIMIT_REACHED = "limit_reached"


class DocumentEnvelope(Schema):
    """The fields that every kind and schema version has. The others sit beside them."""

    model_config = ConfigDict(extra="allow")

    id: Identifier
    kind: str
    schema_version: int = limits.SCHEMA_VERSION
    updated_at: Timestamp
    deleted: bool = False


class PushedDocument(DocumentEnvelope):
    edit_number: Count | None = Field(None, description="Increases with each edit on a device.")
    base_updated_at: Timestamp | None = Field(
        None, description="`updatedAt` of the server version that the edit started from."
    )


class SyncedDocument(DocumentEnvelope):
    conflict_count: int


class PushRequest(Schema):
    device_id: Identifier | None = None
    # Each document is validated separately, so that an invalid one does not block the batch.
    documents: list[SkipValidation[StoredDocument | PushedDocument]] = Field(
        max_length=limits.MAX_BATCH_DOCUMENTS
    )


class PushResult(Schema):
    id: str
    status: Literal["stored", "superseded", "rejected"]
    updated_at: Timestamp | None = Field(None, description="Of the current version.")
    conflict_count: int | None = None
    document: SyncedDocument | None = Field(None, description="The current version, if superseded.")
    code: RejectionCode | None = None
    message: str | None = Field(None, description="Technical detail of a rejection.")


class PushResponse(Schema):
    server_time: Timestamp
    results: list[PushResult] = Field(description="In the order of the request's documents.")


class PullQuery(Schema):
    since: Cursor | None = None


class PullResponse(Schema):
    documents: list[SyncedDocument]
    cursor: Cursor
    has_more: bool
    remaining_count: int = Field(description="Number of changed documents after this page.")
    sync_epoch: str = Field(description="Changes when the database is restored from a backup.")
    server_time: Timestamp
    entitlement: Entitlement


class RevisionQuery(Schema):
    id: Identifier
    before: Annotated[Count, Field(strict=False)] | None = None


class Revision(Schema):
    id: int
    reason: Literal["replaced", "superseded"] = Field(
        description="`replaced` by a later edit, or `superseded` in a conflict."
    )
    archived_at: Timestamp
    document: DocumentEnvelope


class RevisionListResponse(Schema):
    revisions: list[Revision] = Field(description="Newest first, without the current version.")
    has_more: bool
