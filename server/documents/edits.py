"""Validates each pushed document into an `Edit`, or into the result that rejects it."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from pydantic import ValidationError
from pydantic_core import PydanticSerializationError, to_json

from common import limits
from common.errors import get_field_errors
from common.schemas import truncate_to_milliseconds
from documents.schemas.stored import StoredDocument
from documents.schemas.sync import PushedDocument, PushResult, RejectionCode

# A document of exactly MAX_DOCUMENT_BYTES still has room for editNumber and baseUpdatedAt.
SYNC_METADATA_BYTES = 200
MAX_CLOCK_SKEW = timedelta(minutes=limits.MAX_CLOCK_SKEW_MINUTES)


@dataclass(frozen=True)
class Edit:
    document_id: str
    kind: str
    deleted: bool
    content: bytes
    updated_at: datetime
    base_updated_at: datetime | None
    # "" and 0 unless the push has both deviceId and editNumber.
    device_id: str
    edit_number: int


class RejectionError(Exception):
    def __init__(self, code: RejectionCode, message: str) -> None:
        super().__init__(message)
        self.code = code

    def build_result(self, document_id: str) -> PushResult:
        return PushResult(id=document_id, status="rejected", code=self.code, message=str(self))


def get_document_id(raw_document: object) -> str:
    """Return the id for a result to echo, which is "" if the document has none."""
    document_id = raw_document.get("id") if isinstance(raw_document, dict) else None
    return document_id.encode(errors="replace").decode() if isinstance(document_id, str) else ""


def check_size(raw_document: object) -> None:
    try:
        byte_count = len(to_json(raw_document))
    except PydanticSerializationError as error:
        message = "The document holds invalid Unicode or is nested too deeply."
        raise RejectionError(RejectionCode.INVALID_DOCUMENT, message) from error
    if byte_count > limits.MAX_DOCUMENT_BYTES + SYNC_METADATA_BYTES:
        message = f"The document exceeds {limits.MAX_DOCUMENT_BYTES} bytes."
        raise RejectionError(RejectionCode.DOCUMENT_TOO_LARGE, message)


def convert_validation_error(error: ValidationError) -> RejectionError:
    if error.errors(include_input=False)[0]["type"] == "union_tag_invalid":
        return RejectionError(RejectionCode.UNKNOWN_KIND, "kind is not a known document kind.")
    field_path, messages = next(iter(get_field_errors(error).items()))
    message = f"{field_path or 'document'}: {messages[0]}"
    return RejectionError(RejectionCode.INVALID_DOCUMENT, message)


def parse_edit(raw_document: object, device_id: str | None, now: datetime) -> Edit:
    check_size(raw_document)
    try:
        envelope = PushedDocument.model_validate(raw_document)
        if envelope.schema_version != limits.SCHEMA_VERSION:
            message = f"schemaVersion must be {limits.SCHEMA_VERSION}."
            raise RejectionError(RejectionCode.UNSUPPORTED_SCHEMA_VERSION, message)
        document = StoredDocument.model_validate(raw_document).root
    except ValidationError as error:
        raise convert_validation_error(error) from error
    is_clock_ahead = document.updated_at > now + MAX_CLOCK_SKEW
    return Edit(
        document_id=document.id,
        kind=document.kind,
        deleted=document.deleted,
        content=to_json(document, exclude_none=True, exclude={"updated_at"}),
        updated_at=truncate_to_milliseconds(now) if is_clock_ahead else document.updated_at,
        base_updated_at=envelope.base_updated_at,
        device_id=device_id if device_id and envelope.edit_number is not None else "",
        edit_number=envelope.edit_number or 0,
    )


def parse_edits(
    raw_documents: list[object], device_id: str | None, now: datetime
) -> list[Edit | PushResult]:
    items: list[Edit | PushResult] = []
    seen_ids = set()
    for raw_document in raw_documents:
        document_id = get_document_id(raw_document)
        try:
            edit = parse_edit(raw_document, device_id, now)
            if document_id in seen_ids:
                raise RejectionError(RejectionCode.DUPLICATE_ID, "id occurs earlier in the batch.")
            seen_ids.add(document_id)
            items.append(edit)
        except RejectionError as error:
            items.append(error.build_result(document_id))
    return items
