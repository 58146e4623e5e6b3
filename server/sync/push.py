"""Stores one push in one transaction, in a constant number of queries."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import Session, User
from library.models import Annotation, UserBook
from realtime.events import send_push
from sync.changes import UUID_PATTERN, Change, parse_change
from sync.conflicts import DeviceClock, create_field_timestamps, select_winning_values
from sync.models import Tombstone
from sync.rejections import RejectionCode, RejectionError
from sync.versions import allocate_versions, lock_counter
from sync.writers import WRITER_CLASSES, RecordWriter

RecordKey = tuple[str, str]


@transaction.atomic
def apply_push(session: Session, push: dict[str, Any]) -> list[dict[str, Any]]:
    """Store the validated `push`, notify the user's other devices and return the rejections."""
    user = session.user
    server_time = int(timezone.now().timestamp() * 1000)
    clock = DeviceClock(push["device_id"], push["device_time"], server_time)
    lock_counter(user)

    batch = _Batch(user, clock)
    writers = []
    for writer_class in WRITER_CLASSES:
        changes = [item for item in push["changes"] if item["type"] == writer_class.record_type]
        if changes:
            writers.append(writer_class(user))
            batch.store_changes(writers[-1], changes)
    for writer in writers:
        writer.finish_push()
    batch.store_deletions(push["deletions"])

    if push["deletions"] or len(batch.rejections) < len(push["changes"]):
        send_push([user.id], {"type": "sync"}, excluded_session_id=session.id)
    return batch.rejections


class _Batch:
    def __init__(self, user: User, clock: DeviceClock) -> None:
        self.user = user
        self.clock = clock
        self.rejections: list[dict[str, Any]] = []
        # The tombstones to create or to give a new version.
        self.tombstone_keys: set[RecordKey] = set()

    def store_changes(self, writer: RecordWriter, items: list[dict[str, Any]]) -> None:
        changes = self._parse_changes(writer, items)
        rows = writer.load_rows([change.id for change in changes])
        book_ids = {book_id for change in changes if (book_id := writer.get_book_id(change))}
        own_books = UserBook.objects.filter(user=self.user, id__in=book_ids)
        own_book_ids = set(own_books.values_list("id", flat=True))
        deleted_keys = self._find_deleted_keys(changes, book_ids)

        created, updated = [], []
        for change in changes:
            row = rows.get(change.id)
            book_id = writer.get_book_id(change)
            keys = {(writer.record_type, change.id), ("book", str(book_id))} & deleted_keys
            if keys:
                # The new version sends the tombstone to a device whose cursor has passed it.
                self.tombstone_keys |= keys
                self._reject(writer, change.id, RejectionCode.DELETED)
            elif book_id and book_id not in own_book_ids:
                self._reject(writer, change.id, RejectionCode.MISSING_BOOK)
            elif row is None and not writer.required_fields <= change.values.keys():
                self._reject(writer, change.id, RejectionCode.INCOMPLETE)
            elif row is None:
                created.append(_create_row(writer, change))
            elif row.user_id != self.user.id:
                self._reject(writer, change.id, RejectionCode.ID_CONFLICT)
            else:
                if not writer.is_append_only:
                    writer.set_values(
                        row, select_winning_values(row.field_timestamps, change.edits)
                    )
                # Saved even if no value won: the new version sends the winners to the device.
                updated.append(row)

        if created or updated:
            self._assign_versions([*created, *updated])
            writer.save_rows(created, updated)

    def store_deletions(self, deletions: list[dict[str, Any]]) -> None:
        book_ids = [item["id"] for item in deletions if item["type"] == "book"]
        annotation_ids = [item["id"] for item in deletions if item["type"] == "annotation"]
        annotations = Annotation.objects.filter(user=self.user)
        descendant_ids = annotations.filter(book_id__in=book_ids).values_list("id", flat=True)
        # An id without a row also gets a tombstone, since its creation can still be in transit.
        self.tombstone_keys |= {(item["type"], str(item["id"])) for item in deletions}
        self.tombstone_keys |= {("annotation", str(record_id)) for record_id in descendant_ids}
        if not self.tombstone_keys:
            return

        annotations.filter(id__in=annotation_ids).delete()
        UserBook.objects.filter(user=self.user, id__in=book_ids).delete()
        tombstones = [
            Tombstone(user=self.user, record_type=record_type, record_id=record_id)
            for record_type, record_id in self.tombstone_keys
        ]
        self._assign_versions(tombstones)
        Tombstone.objects.bulk_create(
            tombstones,
            update_conflicts=True,
            unique_fields=["user", "record_id", "record_type"],
            update_fields=["version"],
        )

    def _parse_changes(self, writer: RecordWriter, items: list[dict[str, Any]]) -> list[Change]:
        changes = []
        for item in items:
            try:
                writer.validate_id(item["id"])
                changes.append(parse_change(item, writer.fields, self.clock))
            except RejectionError as error:
                self._reject(writer, item["id"], error.code, error.field)
        return changes

    def _find_deleted_keys(self, changes: list[Change], book_ids: set[UUID]) -> set[RecordKey]:
        record_ids = [UUID(change.id) for change in changes if UUID_PATTERN.fullmatch(change.id)]
        tombstones = Tombstone.objects.filter(
            user=self.user, record_id__in=[*record_ids, *book_ids]
        )
        return {(tombstone.record_type, str(tombstone.record_id)) for tombstone in tombstones}

    def _assign_versions(self, rows: list[Any]) -> None:
        for version, row in enumerate(rows, start=allocate_versions(self.user, len(rows))):
            row.version = version

    def _reject(
        self, writer: RecordWriter, record_id: str, code: RejectionCode, field: str | None = None
    ) -> None:
        self.rejections.append(
            {"type": writer.record_type, "id": record_id, "code": code.value, "field": field}
        )


def _create_row(writer: RecordWriter, change: Change) -> Any:
    row = writer.create_row(change)
    row.field_timestamps = create_field_timestamps(change.edits, has_random_id=writer.has_random_id)
    writer.set_values(row, change.values)
    return row
