import uuid
from unittest.mock import AsyncMock

import pytest
from django.contrib import admin
from django.test import Client

from accounts.models import User
from accounts.tests.factories import UserFactory
from catalog.models import CatalogBook
from catalog.tests.factories import CatalogBookFactory
from moderation.models import Report
from realtime.models import SocketConnection
from realtime.server import socket_server
from reviews.models import Review
from reviews.tests.factories import ReviewFactory

pytestmark = pytest.mark.django_db

REPORTS_URL = "/admin/moderation/report/"


@pytest.fixture
def moderator(db):
    client = Client()
    client.force_login(User.objects.create_superuser("moderator@example.com", "password"))
    return client


def report(client, target_type, target_id, reason="spam"):
    body = {"targetType": target_type, "targetId": target_id, "reason": reason, "details": ""}
    return client.post("/api/v1/reports", body)


def run_action(moderator, action):
    moderator.post(REPORTS_URL, {"action": action, "_selected_action": Report.objects.first().id})


def test_second_report_of_a_target_replaces_the_first(user_client):
    review = ReviewFactory()
    report(user_client, "review", review.id)

    report(user_client, "review", review.id, "abuse")

    assert Report.objects.get().reason == "abuse"


def test_unlisted_entry_cannot_be_reported(user_client):
    entry = CatalogBookFactory(is_listed=False)

    assert report(user_client, "catalogBook", entry.id).status_code == 404


def test_unknown_target_type_is_refused(user_client):
    assert report(user_client, "userBook", uuid.uuid4()).json()["fields"] == {
        "targetType": ["invalid"]
    }


def test_upholding_deletes_a_review_and_closes_all_its_reports(create_client, moderator):
    review = ReviewFactory()
    for reporter in UserFactory.create_batch(2):
        report(create_client(reporter), "review", review.id)

    run_action(moderator, "uphold_reports")

    assert not Review.objects.exists()
    assert list(Report.objects.values_list("status", flat=True)) == ["upheld", "upheld"]


def test_upholding_unlists_an_entry(user_client, moderator):
    report(user_client, "catalogBook", CatalogBookFactory().id)

    run_action(moderator, "uphold_reports")

    assert not CatalogBook.objects.get().is_listed


def test_reader_is_suspended_until_reinstated(user_client, create_client, moderator):
    reader = UserFactory()
    client = create_client(reader)
    report(user_client, "profile", reader.id)

    run_action(moderator, "uphold_reports")
    assert client.get("/api/v1/feed").status_code == 401

    action = {"action": "reinstate_readers", "_selected_action": reader.id}
    moderator.post("/admin/accounts/profile/", action)
    assert client.get("/api/v1/feed").status_code == 200


def test_suspension_disconnects_the_sockets(
    user_client, moderator, monkeypatch, django_capture_on_commit_callbacks
):
    reader = UserFactory()
    SocketConnection.objects.create(socket_id="socket", session=reader.sessions.create())
    disconnect = AsyncMock()
    monkeypatch.setattr(socket_server, "disconnect", disconnect)
    report(user_client, "profile", reader.id)

    with django_capture_on_commit_callbacks(execute=True):
        run_action(moderator, "uphold_reports")

    disconnect.assert_awaited_once_with("socket")


def test_dismissing_keeps_the_content(user_client, moderator):
    report(user_client, "review", ReviewFactory().id)

    run_action(moderator, "dismiss_reports")

    assert (Report.objects.get().status, Review.objects.count()) == ("dismissed", 1)


def test_reported_markup_stays_text_in_the_admin(user_client, moderator):
    report(user_client, "review", ReviewFactory(body="<b>Bold</b>").id)

    for url in (REPORTS_URL, f"{REPORTS_URL}{Report.objects.get().id}/change/"):
        assert "&lt;b&gt;Bold&lt;/b&gt;" in moderator.get(url).text


def test_admin_registers_no_private_model():
    labels = {model._meta.label for model in admin.site._registry}

    assert labels == {"auth.Group", "accounts.Profile", "catalog.CatalogBook", "moderation.Report"}


def test_admin_lists_no_unlisted_entry(moderator):
    CatalogBookFactory(title="Listed title")
    CatalogBookFactory(title="Imported title", is_listed=False)

    page = moderator.get("/admin/catalog/catalogbook/").text

    assert ("Listed title" in page, "Imported title" in page) == (True, False)


def test_deleting_a_reader_deletes_the_reports_about_them(user_client):
    review = ReviewFactory()
    report(user_client, "review", review.id)

    review.user.delete()

    assert not Report.objects.exists()
