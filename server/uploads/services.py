from uuid import UUID

from django.core.files.base import ContentFile
from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from uploads.models import Upload
from uploads.processing import process_file


def store_upload(owner: User, upload_id: UUID, purpose: str, content: bytes) -> Upload:
    """Store `content` under `upload_id`. A repeated call keeps the first file.

    Raises `Http404` when the id belongs to another user.
    """
    if Upload.objects.filter(id=upload_id).exists():
        return get_object_or_404(Upload, id=upload_id, owner=owner)

    processed = process_file(content, purpose)
    upload = Upload(id=upload_id, owner=owner, purpose=purpose, content_type=processed.content_type)
    upload.file.save(
        f"{upload_id}.{processed.extension}", ContentFile(processed.content), save=False
    )
    try:
        with transaction.atomic():
            upload.save(force_insert=True)
    except IntegrityError:
        # A concurrent request stored the same id or deleted the account.
        upload.file.delete(save=False)
        return get_object_or_404(Upload, id=upload_id, owner=owner)
    return upload
