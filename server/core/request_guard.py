"""Refuses the requests that Django's ASGI handler mishandles before any view runs.

It stores a whole body whatever its size, and raises for an unusable encoding in Content-Type.
"""

import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.utils.http import parse_header_parameters
from rest_framework import status

from core.errors import build_error_body
from core.limits import MAX_BODY_BYTES, MAX_RECORDING_BYTES

Event = Mapping[str, Any]
Receive = Callable[[], Awaitable[Event]]
Send = Callable[[Event], Awaitable[None]]
Application = Callable[..., Awaitable[None]]

UPLOAD_PATH_PREFIX = "/api/v1/uploads/"


class RequestGuard:
    """ASGI middleware around Django's application."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        is_upload = scope["path"].startswith(UPLOAD_PATH_PREFIX)
        max_byte_count = MAX_RECORDING_BYTES if is_upload else MAX_BODY_BYTES
        if int(_get_header(scope, b"content-length") or 0) > max_byte_count:
            await _refuse_size(send, max_byte_count)
        elif not _is_utf8(_get_header(scope, b"content-type")):
            body = build_error_body("unsupported_media_type", "The charset must be utf-8.")
            await _send_json(send, status.HTTP_415_UNSUPPORTED_MEDIA_TYPE, body)
        else:
            await self.application(scope, _limit_body(receive, send, max_byte_count), send)


def _get_header(scope: dict[str, Any], name: bytes) -> str:
    return b",".join(value for key, value in scope["headers"] if key == name).decode("latin-1")


def _is_utf8(content_type: str) -> bool:
    try:
        _, parameters = parse_header_parameters(content_type)
    except (TypeError, ValueError):
        return False
    return parameters.get("charset", "utf-8").lower() == "utf-8"


def _limit_body(receive: Receive, send: Send, max_byte_count: int) -> Receive:
    """Wrap `receive` to end a chunked body, which declares no length, at `max_byte_count`."""
    byte_count = 0

    async def receive_within_limit() -> Event:
        nonlocal byte_count
        event = await receive()
        byte_count += len(event.get("body", b""))
        if byte_count <= max_byte_count:
            return event
        await _refuse_size(send, max_byte_count)
        # Django then discards what it has read and sends no response.
        return {"type": "http.disconnect"}

    return receive_within_limit


async def _refuse_size(send: Send, max_byte_count: int) -> None:
    body = build_error_body("too_large", f"The request body exceeds {max_byte_count} bytes.")
    await _send_json(send, status.HTTP_413_REQUEST_ENTITY_TOO_LARGE, body)


async def _send_json(send: Send, status_code: int, body: dict[str, Any]) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": status_code, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(body).encode()})
