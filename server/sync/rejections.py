from django.db import models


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
