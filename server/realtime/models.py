from django.db import models

from accounts.models import Session, User

MAX_PUSH_TOKEN_LENGTH = 255


class PushToken(models.Model):
    """A device that receives push messages. It ends with the device's session."""

    class Platform(models.TextChoices):
        ANDROID = "android"
        IOS = "ios"
        OTHER = "other"

    session = models.OneToOneField(Session, on_delete=models.CASCADE, primary_key=True)
    user = models.ForeignKey(User, on_delete=models.CASCADE)
    token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH)
    platform = models.CharField(choices=Platform)

    def __str__(self) -> str:
        return f"{self.platform} device of user {self.user_id}"


class SocketConnection(models.Model):
    """An open socket. Any worker can look up its id to disconnect it or remove it from a room."""

    socket_id = models.CharField(max_length=64, primary_key=True)
    session = models.ForeignKey(Session, on_delete=models.CASCADE)

    def __str__(self) -> str:
        return self.socket_id
