from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.core.files.storage import FileSystemStorage, default_storage
from django.core.management import call_command
from django.utils import timezone

from accounts.models import Profile
from catalog.tests.factories import CatalogBookFactory
from library.tests.factories import AnnotationFactory, UserBookFactory
from uploads.cleanup import GRACE_PERIOD, list_references
from uploads.models import Upload
from uploads.tests.factories import UploadFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def old_upload():
    return UploadFactory(last_used_at=timezone.now() - GRACE_PERIOD - timedelta(hours=1))


def test_deleting_an_account_deletes_its_files(django_capture_on_commit_callbacks):
    upload = UploadFactory()

    with django_capture_on_commit_callbacks(execute=True):
        upload.owner.delete()

    assert not default_storage.exists(upload.file.name)


def test_a_file_that_cannot_be_deleted_does_not_stop_the_others(
    user, monkeypatch, django_capture_on_commit_callbacks
):
    UploadFactory.create_batch(2, owner=user)
    delete = Mock(side_effect=PermissionError)
    monkeypatch.setattr(FileSystemStorage, "delete", delete)

    with django_capture_on_commit_callbacks(execute=True):
        user.delete()

    assert delete.call_count == 2


def test_a_file_stays_until_the_deletion_is_committed():
    upload = UploadFactory()

    upload.delete()

    assert default_storage.exists(upload.file.name)


def test_an_old_unreferenced_upload_is_deleted(old_upload, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        call_command("delete_unreferenced_uploads")

    assert not Upload.objects.exists()
    assert not default_storage.exists(old_upload.file.name)


def test_an_old_upload_outlives_its_last_reference_by_the_grace_period(old_upload):
    annotation = AnnotationFactory(image_media_id=old_upload.id)
    call_command("delete_unreferenced_uploads")
    annotation.delete()

    call_command("delete_unreferenced_uploads")

    assert Upload.objects.exists()


def test_a_recent_unreferenced_upload_is_kept():
    UploadFactory()

    call_command("delete_unreferenced_uploads")

    assert Upload.objects.exists()


@pytest.mark.parametrize(
    "attach_upload",
    [
        lambda upload: AnnotationFactory(image_media_id=upload.id),
        lambda upload: AnnotationFactory(audio_media_id=upload.id),
        lambda upload: UserBookFactory(cover_media_id=upload.id),
        lambda upload: CatalogBookFactory(cover_media_id=upload.id),
        lambda upload: Profile.objects.update(avatar_media_id=upload.id),
    ],
    ids=["photo", "recording", "cover", "catalog cover", "avatar"],
)
def test_a_referenced_upload_is_kept(old_upload, attach_upload):
    attach_upload(old_upload)

    call_command("delete_unreferenced_uploads")

    assert Upload.objects.exists()


def test_poll_options_and_shared_cards_count_as_references():
    assert {"PollOption", "SharedCard"} <= {model.__name__ for model, _ in list_references()}
