from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.client_network import get_client_network
from accounts.deletion import delete_account
from accounts.magic_links import get_magic_link, send_magic_link
from accounts.models import MagicLink, Session, User
from accounts.serializers import (
    AppleSignInSerializer,
    CredentialsSerializer,
    EmailAddressSerializer,
    GoogleSignInSerializer,
    MagicLinkSerializer,
    MagicLinkTokenSerializer,
    OwnProfileSerializer,
)
from accounts.services import sign_in_with_apple, sign_in_with_google, sign_in_with_magic_link
from accounts.sessions import create_session_token
from core.requests import get_user, validate_input


class AnonymousView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]


def start_session(user: User) -> Response:
    credentials = {"user_id": user.id, "email": user.email, "token": create_session_token(user)}
    return Response(CredentialsSerializer(credentials).data)


class MagicLinkView(AnonymousView):
    @extend_schema(request=EmailAddressSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """E-mail a sign-in link, whether or not the address has an account."""
        email = validate_input(EmailAddressSerializer, request.data)["email"]
        send_magic_link(email, MagicLink.Purpose.SIGN_IN, get_client_network(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class MagicLinkRedeemView(AnonymousView):
    @extend_schema(request=MagicLinkTokenSerializer, responses=CredentialsSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a link's token for a session. The first sign-in creates the account."""
        token = validate_input(MagicLinkTokenSerializer, request.data)["token"]
        return start_session(sign_in_with_magic_link(token))


class MagicLinkLookupView(AnonymousView):
    @extend_schema(request=MagicLinkTokenSerializer, responses=MagicLinkSerializer)
    def post(self, request: Request) -> Response:
        """Describe a sign-in link without consuming it."""
        token = validate_input(MagicLinkTokenSerializer, request.data)["token"]
        return Response(MagicLinkSerializer(get_magic_link(token, MagicLink.Purpose.SIGN_IN)).data)


class GoogleSignInView(AnonymousView):
    @extend_schema(request=GoogleSignInSerializer, responses=CredentialsSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a Google ID token for a session."""
        fields = validate_input(GoogleSignInSerializer, request.data)
        return start_session(sign_in_with_google(**fields))


class AppleSignInView(AnonymousView):
    @extend_schema(request=AppleSignInSerializer, responses=CredentialsSerializer)
    def post(self, request: Request) -> Response:
        """Exchange an Apple ID token and its raw nonce for a session."""
        fields = validate_input(AppleSignInSerializer, request.data)
        return start_session(sign_in_with_apple(**fields))


class SessionView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Sign out: revoke the caller's session token."""
        cast(Session, request.auth).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(APIView):
    @extend_schema(responses=OwnProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(OwnProfileSerializer(get_user(request).profile).data)


class AccountView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Delete the caller's account and everything in it, at once."""
        delete_account(get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
