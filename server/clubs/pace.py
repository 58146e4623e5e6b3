"""The anonymous pace of a read."""

import math
import statistics
from dataclasses import dataclass

from clubs.models import ClubMember, ClubRead, FormerFollower
from library.models import UserBook

MIN_READER_COUNT = 3
PERCENT_STEP = 10
PROGRESS_COLUMNS = [f"user_book__{name}" for name in ("status", "is_abandoned", "current", "total")]


@dataclass(frozen=True)
class PaceFigures:
    reader_count: int
    lower_quartile: int
    median: int
    upper_quartile: int


def compute_pace(read: ClubRead) -> PaceFigures | None:
    """Return None, without even the count, when fewer than `MIN_READER_COUNT` members follow."""
    percents = [_get_percent(*row) for row in read.opt_ins.values_list(*PROGRESS_COLUMNS)]
    if len(percents) < MIN_READER_COUNT:
        return None
    percents += read.former_followers.values_list("percent", flat=True)
    quartiles = statistics.quantiles(percents, n=4, method="inclusive")
    return PaceFigures(len(percents), *map(_round_percent, quartiles))


def freeze_progress(member: ClubMember) -> None:
    """Keep the figures as they are when `member` leaves: a change would reveal the opt-ins."""
    FormerFollower.objects.bulk_create(
        FormerFollower(read_id=read_id, user_id=member.user_id, percent=_get_percent(*progress))
        for read_id, *progress in member.opt_ins.values_list("read", *PROGRESS_COLUMNS)
    )


def _get_percent(status: str, is_abandoned: bool, current: int, total: int | None) -> float:
    if status == UserBook.Status.FINISHED and not is_abandoned:
        return 100
    return min(100, 100 * current / total) if total else 0


def _round_percent(percent: float) -> int:
    return math.floor(percent / PERCENT_STEP + 0.5) * PERCENT_STEP
