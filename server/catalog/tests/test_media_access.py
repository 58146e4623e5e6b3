import pytest

from catalog.tests.factories import CatalogBookFactory
from uploads.tests.factories import UploadFactory


@pytest.mark.parametrize(
    ("is_listed", "is_attached_by_owner", "expected_status"),
    [(True, True, 200), (False, True, 404), (True, False, 404)],
)
def test_cover_is_served_only_when_its_owner_listed_it(
    user, user_client, is_listed, is_attached_by_owner, expected_status
):
    upload = UploadFactory()
    creator = upload.owner if is_attached_by_owner else user
    CatalogBookFactory(cover_media_id=upload.id, created_by=creator, is_listed=is_listed)
    assert user_client.get(f"/api/v1/uploads/{upload.id}").status_code == expected_status
