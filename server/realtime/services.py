"""The database work of the socket handlers."""

from typing import Any

from django.core.exceptions import ValidationError
from rest_framework import serializers

from accounts.models import Session
from accounts.sessions import authenticate_token
from realtime.models import MAX_PUSH_TOKEN_LENGTH, PushToken, SocketConnection
from realtime.rooms import can_join_room


class PushRegistrationSerializer(serializers.Serializer):
    token = serializers.CharField(max_length=MAX_PUSH_TOKEN_LENGTH)
    platform = serializers.ChoiceField(PushToken.Platform.values)


def open_connection(socket_id: str, session_token: str) -> Session:
    """Record the socket under the session of `session_token`, or raise `AuthenticationFailed`."""
    session = authenticate_token(session_token)
    SocketConnection.objects.create(socket_id=socket_id, session=session)
    return session


def close_connection(socket_id: str) -> None:
    SocketConnection.objects.filter(socket_id=socket_id).delete()


def _find_session(socket_id: str) -> Session | None:
    sessions = Session.objects.select_related("user").filter(user__is_active=True)
    return sessions.filter(socketconnection=socket_id).first()


def is_join_allowed(socket_id: str, room: Any) -> bool:
    session = _find_session(socket_id)
    if session is None or not isinstance(room, str) or not room.isprintable():
        return False
    try:
        return can_join_room(session.user, room)
    except (ValidationError, ValueError):
        # The id in the room's name is malformed.
        return False


def register_push_token(socket_id: str, data: Any) -> bool:
    session = _find_session(socket_id)
    serializer = PushRegistrationSerializer(data=data)
    if session is None or not serializer.is_valid():
        return False
    PushToken.objects.update_or_create(
        session=session, defaults={"user": session.user, **serializer.validated_data}
    )
    return True


def unregister_push_token(socket_id: str) -> None:
    PushToken.objects.filter(session__socketconnection=socket_id).delete()
