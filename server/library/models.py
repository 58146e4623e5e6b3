import uuid

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import User, Visibility
from catalog.models import CatalogBook
from core.limits import MAX_TITLE_LENGTH
from core.tokens import SHARE_TOKEN_LENGTH


class Unit(models.TextChoices):
    PAGES = "pages"
    CHAPTERS = "chapters"
    PERCENT = "percent"


class SyncedRecord(models.Model):
    """A row that devices push and pull. Deleting the record deletes the row."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    # The value of the user's version counter when the row last changed: the pull cursor.
    version = models.BigIntegerField(default=0)
    # The last write of each field, which decides conflicts.
    field_timestamps = models.JSONField(default=dict)

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["user", "version"], name="%(class)s_user_version")]


class UserBook(SyncedRecord):
    """A reader's own copy of a book."""

    class Status(models.TextChoices):
        WANT = "want"
        READING = "reading"
        FINISHED = "finished"

    class Origin(models.TextChoices):
        MANUAL = "manual"
        CATALOG = "catalog"
        IMPORT = "import"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    catalog_book = models.ForeignKey(CatalogBook, on_delete=models.SET_NULL, null=True)
    origin = models.CharField(choices=Origin, default=Origin.MANUAL)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    series = models.TextField(null=True)
    authors = ArrayField(models.TextField(), default=list)
    isbn = models.CharField(max_length=13, null=True)
    page_count = models.PositiveIntegerField(null=True)
    chapter_count = models.PositiveIntegerField(null=True)
    genre = models.TextField(null=True)
    cover_media_id = models.UUIDField(null=True)
    tags = ArrayField(models.TextField(), default=list)
    status = models.CharField(choices=Status, default=Status.WANT)
    is_paused = models.BooleanField(default=False)
    is_abandoned = models.BooleanField(default=False)
    unit = models.CharField(choices=Unit, default=Unit.PAGES)
    total = models.PositiveIntegerField(null=True)
    current = models.PositiveIntegerField(default=0)
    read_index = models.PositiveIntegerField(default=0)
    started_at = models.DateField(null=True)
    finished_at = models.DateField(null=True)
    past_reads = models.JSONField(default=list)
    rating = models.FloatField(null=True)
    review = models.TextField(default="")
    notes = models.TextField(default="")
    custom_fields = models.JSONField(default=dict)
    visibility = models.CharField(choices=Visibility, default=Visibility.PRIVATE)
    share_token = models.CharField(max_length=SHARE_TOKEN_LENGTH, unique=True, null=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.title


class Annotation(SyncedRecord):
    class Type(models.TextChoices):
        NOTE = "note"
        QUOTE = "quote"
        THEORY = "theory"
        QUESTION = "question"

    class Source(models.TextChoices):
        TYPED = "typed"
        CAMERA = "camera"
        VOICE = "voice"
        SHARED = "shared"
        IMPORTED = "imported"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    book = models.ForeignKey(UserBook, on_delete=models.CASCADE, related_name="annotations")
    type = models.CharField(choices=Type, default=Type.NOTE)
    text = models.TextField(default="")
    page = models.PositiveIntegerField(null=True)
    location = models.TextField(null=True)
    image_media_id = models.UUIDField(null=True)
    audio_media_id = models.UUIDField(null=True)
    audio_duration_ms = models.PositiveIntegerField(null=True)
    is_favorite = models.BooleanField(default=False)
    source = models.CharField(choices=Source, default=Source.TYPED)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.type} {self.id}"
