from django.db import models

from accounts.models import User


class VersionCounter(models.Model):
    """The latest version given to a row of a user. Its row lock serialises the user's writes."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    version = models.BigIntegerField(default=0)

    def __str__(self) -> str:
        return f"Version {self.version} of user {self.user_id}"


class Tombstone(models.Model):
    """Marks a deleted record, and holds none of its content."""

    class RecordType(models.TextChoices):
        BOOK = "book"
        ANNOTATION = "annotation"

    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    record_type = models.CharField(choices=RecordType)
    record_id = models.UUIDField()
    version = models.BigIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "record_id", "record_type"], name="tombstone_unique_record"
            )
        ]
        indexes = [models.Index(fields=["user", "version"], name="tombstone_user_version")]

    def __str__(self) -> str:
        return f"{self.record_type} {self.record_id}"
