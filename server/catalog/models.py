import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import User
from core.limits import MAX_TITLE_LENGTH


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

    def __str__(self) -> str:
        return self.title
