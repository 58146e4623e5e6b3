"""Who may see a profile or a book. A `viewer` of None is a visitor who is not signed in."""

from django.db.models import Q, QuerySet

from accounts.models import Profile, User, Visibility
from library.models import UserBook
from social.blocks import is_blocked_with
from social.models import FeedEvent, Follow

SHARED_VISIBILITIES = (Visibility.FOLLOWERS, Visibility.PUBLIC)


def get_unblocked_profiles(viewer: User | None) -> QuerySet[Profile]:
    """Return the profiles whose links `viewer` may open."""
    profiles = Profile.objects.filter(user__is_active=True)
    return profiles.exclude(is_blocked_with(viewer, "user")) if viewer else profiles


def get_visible_profiles(viewer: User) -> QuerySet[Profile]:
    """Return the public profiles, and those joined to `viewer` by a follow or a request."""
    return get_unblocked_profiles(viewer).filter(
        Q(user=viewer)
        | Q(is_public=True)
        | Q(user__in=Follow.objects.filter(follower=viewer).values("followee"))
        | Q(user__in=Follow.objects.filter(followee=viewer).values("follower"))
    )


def _get_followee_ids(viewer: User) -> QuerySet:
    # A block deletes the follows between its users, so a followee is never blocked.
    return Follow.objects.filter(follower=viewer, is_accepted=True).values("followee")


def get_visible_books(viewer: User | None) -> QuerySet[UserBook]:
    """Return the books on the profiles that `viewer` sees. A private book is on none."""
    books = UserBook.objects.filter(visibility__in=SHARED_VISIBILITIES, user__is_active=True)
    is_public = Q(visibility=Visibility.PUBLIC, user__profile__is_public=True)
    if viewer is None:
        return books.filter(is_public)
    return books.filter(
        Q(user=viewer)
        | Q(user__in=_get_followee_ids(viewer))
        | (is_public & ~is_blocked_with(viewer, "user"))
    )


def get_feed_events(viewer: User) -> QuerySet[FeedEvent]:
    return FeedEvent.objects.filter(
        actor__in=_get_followee_ids(viewer),
        actor__is_active=True,
        book__visibility__in=SHARED_VISIBILITIES,
    )
