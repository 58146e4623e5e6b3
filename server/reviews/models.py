import uuid
from typing import ClassVar

from django.db import models
from django.utils import timezone

from accounts.models import User
from catalog.models import CatalogBook
from social.blocks import is_blocked_with

RATINGS = range(1, 6)
MAX_REVIEW_LENGTH = 20_000


class ReviewManager(models.Manager["Review"]):
    def visible_to(self, viewer: User) -> models.QuerySet["Review"]:
        """A review is public, whatever the visibility of its author's profile and book."""
        return self.filter(~is_blocked_with(viewer, "user"), user__is_active=True)


class Review(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    catalog_book = models.ForeignKey(
        CatalogBook, on_delete=models.CASCADE, related_name="reviews", db_index=False
    )
    rating = models.PositiveSmallIntegerField()
    body = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects: ClassVar[ReviewManager] = ReviewManager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "catalog_book"], name="review_once_per_book"),
            models.CheckConstraint(
                condition=models.Q(rating__range=(RATINGS[0], RATINGS[-1])),
                name="review_rating_range",
            ),
        ]
        indexes = [
            models.Index(
                fields=["catalog_book", "-created_at"], include=["rating"], name="review_by_book"
            ),
            models.Index(fields=["user", "-created_at"], name="review_by_user"),
        ]

    def __str__(self) -> str:
        return f"{self.rating}/5 for {self.catalog_book}: {self.body}"
