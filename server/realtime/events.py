"""Live events. Each is sent when the enclosing transaction commits."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from django.db import transaction

from realtime.server import socket_server


def _emit_on_commit(event: str, data: dict[str, Any], rooms: list[str]) -> None:
    transaction.on_commit(
        lambda: async_to_sync(socket_server.emit)(event, data, to=rooms), robust=True
    )


def emit_event(room: str, event: str, payload: dict[str, Any]) -> None:
    """Send `event` to every member of `room`. `payload` is sent as given, so use camelCase."""
    _emit_on_commit("roomEvent", {"room": room, "event": event, "payload": payload}, [room])


def send_push(user_ids: Iterable[UUID], message: dict[str, Any]) -> None:
    """Send `message` to every registered device of `user_ids`."""
    rooms = [f"user:{user_id}" for user_id in user_ids]
    if rooms:
        _emit_on_commit("push", message, rooms)


def remove_user_from_room(user_id: UUID, room: str) -> None:
    _emit_on_commit("removed", {"room": room}, [f"user:{user_id}"])
