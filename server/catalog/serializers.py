from rest_framework import serializers

from catalog.models import CatalogBook
from core.limits import MAX_TITLE_LENGTH, MAX_TOTAL

MAX_QUERY_LENGTH = 200


class CatalogBookSerializer(serializers.ModelSerializer):
    class Meta:
        model = CatalogBook
        fields = read_only_fields = (
            "id",
            "title",
            "authors",
            "isbn",
            "page_count",
            "chapter_count",
            "genre",
            "cover_media_id",
        )


class CatalogSearchResultSerializer(CatalogBookSerializer):
    average_rating = serializers.FloatField(allow_null=True, read_only=True)
    review_count = serializers.IntegerField(read_only=True)

    class Meta:
        model = CatalogBook
        read_only_fields = CatalogBookSerializer.Meta.fields
        fields = (*read_only_fields, "average_rating", "review_count")


class CatalogQuerySerializer(serializers.Serializer):
    query = serializers.CharField(max_length=MAX_QUERY_LENGTH, allow_blank=True)


class EditionSerializer(serializers.Serializer):
    """The description of a book that a reader makes public."""

    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    authors = serializers.ListField(
        child=serializers.CharField(max_length=MAX_TITLE_LENGTH), default=list
    )
    isbn = serializers.RegexField(r"^[0-9]{13}$", allow_null=True, default=None)
    page_count = serializers.IntegerField(
        min_value=1, max_value=MAX_TOTAL, allow_null=True, default=None
    )
    chapter_count = serializers.IntegerField(
        min_value=1, max_value=MAX_TOTAL, allow_null=True, default=None
    )
    genre = serializers.CharField(max_length=MAX_TITLE_LENGTH, allow_null=True, default=None)
    cover_media_id = serializers.UUIDField(allow_null=True, default=None)
