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
    # The edition that the manual form held when saved, in the app's camelCase format.
    catalog_submission = models.JSONField(null=True)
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

    class Meta(SyncedRecord.Meta):
        indexes = [
            *SyncedRecord.Meta.indexes,
            models.Index(
                fields=["cover_media_id"],
                name="userbook_cover",
                condition=models.Q(cover_media_id__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return self.title


class Plan(SyncedRecord):
    """The schedule of a book. Every schedule column is null once the schedule is removed."""

    class Mode(models.TextChoices):
        END_DATE = "endDate"
        PACE = "pace"

    class Distribution(models.TextChoices):
        FIXED = "fixed"
        EVEN = "even"

    book = models.OneToOneField(UserBook, on_delete=models.CASCADE, primary_key=True)
    mode = models.CharField(choices=Mode, null=True)
    unit = models.CharField(choices=Unit, null=True)
    total = models.PositiveIntegerField(null=True)
    start_date = models.DateField(null=True)
    start_value = models.PositiveIntegerField(null=True)
    end_date = models.DateField(null=True)
    daily_pace = models.PositiveIntegerField(null=True)
    distribution = models.CharField(choices=Distribution, null=True)
    # Weekday 0 is Sunday.
    excluded_weekdays = ArrayField(models.PositiveSmallIntegerField(), null=True)
    excluded_dates = ArrayField(models.DateField(), null=True)
    created_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"Plan of book {self.book_id}"


class Milestone(models.Model):
    """The target of one reading day. Ascending `id` is the order within a plan."""

    plan = models.ForeignKey(Plan, on_delete=models.CASCADE, related_name="milestones")
    date = models.DateField()
    target_value = models.PositiveIntegerField()
    # The remaining columns are set only for a milestone of a replaced schedule.
    is_archived = models.BooleanField(default=False)
    start_value = models.PositiveIntegerField(null=True)
    unit = models.CharField(choices=Unit, null=True)
    total = models.PositiveIntegerField(null=True)
    read_index = models.PositiveIntegerField(null=True)
    is_done = models.BooleanField(null=True)

    def __str__(self) -> str:
        return f"{self.target_value} by {self.date}"


class ProgressLog(SyncedRecord):
    """Append-only: a correction is a new log that names the one it replaces."""

    class Kind(models.TextChoices):
        READING = "reading"
        BASELINE = "baseline"
        RETRACTION = "retraction"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    book = models.ForeignKey(UserBook, on_delete=models.CASCADE, related_name="logs")
    kind = models.CharField(choices=Kind, default=Kind.READING)
    value = models.PositiveIntegerField()
    unit = models.CharField(choices=Unit, default=Unit.PAGES)
    total = models.PositiveIntegerField()
    read_index = models.PositiveIntegerField(default=0)
    date = models.DateField()
    logged_at = models.DateTimeField(default=timezone.now)
    # Not a foreign key: the replaced log can arrive in a later push.
    replaces_log_id = models.UUIDField(null=True)

    def __str__(self) -> str:
        return f"{self.value} {self.unit} on {self.date}"


class AlertOverride(SyncedRecord):
    """The reader's own alert setting for one date."""

    class TargetType(models.TextChoices):
        MILESTONE = "milestone"
        START = "start"
        FINISH = "finish"
        CLUB = "club"

    # `targetType:targetId:date`, which members of one club can have in common.
    record_id = models.CharField(max_length=200)
    # Null for a club target.
    book = models.ForeignKey(
        UserBook, on_delete=models.CASCADE, null=True, related_name="alert_overrides"
    )
    target_type = models.CharField(choices=TargetType)
    target_id = models.CharField(max_length=160)
    date = models.DateField()
    setting = models.JSONField()

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.UniqueConstraint(fields=["user", "record_id"], name="alertoverride_unique_id")
        ]

    def __str__(self) -> str:
        return self.record_id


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
