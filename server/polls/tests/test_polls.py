from datetime import timedelta

import pytest
from django.utils import timezone

from catalog.tests.factories import CatalogBookFactory
from clubs.tests.factories import ClubReadFactory
from polls.media_access import can_view_media
from polls.models import Poll
from polls.tests.factories import PollFactory, add_votes, expire_poll
from social.models import Block
from uploads.tests.factories import UploadFactory

TEXT_OPTION = {"kind": "text", "label": "Friday"}


def create_poll(client, **fields):
    closes_at = timezone.now() + timedelta(days=1)
    body = {"question": "What next?", "closesAt": closes_at, "options": [TEXT_OPTION] * 2}
    return client.post("/api/v1/polls", body | fields)


def build_image_option(upload):
    return {"kind": "image", "label": "Blue cover", "imageMediaId": upload.id}


def schedule_winner(client, poll, option_index):
    body = {"optionId": poll.options.get(index=option_index).id}
    return client.post(f"/api/v1/polls/{poll.id}/next-read", body)


@pytest.fixture
def book_poll(club, admin):
    return PollFactory(club=club, owner=admin.user, choices=CatalogBookFactory.create_batch(2))


def test_poll_keeps_text_book_and_image_options_in_order(user, user_client):
    image_option = build_image_option(UploadFactory(owner=user, purpose="poll"))
    options = [{"kind": "book", "book": {"title": "Dracula"}}, image_option, TEXT_OPTION]

    poll = create_poll(user_client, options=options).json()

    assert [option["label"] for option in poll["options"]] == ["Dracula", "Blue cover", "Friday"]


@pytest.mark.parametrize(
    "fields",
    [
        {"options": [TEXT_OPTION]},
        {"options": [TEXT_OPTION] * 11},
        {"options": [TEXT_OPTION, {"kind": "book"}]},
        {"options": [TEXT_OPTION, {"kind": "image", "label": "Cover"}]},
        {"options": [TEXT_OPTION, None]},
        {"options": "Friday"},
        {"question": "\0"},
        {"closesAt": "2020-01-01T00:00:00Z"},
        {"closesAt": "9999-12-31T23:59:59-12:00"},
    ],
)
def test_invalid_poll_is_refused(user_client, fields):
    assert create_poll(user_client, **fields).json()["code"] == "invalid"


def test_image_of_another_reader_is_refused(user_client):
    options = [TEXT_OPTION, build_image_option(UploadFactory(purpose="poll"))]

    assert create_poll(user_client, options=options).json()["code"] == "unknown_image"
    assert not Poll.objects.exists()


def test_image_is_served_to_those_who_can_see_its_poll(admin, member, user, club_admin_client):
    upload = UploadFactory(owner=admin.user, purpose="poll")
    options = [TEXT_OPTION, build_image_option(upload)]

    create_poll(club_admin_client, clubId=admin.club_id, options=options)

    assert can_view_media(member.user, upload)
    assert not can_view_media(user, upload)


def test_new_club_poll_is_pushed_to_the_other_members(member, club_admin_client, record_emits):
    emits = record_emits(lambda: create_poll(club_admin_client, clubId=member.club_id))

    pushes = [(data["pollId"], user_ids) for data, user_ids in emits if "pollId" in data]
    assert pushes == [(str(Poll.objects.get().id), {member.user_id})]


def test_block_hides_the_club_polls_of_their_author(book_poll, member, member_client):
    Block.objects.create(blocker=member.user, blocked=book_poll.owner)

    assert member_client.get("/api/v1/polls").json()["results"] == []


def test_winner_becomes_the_read_after_the_last_one(club, book_poll, club_admin_client):
    last_read = ClubReadFactory(club=club)
    add_votes(book_poll, 1, 2)
    expire_poll(book_poll)

    read = schedule_winner(club_admin_client, book_poll, 1).json()

    assert read["book"]["title"] == book_poll.options.last().label
    assert read["startDate"] == str(last_read.end_date + timedelta(days=1))


def test_scheduling_a_winner_twice_adds_one_read(club, book_poll, club_admin_client):
    add_votes(book_poll, 1, 1)
    expire_poll(book_poll)

    schedule_winner(club_admin_client, book_poll, 1)
    schedule_winner(club_admin_client, book_poll, 1)

    assert club.reads.count() == 1


def test_losing_book_is_refused(book_poll, club_admin_client):
    add_votes(book_poll, 1, 2)
    expire_poll(book_poll)

    assert schedule_winner(club_admin_client, book_poll, 0).json()["code"] == "not_a_winner"


def test_leading_book_of_an_open_poll_is_refused(book_poll, club_admin_client):
    add_votes(book_poll, 1, 2)

    assert schedule_winner(club_admin_client, book_poll, 1).json()["code"] == "not_a_winner"
