"""What a profile shows to one viewer."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import Count, Q, QuerySet

from accounts.models import Profile, User
from library.models import UserBook
from social.models import Follow, FollowState
from social.visibility import get_visible_books


def get_follow_states(user: User, followee_ids: Iterable[UUID]) -> dict[UUID, FollowState]:
    follows = Follow.objects.filter(follower=user, followee__in=followee_ids)
    return {follow.followee_id: follow.state for follow in follows}


def get_active_follows() -> QuerySet[Follow]:
    return Follow.objects.filter(follower__is_active=True, followee__is_active=True)


def count_follows(user_id: UUID) -> dict[str, int]:
    follows = get_active_follows().filter(Q(follower=user_id) | Q(followee=user_id))
    return follows.aggregate(
        followers=Count("id", filter=Q(followee=user_id, is_accepted=True)),
        following=Count("id", filter=Q(follower=user_id, is_accepted=True)),
        requests=Count("id", filter=Q(followee=user_id, is_accepted=False)),
    )


def _is_public_preview(viewer: User, profile: Profile, audience: str | None) -> bool:
    return profile.user_id == viewer.id and audience == "public"


def get_profile_books(viewer: User, profile: Profile, audience: str | None) -> QuerySet[UserBook]:
    """Return the books that `viewer` sees on `profile`. An owner sees what `audience` does."""
    is_anonymous = _is_public_preview(viewer, profile, audience)
    return get_visible_books(None if is_anonymous else viewer).filter(user=profile.user_id)


def describe_profile(viewer: User, profile: Profile, audience: str | None = None) -> dict[str, Any]:
    """Return the values of a ReaderProfileSerializer."""
    user_id = profile.user_id
    follow_state = get_follow_states(viewer, [user_id]).get(user_id, FollowState.NONE)
    is_own_view = user_id == viewer.id and not _is_public_preview(viewer, profile, audience)
    counts = None
    if profile.is_public or is_own_view or follow_state == FollowState.FOLLOWING:
        book_counts = get_profile_books(viewer, profile, audience).aggregate(
            **{status: Count("id", filter=Q(status=status)) for status in UserBook.Status.values}
        )
        counts = count_follows(user_id) | book_counts
    follows_of_viewer = Follow.objects.filter(follower=user_id, followee=viewer, is_accepted=True)
    return {
        "reader": profile,
        "is_public": profile.is_public,
        "follow_state": follow_state,
        "is_follower": follows_of_viewer.exists(),
        "counts": counts,
    }
