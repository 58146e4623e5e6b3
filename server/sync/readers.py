"""Converts rows to records. Reading column values skips the cost of models and serializers."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any

from django.db.models import QuerySet
from rest_framework import serializers

from library.models import Milestone
from sync import record_serializers

Record = dict[str, Any]


def _map_columns(serializer: serializers.Serializer, *omitted_names: str) -> dict[str, str]:
    """Return the column of each field of `serializer`, by the field's name in the app."""
    fields = serializer.fields.items()
    return {name: str(field.source) for name, field in fields if name not in omitted_names}


_PROFILE_COLUMNS = _map_columns(record_serializers.SyncProfileSerializer()) | {"id": "user_id"}
_BOOK_COLUMNS = _map_columns(record_serializers.SyncBookSerializer(), "progress")
_PROGRESS_COLUMNS = _map_columns(record_serializers.SyncProgressSerializer())
_SCHEDULE_COLUMNS = _map_columns(record_serializers.SyncScheduleSerializer(), "milestones")
_MILESTONE_COLUMNS = _map_columns(record_serializers.SyncArchivedMilestoneSerializer())
_LOG_COLUMNS = _map_columns(record_serializers.SyncLogSerializer())
_ANNOTATION_COLUMNS = _map_columns(record_serializers.SyncAnnotationSerializer())
_ALERT_COLUMNS = _map_columns(record_serializers.SyncAlertOverrideSerializer()) | {
    "id": "record_id"
}


def _read_columns(rows: QuerySet, columns: dict[str, str]) -> list[Record]:
    values: Iterable[tuple[Any, ...]] = rows.values_list(*columns.values())
    return [dict(zip(columns, row, strict=True)) for row in values]


def read_profiles(rows: QuerySet) -> list[Record]:
    return _read_columns(rows, _PROFILE_COLUMNS)


def read_books(rows: QuerySet) -> list[Record]:
    books = _read_columns(rows, _BOOK_COLUMNS | _PROGRESS_COLUMNS)
    for book in books:
        book["progress"] = {name: book.pop(name) for name in _PROGRESS_COLUMNS}
    return books


def read_plans(rows: QuerySet) -> list[Record]:
    active_milestones = defaultdict(list)
    archived_milestones = defaultdict(list)
    for milestone in _read_columns(
        Milestone.objects.filter(plan__in=rows).order_by("id"),
        _MILESTONE_COLUMNS | {"planId": "plan_id", "isArchived": "is_archived"},
    ):
        plan_id = milestone.pop("planId")
        if milestone.pop("isArchived"):
            archived_milestones[plan_id].append(milestone)
        else:
            active_milestones[plan_id].append(
                {"date": milestone["date"], "targetValue": milestone["targetValue"]}
            )

    plans = []
    for schedule in _read_columns(rows, _SCHEDULE_COLUMNS | {"id": "book_id"}):
        plan_id = schedule.pop("id")
        schedule["milestones"] = active_milestones[plan_id]
        plans.append(
            {
                "id": plan_id,
                "schedule": schedule if schedule["mode"] else None,
                "archivedMilestones": archived_milestones[plan_id],
            }
        )
    return plans


def read_logs(rows: QuerySet) -> list[Record]:
    return _read_columns(rows, _LOG_COLUMNS)


def read_annotations(rows: QuerySet) -> list[Record]:
    return _read_columns(rows, _ANNOTATION_COLUMNS)


def read_alert_overrides(rows: QuerySet) -> list[Record]:
    return _read_columns(rows, _ALERT_COLUMNS)


def read_deletions(rows: QuerySet) -> list[Record]:
    return _read_columns(rows, {"type": "record_type", "id": "record_id"})
