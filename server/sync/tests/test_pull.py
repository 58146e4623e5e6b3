import threading

import pytest
from django.db import connection

from accounts.tests.factories import UserFactory
from core.limits import MAX_TEXT_LENGTH
from library.models import UserBook
from sync.services import publish_book_change
from sync.tests.devices import Device, build_book, build_log


def pull_pages(device, cursor=0):
    pages = [device.pull(cursor)]
    while pages[-1]["hasMore"]:
        pages.append(device.pull(pages[-1]["cursor"]))
    return pages


def test_first_pull_returns_a_profile_that_no_device_has_edited(create_client):
    device = Device(create_client(UserFactory(display_name="Ada")))

    assert device.pull()["profile"]["displayName"] == "Ada"


def test_pull_returns_only_what_changed_after_the_cursor(phone, book):
    cursor = phone.pull()["cursor"]
    log = build_log(book)
    phone.push("log", log)

    page = phone.pull(cursor)

    assert (page["profile"], page["books"], page["logs"]) == (None, [], [log])


def test_pages_hold_500_records_across_types(phone, book):
    for _ in range(2):
        phone.push_all(("log", build_log(book)) for _ in range(300))

    pages = pull_pages(phone)

    assert [len(page["books"]) + len(page["logs"]) for page in pages] == [500, 101]


def test_long_texts_shorten_a_page(phone):
    phone.push_all(("book", build_book(notes="x" * MAX_TEXT_LENGTH)) for _ in range(15))

    assert [len(page["books"]) for page in pull_pages(phone)] == [10, 5]


def test_cursor_beyond_the_counter_restarts_the_pull(phone, book):
    assert [pulled["id"] for pulled in phone.pull(1_000)["books"]] == [book["id"]]


def test_published_share_token_is_pulled(phone, book):
    cursor = phone.pull()["cursor"]
    row = UserBook.objects.get()
    row.share_token = "t" * 22

    publish_book_change(row, ["share_token"])

    assert phone.pull(cursor)["books"][0]["shareToken"] == "t" * 22


@pytest.mark.django_db(transaction=True)
def test_concurrent_pushes_never_make_a_pull_skip_a_row(create_client, user, phone):
    pushed_ids = []

    def push_books(device):
        try:
            for _ in range(12):
                book = build_book()
                log = build_log(book)
                pushed_ids.extend([book["id"], log["id"]])
                device.push_all([("book", book), ("log", log)])
        finally:
            connection.close()

    devices = [Device(create_client(user)) for _ in range(4)]
    threads = [threading.Thread(target=push_books, args=[device]) for device in devices]
    pages = [phone.pull()]
    for thread in threads:
        thread.start()
    while any(thread.is_alive() for thread in threads):
        pages.append(phone.pull(pages[-1]["cursor"]))
    pages += pull_pages(phone, pages[-1]["cursor"])

    pulled_ids = [record["id"] for page in pages for record in page["books"] + page["logs"]]
    assert len(pushed_ids) == 96
    assert sorted(pulled_ids) == sorted(pushed_ids)
