"""Makes reviews, profiles and catalog entries reportable."""

from uuid import UUID

from accounts.models import Profile, User
from catalog.models import CatalogBook
from moderation.targets import register_report_target
from reviews.models import Review


def find_review(user: User, review_id: UUID) -> Review | None:
    return Review.objects.visible_to(user).filter(id=review_id).first()


def find_profile(user: User, user_id: UUID) -> Profile | None:
    # A private reader's name also shows on reviews, in clubs and behind their link.
    return Profile.objects.filter(user=user_id).exclude(user=user).first()


def find_entry(user: User, catalog_book_id: UUID) -> CatalogBook | None:
    return CatalogBook.objects.filter(id=catalog_book_id, is_listed=True).first()


def suspend_reader(profile: Profile) -> None:
    """Refuse the user's sessions and hide everything that they published."""
    user = profile.user
    if not user.is_staff:
        user.is_active = False
        # Unlike `update`, `save` sends the signal that disconnects the user's sockets.
        user.save(update_fields=["is_active"])


def unlist_entry(entry: CatalogBook) -> None:
    """Remove the entry from search. Readers keep their own copies."""
    CatalogBook.objects.filter(id=entry.id).update(is_listed=False, cover_media_id=None)


def register_content_targets() -> None:
    register_report_target("review", find_review)
    register_report_target("profile", find_profile, suspend_reader)
    register_report_target("catalogBook", find_entry, unlist_entry)
