from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import Profile
from catalog.serializers import CatalogBookSerializer
from core.limits import MAX_DISPLAY_NAME_LENGTH
from library.models import Unit, UserBook
from social.models import FeedEvent, FollowState


class ReaderSerializer(serializers.Serializer):
    """The name and avatar of a `Profile`."""

    id = serializers.UUIDField(source="user_id")
    display_name = serializers.CharField()
    avatar_media_id = serializers.UUIDField(allow_null=True)


class ListedReaderSerializer(ReaderSerializer):
    """Needs `follow_states`, the caller's state by user id, in its context."""

    follow_state = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(choices=FollowState.choices))
    def get_follow_state(self, profile: Profile) -> str:
        return str(self.context["follow_states"].get(profile.user_id, FollowState.NONE))


class ReaderCountsSerializer(serializers.Serializer):
    followers = serializers.IntegerField()
    following = serializers.IntegerField()
    want = serializers.IntegerField()
    reading = serializers.IntegerField()
    finished = serializers.IntegerField()


class ReaderProfileSerializer(serializers.Serializer):
    reader = ReaderSerializer()
    is_public = serializers.BooleanField()
    follow_state = serializers.ChoiceField(choices=FollowState.choices)
    is_follower = serializers.BooleanField(help_text="Whether the reader follows the caller.")
    counts = ReaderCountsSerializer(
        allow_null=True, help_text="Null when the caller sees only the name and avatar."
    )


class FollowSummarySerializer(serializers.Serializer):
    followers = serializers.IntegerField()
    following = serializers.IntegerField()
    requests = serializers.IntegerField()


class FollowSerializer(serializers.Serializer):
    token = serializers.CharField(
        required=False, write_only=True, help_text="The link token of a private profile."
    )
    follow_state = serializers.ChoiceField(choices=FollowState.choices, read_only=True)


class ListedEntrySerializer(CatalogBookSerializer):
    """A catalog entry, or null for an unlisted one."""

    def get_attribute(self, instance: Any) -> Any:
        entry = super().get_attribute(instance)
        return entry if entry and entry.is_listed else None


class BookTitleSerializer(serializers.Serializer):
    """Names a `UserBook` to other readers."""

    title = serializers.CharField()
    authors = serializers.ListField(child=serializers.CharField())
    catalog_book = ListedEntrySerializer(allow_null=True)


class VisibleProgressSerializer(serializers.Serializer):
    unit = serializers.ChoiceField(choices=Unit.choices)
    total = serializers.IntegerField(allow_null=True)
    current = serializers.IntegerField()


class VisibleBookSerializer(BookTitleSerializer):
    """Everything that another reader or a link can show of a `UserBook`."""

    cover_media_id = serializers.UUIDField(allow_null=True)
    status = serializers.ChoiceField(choices=UserBook.Status.choices)
    is_paused = serializers.BooleanField()
    is_abandoned = serializers.BooleanField()
    progress = VisibleProgressSerializer(source="*")


# The columns that VisibleBookSerializer reads. Lists load no others, such as long notes.
VISIBLE_BOOK_COLUMNS = (
    *("title", "authors", "cover_media_id", "status", "is_paused", "is_abandoned"),
    *("unit", "total", "current"),
    *(f"catalog_book__{name}" for name in (*CatalogBookSerializer.Meta.fields, "is_listed")),
)


class ReviewTextSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    rating = serializers.IntegerField()
    body = serializers.CharField()
    created_at = serializers.DateTimeField()


class FeedEventSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(choices=FeedEvent.Kind.choices)
    actor = ReaderSerializer(source="actor.profile")
    book = VisibleBookSerializer()
    progress = VisibleProgressSerializer(source="*")
    review = ReviewTextSerializer(allow_null=True)
    created_at = serializers.DateTimeField()


class ReaderSearchSerializer(serializers.Serializer):
    query = serializers.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, allow_blank=True, default="")


class AudienceSerializer(serializers.Serializer):
    audience = serializers.ChoiceField(
        choices=["followers", "public"],
        required=False,
        help_text="Whose view of the caller's own profile to return. Ignored for other profiles.",
    )


class ShelfQuerySerializer(AudienceSerializer):
    status = serializers.ChoiceField(choices=UserBook.Status.choices)
