"""The messages that a socket can send. A handler's result is the acknowledgement."""

from collections.abc import Callable
from typing import Any, TypeVar

import socketio
from asgiref.sync import sync_to_async
from django.db import DatabaseError, connection
from rest_framework.exceptions import AuthenticationFailed

from realtime import services
from realtime.events import get_session_room
from realtime.server import socket_server

Result = TypeVar("Result")


async def _run_query(function: Callable[..., Result], *args: Any) -> Result:
    def run_and_release() -> Result:
        try:
            return function(*args)
        finally:
            # Django returns a connection to the pool only at the end of an HTTP request.
            connection.close()

    return await sync_to_async(run_and_release)()


async def accept_connection(socket_id: str, environ: dict[str, Any], auth: Any = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        raise socketio.exceptions.ConnectionRefusedError("not_authenticated")
    try:
        session = await _run_query(services.open_connection, socket_id, token)
    except AuthenticationFailed as error:
        raise socketio.exceptions.ConnectionRefusedError(error.get_codes()) from error
    except DatabaseError as error:
        raise socketio.exceptions.ConnectionRefusedError("unavailable") from error
    await socket_server.enter_room(socket_id, get_session_room(session.id))


async def forget_connection(socket_id: str, reason: str) -> None:
    await _run_query(services.close_connection, socket_id)


async def join_room(socket_id: str, room: Any = None, *_: Any) -> bool:
    if not await _run_query(services.is_join_allowed, socket_id, room):
        return False
    await socket_server.enter_room(socket_id, room)
    # A removal that committed after the first check found no membership to end.
    if await _run_query(services.is_join_allowed, socket_id, room):
        return True
    await socket_server.leave_room(socket_id, room)
    return False


async def leave_room(socket_id: str, room: Any = None, *_: Any) -> None:
    if isinstance(room, str):
        await socket_server.leave_room(socket_id, room)


async def register_push_token(socket_id: str, data: Any = None, *_: Any) -> bool:
    return await _run_query(services.register_push_token, socket_id, data)


async def unregister_push_token(socket_id: str, *_: Any) -> None:
    await _run_query(services.unregister_push_token, socket_id)


def create_application(http_application: Any) -> Any:
    """Return an ASGI application that serves Socket.IO and passes other requests on."""
    socket_server.on("connect", accept_connection)
    socket_server.on("disconnect", forget_connection)
    socket_server.on("join", join_room)
    socket_server.on("leave", leave_room)
    socket_server.on("register", register_push_token)
    socket_server.on("unregister", unregister_push_token)
    return socketio.ASGIApp(socket_server, http_application)
