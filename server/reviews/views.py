from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet, Subquery
from django.db.models.lookups import IsNull
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from catalog.models import CatalogBook
from catalog.services import get_accessible_entries
from core.pagination import CursorPagination
from core.requests import get_user, validate_input
from reviews import serializers
from reviews.models import Review
from reviews.ratings import summarize_ratings
from reviews.services import publish_review
from social.profiles import get_profile_books
from social.serializers import AudienceSerializer, ReviewTextSerializer
from social.views.readers import find_profile, get_audience
from social.visibility import get_visible_profiles


def find_entry(request: Request, catalog_book_id: UUID) -> CatalogBook:
    return get_object_or_404(get_accessible_entries(get_user(request)), id=catalog_book_id)


class BookRatingsView(APIView):
    @extend_schema(responses=serializers.BookRatingsSerializer)
    def get(self, request: Request, catalog_book_id: UUID) -> Response:
        """Return an entry with its community rating and the caller's review."""
        entry = find_entry(request, catalog_book_id)
        own_review = entry.reviews.filter(user=get_user(request)).first()
        ratings = summarize_ratings(entry.id) | {"catalog_book": entry, "own_review": own_review}
        return Response(serializers.BookRatingsSerializer(ratings).data)


class BookReviewsView(ListAPIView):
    """The other readers' reviews of an entry, newest first."""

    serializer_class = serializers.BookReviewSerializer
    pagination_class = CursorPagination

    def get_queryset(self) -> QuerySet[Review]:
        user = get_user(self.request)
        entry = find_entry(self.request, self.kwargs["catalog_book_id"])
        reviews = Review.objects.visible_to(user).filter(catalog_book=entry).exclude(user=user)
        visible_profile = get_visible_profiles(user).filter(user=OuterRef("user"))
        return reviews.select_related("user__profile").annotate(
            is_profile_visible=Exists(visible_profile)
        )


class OwnReviewView(APIView):
    @extend_schema(request=serializers.ReviewInputSerializer, responses=ReviewTextSerializer)
    def put(self, request: Request, catalog_book_id: UUID) -> Response:
        """Publish the caller's review, or replace it."""
        values = validate_input(serializers.ReviewInputSerializer, request.data)
        review = publish_review(get_user(request), find_entry(request, catalog_book_id), **values)
        return Response(ReviewTextSerializer(review).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, catalog_book_id: UUID) -> Response:
        Review.objects.filter(user=get_user(request), catalog_book=catalog_book_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


@extend_schema_view(get=extend_schema(parameters=[AudienceSerializer]))
class ReaderReviewsView(ListAPIView):
    """A reader's reviews of the books that the caller sees on their profile."""

    serializer_class = serializers.ReaderReviewSerializer
    pagination_class = CursorPagination

    def get_queryset(self) -> QuerySet[Review]:
        profile = find_profile(self.request, self.kwargs["user_id"])
        books = get_profile_books(get_user(self.request), profile, get_audience(self.request))
        # Unlike IN or EXISTS, this looks up one copy per review and never scans the library.
        copy_id = Subquery(books.filter(catalog_book=OuterRef("catalog_book")).values("id")[:1])
        reviews = Review.objects.filter(user=profile.user_id, catalog_book__is_listed=True)
        return reviews.filter(IsNull(copy_id, False)).select_related("catalog_book")
