import socketio
from django.conf import settings

MAX_MESSAGE_BYTES = 4096

socket_server = socketio.AsyncServer(
    async_mode="asgi",
    client_manager=socketio.AsyncRedisManager(settings.REDIS_URL) if settings.REDIS_URL else None,
    # Long-polling would need sticky sessions.
    transports=["websocket"],
    # A socket authenticates with a token and never a cookie, so its origin grants nothing.
    cors_allowed_origins="*",
    max_http_buffer_size=MAX_MESSAGE_BYTES,
    # Handles the messages of one socket in order, so that a leave cannot overtake its join.
    async_handlers=False,
)
