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
from clubs.access import require_admin, require_member
from clubs.serializers import ClubLinkSerializer, ClubReadSummarySerializer
from core.pagination import CursorPagination
from core.requests import get_user, validate_input
from polls import services
from polls.access import require_managed_poll, require_visible_poll
from polls.models import Poll
from polls.serializers import NewPollSerializer, PollChoiceSerializer, PollSerializer


def list_polls(user: User) -> QuerySet[Poll]:
    polls = Poll.objects.visible_to(user).select_related("owner__profile")
    return polls.with_options().with_viewer_state(user)


def create_poll_response(user: User, poll_id: UUID, code: int = status.HTTP_200_OK) -> Response:
    return Response(PollSerializer(get_object_or_404(list_polls(user), id=poll_id)).data, code)


class PollPagination(CursorPagination):
    # A poll's card fills most of a screen.
    page_size = 10


class PollListView(ListAPIView):
    serializer_class = PollSerializer
    pagination_class = PollPagination

    def get_queryset(self) -> QuerySet[Poll]:
        return list_polls(get_user(self.request))

    @extend_schema(request=NewPollSerializer, responses={201: PollSerializer})
    def post(self, request: Request) -> Response:
        user = get_user(request)
        fields = validate_input(NewPollSerializer, request.data)
        club_id = fields.pop("club_id", None)
        club = require_admin(user, club_id).club if club_id else None
        poll = services.create_poll(user, club, **fields)
        return create_poll_response(user, poll.id, status.HTTP_201_CREATED)


class ClubPollListView(ListAPIView):
    serializer_class = PollSerializer
    pagination_class = PollPagination

    def get_queryset(self) -> QuerySet[Poll]:
        member = require_member(get_user(self.request), self.kwargs["club_id"])
        return list_polls(member.user).filter(club=member.club_id)


class PollView(APIView):
    @extend_schema(responses=PollSerializer)
    def get(self, request: Request, poll_id: UUID) -> Response:
        return create_poll_response(get_user(request), poll_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, poll_id: UUID) -> Response:
        services.delete_poll(require_managed_poll(get_user(request), poll_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VoteView(APIView):
    @extend_schema(request=PollChoiceSerializer, responses=PollSerializer)
    def put(self, request: Request, poll_id: UUID) -> Response:
        user = get_user(request)
        require_visible_poll(user, poll_id)
        services.cast_vote(user, poll_id, **validate_input(PollChoiceSerializer, request.data))
        return create_poll_response(user, poll_id)


class CloseView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, poll_id: UUID) -> Response:
        require_managed_poll(get_user(request), poll_id)
        services.close_poll(poll_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class NextReadView(APIView):
    @extend_schema(request=PollChoiceSerializer, responses=ClubReadSummarySerializer)
    def post(self, request: Request, poll_id: UUID) -> Response:
        poll = require_managed_poll(get_user(request), poll_id)
        read = services.schedule_winner(poll, **validate_input(PollChoiceSerializer, request.data))
        return Response(ClubReadSummarySerializer(read).data)


class LinkView(APIView):
    @extend_schema(request=None, responses=PollSerializer)
    def post(self, request: Request, poll_id: UUID) -> Response:
        user = get_user(request)
        require_managed_poll(user, poll_id)
        services.create_link(poll_id)
        return create_poll_response(user, poll_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, poll_id: UUID) -> Response:
        require_managed_poll(get_user(request), poll_id)
        services.revoke_link(poll_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class LinkListView(APIView):
    @extend_schema(responses=ClubLinkSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the poll links that the caller can revoke."""
        polls = Poll.objects.managed_by(get_user(request)).exclude(share_token=None)
        links = polls.order_by("-created_at").values(
            "id", title=F("question"), token=F("share_token")
        )
        return Response(ClubLinkSerializer(links, many=True).data)


class OpenLinkView(APIView):
    @extend_schema(request=None, responses=PollSerializer)
    def post(self, request: Request, token: str) -> Response:
        """Give the caller access to the poll of a link, until the link is revoked."""
        user = get_user(request)
        return create_poll_response(user, services.open_link(user, token).id)
