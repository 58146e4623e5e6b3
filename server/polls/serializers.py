from datetime import datetime
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from catalog.serializers import CatalogBookSerializer
from clubs.books import BookChoiceSerializer
from clubs.serializers import validate_year
from polls.limits import (
    MAX_OPTION_COUNT,
    MAX_OPTION_LABEL_LENGTH,
    MAX_QUESTION_LENGTH,
    MIN_OPTION_COUNT,
)
from polls.models import PollOption
from social.serializers import ReaderSerializer

REQUIRED_FIELDS_BY_KIND: dict[str, list[str]] = {
    PollOption.Kind.TEXT: ["label"],
    PollOption.Kind.BOOK: ["book"],
    # The label of an image is also its text for screen readers.
    PollOption.Kind.IMAGE: ["label", "image_media_id"],
}


class NewPollOptionSerializer(serializers.Serializer):
    kind = serializers.ChoiceField(PollOption.Kind.choices)
    label = serializers.CharField(max_length=MAX_OPTION_LABEL_LENGTH, required=False)  # type: ignore[assignment]
    book = BookChoiceSerializer(required=False)
    image_media_id = serializers.UUIDField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        for name in REQUIRED_FIELDS_BY_KIND[attrs["kind"]]:
            if name not in attrs:
                message = f"A {attrs['kind']} option requires {name}."
                raise serializers.ValidationError({name: message}, "required")
        return attrs


class NewPollSerializer(serializers.Serializer):
    club_id = serializers.UUIDField(allow_null=True, required=False)
    question = serializers.CharField(max_length=MAX_QUESTION_LENGTH)
    closes_at = serializers.DateTimeField(validators=[validate_year])
    options = serializers.ListField(
        child=NewPollOptionSerializer(), min_length=MIN_OPTION_COUNT, max_length=MAX_OPTION_COUNT
    )

    def validate_closes_at(self, closes_at: datetime) -> datetime:
        if closes_at <= timezone.now():
            raise serializers.ValidationError("closes_at is in the past.", "in_past")
        return closes_at


class PollChoiceSerializer(serializers.Serializer):
    option_id = serializers.UUIDField()


class PollOptionSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(PollOption.Kind.choices)
    label = serializers.CharField()  # type: ignore[assignment]
    book = CatalogBookSerializer(source="catalog_book", allow_null=True)
    image_media_id = serializers.UUIDField(allow_null=True)


class PollClubSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class PollSerializer(serializers.Serializer):
    """A poll as one viewer sees it."""

    id = serializers.UUIDField()
    club = PollClubSerializer(allow_null=True)
    author = ReaderSerializer(source="owner.profile")
    question = serializers.CharField()
    closes_at = serializers.DateTimeField()
    is_closed = serializers.BooleanField()
    options = PollOptionSerializer(many=True)
    own_option_id = serializers.UUIDField(allow_null=True)
    vote_counts = serializers.SerializerMethodField(
        help_text="In the order of `options`. Null until the caller votes or the poll closes."
    )
    can_manage = serializers.BooleanField()
    share_token = serializers.SerializerMethodField(help_text="Null unless `canManage`.")
    next_read_id = serializers.UUIDField(allow_null=True)

    @extend_schema_field(serializers.ListField(child=serializers.IntegerField(), allow_null=True))
    def get_vote_counts(self, poll: Any) -> list[int] | None:
        if poll.own_option_id is None and not poll.is_closed:
            return None
        return [option.vote_count for option in poll.options.all()]

    def get_share_token(self, poll: Any) -> str | None:
        return poll.share_token if poll.can_manage else None
