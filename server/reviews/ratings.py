from typing import Any
from uuid import UUID

from django.db.models import Avg, Count, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

from catalog.models import CatalogBook
from reviews.models import RATINGS, Review


def _get_counted_reviews() -> QuerySet[Review]:
    return Review.objects.filter(user__is_active=True)


def annotate_ratings(entries: QuerySet[CatalogBook]) -> QuerySet[CatalogBook]:
    """Add `average_rating`, which is None without a review, and `review_count` to `entries`."""
    reviews = _get_counted_reviews().filter(catalog_book=OuterRef("pk")).values("catalog_book")
    return entries.annotate(
        average_rating=Subquery(reviews.annotate(value=Avg("rating")).values("value")),
        review_count=Coalesce(Subquery(reviews.annotate(value=Count("*")).values("value")), 0),
    )


def summarize_ratings(catalog_book_id: UUID) -> dict[str, Any]:
    """Return the average, the count and `distribution`, the counts of ratings 1 to 5."""
    reviews = _get_counted_reviews().filter(catalog_book_id=catalog_book_id)
    counts = dict(reviews.values_list("rating").annotate(count=Count("*")))
    review_count = sum(counts.values())
    rating_sum = sum(rating * count for rating, count in counts.items())
    return {
        "average_rating": rating_sum / review_count if review_count else None,
        "review_count": review_count,
        "distribution": [counts.get(rating, 0) for rating in RATINGS],
    }
