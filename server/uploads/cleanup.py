from collections.abc import Iterator
from datetime import timedelta
from functools import partial
from typing import Any

from django.apps import apps
from django.db import models, transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from uploads.models import Upload

# A device can upload a file well before it manages to push the record that refers to it.
GRACE_PERIOD = timedelta(days=30)


def delete_file(instance: Upload, **_: Any) -> None:
    """Delete the stored file once the deletion of its row has been committed."""
    if instance.file.name:
        storage = instance.file.storage
        transaction.on_commit(partial(storage.delete, instance.file.name), robust=True)


def list_references() -> Iterator[tuple[type[models.Model], str]]:
    """Yield each foreign key to `Upload` and each column named `*_media_id`, with its model."""
    for model in apps.get_models():
        for field in model._meta.fields:
            if field.related_model is Upload or field.attname.endswith("_media_id"):
                yield model, field.attname


def delete_unreferenced_uploads() -> int:
    """Delete the uploads older than `GRACE_PERIOD` that no row refers to. Return their count."""
    uploads = Upload.objects.filter(created_at__lt=timezone.now() - GRACE_PERIOD)
    for model, column in list_references():
        uploads = uploads.filter(~Exists(model._base_manager.filter(**{column: OuterRef("pk")})))
    deleted_count, _ = uploads.delete()
    return deleted_count
