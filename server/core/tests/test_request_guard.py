import asyncio
import json
import uuid

import pytest

from config.asgi import application
from core.limits import MAX_BODY_BYTES, MAX_RECORDING_BYTES
from core.tests.operations import OPERATIONS

CHUNK = bytes(64 * 1024)
UPLOAD_PATH = f"/api/v1/uploads/{uuid.uuid4()}"


def send_body(method, path, byte_count, *, has_content_length=True, content_type=""):
    """Calls the ASGI application. Returns the status, the error code and the bytes it read."""
    headers = [(b"host", b"testserver"), (b"content-type", content_type.encode())]
    if has_content_length:
        headers.append((b"content-length", str(byte_count).encode()))
    scope = {"type": "http", "method": method.upper(), "path": path, "headers": headers}
    events = []
    read_byte_count = 0

    async def receive():
        nonlocal read_byte_count
        if read_byte_count == byte_count:
            # An open connection delivers nothing after its body.
            await asyncio.Future()
        chunk = CHUNK[: byte_count - read_byte_count]
        read_byte_count += len(chunk)
        return {"type": "http.request", "body": chunk, "more_body": read_byte_count < byte_count}

    async def send(event):
        events.append(event)

    asyncio.run(application(scope, receive, send))
    start, body = events
    return start["status"], json.loads(body["body"])["code"], read_byte_count


def test_every_operation_refuses_an_oversized_body_without_reading_it():
    results = {send_body(item.method, item.path, MAX_RECORDING_BYTES + 1) for item in OPERATIONS}

    assert results == {(413, "too_large", 0)}


@pytest.mark.parametrize(
    ("path", "limit"),
    [
        ("/api/v1/sync/push", MAX_BODY_BYTES),
        ("/delete-account", MAX_BODY_BYTES),
        (UPLOAD_PATH, MAX_RECORDING_BYTES),
    ],
    ids=["push", "page", "upload"],
)
def test_chunked_body_is_read_only_up_to_the_limit(path, limit):
    result = send_body("post", path, 10 * limit, has_content_length=False)

    assert result == (413, "too_large", limit + len(CHUNK))


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("path", "limit"),
    [("/api/v1/sync/push", MAX_BODY_BYTES), (UPLOAD_PATH, MAX_RECORDING_BYTES)],
    ids=["push", "upload"],
)
def test_body_at_the_limit_reaches_the_view(path, limit):
    result = send_body("post", path, limit)

    assert result == (401, "not_authenticated", limit)


@pytest.mark.parametrize(
    "parameter", ["charset=utf-16", "charset=zlib", "name*=unknown''%ff", "name*0=a; name*=b"]
)
def test_content_type_with_an_unusable_encoding_is_refused(parameter):
    content_type = f"application/json; {parameter}"

    result = send_body("post", "/api/v1/auth/magic-links", 2, content_type=content_type)

    assert result == (415, "unsupported_media_type", 0)


@pytest.mark.django_db
def test_utf8_charset_reaches_the_view():
    result = send_body("post", "/api/v1/clubs", 2, content_type="application/json; charset=UTF-8")

    assert result == (401, "not_authenticated", 2)
