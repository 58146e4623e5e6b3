"""Returns the records of a user that changed after a cursor, one page at a time."""

from collections.abc import Callable
from typing import Any, NamedTuple

from django.db import transaction
from django.db.models import Count, Model, QuerySet, TextField, Value
from django.db.models.expressions import Expression
from django.db.models.functions import Cast, Length

from accounts.models import Profile, User
from library.models import AlertOverride, Annotation, Plan, ProgressLog, UserBook
from sync import readers
from sync.models import Tombstone
from sync.versions import lock_counter

MAX_PAGE_RECORD_COUNT = 500
# Bounds the long text of a page, so that it downloads within the app's request timeout.
MAX_PAGE_CHARACTER_COUNT = 1_000_000
CHARACTERS_PER_MILESTONE = 100


class _Table(NamedTuple):
    model: type[Model]
    read_records: Callable[[QuerySet], list[readers.Record]]
    character_count: Expression = Value(0)


_TABLES = {
    "profile": _Table(Profile, readers.read_profiles),
    "books": _Table(
        UserBook,
        readers.read_books,
        Length("notes") + Length("review") + Length(Cast("custom_fields", TextField())),
    ),
    "plans": _Table(Plan, readers.read_plans, Count("milestones") * CHARACTERS_PER_MILESTONE),
    "logs": _Table(ProgressLog, readers.read_logs),
    "annotations": _Table(Annotation, readers.read_annotations, Length("text")),
    "alertOverrides": _Table(AlertOverride, readers.read_alert_overrides),
    "deletions": _Table(Tombstone, readers.read_deletions),
}


@transaction.atomic
def read_page(user: User, cursor: int) -> dict[str, Any]:
    # The lock keeps pushes out, so every query of the page sees the same state.
    latest_version = lock_counter(user).version
    # A cursor from the future means that the database was restored from a backup.
    if cursor > latest_version:
        cursor = 0

    page: dict[str, Any] = {name: [] for name in _TABLES}
    last_version = latest_version
    if cursor < latest_version:
        table_names, last_version = _select_page(user, cursor, latest_version)
        for name in table_names:
            rows = _select_rows(_TABLES[name], user, cursor).filter(version__lte=last_version)
            page[name] = _TABLES[name].read_records(rows)
    # A profile that no device has edited still has version 0.
    if cursor == 0:
        page["profile"] = readers.read_profiles(Profile.objects.filter(user=user))

    return page | {
        "profile": next(iter(page["profile"]), None),
        "cursor": last_version,
        "hasMore": last_version < latest_version,
    }


def _select_rows(table: _Table, user: User, cursor: int) -> QuerySet:
    return table.model._default_manager.filter(user=user, version__gt=cursor).order_by("version")


def _select_page(user: User, cursor: int, latest_version: int) -> tuple[set[str], int]:
    """Return the tables that have rows in the page after `cursor`, and its last version."""
    entries = sorted(
        (version, character_count, name)
        for name, table in _TABLES.items()
        for version, character_count in _select_rows(table, user, cursor)
        .annotate(character_count=table.character_count)
        .values_list("version", "character_count")[:MAX_PAGE_RECORD_COUNT]
    )
    table_names = set()
    page_character_count = 0
    for record_count, (version, character_count, name) in enumerate(entries, start=1):
        table_names.add(name)
        page_character_count += character_count
        if record_count == MAX_PAGE_RECORD_COUNT or page_character_count > MAX_PAGE_CHARACTER_COUNT:
            return table_names, version
    return table_names, latest_version
