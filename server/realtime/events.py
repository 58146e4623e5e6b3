"""Live events. Each is sent when the enclosing transaction commits; a failure is only logged."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from django.db import transaction
from django.db.models import QuerySet

from realtime.models import PushToken, SocketConnection
from realtime.server import socket_server


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def emit_event(room: str, event: str, payload: dict[str, Any]) -> None:
    """Send `event` to every member of `room`. `payload` is sent as given, so use camelCase."""
    message = {"room": room, "name": event, "payload": payload}

    def emit_message() -> None:
        async_to_sync(socket_server.emit)("roomEvent", message, to=room)

    transaction.on_commit(emit_message, robust=True)


def send_push(
    user_ids: Iterable[UUID], message: dict[str, Any], *, excluded_session_id: UUID | None = None
) -> None:
    """Send `message` to the registered devices of `user_ids` that are connected."""
    tokens = PushToken.objects.filter(user_id__in=list(user_ids))

    def emit_message() -> None:
        rooms = [
            get_session_room(session_id)
            for session_id in tokens.values_list("session_id", flat=True)
            if session_id != excluded_session_id
        ]
        # Socket.IO treats an empty recipient list as a broadcast.
        if rooms:
            async_to_sync(socket_server.emit)("push", message, to=rooms)

    transaction.on_commit(emit_message, robust=True)


def remove_user_from_room(user_id: UUID, room: str) -> None:
    """End the user's membership of `room`, with `removed` as its last event."""
    message = {"room": room, "name": "removed", "payload": {}}
    connections = SocketConnection.objects.filter(session__user_id=user_id)

    def leave_room() -> None:
        for socket_id in connections.values_list("socket_id", flat=True):
            async_to_sync(socket_server.leave_room)(socket_id, room)
            async_to_sync(socket_server.emit)("roomEvent", message, to=socket_id)

    transaction.on_commit(leave_room, robust=True)


def disconnect_sockets(connections: QuerySet[SocketConnection]) -> None:
    # Read at once, since the transaction may delete the rows.
    socket_ids = list(connections.values_list("socket_id", flat=True))

    def disconnect_each() -> None:
        for socket_id in socket_ids:
            async_to_sync(socket_server.disconnect)(socket_id)

    transaction.on_commit(disconnect_each, robust=True)
