"""Room names are `<prefix>:<id>`. The app that owns a prefix decides who may join."""

from collections.abc import Callable

from accounts.models import User

_can_join_by_prefix: dict[str, Callable[[User, str], bool]] = {}


def register_room_type(prefix: str, can_join: Callable[[User, str], bool]) -> None:
    """Authorise rooms of `prefix` with `can_join(user, id)`. Call from `AppConfig.ready`."""
    _can_join_by_prefix[prefix] = can_join


def can_join_room(user: User, room: str) -> bool:
    prefix, _, target_id = room.partition(":")
    can_join = _can_join_by_prefix.get(prefix)
    return can_join is not None and can_join(user, target_id)
