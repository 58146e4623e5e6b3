from django.db import models
from rest_framework import status

from core.errors import ApiError
from core.limits import MAX_PUSH_BYTES, MAX_PUSH_RECORD_COUNT


class RejectionCode(models.TextChoices):
    INVALID = "invalid"
    TOO_LONG = "too_long"
    # The record is new to the server, and the change lacks a required field.
    INCOMPLETE = "incomplete"
    # The id belongs to another user.
    ID_CONFLICT = "id_conflict"
    # The user has no book with the record's book id.
    MISSING_BOOK = "missing_book"
    # The record or its book has a tombstone, which the next pull returns.
    DELETED = "deleted"


class RejectionError(Exception):
    """Refuses one change of a push. The other changes are still stored."""

    def __init__(self, code: RejectionCode, field: str | None = None) -> None:
        super().__init__(f"code={code}, field={field}")
        self.code = code
        self.field = field


class PushTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            "too_large",
            f"A push holds at most {MAX_PUSH_RECORD_COUNT} records and {MAX_PUSH_BYTES} bytes.",
            status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
        )
