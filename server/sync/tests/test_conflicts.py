import pytest

from library.tests.factories import UserBookFactory
from sync.tests.devices import build_plan

MINUTE_MS = 60_000
YEAR_MS = 365 * 24 * 60 * MINUTE_MS


def push_notes(device, book, notes, *, age_ms=0):
    assert device.push("book", {"id": book["id"], "notes": notes}, age_ms=age_ms) == []


def test_edits_to_different_fields_both_survive(phone, tablet, book):
    push_notes(phone, book, "From the phone")
    tablet.push("book", {"id": book["id"], "rating": 4.25}, age_ms=MINUTE_MS)

    pulled = phone.pull_book()
    assert (pulled["notes"], pulled["rating"]) == ("From the phone", 4.25)


def test_custom_fields_merge_by_key(phone, tablet, book):
    phone.push("book", {"id": book["id"], "customFields.Shelf": "A"})
    tablet.push("book", {"id": book["id"], "customFields.Lent to": "Sam"}, age_ms=MINUTE_MS)

    assert phone.pull_book()["customFields"] == {"Shelf": "A", "Lent to": "Sam"}


def test_later_edit_wins_when_it_arrives_first(phone, tablet, book):
    push_notes(phone, book, "Later")
    push_notes(tablet, book, "Earlier", age_ms=MINUTE_MS)

    assert phone.pull_book()["notes"] == "Later"


def test_losing_push_is_answered_by_the_winner_in_the_next_pull(phone, tablet, book):
    push_notes(phone, book, "Later")
    cursor = tablet.pull()["cursor"]

    push_notes(tablet, book, "Earlier", age_ms=MINUTE_MS)

    assert [pulled["notes"] for pulled in tablet.pull(cursor)["books"]] == ["Later"]


def test_fast_clock_does_not_win(phone, tablet, book):
    tablet.clock_offset_ms = YEAR_MS
    push_notes(phone, book, "Later")
    push_notes(tablet, book, "Earlier", age_ms=MINUTE_MS)

    assert phone.pull_book()["notes"] == "Later"


def test_slow_clock_does_not_lose(phone, tablet, book):
    tablet.clock_offset_ms = -YEAR_MS
    push_notes(phone, book, "Earlier", age_ms=MINUTE_MS)
    push_notes(tablet, book, "Later")

    assert phone.pull_book()["notes"] == "Later"


def test_edit_dated_in_the_future_does_not_block_later_edits(phone, tablet, book):
    tablet.id, phone.id = "a", "b"
    push_notes(tablet, book, "From next year", age_ms=-YEAR_MS)
    push_notes(phone, book, "Now", age_ms=-1000)

    assert phone.pull_book()["notes"] == "Now"


def test_delayed_push_does_not_overwrite_a_later_edit_of_the_same_device(phone, book):
    change = phone.build_change("book", {"id": book["id"], "notes": "First"}, age_ms=2 * MINUTE_MS)
    push_notes(phone, book, "Second", age_ms=MINUTE_MS)

    phone.send([change], deviceTime=change["edits"][0]["updatedAt"])

    assert phone.pull_book()["notes"] == "Second"


def test_delayed_duplicate_does_not_overwrite_an_edit_of_another_device(phone, tablet, book):
    change = phone.build_change("book", {"id": book["id"], "notes": "First"}, age_ms=2 * MINUTE_MS)
    phone.send([change])
    push_notes(tablet, book, "Second", age_ms=MINUTE_MS)

    phone.send([change], deviceTime=change["edits"][0]["updatedAt"])

    assert phone.pull_book()["notes"] == "Second"


def test_first_edit_of_another_device_wins_over_the_creation(phone, tablet, book):
    push_notes(tablet, book, "Written before the clock was corrected", age_ms=YEAR_MS)

    assert phone.pull_book()["notes"] == "Written before the clock was corrected"


def test_row_without_field_timestamps_accepts_any_edit(phone, user):
    book = {"id": str(UserBookFactory(user=user, notes="Seeded").id)}

    push_notes(phone, book, "Edited", age_ms=YEAR_MS)

    assert phone.pull_book()["notes"] == "Edited"


@pytest.mark.parametrize("is_later_pushed_first", [True, False])
def test_two_offline_plans_end_as_the_later_one(phone, tablet, book, is_later_pushed_first):
    earlier, later = build_plan(book), build_plan(book)
    later["schedule"]["milestones"] = [{"date": "2027-01-13", "targetValue": 300}]
    pushes = [(phone, earlier, MINUTE_MS), (tablet, later, 0)]

    for device, plan, age_ms in reversed(pushes) if is_later_pushed_first else pushes:
        device.push("plan", plan, age_ms=age_ms)

    assert phone.pull()["plans"] == [later]
