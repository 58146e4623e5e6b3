from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from clubs import services
from clubs.access import require_admin, require_member
from clubs.models import ClubBan, ClubMember
from clubs.serializers import ClubBanSerializer, ClubMemberSerializer, ClubRoleSerializer
from core.pagination import CursorPagination
from core.requests import get_user, validate_input
from social.visibility import get_visible_profiles


class MemberPagination(CursorPagination):
    ordering = "joined_at"


class MemberListView(ListAPIView):
    serializer_class = ClubMemberSerializer
    pagination_class = MemberPagination

    def get_queryset(self) -> QuerySet[ClubMember]:
        viewer = require_member(get_user(self.request), self.kwargs["club_id"])
        members = ClubMember.objects.visible_to(viewer).select_related("user__profile")
        visible_profile = get_visible_profiles(viewer.user).filter(user=OuterRef("user"))
        return members.annotate(is_profile_visible=Exists(visible_profile))


class MemberView(APIView):
    @extend_schema(request=ClubRoleSerializer, responses={204: None})
    def put(self, request: Request, club_id: UUID, user_id: UUID) -> Response:
        require_admin(get_user(request), club_id)
        services.set_role(club_id, user_id, **validate_input(ClubRoleSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, club_id: UUID, user_id: UUID) -> Response:
        """Leave the club or, as an admin, remove another member, who then cannot rejoin."""
        user = get_user(request)
        is_removal = user_id != user.id
        if is_removal:
            require_admin(user, club_id)
        services.end_membership(club_id, user_id, is_banned=is_removal)
        return Response(status=status.HTTP_204_NO_CONTENT)


class BanListView(ListAPIView):
    serializer_class = ClubBanSerializer
    pagination_class = CursorPagination

    def get_queryset(self) -> QuerySet[ClubBan]:
        admin = require_admin(get_user(self.request), self.kwargs["club_id"])
        return admin.club.bans.select_related("user__profile")


class BanView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, club_id: UUID, user_id: UUID) -> Response:
        """Let a removed member join again."""
        require_admin(get_user(request), club_id).club.bans.filter(user=user_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
