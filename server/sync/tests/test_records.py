import json

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from core.limits import MAX_TEXT_LENGTH, MAX_TITLE_LENGTH
from library.models import Milestone, UserBook
from sync.tests.devices import build_alert, build_book, build_family, build_log, build_plan

PAGE_KEYS = {
    "book": "books",
    "plan": "plans",
    "log": "logs",
    "annotation": "annotations",
    "alertOverride": "alertOverrides",
}


def test_every_record_type_is_pulled_as_it_was_pushed(phone, tablet):
    family = build_family(build_book())

    assert phone.push_all(family) == []

    page = tablet.pull()
    for record_type, record in family:
        (pulled,) = page[PAGE_KEYS[record_type]]
        assert {name: pulled[name] for name in record} == record


def test_profile_is_pulled_as_it_was_pushed(phone, tablet, user):
    source = {"kind": "book", "bookId": build_book()["id"]}
    profile = {"id": str(user.id), "quoteTime": "08:00", "widgetQuoteSource": source}

    assert phone.push("profile", profile) == []

    pulled = tablet.pull()["profile"]
    assert {name: pulled[name] for name in profile} == profile


def test_descendant_may_precede_its_book_in_a_push(phone):
    assert phone.push_all(reversed(build_family(build_book()))) == []


def test_pushed_book_is_linked_to_the_catalog(phone, book):
    assert phone.pull_book()["catalogBookId"] is not None


@pytest.mark.parametrize("key", ["lent_to", "lentTo", "Shelf 2.B", "__proto__", "场所"])
def test_custom_field_key_is_kept_verbatim(phone, book, key):
    phone.push("book", {"id": book["id"], f"customFields.{key}": " Sam "})

    assert phone.pull_book()["customFields"] == {key: " Sam "}


def test_null_removes_a_custom_field(phone, book):
    phone.push("book", {"id": book["id"], "customFields.a": "1", "customFields.b": "2"})
    phone.push("book", {"id": book["id"], "customFields.a": None})

    assert phone.pull_book()["customFields"] == {"b": "2"}


def test_text_at_the_limits_is_accepted(phone):
    book = build_book(title="题" * MAX_TITLE_LENGTH, notes="语" * MAX_TEXT_LENGTH)

    assert phone.push("book", book) == []


def test_unstorable_characters_are_replaced(phone):
    book = build_book(title="a\x00b", tags=["\ud83d"], **{"customFields.\x00": "\udc00"})
    body = json.dumps(phone.build_body([phone.build_change("book", book)]))

    phone.client.post("/api/v1/sync/push", body, content_type="application/json")

    pulled = phone.pull_book()
    assert (pulled["title"], pulled["tags"]) == ("a\ufffdb", ["\ufffd"])
    assert pulled["customFields"] == {"\ufffd": "\ufffd"}


def test_removing_a_schedule_keeps_the_archived_milestones(phone, book):
    archived = {
        "date": "2027-01-12",
        "targetValue": 30,
        "startValue": 0,
        "unit": "pages",
        "total": 300,
        "readIndex": 0,
        "isDone": True,
    }
    phone.push("plan", build_plan(book, archivedMilestones=[archived, archived]))

    phone.push("plan", {"id": book["id"], "schedule": None})

    expected = {"id": book["id"], "schedule": None, "archivedMilestones": [archived, archived]}
    assert phone.pull()["plans"] == [expected]


def test_log_cannot_be_changed(phone, book):
    log = build_log(book, value=40)
    phone.push("log", log)

    phone.push("log", log | {"value": 90})

    assert phone.pull()["logs"] == [log]


def test_alert_setting_can_be_changed(phone, book):
    alert = build_alert(book)
    phone.push("alertOverride", alert)

    phone.push("alertOverride", {"id": alert["id"], "setting": {"mode": "none"}})

    assert phone.pull()["alertOverrides"] == [alert | {"setting": {"mode": "none"}}]


def test_repeated_push_changes_nothing(phone):
    changes = [phone.build_change(*typed_record) for typed_record in build_family(build_book())]
    phone.send(changes)
    first_page = phone.pull()

    phone.send(changes)

    assert phone.pull() | {"cursor": 0} == first_page | {"cursor": 0}
    assert (UserBook.objects.count(), Milestone.objects.count()) == (1, 2)


def test_query_count_does_not_grow_with_the_push(phone, book):
    def count_queries(book_count):
        books = [build_book(title=f"Book {book_count} {index}") for index in range(book_count)]
        records = [record for book in books for record in build_family(book)]
        with CaptureQueriesContext(connection) as queries:
            phone.push_all(records)
            phone.push_all(records)
        return len(queries)

    assert count_queries(50) == count_queries(2)
