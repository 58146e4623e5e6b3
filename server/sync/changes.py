"""Validates the changes of a push, one record at a time."""

import re
from dataclasses import dataclass
from typing import Any

from rest_framework import serializers

from core.limits import MAX_CUSTOM_FIELD_COUNT, MAX_TEXT_LENGTH
from sync.conflicts import DeviceClock, Edit
from sync.fields import VerbatimTextField, replace_unstorable_characters
from sync.rejections import RejectionCode, RejectionError

CUSTOM_FIELD_PREFIX = "customFields."
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")

# Stored as JSON in the app's format.
_JSON_FIELD_NAMES = {"catalogSubmission", "pastReads", "setting", "widgetQuoteSource"}
_CUSTOM_FIELD = VerbatimTextField(max_length=MAX_TEXT_LENGTH, allow_null=True)


@dataclass(frozen=True)
class Change:
    id: str
    # Oldest first. Values are keyed by the field's name in the app.
    edits: list[Edit]
    # The latest value of each edited field.
    values: dict[str, Any]


def parse_change(
    data: dict[str, Any], fields: dict[str, serializers.Field], clock: DeviceClock
) -> Change:
    """Validate the edits of `data` against `fields`, or raise `RejectionError`."""
    edits = [
        Edit(clock.create_timestamp(edit["updated_at"]), _parse_values(edit["values"], fields))
        for edit in sorted(data["edits"], key=lambda edit: edit["updated_at"])
    ]
    values = {name: value for edit in edits for name, value in edit.values.items()}
    custom_field_count = sum(
        name.startswith(CUSTOM_FIELD_PREFIX) and value is not None for name, value in values.items()
    )
    if custom_field_count > MAX_CUSTOM_FIELD_COUNT:
        raise RejectionError(RejectionCode.TOO_LONG, "customFields")
    return Change(data["id"], edits, values)


def _parse_values(data: dict[str, Any], fields: dict[str, serializers.Field]) -> dict[str, Any]:
    values = {}
    for name, value in data.items():
        field = fields.get(name)
        if field is None:
            name = replace_unstorable_characters(name)
            if not (name.startswith(CUSTOM_FIELD_PREFIX) and "customFields" in fields):
                raise RejectionError(RejectionCode.INVALID, name)
            field = _CUSTOM_FIELD
        if not field.read_only:
            values[name] = _parse_value(name, value, field)
    return values


def _parse_value(name: str, data: Any, field: serializers.Field) -> Any:
    try:
        value = field.run_validation(data)
    except serializers.ValidationError as error:
        is_too_long = error.get_codes() == ["max_length"]
        code = RejectionCode.TOO_LONG if is_too_long else RejectionCode.INVALID
        raise RejectionError(code, name) from error
    if name in _JSON_FIELD_NAMES and value is not None:
        return field.to_representation(value)
    return value
