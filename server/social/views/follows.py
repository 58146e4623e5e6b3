from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import Profile
from core.requests import get_user, validate_input
from social.models import Block, Follow
from social.profiles import count_follows, get_active_follows
from social.serializers import FollowSerializer, FollowSummarySerializer
from social.services import block_reader, follow_reader
from social.views.readers import ReaderListView


class FollowSummaryView(APIView):
    @extend_schema(responses=FollowSummarySerializer)
    def get(self, request: Request) -> Response:
        return Response(count_follows(get_user(request).id))


class FollowingListView(ReaderListView):
    """The readers whom the caller follows or has asked to follow."""

    def get_queryset(self) -> QuerySet[Follow]:
        follows = get_active_follows().filter(follower=get_user(self.request))
        return follows.select_related("followee__profile")

    def get_profile(self, row: Follow) -> Profile:
        return row.followee.profile


class FollowingView(APIView):
    @extend_schema(request=FollowSerializer, responses=FollowSerializer)
    def put(self, request: Request, user_id: UUID) -> Response:
        """Follow a public profile, or ask to follow a private one."""
        token = validate_input(FollowSerializer, request.data).get("token")
        return Response({"follow_state": follow_reader(get_user(request), user_id, token).state})

    @extend_schema(responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        """Unfollow, or withdraw a request."""
        Follow.objects.filter(follower=get_user(request), followee=user_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class FollowerListView(ReaderListView):
    """The caller's followers."""

    is_accepted = True

    def get_queryset(self) -> QuerySet[Follow]:
        follows = get_active_follows().filter(followee=get_user(self.request))
        return follows.filter(is_accepted=self.is_accepted).select_related("follower__profile")

    def get_profile(self, row: Follow) -> Profile:
        return row.follower.profile


class FollowRequestListView(FollowerListView):
    """The readers who wait for the caller's approval."""

    is_accepted = False


class FollowerView(APIView):
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        """Approve a request."""
        follows = Follow.objects.filter(follower=user_id, followee=get_user(request))
        if follows.update(is_accepted=True) == 0:
            raise Http404
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        """Remove a follower, or decline a request."""
        Follow.objects.filter(follower=user_id, followee=get_user(request)).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class BlockListView(ReaderListView):
    """The readers whom the caller blocks."""

    def get_queryset(self) -> QuerySet[Block]:
        blocks = Block.objects.filter(blocker=get_user(self.request))
        return blocks.select_related("blocked__profile")

    def get_profile(self, row: Block) -> Profile:
        return row.blocked.profile


class BlockView(APIView):
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        """Block a reader and end the follows in both directions."""
        block_reader(get_user(request), user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        Block.objects.filter(blocker=get_user(request), blocked=user_id).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
