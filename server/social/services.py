from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.http import Http404
from django.shortcuts import get_object_or_404

from accounts.models import Profile, User
from core.errors import ApiError
from social.models import Block, Follow
from social.visibility import get_unblocked_profiles, get_visible_profiles


def require_display_name(user: User) -> None:
    """Refuse an action that shows `user` to others until the profile has a name."""
    if not user.profile.display_name.strip():
        raise ApiError("name_required", "The caller's displayName is empty.")


def _lock_pair(user: User, other_id: UUID) -> None:
    """Serialize the follows and blocks of two users, so that no follow outlives a block."""
    if other_id == user.id:
        raise ApiError("own_profile", "userId is the caller's own id.")
    profiles = Profile.objects.filter(user__in=[user.id, other_id]).order_by("pk")
    if len(profiles.select_for_update(no_key=True).values_list("pk")) < 2:
        raise Http404


@transaction.atomic
def follow_reader(user: User, followee_id: UUID, token: str | None) -> Follow:
    """Follow a public profile, or ask to follow a private one."""
    _lock_pair(user, followee_id)
    profiles = get_visible_profiles(user)
    if token:
        profiles |= get_unblocked_profiles(user).filter(share_token=token)
    profile = get_object_or_404(profiles, user=followee_id)
    require_display_name(user)
    follow, _ = Follow.objects.update_or_create(
        follower=user,
        followee_id=followee_id,
        defaults={"is_accepted": True} if profile.is_public else {},
    )
    return follow


@transaction.atomic
def block_reader(user: User, blocked_id: UUID) -> None:
    _lock_pair(user, blocked_id)
    Block.objects.get_or_create(blocker=user, blocked_id=blocked_id)
    Follow.objects.filter(
        Q(follower=user, followee=blocked_id) | Q(follower=blocked_id, followee=user)
    ).delete()
