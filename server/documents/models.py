import uuid

from django.db import models

from accounts.models import User
from common.limits import MAX_ID_LENGTH


class DocumentVersion(models.Model):
    owner = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    document_id = models.CharField(max_length=MAX_ID_LENGTH)
    # The validated JSON without `updatedAt`, in UTF-8. No query reads into it. As text or jsonb,
    # a bulk insert would send an array literal, and escaping its quotes doubles a push's time.
    content = models.BinaryField()
    byte_count = models.PositiveIntegerField()
    updated_at = models.DateTimeField()

    class Meta:
        abstract = True


class Document(DocumentVersion):
    """The current version of a document. A deleted one stays, so that the deletion syncs."""

    pk = models.CompositePrimaryKey("owner", "document_id")
    kind = models.CharField(max_length=32)
    deleted = models.BooleanField()
    cursor = models.DateTimeField()
    conflict_count = models.PositiveIntegerField(default=0)
    # The device that wrote this version, or "" for a client that numbers no edits.
    device_id = models.CharField(max_length=MAX_ID_LENGTH, blank=True)
    # The highest editNumber received from each device.
    edit_numbers = models.JSONField(default=dict)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="document_cursor_is_unique", fields=["owner", "cursor"])
        ]
        indexes = [models.Index(name="document_owner_kind", fields=["owner", "kind"])]

    def __str__(self) -> str:
        return self.document_id


class Revision(DocumentVersion):
    """A version that a later edit replaced, or that lost a conflict."""

    lost_conflict = models.BooleanField()
    archived_at = models.DateTimeField(auto_now_add=True, db_index=True)

    class Meta:
        indexes = [models.Index(name="revision_history", fields=["owner", "document_id", "id"])]

    def __str__(self) -> str:
        return f"{self.document_id} at {self.updated_at}"


class SyncEpoch(models.Model):
    """One row for each restore of the database. The latest one identifies the current history."""

    value = models.UUIDField(default=uuid.uuid4)

    def __str__(self) -> str:
        return str(self.value)
