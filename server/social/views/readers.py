from typing import Any
from uuid import UUID

from django.db.models import QuerySet, TextField
from django.db.models.functions import Concat
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import Profile
from core.pagination import CursorPagination
from core.requests import get_user, validate_input
from library.models import UserBook
from social import serializers
from social.profiles import describe_profile, get_follow_states, get_profile_books
from social.visibility import get_unblocked_profiles, get_visible_profiles


def find_profile(request: Request, user_id: UUID) -> Profile:
    return get_object_or_404(get_visible_profiles(get_user(request)), user=user_id)


def get_audience(request: Request) -> str | None:
    return validate_input(serializers.AudienceSerializer, request.query_params).get("audience")


class ReaderListView(ListAPIView):
    """A page of readers, each with whether the caller follows them."""

    serializer_class = serializers.ListedReaderSerializer
    pagination_class = CursorPagination

    def get_profile(self, row: Any) -> Profile:
        """Return the profile that a row of the queryset stands for."""
        raise NotImplementedError

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        rows = self.paginate_queryset(self.get_queryset()) or []
        profiles = [self.get_profile(row) for row in rows]
        states = get_follow_states(get_user(request), [profile.user_id for profile in profiles])
        serializer = self.serializer_class(profiles, many=True, context={"follow_states": states})
        return self.get_paginated_response(serializer.data)


@extend_schema_view(get=extend_schema(parameters=[serializers.ReaderSearchSerializer]))
class ReaderSearchView(ReaderListView):
    """The public profiles whose name holds every word of `query`, whatever its accents."""

    def get_queryset(self) -> QuerySet[Profile]:
        user = get_user(self.request)
        search = validate_input(serializers.ReaderSearchSerializer, self.request.query_params)
        profiles = get_unblocked_profiles(user).filter(is_public=True)
        for word in search["query"].split():
            profiles = profiles.filter(display_name__unaccent__icontains=word)
        return profiles.exclude(user=user).exclude(display_name="")

    def get_profile(self, row: Profile) -> Profile:
        return row


class ReaderView(APIView):
    @extend_schema(
        parameters=[serializers.AudienceSerializer], responses=serializers.ReaderProfileSerializer
    )
    def get(self, request: Request, user_id: UUID) -> Response:
        profile = find_profile(request, user_id)
        description = describe_profile(get_user(request), profile, get_audience(request))
        return Response(serializers.ReaderProfileSerializer(description).data)


# Imported books share one `created_at`, and a cursor needs a unique position.
SHELF_POSITION = Concat("created_at", "id", output_field=TextField())


class ShelfPagination(CursorPagination):
    ordering = "-position"


@extend_schema_view(get=extend_schema(parameters=[serializers.ShelfQuerySerializer]))
class ReaderBooksView(ListAPIView):
    """The books with one status that the caller sees on a profile."""

    serializer_class = serializers.VisibleBookSerializer
    pagination_class = ShelfPagination

    def get_queryset(self) -> QuerySet[UserBook]:
        query = validate_input(serializers.ShelfQuerySerializer, self.request.query_params)
        profile = find_profile(self.request, self.kwargs["user_id"])
        books = get_profile_books(get_user(self.request), profile, query.get("audience"))
        shelf = books.filter(status=query["status"]).select_related("catalog_book")
        return shelf.only(*serializers.VISIBLE_BOOK_COLUMNS).annotate(position=SHELF_POSITION)
