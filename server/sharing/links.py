"""Resolves link tokens. A `viewer` of None is a visitor who is not signed in."""

from typing import Any

from accounts.models import Profile, User
from library.models import UserBook
from sharing.models import SharedCard
from social.visibility import get_unblocked_profiles


def find_shared_book(token: str, viewer: User | None = None) -> UserBook | None:
    owners = get_unblocked_profiles(viewer).values("user")
    books = UserBook.objects.filter(share_token=token, user__in=owners)
    return books.select_related("catalog_book").first()


def find_shared_card(token: str, viewer: User | None = None) -> SharedCard | None:
    owners = get_unblocked_profiles(viewer).values("user")
    cards = SharedCard.objects.filter(token=token, annotation__user__in=owners)
    return cards.select_related("image", "annotation__book__catalog_book").first()


def find_shared_profile(token: str, viewer: User | None = None) -> Profile | None:
    return get_unblocked_profiles(viewer).filter(share_token=token).first()


def list_active_links(user: User) -> list[dict[str, Any]]:
    """Return the values of an ActiveLinkSerializer for each link of `user`."""
    profiles = Profile.objects.filter(user=user, share_token__isnull=False)
    books = UserBook.objects.filter(user=user, share_token__isnull=False).order_by("title")
    cards = SharedCard.objects.filter(annotation__user=user).order_by("-created_at")
    rows_by_kind = {
        "profile": profiles.values_list("user", "display_name", "share_token"),
        "book": books.values_list("id", "title", "share_token"),
        "card": cards.values_list("annotation", "annotation__book__title", "token"),
    }
    return [
        {"kind": kind, "target_id": target_id, "title": title, "token": token}
        for kind, rows in rows_by_kind.items()
        for target_id, title, token in rows
    ]
