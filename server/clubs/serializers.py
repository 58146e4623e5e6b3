from datetime import date, datetime
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from catalog.serializers import CatalogBookSerializer
from clubs.books import BookChoiceSerializer
from clubs.limits import MAX_EVENT_TITLE_LENGTH, MAX_YEARS_FROM_NOW
from clubs.models import Club, Role
from social.serializers import ReaderSerializer


def validate_year(value: date | datetime) -> None:
    if abs(value.year - timezone.now().year) > MAX_YEARS_FROM_NOW:
        raise serializers.ValidationError(
            f"The year is more than {MAX_YEARS_FROM_NOW} from now.", "out_of_range"
        )


class ClubReadDatesSerializer(serializers.Serializer):
    start_date = serializers.DateField(validators=[validate_year])
    end_date = serializers.DateField(validators=[validate_year])

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["end_date"] < attrs["start_date"]:
            message = "end_date is before start_date."
            raise serializers.ValidationError({"end_date": message}, "before_start")
        return attrs


class NewClubReadSerializer(ClubReadDatesSerializer):
    book = BookChoiceSerializer()


class ClubReadSummarySerializer(ClubReadDatesSerializer):
    id = serializers.UUIDField()
    book = CatalogBookSerializer(source="catalog_book")


class ClubReadSerializer(ClubReadSummarySerializer):
    own_book_id = serializers.UUIDField(
        allow_null=True, help_text="The copy with which the caller follows the read."
    )


class ClubInputSerializer(serializers.ModelSerializer):
    class Meta:
        model = Club
        fields = ("name", "description", "is_public")


class ClubSummarySerializer(serializers.Serializer):
    """What the holder of a link sees before joining."""

    id = serializers.UUIDField()
    name = serializers.CharField()
    description = serializers.CharField()
    is_public = serializers.BooleanField()
    member_count = serializers.IntegerField()
    role = serializers.ChoiceField(Role.choices, allow_null=True)
    current_reads = ClubReadSummarySerializer(many=True)


class ClubSerializer(ClubSummarySerializer):
    slug = serializers.CharField()
    invite_token = serializers.SerializerMethodField(help_text="Null unless the caller is admin.")

    def get_invite_token(self, club: Any) -> str | None:
        return club.invite_token if club.role == Role.ADMIN else None


class ClubRoleSerializer(serializers.Serializer):
    role = serializers.ChoiceField(Role.choices)


class ClubMemberSerializer(ClubRoleSerializer):
    reader = ReaderSerializer(source="user.profile")
    joined_at = serializers.DateTimeField()
    is_profile_visible = serializers.BooleanField()


class ClubBanSerializer(serializers.Serializer):
    reader = ReaderSerializer(source="user.profile")


class ClubEventSerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    title = serializers.CharField(max_length=MAX_EVENT_TITLE_LENGTH)
    starts_at = serializers.DateTimeField(validators=[validate_year])


class ClubOptInSerializer(serializers.Serializer):
    book_id = serializers.UUIDField()


class ClubAcknowledgementSerializer(serializers.Serializer):
    end_date = serializers.DateField()


class ClubPaceFiguresSerializer(serializers.Serializer):
    reader_count = serializers.IntegerField()
    lower_quartile = serializers.IntegerField()
    median = serializers.IntegerField()
    upper_quartile = serializers.IntegerField()


class ClubPaceSerializer(serializers.Serializer):
    figures = ClubPaceFiguresSerializer(allow_null=True)


class ScheduledClubEventSerializer(ClubEventSerializer):
    club_id = serializers.UUIDField()
    club_name = serializers.CharField(source="club.name")


class FollowedClubReadSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="read_id")
    club_id = serializers.UUIDField(source="read.club_id")
    club_name = serializers.CharField(source="read.club.name")
    title = serializers.CharField(source="read.catalog_book.title")
    start_date = serializers.DateField(source="read.start_date")
    end_date = serializers.DateField(source="read.end_date")
    book_id = serializers.UUIDField(source="user_book_id")
    acknowledged_end_date = serializers.DateField()


class ClubScheduleSerializer(serializers.Serializer):
    events = ScheduledClubEventSerializer(many=True)
    followed_reads = FollowedClubReadSerializer(many=True)


class ClubLinkSerializer(serializers.Serializer):
    id = serializers.UUIDField(help_text="The id of the club or the poll.")
    title = serializers.CharField()
    token = serializers.CharField()
