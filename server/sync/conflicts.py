"""Last-write-wins, decided for each field."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple

# The key in `field_timestamps` that stands for every field unchanged since the row's creation.
CREATION_KEY = "*"


class WriteTimestamp(NamedTuple):
    server_time: int
    device_id: str
    device_time: int


@dataclass(frozen=True)
class DeviceClock:
    """The clocks of a device and of the server at one push, in milliseconds."""

    device_id: str
    device_time: int
    server_time: int

    def create_timestamp(self, updated_at: int) -> WriteTimestamp:
        """Shift `updated_at` to the server's clock, at most to the time of the push."""
        age = max(self.device_time - updated_at, 0)
        return WriteTimestamp(self.server_time - age, self.device_id, updated_at)


@dataclass(frozen=True)
class Edit:
    timestamp: WriteTimestamp
    values: dict[str, Any]


def is_superseded(timestamp: WriteTimestamp, stored: WriteTimestamp) -> bool:
    # The shift varies with latency, so only the device's own clock orders its writes.
    if timestamp.device_id == stored.device_id:
        return timestamp.device_time < stored.device_time
    return timestamp < stored


def select_winning_values(
    field_timestamps: dict[str, Any], edits: Sequence[Edit]
) -> dict[str, Any]:
    """Return the values of `edits` that win, and record them in `field_timestamps`."""
    values = {}
    for edit in edits:
        for name, value in edit.values.items():
            entry = field_timestamps.get(name) or field_timestamps.get(CREATION_KEY)
            stored = WriteTimestamp(*entry) if entry else None
            if stored and is_superseded(edit.timestamp, stored):
                continue
            values[name] = value
            is_replay = stored is not None and stored[1:] == edit.timestamp[1:]
            if not is_replay:
                field_timestamps[name] = edit.timestamp
    return values


def create_field_timestamps(edits: Sequence[Edit], *, has_random_id: bool) -> dict[str, Any]:
    """Return the `field_timestamps` of the row that `edits`, oldest first, create."""
    first_edit, *later_edits = edits
    timestamp = first_edit.timestamp
    # Another device learns a random id only from this row, so its edits are always later.
    if has_random_id:
        timestamp = timestamp._replace(server_time=0)
    return {
        CREATION_KEY: timestamp,
        **{name: edit.timestamp for edit in later_edits for name in edit.values},
    }
