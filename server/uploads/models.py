from django.db import models
from django.utils import timezone

from accounts.models import User


def get_upload_path(upload: "Upload", file_name: str) -> str:
    return f"uploads/{upload.owner_id}/{file_name}"


class Upload(models.Model):
    """An image or a recording. Its content never changes."""

    class Purpose(models.TextChoices):
        COVER = "cover"
        AVATAR = "avatar"
        ANNOTATION = "annotation"
        RECORDING = "recording"
        POLL = "poll"
        CARD = "card"

    # Made on the device, so a record can refer to a file that has not been uploaded yet.
    id = models.UUIDField(primary_key=True)
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="uploads")
    purpose = models.CharField(choices=Purpose)
    file = models.FileField(upload_to=get_upload_path, max_length=200)
    content_type = models.CharField()
    # The time of the upload, or of the last clean-up that found a reference to it.
    last_used_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.purpose} {self.id}"
