from django.db import models

from core.tokens import SHARE_TOKEN_LENGTH, create_share_token
from library.models import Annotation
from uploads.models import Upload


class SharedCard(models.Model):
    """The exported image of an annotation's card. Deleting the row revokes its link."""

    annotation = models.OneToOneField(Annotation, on_delete=models.CASCADE, primary_key=True)
    image = models.ForeignKey(Upload, on_delete=models.CASCADE, related_name="+")
    token = models.CharField(max_length=SHARE_TOKEN_LENGTH, unique=True, default=create_share_token)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"Card of annotation {self.annotation_id}"
