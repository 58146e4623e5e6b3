"""Last-write-wins, decided for each field.

`field_timestamps` maps a field to its history: the latest write of each device, the winner last.
"""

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


def record_write(history: list[WriteTimestamp], timestamp: WriteTimestamp) -> bool:
    """Add `timestamp` to `history`, and return whether its write is the winner."""
    own = next((entry for entry in history if entry.device_id == timestamp.device_id), None)
    is_own_winner = own is not None and own is history[-1]
    # The shift varies with latency, so only the device's own clock orders its writes. A write
    # that arrives again, however late, keeps its first outcome.
    if own is not None and timestamp.device_time <= own.device_time:
        return is_own_winner and timestamp.device_time == own.device_time

    is_winner = not history or is_own_winner or timestamp > history[-1]
    if own is not None:
        history.remove(own)
    history.insert(len(history) if is_winner else 0, timestamp)
    return is_winner


def select_winning_values(
    field_timestamps: dict[str, Any], edits: Sequence[Edit]
) -> dict[str, Any]:
    """Return the values of `edits` that win, and record the edits in `field_timestamps`."""
    values = {}
    creation_entries = field_timestamps.get(CREATION_KEY, [])
    for edit in edits:
        for name, value in edit.values.items():
            history = [
                WriteTimestamp(*entry) for entry in field_timestamps.get(name, creation_entries)
            ]
            if record_write(history, edit.timestamp):
                values[name] = value
            field_timestamps[name] = history
    return values


def create_field_timestamps(edits: Sequence[Edit], *, has_random_id: bool) -> dict[str, Any]:
    """Return the `field_timestamps` of the row that `edits`, oldest first, create."""
    first_edit, *later_edits = edits
    timestamp = first_edit.timestamp
    # Another device learns a random id only from this row, so its edits are always later.
    if has_random_id:
        timestamp = timestamp._replace(server_time=0)
    return {
        CREATION_KEY: [timestamp],
        **{name: [edit.timestamp] for edit in later_edits for name in edit.values},
    }
