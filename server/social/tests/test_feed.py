import datetime

import pytest
from django.utils import timezone

from library.models import ProgressLog
from library.tests.factories import UserBookFactory
from social.feed import get_book_state, record_book_changes
from social.models import FeedEvent
from social.tests.factories import FeedEventFactory, FollowFactory

pytestmark = pytest.mark.django_db


def get_date(day_offset=0):
    return timezone.localdate() + datetime.timedelta(days=day_offset)


def change_book(book, **fields):
    before = get_book_state(book)
    for name, value in fields.items():
        setattr(book, name, value)
    book.save()
    record_book_changes(book.user, [(before, book)])


def log_progress(book, value, kind="reading", day_offset=0, **fields):
    ProgressLog.objects.create(
        user=book.user, book=book, kind=kind, value=value, total=300, date=get_date(day_offset)
    )
    change_book(book, current=value, **fields)


def list_events():
    return list(FeedEvent.objects.order_by("created_at").values_list("kind", "current"))


@pytest.fixture
def unstarted_book():
    return UserBookFactory(visibility="followers")


@pytest.fixture
def book():
    return UserBookFactory(visibility="followers", status="reading", started_at=get_date(-3))


def test_first_progress_is_one_started_event(unstarted_book):
    log_progress(unstarted_book, 20, status="reading", started_at=get_date())

    assert list_events() == [("started", 20)]


def test_progress_is_one_event_per_book_per_day(book):
    log_progress(book, 10, day_offset=-1)
    log_progress(book, 20)
    log_progress(book, 30)

    assert list_events() == [("progress", 10), ("progress", 30)]


def test_finishing_is_an_event(book):
    log_progress(book, 300, status="finished", finished_at=get_date())

    assert list_events() == [("finished", 300)]


def test_reading_again_keeps_the_earlier_finish(book):
    change_book(book, status="finished", finished_at=get_date(-1))
    change_book(book, status="reading", read_index=1, started_at=get_date())

    assert list_events() == [("finished", 0), ("started", 0)]


def test_baseline_makes_no_event(unstarted_book):
    log_progress(unstarted_book, 140, "baseline", status="reading", started_at=get_date())

    assert list_events() == []


@pytest.mark.parametrize(
    "fields",
    [
        {"unit": "percent", "total": 100, "current": 40},
        {"status": "finished", "is_abandoned": True, "finished_at": get_date()},
        {"status": "finished", "finished_at": get_date(-30)},
        {"visibility": "public"},
        {"notes": "A thought"},
    ],
    ids=["unit change", "abandoned", "old finish date", "visibility", "notes"],
)
def test_change_that_is_not_recent_reading_makes_no_event(book, fields):
    change_book(book, **fields)

    assert list_events() == []


def test_private_book_makes_no_event():
    log_progress(UserBookFactory(status="reading"), 20)

    assert list_events() == []


def test_correction_replaces_the_wrong_progress(book):
    log_progress(book, 250)
    log_progress(book, 25, day_offset=-1)

    assert list_events() == [("progress", 25)]


def test_undoing_a_finish_deletes_its_event(book):
    change_book(book, status="finished", finished_at=get_date())
    change_book(book, status="reading", finished_at=None)

    assert list_events() == []


def test_events_do_not_return_when_a_private_book_is_shared_again(book):
    log_progress(book, 20)
    change_book(book, visibility="private")
    change_book(book, visibility="followers")

    assert list_events() == []


def test_query_count_does_not_grow_with_the_push(user, django_assert_num_queries):
    books = UserBookFactory.create_batch(
        20, user=user, visibility="public", status="reading", started_at=get_date()
    )

    with django_assert_num_queries(3):
        record_book_changes(user, [(None, book) for book in books])

    assert FeedEvent.objects.count() == 20


def test_feed_pages_newest_first(user, user_client):
    followee = FollowFactory(follower=user).followee
    events = FeedEventFactory.create_batch(25, book__user=followee)

    first = user_client.get("/api/v1/feed").json()
    second = user_client.get("/api/v1/feed", {"cursor": first["nextCursor"]}).json()

    ids = [event["id"] for event in first["results"] + second["results"]]
    assert ids == [str(event.id) for event in reversed(events)]
