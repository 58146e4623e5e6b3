"""The anonymous pace of a read."""

import math
import statistics
from dataclasses import dataclass

from clubs.models import ClubRead
from library.models import UserBook

MIN_READER_COUNT = 3
PERCENT_STEP = 10


@dataclass(frozen=True)
class PaceFigures:
    reader_count: int
    lower_quartile: int
    median: int
    upper_quartile: int


def compute_pace(read: ClubRead) -> PaceFigures | None:
    """Return None, and so not even the count, when fewer than `MIN_READER_COUNT` opted in."""
    rows = read.opt_ins.values_list(
        "user_book__status", "user_book__is_abandoned", "user_book__current", "user_book__total"
    )
    percents = [_get_percent(*row) for row in rows]
    if len(percents) < MIN_READER_COUNT:
        return None
    quartiles = statistics.quantiles(percents, n=4, method="inclusive")
    return PaceFigures(len(percents), *map(_round_percent, quartiles))


def _get_percent(status: str, is_abandoned: bool, current: int, total: int | None) -> float:
    if status == UserBook.Status.FINISHED and not is_abandoned:
        return 100
    return min(100, 100 * current / total) if total else 0


def _round_percent(percent: float) -> int:
    return math.floor(percent / PERCENT_STEP + 0.5) * PERCENT_STEP
