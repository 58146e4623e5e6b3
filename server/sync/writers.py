"""Maps each record type to its table. One writer serves one push."""

from collections.abc import Sequence
from typing import Any, ClassVar
from uuid import UUID

from django.db.models import Model, QuerySet
from rest_framework import serializers

from accounts.models import Profile, User
from catalog.services import link_books
from library.bulk import copy_rows
from library.models import AlertOverride, Annotation, Milestone, Plan, ProgressLog, UserBook
from social.feed import BookState, get_book_state, record_book_changes
from sync import record_serializers
from sync.changes import CUSTOM_FIELD_PREFIX, UUID_PATTERN, Change
from sync.rejections import RejectionCode, RejectionError

SCHEDULE_COLUMNS = [
    str(field.source)
    for field in record_serializers.SyncScheduleSerializer().fields.values()
    if field.source != "milestones"
]


class RecordWriter:
    record_type: ClassVar[str]
    model: ClassVar[type[Model]]
    serializer_class: ClassVar[type[serializers.Serializer]]
    id_column: ClassVar[str] = "id"
    has_random_id: ClassVar[bool] = True
    is_append_only: ClassVar[bool] = False
    # The fields that the change which creates a row must hold.
    required_fields: ClassVar[set[str]] = set()

    def __init__(self, user: User) -> None:
        self.user = user
        self.fields = dict(self.serializer_class().fields)

    def validate_id(self, record_id: str) -> None:
        if not UUID_PATTERN.fullmatch(record_id):
            raise RejectionError(RejectionCode.INVALID, "id")

    def get_book_id(self, change: Change) -> UUID | None:
        """Return the book that `change` attaches its record to, if it names one."""
        return change.values.get("bookId")

    def get_queryset(self) -> QuerySet:
        """Include other users' rows wherever ids are unique across users."""
        return self.model._default_manager.all()

    def load_rows(self, record_ids: Sequence[str]) -> dict[str, Any]:
        rows = self.get_queryset().filter(**{f"{self.id_column}__in": record_ids})
        return {str(getattr(row, self.id_column)): row for row in rows}

    def create_row(self, change: Change) -> Any:
        return self.model(user_id=self.user.id, **{self.id_column: UUID(change.id)})

    def set_values(self, row: Any, values: dict[str, Any]) -> None:
        for name, value in values.items():
            setattr(row, str(self.fields[name].source), value)

    def save_rows(self, created: list[Any], updated: list[Any]) -> None:
        copy_rows(created)
        # An upsert of existing rows is one plain statement; bulk_update builds a CASE per cell.
        self.model._default_manager.bulk_create(
            updated,
            update_conflicts=True,
            unique_fields=["pk"],
            update_fields=[
                field.name
                for field in self.model._meta.concrete_fields
                if not field.primary_key and field.name != "share_token"
            ],
        )

    def finish_push(self) -> None:
        """Runs once the rows of every record type are saved."""


class ProfileWriter(RecordWriter):
    record_type = "profile"
    model = Profile
    serializer_class = record_serializers.SyncProfileSerializer
    id_column = "user_id"

    def validate_id(self, record_id: str) -> None:
        if record_id != str(self.user.id):
            raise RejectionError(RejectionCode.ID_CONFLICT)

    def save_rows(self, created: list[Any], updated: list[Any]) -> None:
        columns = [str(field.source) for field in self.fields.values() if not field.read_only]
        for profile in updated:
            profile.save(update_fields=[*columns, "version", "field_timestamps"])


class BookWriter(RecordWriter):
    record_type = "book"
    model = UserBook
    serializer_class = record_serializers.SyncBookSerializer
    required_fields = {"title", "createdAt"}

    def __init__(self, user: User) -> None:
        super().__init__(user)
        self.previous_states: dict[UUID, BookState] = {}
        self.saved_books: list[UserBook] = []

    def load_rows(self, record_ids: Sequence[str]) -> dict[str, Any]:
        books = super().load_rows(record_ids)
        self.previous_states = {book.id: get_book_state(book) for book in books.values()}
        return books

    def set_values(self, row: Any, values: dict[str, Any]) -> None:
        for name, value in values.items():
            if name == "progress":
                row.unit, row.total, row.current = value["unit"], value["total"], value["current"]
            elif not name.startswith(CUSTOM_FIELD_PREFIX):
                setattr(row, str(self.fields[name].source), value)
            elif value is None:
                row.custom_fields.pop(name.removeprefix(CUSTOM_FIELD_PREFIX), None)
            else:
                row.custom_fields[name.removeprefix(CUSTOM_FIELD_PREFIX)] = value

    def save_rows(self, created: list[Any], updated: list[Any]) -> None:
        self.saved_books = [*created, *updated]
        link_books(self.user, self.saved_books)
        super().save_rows(created, updated)

    def finish_push(self) -> None:
        changes = [(self.previous_states.get(book.id), book) for book in self.saved_books]
        record_book_changes(self.user, changes)


