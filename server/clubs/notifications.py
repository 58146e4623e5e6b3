"""Live updates and pushes. An update only tells the app to fetch again."""

from collections.abc import Iterable
from uuid import UUID

from accounts.models import User
from clubs.models import Club
from realtime.events import emit_event, send_push
from social.blocks import is_blocked_with


def get_club_room(club_id: UUID) -> str:
    return f"club:{club_id}"


def emit_club_changed(club_id: UUID) -> None:
    emit_event(get_club_room(club_id), "clubChanged", {})


def push_dates_changed(club: Club, user_ids: Iterable[UUID] | None = None) -> None:
    """Make `user_ids`, by default every member, fetch their club dates. It shows nothing."""
    if user_ids is None:
        user_ids = club.members.values_list("user", flat=True)
    send_push(list(user_ids), _build_message(club, type="clubDates", title=club.name))


def push_announcement(club: Club, author: User, **fields: str) -> None:
    """Notify the other members, apart from those with a block between them and `author`."""
    members = club.members.exclude(user=author).exclude(is_blocked_with(author, "user"))
    send_push(list(members.values_list("user", flat=True)), _build_message(club, **fields))


def _build_message(club: Club, **fields: str) -> dict[str, str]:
    return {"clubId": str(club.id), "clubName": club.name, **fields}
