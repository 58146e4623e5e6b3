from uuid import UUID

from django.db.models import F, QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from clubs import services
from clubs.access import require_admin
from clubs.models import Club, Role
from clubs.serializers import (
    ClubInputSerializer,
    ClubLinkSerializer,
    ClubSerializer,
    ClubSummarySerializer,
)
from core.pagination import CursorPagination
from core.requests import get_user, validate_input


def create_club_response(user: User, club_id: UUID, code: int = status.HTTP_200_OK) -> Response:
    club = get_object_or_404(Club.objects.visible_to(user).with_summary(user), id=club_id)
    return Response(ClubSerializer(club).data, code)


class ClubListView(ListAPIView):
    serializer_class = ClubSerializer
    pagination_class = CursorPagination

    def get_queryset(self) -> QuerySet[Club]:
        user = get_user(self.request)
        return Club.objects.visible_to(user).with_summary(user)

    @extend_schema(request=ClubInputSerializer, responses={201: ClubSerializer})
    def post(self, request: Request) -> Response:
        user = get_user(request)
        club = services.create_club(user, **validate_input(ClubInputSerializer, request.data))
        return create_club_response(user, club.id, status.HTTP_201_CREATED)


class ClubView(APIView):
    @extend_schema(responses=ClubSerializer)
    def get(self, request: Request, club_id: UUID) -> Response:
        return create_club_response(get_user(request), club_id)

    @extend_schema(request=ClubInputSerializer, responses=ClubSerializer)
    def patch(self, request: Request, club_id: UUID) -> Response:
        admin = require_admin(get_user(request), club_id)
        fields = validate_input(ClubInputSerializer, request.data, partial=True)
        services.update_club(admin.club, fields)
        return create_club_response(admin.user, club_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, club_id: UUID) -> Response:
        services.delete_club(require_admin(get_user(request), club_id).club)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ClubsAtRiskView(APIView):
    @extend_schema(responses=ClubSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the clubs that deleting the caller's account would delete."""
        user = get_user(request)
        clubs = services.list_clubs_at_risk(user).with_summary(user).order_by("name")
        return Response(ClubSummarySerializer(clubs, many=True).data)


class InviteView(APIView):
    @extend_schema(request=None, responses=ClubSerializer)
    def post(self, request: Request, club_id: UUID) -> Response:
        admin = require_admin(get_user(request), club_id)
        services.create_invite(club_id)
        return create_club_response(admin.user, club_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, club_id: UUID) -> Response:
        require_admin(get_user(request), club_id)
        services.revoke_invite(club_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class InviteListView(APIView):
    @extend_schema(responses=ClubLinkSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the invite links that the caller can revoke."""
        clubs = Club.objects.filter(
            members__user=get_user(request), members__role=Role.ADMIN, invite_token__isnull=False
        )
        links = clubs.order_by("name").values("id", title=F("name"), token=F("invite_token"))
        return Response(ClubLinkSerializer(links, many=True).data)


class JoinView(APIView):
    """Shows and joins the club of a link: a public club's `slug` or an invite's `token`."""

    @extend_schema(responses=ClubSummarySerializer)
    def get(self, request: Request, **link: str) -> Response:
        return Response(ClubSummarySerializer(self._get_club(get_user(request), link)).data)

    @extend_schema(request=None, responses=ClubSerializer)
    def post(self, request: Request, **link: str) -> Response:
        user = get_user(request)
        club = self._get_club(user, link)
        services.join_club(user, club.id)
        return create_club_response(user, club.id)

    def _get_club(self, user: User, link: dict[str, str]) -> Club:
        clubs = Club.objects.linked_by(**link).previewable_by(user)
        return get_object_or_404(clubs.with_summary(user))
