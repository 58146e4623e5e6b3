import socketio
from django.conf import settings

socket_server = socketio.AsyncServer(
    async_mode="asgi",
    client_manager=socketio.AsyncRedisManager(settings.REDIS_URL) if settings.REDIS_URL else None,
)
