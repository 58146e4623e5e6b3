from rest_framework import serializers

from catalog.serializers import CatalogBookSerializer
from reviews.models import MAX_REVIEW_LENGTH, RATINGS
from social.serializers import ListedEntrySerializer, ReaderSerializer, ReviewTextSerializer


class ReviewInputSerializer(serializers.Serializer):
    rating = serializers.IntegerField(min_value=RATINGS[0], max_value=RATINGS[-1])
    body = serializers.CharField(max_length=MAX_REVIEW_LENGTH, allow_blank=True)


class BookReviewSerializer(ReviewTextSerializer):
    author = ReaderSerializer(source="user.profile")
    is_profile_visible = serializers.BooleanField()


class ReaderReviewSerializer(ReviewTextSerializer):
    catalog_book = CatalogBookSerializer()


class BookRatingsSerializer(serializers.Serializer):
    catalog_book = ListedEntrySerializer(allow_null=True)
    average_rating = serializers.FloatField(allow_null=True)
    review_count = serializers.IntegerField()
    distribution = serializers.ListField(
        child=serializers.IntegerField(), help_text="The counts of the ratings 1 to 5."
    )
    own_review = ReviewTextSerializer(allow_null=True)
