from typing import TypeVar
from uuid import UUID

from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.requests import get_user, validate_input
from sharing import links, services
from sharing.serializers import (
    ActiveLinkSerializer,
    CardImageSerializer,
    SharedCardSerializer,
    ShareTokenSerializer,
)
from social.profiles import describe_profile
from social.serializers import ReaderProfileSerializer, VisibleBookSerializer

Target = TypeVar("Target")


def require_target(target: Target | None) -> Target:
    if target is None:
        raise Http404
    return target


class ActiveLinksView(APIView):
    @extend_schema(responses=ActiveLinkSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the caller's profile, book and card links."""
        active_links = links.list_active_links(get_user(request))
        return Response(ActiveLinkSerializer(active_links, many=True).data)


class BookLinkView(APIView):
    @extend_schema(request=None, responses=ShareTokenSerializer)
    def put(self, request: Request, book_id: UUID) -> Response:
        return Response({"token": services.create_book_link(get_user(request), book_id)})

    @extend_schema(responses={204: None})
    def delete(self, request: Request, book_id: UUID) -> Response:
        services.revoke_book_link(get_user(request), book_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CardLinkView(APIView):
    @extend_schema(request=CardImageSerializer, responses=ShareTokenSerializer)
    def put(self, request: Request, annotation_id: UUID) -> Response:
        values = validate_input(CardImageSerializer, request.data)
        token = services.create_card_link(get_user(request), annotation_id, **values)
        return Response({"token": token})

    @extend_schema(responses={204: None})
    def delete(self, request: Request, annotation_id: UUID) -> Response:
        services.revoke_card_link(get_user(request), annotation_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileLinkView(APIView):
    @extend_schema(request=None, responses=ShareTokenSerializer)
    def put(self, request: Request) -> Response:
        return Response({"token": services.create_profile_link(get_user(request))})

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        services.revoke_profile_link(get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class SharedBookView(APIView):
    @extend_schema(responses=VisibleBookSerializer)
    def get(self, request: Request, token: str) -> Response:
        book = require_target(links.find_shared_book(token, get_user(request)))
        return Response(VisibleBookSerializer(book).data)


class SharedCardView(APIView):
    @extend_schema(responses=SharedCardSerializer)
    def get(self, request: Request, token: str) -> Response:
        card = require_target(links.find_shared_card(token, get_user(request)))
        return Response(SharedCardSerializer(card).data)


class SharedProfileView(APIView):
    @extend_schema(responses=ReaderProfileSerializer)
    def get(self, request: Request, token: str) -> Response:
        user = get_user(request)
        profile = require_target(links.find_shared_profile(token, user))
        return Response(ReaderProfileSerializer(describe_profile(user, profile)).data)
