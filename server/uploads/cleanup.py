from collections.abc import Iterator
from datetime import timedelta
from typing import Any

from django.apps import apps
from django.db import models, transaction
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from uploads.models import Upload

# An offline device can still push a record that refers to a file: a new one, or the copy that it
# keeps of a deleted one.
GRACE_PERIOD = timedelta(days=30)


def delete_file(instance: Upload, **_: Any) -> None:
    """Delete the stored file once the deletion of its row has been committed."""
    storage, file_name = instance.file.storage, instance.file.name
    if file_name:
        # Not a `partial`: `robust` logs a failure by the callable's `__qualname__`.
        transaction.on_commit(lambda: storage.delete(file_name), robust=True)


def list_references() -> Iterator[tuple[type[models.Model], str]]:
    """Yield each foreign key to `Upload` and each column named `*_media_id`, with its model."""
    for model in apps.get_models():
        for field in model._meta.fields:
            if field.related_model is Upload or field.attname.endswith("_media_id"):
                yield model, field.attname


def delete_unreferenced_uploads() -> int:
    """Delete the uploads that no row has referred to for `GRACE_PERIOD`. Return their count."""
    is_referenced = Q()
    for model, column in list_references():
        is_referenced |= Q(Exists(model._base_manager.filter(**{column: OuterRef("pk")})))
    now = timezone.now()
    Upload.objects.filter(is_referenced).update(last_used_at=now)
    deleted_count, _ = Upload.objects.filter(last_used_at__lt=now - GRACE_PERIOD).delete()
    return deleted_count
