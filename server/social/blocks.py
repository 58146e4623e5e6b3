from uuid import UUID

from django.db.models import Q

from accounts.models import User
from social.models import Block


def get_blocked_user_ids(user: User) -> set[UUID]:
    """Return the users whom `user` blocks and those who block `user`."""
    pairs = Block.objects.filter(Q(blocker=user) | Q(blocked=user))
    return {user_id for pair in pairs.values_list("blocker", "blocked") for user_id in pair} - {
        user.id
    }


def is_blocked_with(user: User, user_field: str) -> Q:
    """Match the rows whose `user_field` blocks `user` or is blocked by `user`."""
    lookup = f"{user_field}__in"
    blocked_users = Block.objects.filter(blocker=user).values("blocked")
    blockers = Block.objects.filter(blocked=user).values("blocker")
    return Q(**{lookup: blocked_users}) | Q(**{lookup: blockers})
