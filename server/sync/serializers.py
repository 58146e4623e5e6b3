from typing import Any

from rest_framework import serializers

from core.limits import MAX_PUSH_RECORD_COUNT
from sync import record_serializers
from sync.fields import CamelCaseSerializer, CountField, UnvalidatedDictField
from sync.models import Tombstone
from sync.rejections import PushTooLargeError, RejectionCode

RECORD_TYPES = ["profile", "book", "plan", "log", "annotation", "alertOverride"]
MAX_SAFE_INTEGER = 2**53 - 1
MAX_APP_VERSION_LENGTH = 64


class SyncEditSerializer(CamelCaseSerializer):
    updated_at = CountField(
        max_value=MAX_SAFE_INTEGER, help_text="Milliseconds since 1970 on the device's clock."
    )
    values = UnvalidatedDictField(help_text="The new value of each edited field, by name.")


class SyncChangeSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(RECORD_TYPES)
    id = serializers.CharField(max_length=200, trim_whitespace=False)
    edits = SyncEditSerializer(many=True, allow_empty=False)


class SyncDeletionSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(Tombstone.RecordType.values)
    id = serializers.UUIDField()


class SyncPushSerializer(CamelCaseSerializer):
    device_id = serializers.CharField(max_length=64)
    device_time = CountField(
        max_value=MAX_SAFE_INTEGER, help_text="The device's clock when it sent the request."
    )
    app_version = serializers.CharField(max_length=MAX_APP_VERSION_LENGTH)
    changes = SyncChangeSerializer(many=True)
    deletions = SyncDeletionSerializer(many=True)

    def to_internal_value(self, data: Any) -> Any:
        # Counted before the records are validated, so that an oversized push is refused quickly.
        lists = [data.get("changes"), data.get("deletions")] if isinstance(data, dict) else []
        if sum(len(items) for items in lists if isinstance(items, list)) > MAX_PUSH_RECORD_COUNT:
            raise PushTooLargeError
        return super().to_internal_value(data)

    def validate_changes(self, changes: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({(change["type"], change["id"]) for change in changes}) < len(changes):
            raise serializers.ValidationError("changes names a record twice.", "duplicate")
        return changes


class SyncRejectionSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(RECORD_TYPES)
    id = serializers.CharField()
    code = serializers.ChoiceField(RejectionCode.values)
    field = serializers.CharField(allow_null=True)


class SyncPushResultSerializer(CamelCaseSerializer):
    rejections = SyncRejectionSerializer(many=True)


class SyncPullQuerySerializer(serializers.Serializer):
    cursor = CountField(max_value=MAX_SAFE_INTEGER, default=0)
    client = serializers.CharField(
        max_length=MAX_APP_VERSION_LENGTH, required=False, help_text="The version of the app."
    )


class SyncPageSerializer(CamelCaseSerializer):
    profile = record_serializers.SyncProfileSerializer(allow_null=True)
    books = record_serializers.SyncBookSerializer(many=True)
    plans = record_serializers.SyncPlanSerializer(many=True)
    logs = record_serializers.SyncLogSerializer(many=True)
    annotations = record_serializers.SyncAnnotationSerializer(many=True)
    alert_overrides = record_serializers.SyncAlertOverrideSerializer(many=True)
    deletions = SyncDeletionSerializer(many=True)
    cursor = serializers.IntegerField()
    has_more = serializers.BooleanField()
