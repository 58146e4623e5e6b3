"""Signed, revocable session tokens."""

from uuid import UUID

import jwt
from django.conf import settings
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import Session, User

ALGORITHM = "HS256"
AUDIENCE = "pacemark-session"


def create_session_token(user: User) -> str:
    session = Session.objects.create(user=user)
    claims = {"sub": str(user.id), "sid": str(session.id), "aud": AUDIENCE}
    return jwt.encode(claims, _get_signing_key(), algorithm=ALGORITHM)


def authenticate_token(token: str) -> Session:
    """Return the session of `token`, or raise with `session_expired` or `account_deleted`."""
    try:
        claims = jwt.decode(token, _get_signing_key(), algorithms=[ALGORITHM], audience=AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise AuthenticationFailed("The session token is invalid.", "session_expired") from error

    sessions = Session.objects.select_related("user").filter(user__is_active=True)
    session = sessions.filter(id=claims["sid"]).first()
    if session is not None:
        return session
    require_existing_user(claims["sub"])
    raise AuthenticationFailed("The session was revoked.", "session_expired")


def require_existing_user(user_id: UUID | str) -> None:
    if not User.objects.filter(id=user_id).exists():
        raise AuthenticationFailed("The account was deleted.", "account_deleted")


def _get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(settings.SECRET_KEY, ALGORITHM)