class PlanWriter(RecordWriter):
    record_type = "plan"
    model = Plan
    serializer_class = record_serializers.SyncPlanSerializer
    id_column = "book_id"
    has_random_id = False

    def __init__(self, user: User) -> None:
        super().__init__(user)
        self.replaced_plan_ids: dict[bool, list[UUID]] = {False: [], True: []}
        self.milestones: list[Milestone] = []

    def get_book_id(self, change: Change) -> UUID | None:
        return UUID(change.id)

    def set_values(self, row: Any, values: dict[str, Any]) -> None:
        if "schedule" in values:
            schedule = values["schedule"] or {}
            for column in SCHEDULE_COLUMNS:
                setattr(row, column, schedule.get(column))
            self._replace_milestones(row, schedule.get("milestones", []), is_archived=False)
        if "archivedMilestones" in values:
            self._replace_milestones(row, values["archivedMilestones"], is_archived=True)

    def _replace_milestones(
        self, plan: Plan, milestones: list[dict[str, Any]], *, is_archived: bool
    ) -> None:
        self.replaced_plan_ids[is_archived].append(plan.book_id)
        self.milestones += [
            Milestone(plan_id=plan.book_id, is_archived=is_archived, **columns)
            for columns in milestones
        ]

    def save_rows(self, created: list[Any], updated: list[Any]) -> None:
        super().save_rows(created, updated)
        for is_archived, plan_ids in self.replaced_plan_ids.items():
            Milestone.objects.filter(plan_id__in=plan_ids, is_archived=is_archived).delete()
        copy_rows(self.milestones)


class LogWriter(RecordWriter):
    record_type = "log"
    model = ProgressLog
    serializer_class = record_serializers.SyncLogSerializer
    is_append_only = True
    required_fields = {"bookId", "kind", "value", "unit", "total", "date", "loggedAt"}


class AnnotationWriter(RecordWriter):
    record_type = "annotation"
    model = Annotation
    serializer_class = record_serializers.SyncAnnotationSerializer
    required_fields = {"bookId", "createdAt"}


class AlertOverrideWriter(RecordWriter):
    """The id, `targetType:targetId:date`, decides the target; only the setting can change."""

    record_type = "alertOverride"
    model = AlertOverride
    serializer_class = record_serializers.SyncAlertOverrideSerializer
    id_column = "record_id"
    has_random_id = False
    required_fields = {"setting"}

    def _parse_target(self, record_id: str) -> dict[str, Any]:
        target_type, _, remainder = record_id.partition(":")
        target_id, _, date = remainder.rpartition(":")
        return {
            "target_type": self.fields["targetType"].run_validation(target_type),
            "target_id": self.fields["targetId"].run_validation(target_id),
            "date": self.fields["date"].run_validation(date),
            "book_id": None if target_type == AlertOverride.TargetType.CLUB else UUID(target_id),
        }

    def validate_id(self, record_id: str) -> None:
        try:
            self._parse_target(record_id)
        except (serializers.ValidationError, ValueError) as error:
            raise RejectionError(RejectionCode.INVALID, "id") from error

    def get_book_id(self, change: Change) -> UUID | None:
        book_id: UUID | None = self._parse_target(change.id)["book_id"]
        return book_id

    def get_queryset(self) -> QuerySet:
        return AlertOverride.objects.filter(user=self.user)

    def create_row(self, change: Change) -> Any:
        return AlertOverride(user=self.user, record_id=change.id, **self._parse_target(change.id))

    def set_values(self, row: Any, values: dict[str, Any]) -> None:
        row.setting = values.get("setting", row.setting)


# A book precedes the records that refer to it.
WRITER_CLASSES = [
    ProfileWriter,
    BookWriter,
    PlanWriter,
    LogWriter,
    AnnotationWriter,
    AlertOverrideWriter,
]
