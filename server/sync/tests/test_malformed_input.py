import json
import secrets

import pytest

from core.limits import MAX_CUSTOM_FIELD_COUNT, MAX_PUSH_BYTES, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH
from core.tests.malformed import list_mutations
from sync.tests.devices import build_book, build_family
from sync.writers import WRITER_CLASSES


def post_json(device, body):
    return device.client.post(
        "/api/v1/sync/push", json.dumps(body), content_type="application/json"
    )


@pytest.mark.parametrize(
    ("fields", "code", "field"),
    [
        ({"title": ""}, "invalid", "title"),
        ({"title": "x" * (MAX_TITLE_LENGTH + 1)}, "too_long", "title"),
        ({"notes": "x" * (MAX_TEXT_LENGTH + 1)}, "too_long", "notes"),
        ({"rating": "nan"}, "invalid", "rating"),
        ({"progress": {"unit": "percent", "total": 100, "current": 120}}, "invalid", "progress"),
        ({"userId": "1"}, "invalid", "userId"),
        ({"id": "not-a-uuid"}, "invalid", "id"),
        (
            {f"customFields.{index}": "" for index in range(MAX_CUSTOM_FIELD_COUNT + 1)},
            "too_long",
            "customFields",
        ),
    ],
)
def test_invalid_record_is_rejected_with_its_reason(phone, fields, code, field):
    book = build_book(**fields)

    assert phone.push("book", book) == [
        {"type": "book", "id": book["id"], "code": code, "field": field}
    ]


def test_rejected_record_does_not_block_the_others(phone):
    phone.push_all([("book", build_book(title="")), ("book", build_book(title="Valid"))])

    assert phone.pull_book()["title"] == "Valid"


def test_edit_of_an_unknown_record_is_incomplete(phone):
    (rejection,) = phone.push("book", {"id": build_book()["id"], "title": "Renamed"})

    assert rejection["code"] == "incomplete"


def test_long_incompressible_values_are_accepted(phone):
    title, author = secrets.token_hex(MAX_TITLE_LENGTH // 2), secrets.token_hex(10_000)

    assert phone.push("book", build_book(title=title, authors=[author], tags=[author])) == []


@pytest.mark.parametrize("writer_class", WRITER_CLASSES)
def test_no_field_value_causes_a_server_error(phone, user, writer_class):
    record_type = writer_class.record_type
    phone.push_all(family := build_family(build_book()))
    pulled = {"profile": phone.pull()["profile"], "book": phone.pull_book()}
    record = (dict(family) | pulled)[record_type]

    for mutation in list_mutations(record):
        if isinstance(mutation, dict) and "id" in mutation:
            response = post_json(
                phone, phone.build_body([phone.build_change(record_type, mutation)])
            )
            assert response.status_code in (200, 400), mutation
    phone.pull()


def test_no_envelope_value_causes_a_server_error(phone):
    change = phone.build_change("book", {"id": build_book()["id"]})
    body = phone.build_body([change], [{"type": "book", "id": build_book()["id"]}])

    for mutation in list_mutations(body):
        assert post_json(phone, mutation).status_code in (200, 400), mutation


@pytest.mark.parametrize("body", [b"", b"{", b"\xff", b"[" * 100_000, b"9" * 5_000])
def test_malformed_json_is_refused(phone, body):
    response = phone.client.post("/api/v1/sync/push", body, content_type="application/json")

    assert response.status_code == 400


def test_push_that_names_a_record_twice_is_refused(phone):
    change = phone.build_change("book", build_book())

    assert post_json(phone, phone.build_body([change, change])).status_code == 400


def test_push_of_more_than_500_records_is_refused(phone):
    changes = [phone.build_change("book", build_book()) for _ in range(500)]
    deletions = [{"type": "book", "id": build_book()["id"]}]

    response = post_json(phone, phone.build_body(changes, deletions))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


@pytest.mark.parametrize("byte_count", [MAX_PUSH_BYTES, 2 * MAX_PUSH_BYTES])
def test_push_of_more_than_2_mb_is_refused(phone, byte_count):
    response = post_json(phone, phone.build_body() | {"padding": "x" * byte_count})

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


@pytest.mark.parametrize("cursor", ["-1", "x", "1.5", "9" * 30, "\x00"])
def test_malformed_cursor_is_refused(phone, cursor):
    assert phone.client.get("/api/v1/sync/pull", {"cursor": cursor}).status_code == 400
