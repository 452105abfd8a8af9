"""Last-writer-wins, made safe against retries and skewed clocks. See docs/sync.md."""

from collections import Counter
from datetime import datetime, timedelta

from accounts.models import User
from documents.edits import Edit, RejectionError
from documents.models import Document, Revision
from documents.schemas.sync import PushResult, RejectionCode
from documents.selectors import CUSTOM_KINDS, build_synced_document

CURSOR_STEP = timedelta(microseconds=1)
UPDATED_AT_STEP = timedelta(milliseconds=1)


def is_retry(edit: Edit, current: Document) -> bool:
    return bool(edit.device_id) and edit.edit_number <= current.edit_numbers.get(edit.device_id, -1)


def is_current_version(edit: Edit, current: Document) -> bool:
    """Whether `edit` is already stored, as after a lost response or a database restore."""
    if edit.content == current.content and edit.updated_at == current.updated_at:
        return True
    return (
        bool(edit.device_id)
        and edit.device_id == current.device_id
        and edit.edit_number == current.edit_numbers[edit.device_id]
    )


def is_successor(edit: Edit, current: Document) -> bool:
    """Whether the author of `edit` had seen the current version."""
    is_same_device = bool(edit.device_id) and edit.device_id == current.device_id
    return is_same_device or edit.base_updated_at == current.updated_at


def build_result(current: Document, *, is_stored: bool) -> PushResult:
    return PushResult(
        id=current.document_id,
        status="stored" if is_stored else "superseded",
        updated_at=current.updated_at,
        conflict_count=current.conflict_count,
        document=None if is_stored else build_synced_document(current),
    )


class BatchMerger:
    """Applies one owner's edits in memory and collects the rows to write."""

    def __init__(
        self,
        owner: User,
        custom_counts: Counter[str],
        custom_limit: int | None,
        last_cursor: datetime,
    ) -> None:
        self.owner = owner
        self.custom_counts = custom_counts
        self.custom_limit = custom_limit
        self.last_cursor = last_cursor
        self.changed_documents: list[Document] = []
        self.revisions: list[Revision] = []

    def apply_edit(self, edit: Edit, current: Document | None) -> PushResult:
        try:
            return self.create_document(edit) if current is None else self.merge_edit(edit, current)
        except RejectionError as error:
            return error.build_result(edit.document_id)

    def create_document(self, edit: Edit) -> PushResult:
        self.update_custom_count(edit, was_counted=False)
        document = Document(owner=self.owner, document_id=edit.document_id, kind=edit.kind)
        return self.store_edit(edit, document, edit.updated_at)

    def merge_edit(self, edit: Edit, current: Document) -> PushResult:
        if edit.kind != current.kind:
            message = f"id already belongs to a document of kind {current.kind}."
            raise RejectionError(RejectionCode.INVALID_DOCUMENT, message)
        if is_current_version(edit, current):
            return build_result(current, is_stored=True)
        if is_retry(edit, current):
            return build_result(current, is_stored=False)
        if is_successor(edit, current):
            return self.replace_version(edit, current, is_conflict=False)
        if edit.updated_at > current.updated_at:
            return self.replace_version(edit, current, is_conflict=True)
        return self.supersede_edit(edit, current)

    def replace_version(self, edit: Edit, current: Document, *, is_conflict: bool) -> PushResult:
        self.update_custom_count(edit, was_counted=not current.deleted)
        self.archive_version(current, lost_conflict=is_conflict)
        if is_conflict:
            current.conflict_count += 1
        updated_at = max(edit.updated_at, current.updated_at + UPDATED_AT_STEP)
        return self.store_edit(edit, current, updated_at)

    def supersede_edit(self, edit: Edit, current: Document) -> PushResult:
        self.archive_version(edit, lost_conflict=True)
        current.conflict_count += 1
        self.record_change(edit, current)
        return build_result(current, is_stored=False)

    def store_edit(self, edit: Edit, document: Document, updated_at: datetime) -> PushResult:
        document.content = edit.content
        document.byte_count = len(edit.content)
        document.deleted = edit.deleted
        document.device_id = edit.device_id
        document.updated_at = updated_at
        self.record_change(edit, document)
        return build_result(document, is_stored=True)

    def record_change(self, edit: Edit, document: Document) -> None:
        if edit.device_id:
            document.edit_numbers[edit.device_id] = edit.edit_number
        self.last_cursor += CURSOR_STEP
        document.cursor = self.last_cursor
        self.changed_documents.append(document)

    def archive_version(self, version: Edit | Document, *, lost_conflict: bool) -> None:
        revision = Revision(
            owner=self.owner,
            document_id=version.document_id,
            content=version.content,
            byte_count=len(version.content),
            updated_at=version.updated_at,
            lost_conflict=lost_conflict,
        )
        self.revisions.append(revision)

    def update_custom_count(self, edit: Edit, *, was_counted: bool) -> None:
        """Reject a creation or an undeletion at the limit. Other edits always pass."""
        if edit.kind not in CUSTOM_KINDS:
            return
        count_change = int(not edit.deleted) - int(was_counted)
        new_count = self.custom_counts[edit.kind] + count_change
        if count_change > 0 and self.custom_limit is not None and new_count > self.custom_limit:
            message = f"The plan allows {self.custom_limit} documents of kind {edit.kind}."
            raise RejectionError(RejectionCode.LIMIT_REACHED, message)
        self.custom_counts[edit.kind] = new_count
