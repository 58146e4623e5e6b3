from django.db import transaction

from accounts.models import User
from catalog.models import CatalogBook
from catalog.services import list_entry
from reviews.models import Review
from social.feed import record_review
from social.services import require_display_name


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
