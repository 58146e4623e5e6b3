import uuid

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q

from accounts.models import User
from catalog import text
from catalog.fields import DerivedTextField
from core.limits import MAX_TITLE_LENGTH

# Keeps the value within the size limit of a B-tree entry.
MAX_SEARCH_TITLE_LENGTH = 200


class CatalogBookQuerySet(models.QuerySet["CatalogBook"]):
    def filter_listed(self) -> "CatalogBookQuerySet":
        return self.filter(is_listed=True)


class CatalogBook(models.Model):
    """An entry shared by every reader of a book."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    authors = ArrayField(models.TextField(), default=list, blank=True)
    isbn = models.CharField(max_length=13, null=True, blank=True)
    page_count = models.PositiveIntegerField(null=True, blank=True)
    chapter_count = models.PositiveIntegerField(null=True, blank=True)
    genre = models.TextField(null=True, blank=True)
    cover_media_id = models.UUIDField(null=True, blank=True)
    # An entry that only imports refer to stays out of search.
    is_listed = models.BooleanField(default=False)
    created_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    match_key = DerivedTextField(editable=False, default="")
    search_title = DerivedTextField(editable=False, default="", db_collation="C")
    search_text = DerivedTextField(editable=False, default="")

    objects = CatalogBookQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["match_key"], name="catalog_match_key"),
            models.Index(fields=["isbn"], name="catalog_isbn", condition=Q(isbn__isnull=False)),
            models.Index(
                fields=["cover_media_id"],
                name="catalog_cover",
                condition=Q(cover_media_id__isnull=False),
            ),
            models.Index(
                fields=["search_title"], name="catalog_search_title", condition=Q(is_listed=True)
            ),
            GinIndex(
                fields=["search_text"],
                name="catalog_search_text",
                opclasses=["gin_trgm_ops"],
                condition=Q(is_listed=True),
                fastupdate=False,
            ),
        ]

    def __str__(self) -> str:
        return self.title

    def build_match_key(self) -> str:
        return text.build_match_key(self.title, self.authors)

    def build_search_title(self) -> str:
        return text.build_search_text(self.title)[:MAX_SEARCH_TITLE_LENGTH]

    def build_search_text(self) -> str:
        # The leading space lets one LIKE pattern match the start of any word.
        return " " + text.build_search_text(" ".join([self.title, *self.authors]))
