from django.contrib.contenttypes.fields import GenericForeignKey
from django.contrib.contenttypes.models import ContentType
from django.db import models

from accounts.models import User

MAX_DETAILS_LENGTH = 1_000


class Report(models.Model):
    class Reason(models.TextChoices):
        SPAM = "spam"
        ABUSE = "abuse"
        INAPPROPRIATE = "inappropriate"
        INCORRECT = "incorrect"
        OTHER = "other"

    class Status(models.TextChoices):
        OPEN = "open"
        UPHELD = "upheld"
        DISMISSED = "dismissed"

    reporter = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    # The author of a reported review or profile.
    reported_user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", null=True)
    # A name from moderation.targets.
    target_type = models.CharField()
    content_type = models.ForeignKey(ContentType, on_delete=models.CASCADE, related_name="+")
    target_id = models.UUIDField()
    target = GenericForeignKey("content_type", "target_id")
    reason = models.CharField(choices=Reason)
    details = models.CharField(max_length=MAX_DETAILS_LENGTH, blank=True)
    status = models.CharField(choices=Status, default=Status.OPEN)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["reporter", "target_type", "target_id"], name="report_once_per_target"
            )
        ]

    def __str__(self) -> str:
        return f"Report {self.pk}"
