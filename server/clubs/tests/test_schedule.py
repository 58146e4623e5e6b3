import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from catalog.tests.factories import CatalogBookFactory
from clubs.limits import MAX_EVENT_COUNT
from clubs.models import ClubEvent
from clubs.tests.factories import ClubEventFactory, ClubMemberFactory, ClubReadFactory, follow_read
from library.tests.factories import UserBookFactory
from social.models import Block

TODAY = timezone.localdate()
NEXT_MONTH = TODAY + timedelta(days=30)
NEW_READ = {"book": {"title": "Middlemarch"}, "startDate": TODAY, "endDate": NEXT_MONTH}
NEW_EVENT = {"title": "Picnic", "startsAt": f"{NEXT_MONTH}T19:00:00+09:00"}


@pytest.fixture
def read(club):
    return ClubReadFactory(club=club)


@pytest.fixture
def read_path(read):
    return f"/api/v1/clubs/{read.club_id}/reads/{read.id}"


def get_schedule(client):
    return client.get("/api/v1/clubs/schedule").json()


def test_read_lists_the_entry_of_an_imported_copy(club, admin, club_admin_client):
    entry = CatalogBookFactory(is_listed=False)
    UserBookFactory(user=admin.user, catalog_book=entry)
    book = {"title": entry.title, "catalogBookId": entry.id}

    club_admin_client.post(f"/api/v1/clubs/{club.id}/reads", NEW_READ | {"book": book})

    entry.refresh_from_db()
    assert entry.is_listed


def test_read_of_an_unsynced_copy_keeps_its_cover_and_genre_private(club, club_admin_client):
    book = {"title": "Middlemarch", "genre": "Gifts from Sam", "coverMediaId": uuid.uuid4()}

    response = club_admin_client.post(f"/api/v1/clubs/{club.id}/reads", NEW_READ | {"book": book})

    entry = response.json()["book"]
    assert (entry["genre"], entry["coverMediaId"]) == (None, None)


def test_read_does_not_expose_the_unlisted_entry_of_another_reader(club, club_admin_client):
    entry = CatalogBookFactory(is_listed=False, title="Private diary")
    book = {"title": "Middlemarch", "catalogBookId": entry.id}

    response = club_admin_client.post(f"/api/v1/clubs/{club.id}/reads", NEW_READ | {"book": book})

    assert response.json()["book"]["title"] == "Middlemarch"


@pytest.mark.parametrize(
    "fields",
    [
        {"endDate": TODAY - timedelta(days=1)},
        {"endDate": "9999-12-31"},
        {"startDate": "soon"},
        {"book": None},
    ],
)
def test_invalid_read_is_refused(club, club_admin_client, fields):
    response = club_admin_client.post(f"/api/v1/clubs/{club.id}/reads", NEW_READ | fields)

    assert response.json()["code"] == "invalid"


def test_admin_cannot_edit_the_read_of_another_club(club, club_admin_client):
    path = f"/api/v1/clubs/{club.id}/reads/{ClubReadFactory().id}"

    assert club_admin_client.delete(path).status_code == 404


def test_opt_in_needs_a_copy_that_the_member_owns(read_path, member_client):
    response = member_client.put(f"{read_path}/opt-in", {"bookId": UserBookFactory().id})

    assert response.json()["code"] == "book_not_synced"


def test_opt_in_is_visible_only_to_its_member(read, member, club_admin_client, member_client):
    reads_path = f"/api/v1/clubs/{read.club_id}/reads"
    reads_before = club_admin_client.get(reads_path).json()

    opt_in = follow_read(read, member)

    assert club_admin_client.get(reads_path).json() == reads_before
    assert member_client.get(reads_path).json()[0]["ownBookId"] == str(opt_in.user_book_id)


def test_opt_in_notifies_only_its_member(read_path, member, member_client, record_emits):
    body = {"bookId": UserBookFactory(user=member.user).id}

    emits = record_emits(lambda: member_client.put(f"{read_path}/opt-in", body))

    assert [recipients for _, recipients in emits] == [{member.user_id}]


def test_schedule_holds_own_clubs_events_and_followed_reads(club, read, member, member_client):
    event = ClubEventFactory(club=club)
    follow_read(read, member)
    follow_read(ClubReadFactory(club=club))
    ClubEventFactory()

    schedule = get_schedule(member_client)

    assert [entry["id"] for entry in schedule["events"]] == [str(event.id)]
    assert [entry["id"] for entry in schedule["followedReads"]] == [str(read.id)]


def test_moved_end_date_stays_unacknowledged(
    read, read_path, member, club_admin_client, member_client
):
    follow_read(read, member)
    end_date = read.end_date + timedelta(days=7)

    club_admin_client.put(read_path, {"startDate": read.start_date, "endDate": end_date})

    [followed] = get_schedule(member_client)["followedReads"]
    assert (followed["endDate"], followed["acknowledgedEndDate"]) == (
        str(end_date),
        str(read.end_date),
    )


def test_acknowledgement_changes_only_the_callers_opt_in(read, read_path, member, member_client):
    follow_read(read, member)
    follow_read(read)

    member_client.put(f"{read_path}/acknowledgement", {"endDate": TODAY})

    assert read.opt_ins.get(acknowledged_end_date=TODAY).member == member


def test_event_is_stored_as_an_instant(club, club_admin_client):
    event = club_admin_client.post(f"/api/v1/clubs/{club.id}/events", NEW_EVENT).json()

    assert event["startsAt"] == f"{NEXT_MONTH}T10:00:00Z"


def test_new_event_is_pushed_to_other_members_without_a_block(
    club, admin, member, club_admin_client, record_emits
):
    Block.objects.create(blocker=ClubMemberFactory(club=club).user, blocked=admin.user)

    emits = record_emits(
        lambda: club_admin_client.post(f"/api/v1/clubs/{club.id}/events", NEW_EVENT)
    )

    announcements = [user_ids for data, user_ids in emits if data.get("type") == "clubEvent"]
    assert announcements == [{member.user_id}]


def test_event_past_the_limit_is_refused(club, club_admin_client):
    ClubEvent.objects.bulk_create(ClubEventFactory.build_batch(MAX_EVENT_COUNT, club=club))

    response = club_admin_client.post(f"/api/v1/clubs/{club.id}/events", NEW_EVENT)

    assert response.json()["code"] == "too_many_events"
