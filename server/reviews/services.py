from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet

from accounts.models import User
from catalog.models import CatalogBook
from catalog.services import list_entry
from library.models import UserBook
from reviews.models import Review
from social.feed import record_review
from social.services import require_display_name


def get_reviewable_entries(user: User) -> QuerySet[CatalogBook]:
    """Return the listed entries, and the unlisted ones of which `user` has a copy."""
    copies = UserBook.objects.filter(user=user, catalog_book=OuterRef("pk"))
    return CatalogBook.objects.filter(Q(is_listed=True) | Exists(copies))


@transaction.atomic
def publish_review(user: User, entry: CatalogBook, rating: int, body: str) -> Review:
    """Create or replace the one review of `entry` by `user`, and list the entry."""
    require_display_name(user)
    list_entry(entry, user)
    review, is_new = Review.objects.update_or_create(
        user=user, catalog_book=entry, defaults={"rating": rating, "body": body}
    )
    if is_new:
        record_review(review)
    return review
