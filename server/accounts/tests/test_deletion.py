from pathlib import Path

import pytest
from django.apps import apps
from django.db import connection
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import Identity, User
from accounts.tests.factories import UserFactory
from accounts.tests.inbox import read_latest_link, read_latest_token
from accounts.tests.populate import populate_account
from catalog.models import CatalogBook
from catalog.tests.factories import CatalogBookFactory
from clubs.models import Club
from clubs.tests.factories import ClubFactory, ClubMemberFactory, ClubReadFactory
from library.models import UserBook
from library.tests.factories import UserBookFactory
from sync.pull import read_page
from uploads.tests.factories import UploadFactory

pytestmark = pytest.mark.django_db

MODELS = apps.get_models(include_auto_created=True)


@pytest.fixture
def delete_account(user_client, django_capture_on_commit_callbacks):
    def delete():
        with django_capture_on_commit_callbacks(execute=True):
            assert user_client.delete("/api/v1/account").status_code == 204

    return delete


@pytest.fixture
def deletion_link(client, user):
    client.post("/delete-account", {"email": user.email})
    return read_latest_link()


def test_fixture_covers_every_foreign_key_to_a_user(user):
    populate_account(user)
    uncovered_fields = [
        str(field)
        for model in MODELS
        for field in model._meta.fields
        if field.related_model is User
        and not model._base_manager.filter(**{field.name: user}).exists()
    ]
    assert uncovered_fields == []


def test_no_table_keeps_the_id_or_address(user, delete_account):
    populate_account(user)
    delete_account()
    dumps = {model._meta.label: str(list(model._base_manager.values_list())) for model in MODELS}
    assert [
        label for label, dump in dumps.items() if str(user.id) in dump or user.email in dump
    ] == []


def test_files_are_deleted(user, delete_account):
    path = Path(UploadFactory(owner=user).file.path)
    delete_account()
    assert not path.exists()


def test_other_accounts_are_untouched(delete_account):
    book = UserBookFactory()
    delete_account()
    assert UserBook.objects.get() == book


def test_another_device_cannot_push_the_data_back(user, create_client, delete_account):
    other_device = create_client(user)
    delete_account()
    response = other_device.post("/api/v1/sync/push", {})
    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


@pytest.mark.parametrize("create_reference", [UserBookFactory, ClubReadFactory])
def test_entry_in_use_stays_without_its_creator_or_cover(user, delete_account, create_reference):
    entry = CatalogBookFactory(created_by=user, cover_media_id=UploadFactory(owner=user).id)
    create_reference(catalog_book=entry)
    delete_account()
    entry.refresh_from_db()
    assert (entry.created_by, entry.cover_media_id) == (None, None)


def test_entries_that_only_the_user_used_are_deleted(user, delete_account):
    UserBookFactory(user=user, catalog_book=CatalogBookFactory(created_by=user))
    UserBookFactory(user=user, catalog_book=CatalogBookFactory(is_listed=False))
    delete_account()
    assert not CatalogBook.objects.exists()


def test_deleting_the_rows_does_not_lock_the_catalog(user, user_client):
    populate_account(user)
    user_client.delete("/api/v1/account")
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks WHERE locktype = 'advisory' AND pid = pg_backend_pid()"
        )
        assert cursor.fetchall() == []


def test_request_that_waited_for_the_deletion_learns_of_it(user, delete_account):
    delete_account()
    with pytest.raises(AuthenticationFailed) as raised:
        read_page(user, 0)
    assert raised.value.get_codes() == "account_deleted"


def test_club_passes_to_another_admin(user, delete_account):
    club = ClubFactory(created_by=user)
    ClubMemberFactory(club=club, user=user, role="admin")
    successor = ClubMemberFactory(club=club, role="admin")
    delete_account()
    assert Club.objects.get().created_by == successor.user


class TestAppleToken:
    @pytest.fixture(autouse=True)
    def apple_identity(self, user, provider_server):
        Identity.objects.create(
            user=user, provider="apple", refresh_token="refresh-token", client_id="app.pacemark"
        )

    def test_is_revoked(self, provider_server, delete_account):
        delete_account()
        assert provider_server.forms_by_path["/auth/revoke"]["token"] == "refresh-token"

    def test_failed_revocation_does_not_prevent_deletion(self, provider_server, delete_account):
        provider_server.failing_paths.add("/auth/revoke")
        delete_account()
        assert not User.objects.exists()


class TestWebPage:
    def test_opening_the_link_deletes_nothing(self, client, deletion_link):
        assert "Delete my account" in client.get(deletion_link).text
        assert User.objects.exists()

    def test_confirming_deletes_the_account(self, client, deletion_link):
        assert "Your account is deleted" in client.post(deletion_link).text
        assert not User.objects.exists()

    def test_used_link_cannot_delete_a_later_account(self, client, user, deletion_link):
        client.post(deletion_link)
        UserFactory(email=user.email)
        assert client.post(deletion_link).status_code == 404

    def test_confirmation_lists_the_clubs_at_risk(self, client, user, deletion_link):
        ClubMemberFactory(club=ClubFactory(name="<Night Owls>"), user=user, role="admin")
        assert "&lt;Night Owls&gt;" in client.get(deletion_link).text

    def test_request_reveals_no_account(self, client, user):
        known = client.post("/delete-account", {"email": user.email}).text
        unknown = client.post("/delete-account", {"email": "nobody@example.com"}).text
        assert known.replace(user.email, "nobody@example.com") == unknown

    def test_link_of_an_unknown_address_says_so(self, client):
        client.post("/delete-account", {"email": "nobody@example.com"})
        assert "nothing to delete" in client.post(read_latest_link()).text

    def test_malformed_address_is_explained(self, client):
        assert "Enter an address" in client.post("/delete-account", {"email": "a\x00"}).text

    def test_sign_in_link_cannot_delete(self, client, anonymous_client, user):
        anonymous_client.post("/api/v1/auth/magic-links", {"email": user.email})
        assert client.post(f"/delete-account/{read_latest_token()}").status_code == 404

    @pytest.mark.usefixtures("deletion_link")
    def test_deletion_link_cannot_sign_in(self, anonymous_client):
        body = {"token": read_latest_token()}
        assert anonymous_client.post("/api/v1/auth/magic-links/redeem", body).status_code == 400
