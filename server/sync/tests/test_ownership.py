import pytest

from accounts.models import Profile
from library.models import UserBook
from sync.tests.devices import build_annotation, build_book, build_family


@pytest.fixture
def family(phone):
    records = build_family(build_book())
    phone.push_all(records)
    return records


def test_anonymous_caller_can_neither_push_nor_pull(anonymous_client, phone):
    push = anonymous_client.post("/api/v1/sync/push", phone.build_body())
    pull = anonymous_client.get("/api/v1/sync/pull")

    assert (push.status_code, pull.status_code) == (401, 401)


def test_pull_holds_nothing_of_another_user(phone, other_user_phone, family):
    phone.delete("book", build_book())
    other_user_phone.push_all(("book", build_book(title="Own")) for _ in range(10))

    page = other_user_phone.pull()

    assert {book["title"] for book in page["books"]} == {"Own"}
    names = ["plans", "logs", "annotations", "alertOverrides", "deletions"]
    assert [page[name] for name in names] == [[]] * len(names)


def test_records_of_another_user_cannot_be_overwritten(phone, other_user_phone, family):
    expected = phone.pull()

    rejections = other_user_phone.push_all(family)

    assert len(rejections) == len(family)
    assert phone.pull() == expected


def test_new_records_cannot_attach_to_a_book_of_another_user(other_user_phone, book):
    rejections = other_user_phone.push_all(build_family(book)[1:])

    assert [rejection["code"] for rejection in rejections] == ["missing_book"] * 4


def test_annotation_cannot_move_to_a_book_of_another_user(other_user_phone, book):
    own_book = build_book()
    annotation = build_annotation(own_book)
    other_user_phone.push_all([("book", own_book), ("annotation", annotation)])

    (rejection,) = other_user_phone.push("annotation", annotation | {"bookId": book["id"]})

    assert rejection["code"] == "missing_book"


def test_annotation_of_another_user_cannot_move_to_an_own_book(other_user_phone, family):
    own_book = build_book()
    other_user_phone.push("book", own_book)
    annotation = dict(family)["annotation"]

    (rejection,) = other_user_phone.push("annotation", annotation | {"bookId": own_book["id"]})

    assert rejection["code"] == "id_conflict"


@pytest.mark.parametrize("record_type", ["book", "annotation"])
def test_records_of_another_user_cannot_be_deleted(phone, other_user_phone, family, record_type):
    expected = phone.pull()

    other_user_phone.delete(record_type, dict(family)[record_type])

    assert phone.pull() == expected
    assert phone.push_all(family) == []


def test_profile_of_another_user_cannot_be_changed(other_user_phone, user):
    (rejection,) = other_user_phone.push("profile", {"id": str(user.id), "isPublic": True})

    assert rejection["code"] == "id_conflict"
    assert not Profile.objects.filter(is_public=True).exists()


def test_members_of_one_club_keep_separate_alerts(phone, other_user_phone):
    alert_id = "club:event:1:2027-01-12"
    phone.push("alertOverride", {"id": alert_id, "setting": {"mode": "none"}})
    other_user_phone.push("alertOverride", {"id": alert_id, "setting": {"mode": "default"}})

    assert phone.pull()["alertOverrides"][0]["setting"] == {"mode": "none"}


def test_push_cannot_set_a_share_token(phone):
    assert phone.push("book", build_book(shareToken="t" * 22)) == []
    assert phone.pull_book()["shareToken"] is None


def test_push_cannot_clear_a_share_token(phone, book):
    UserBook.objects.update(share_token="t" * 22)

    phone.push("book", book | {"shareToken": None})

    assert phone.pull_book()["shareToken"] == "t" * 22
