"""The record format of src/domain/records.ts. A push validates single fields against it."""

from typing import Any

from rest_framework import serializers

from accounts.models import Profile, Visibility
from core.limits import MAX_DISPLAY_NAME_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH, MAX_TOTAL
from library.models import AlertOverride, Annotation, Plan, ProgressLog, Unit, UserBook
from sync.fields import CamelCaseSerializer, CountField, FiniteFloatField, VerbatimTextField

TIME_FORMAT = "%H:%M"


class SyncEditionSerializer(CamelCaseSerializer):
    title = VerbatimTextField(max_length=MAX_TITLE_LENGTH, allow_blank=False)
    authors = serializers.ListField(child=VerbatimTextField())
    isbn = VerbatimTextField(max_length=13, allow_null=True)
    page_count = CountField(allow_null=True)
    chapter_count = CountField(allow_null=True)
    genre = VerbatimTextField(allow_null=True)
    cover_media_id = serializers.UUIDField(allow_null=True)


class SyncProgressSerializer(CamelCaseSerializer):
    unit = serializers.ChoiceField(Unit.values)
    total = CountField(min_value=1, allow_null=True)
    current = CountField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["total"] is not None and attrs["current"] > attrs["total"]:
            raise serializers.ValidationError("current must not exceed total.")
        return attrs


class SyncPastReadSerializer(CamelCaseSerializer):
    started_at = serializers.DateField(allow_null=True)
    finished_at = serializers.DateField(allow_null=True)
    is_abandoned = serializers.BooleanField()


class SyncBookSerializer(SyncEditionSerializer):
    id = serializers.UUIDField(read_only=True)
    catalog_book_id = serializers.UUIDField(allow_null=True)
    origin = serializers.ChoiceField(UserBook.Origin.values)
    catalog_submission = SyncEditionSerializer(allow_null=True)
    series = VerbatimTextField(allow_null=True)
    tags = serializers.ListField(child=VerbatimTextField())
    status = serializers.ChoiceField(UserBook.Status.values)
    is_paused = serializers.BooleanField()
    is_abandoned = serializers.BooleanField()
    progress = SyncProgressSerializer()
    read_index = CountField()
    started_at = serializers.DateField(allow_null=True)
    finished_at = serializers.DateField(allow_null=True)
    past_reads = SyncPastReadSerializer(many=True)
    rating = FiniteFloatField(min_value=0, max_value=5, allow_null=True)
    review = VerbatimTextField(max_length=MAX_TEXT_LENGTH)
    notes = VerbatimTextField(max_length=MAX_TEXT_LENGTH)
    # A push writes one key at a time, as `customFields.<key>`.
    custom_fields = serializers.DictField(child=serializers.CharField(), read_only=True)
    visibility = serializers.ChoiceField(Visibility.values)
    share_token = serializers.CharField(read_only=True, allow_null=True)
    created_at = serializers.DateTimeField()


class SyncMilestoneSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    target_value = CountField()


class SyncArchivedMilestoneSerializer(SyncMilestoneSerializer):
    start_value = CountField()
    unit = serializers.ChoiceField(Unit.values)
    total = CountField(min_value=1)
    read_index = CountField()
    is_done = serializers.BooleanField()


class SyncScheduleSerializer(CamelCaseSerializer):
    mode = serializers.ChoiceField(Plan.Mode.values)
    unit = serializers.ChoiceField(Unit.values)
    total = CountField(min_value=1, max_value=MAX_TOTAL)
    start_date = serializers.DateField()
    start_value = CountField()
    end_date = serializers.DateField()
    daily_pace = CountField(min_value=1, allow_null=True)
    distribution = serializers.ChoiceField(Plan.Distribution.values)
    excluded_weekdays = serializers.ListField(child=CountField(max_value=6))
    excluded_dates = serializers.ListField(child=serializers.DateField())
    milestones = SyncMilestoneSerializer(many=True)
    created_at = serializers.DateTimeField()


class SyncPlanSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(read_only=True)
    schedule = SyncScheduleSerializer(allow_null=True)
    archived_milestones = SyncArchivedMilestoneSerializer(many=True)


class SyncLogSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(read_only=True)
    book_id = serializers.UUIDField()
    kind = serializers.ChoiceField(ProgressLog.Kind.values)
    value = CountField()
    unit = serializers.ChoiceField(Unit.values)
    total = CountField(min_value=1)
    read_index = CountField()
    date = serializers.DateField()
    logged_at = serializers.DateTimeField()
    replaces_log_id = serializers.UUIDField(allow_null=True)


class SyncAnnotationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(read_only=True)
    book_id = serializers.UUIDField()
    type = serializers.ChoiceField(Annotation.Type.values)
    text = VerbatimTextField(max_length=MAX_TEXT_LENGTH)
    page = CountField(allow_null=True)
    location = VerbatimTextField(allow_null=True)
    image_media_id = serializers.UUIDField(allow_null=True)
    audio_media_id = serializers.UUIDField(allow_null=True)
    audio_duration_ms = CountField(allow_null=True)
    is_favorite = serializers.BooleanField()
    source = serializers.ChoiceField(Annotation.Source.values)  # type: ignore[assignment]
    created_at = serializers.DateTimeField()


class SyncAlertSettingSerializer(CamelCaseSerializer):
    mode = serializers.ChoiceField(["default", "none", "custom"])
    time = serializers.TimeField(format=TIME_FORMAT, required=False)
    offset_minutes = CountField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["mode"] == "custom" and not {"time", "offset_minutes"} <= attrs.keys():
            raise serializers.ValidationError("Mode custom requires time and offsetMinutes.")
        return attrs


class SyncAlertOverrideSerializer(CamelCaseSerializer):
    id = serializers.CharField(read_only=True)
    target_type = serializers.ChoiceField(AlertOverride.TargetType.values)
    target_id = VerbatimTextField(max_length=160)
    date = serializers.DateField()
    setting = SyncAlertSettingSerializer()


class SyncQuoteSourceSerializer(CamelCaseSerializer):
    kind = serializers.ChoiceField(["favorites", "book"])
    book_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["kind"] == "book" and "book_id" not in attrs:
            raise serializers.ValidationError("Kind book requires bookId.")
        return attrs


class SyncProfileSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(read_only=True)
    display_name = VerbatimTextField(max_length=MAX_DISPLAY_NAME_LENGTH)
    avatar_media_id = serializers.UUIDField(allow_null=True)
    is_public = serializers.BooleanField()
    default_visibility = serializers.ChoiceField(Visibility.values)
    theme = serializers.ChoiceField(Profile.Theme.values)
    quote_time = serializers.TimeField(format=TIME_FORMAT, allow_null=True)
    reminder_time = serializers.TimeField(format=TIME_FORMAT, allow_null=True)
    widget_quote_source = SyncQuoteSourceSerializer(allow_null=True)
    widget_rotation_minutes = serializers.ChoiceField(Profile.WidgetRotation.values)
    yearly_goal = CountField(allow_null=True)
