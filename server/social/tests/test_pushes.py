"""What real pushes publish, and what they cannot."""

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from catalog.models import CatalogBook
from reviews.models import Review
from social.tests.factories import FollowFactory
from sync.tests.devices import Device, build_book, build_log

pytestmark = pytest.mark.django_db


@pytest.fixture
def author():
    return UserFactory(is_public=True, default_visibility="public")


@pytest.fixture
def phone(create_client, author):
    return Device(create_client(author))


@pytest.fixture
def list_feed(user, user_client, author):
    FollowFactory(follower=user, followee=author)
    return lambda: [event["kind"] for event in user_client.get("/api/v1/feed").json()["results"]]


def push_first_progress(phone, log_kind):
    book = build_book(visibility="followers")
    phone.push("book", book, age_ms=60_000)
    today = timezone.localdate().isoformat()
    progress = book["progress"] | {"current": 40}
    edit = {"id": book["id"], "status": "reading", "startedAt": today, "progress": progress}
    log = build_log(book, kind=log_kind, value=40, date=today)
    changes = [phone.build_change("book", edit, age_ms=30_000), phone.build_change("log", log)]
    assert phone.send(changes) == []
    return book


@pytest.mark.parametrize(("log_kind", "expected"), [("reading", ["started"]), ("baseline", [])])
def test_pushed_log_reaches_the_feed_unless_it_is_a_baseline(phone, list_feed, log_kind, expected):
    push_first_progress(phone, log_kind)

    assert list_feed() == expected


def test_making_a_book_private_removes_it_from_the_feed(phone, list_feed):
    book = push_first_progress(phone, "reading")

    phone.push("book", {"id": book["id"], "visibility": "private"})

    assert list_feed() == []


def test_deleting_a_book_removes_it_from_the_feed(phone, list_feed):
    phone.delete("book", push_first_progress(phone, "reading"))

    assert list_feed() == []


@pytest.mark.parametrize("visibility", ["private", "public"])
def test_importing_900_books_publishes_nothing(phone, list_feed, visibility):
    fields = {"origin": "import", "status": "finished", "rating": 5, "review": "Superb."}
    today = timezone.localdate().isoformat()
    books = [
        (
            "book",
            build_book(title=f"Book {index}", finishedAt=today, visibility=visibility, **fields),
        )
        for index in range(900)
    ]

    assert phone.push_all(books[:450]) + phone.push_all(books[450:]) == []

    assert list_feed() == []
    assert not Review.objects.exists()
    assert not CatalogBook.objects.filter_listed().exists()


def test_stale_device_cannot_restore_a_revoked_link(phone, client):
    book = build_book()
    phone.push("book", book, age_ms=60_000)
    link_url = f"/api/v1/links/books/{book['id']}"
    token = phone.client.put(link_url).json()["token"]
    stale_book = phone.pull_book()
    phone.client.delete(link_url)

    phone.push("book", stale_book | {"notes": "Edited offline"})

    assert stale_book["shareToken"] == token
    assert phone.pull_book()["shareToken"] is None
    assert "No longer shared" in client.get(f"/b/{token}").text
