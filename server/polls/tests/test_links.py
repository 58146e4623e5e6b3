import pytest

from moderation.content import suspend_reader
from polls.tests.factories import PollFactory, add_votes, expire_poll, send_vote
from realtime.rooms import can_join_room
from social.models import Block
from uploads.tests.factories import UploadFactory


@pytest.fixture
def poll(db):
    return PollFactory()


@pytest.fixture
def revoke_link(poll, create_client):
    return lambda: create_client(poll.owner).delete(f"/api/v1/polls/{poll.id}/link")


def open_link(client, poll):
    return client.post(f"/api/v1/poll-links/{poll.share_token}")


def get_page(client, poll):
    return client.get(f"/p/{poll.share_token}").text


def test_id_alone_gives_no_access_to_a_standalone_poll(poll, user, user_client):
    assert send_vote(user_client, poll, 0).status_code == 404
    assert not can_join_room(user, f"poll:{poll.id}")


def test_link_holder_votes_and_receives_live_updates(poll, user, user_client):
    open_link(user_client, poll)

    assert send_vote(user_client, poll, 0).json()["voteCounts"] == [1, 0]
    assert can_join_room(user, f"poll:{poll.id}")


def test_link_holder_cannot_manage_the_poll(poll, user_client):
    assert open_link(user_client, poll).json()["canManage"] is False
    assert user_client.delete(f"/api/v1/polls/{poll.id}").status_code == 403


def test_revoking_ends_access_and_keeps_votes(poll, user_client, revoke_link):
    open_link(user_client, poll)
    send_vote(user_client, poll, 0)

    revoke_link()

    assert open_link(user_client, poll).status_code == 404
    assert send_vote(user_client, poll, 1).status_code == 404
    assert poll.votes.count() == 1


def test_blocked_reader_cannot_open_the_link(poll, user, user_client):
    Block.objects.create(blocker=poll.owner, blocked=user)

    assert open_link(user_client, poll).status_code == 404


def test_page_of_an_open_poll_shows_options_without_results(poll, client):
    add_votes(poll, 3, 1)

    page = get_page(client, poll)

    assert "Friday" in page
    assert "75%" not in page


def test_page_of_a_closed_poll_shows_results(poll, client):
    add_votes(poll, 3, 1)
    expire_poll(poll)

    assert "75%" in get_page(client, poll)


def test_page_of_a_private_clubs_poll_shows_neither_poll_nor_club(club, client):
    poll = PollFactory(club=club)

    page = get_page(client, poll)

    assert [text for text in (poll.question, "Friday", club.name) if text in page] == []


def test_revoked_page_is_no_longer_shared(poll, client, revoke_link):
    revoke_link()

    assert "No longer shared" in get_page(client, poll)


def test_page_image_is_served_until_the_link_is_revoked(poll, client, revoke_link):
    poll.options.update(image_media_id=UploadFactory(owner=poll.owner, purpose="poll").id)
    path = f"/p/{poll.share_token}/images/{poll.options.first().id}"
    assert client.get(path).status_code == 200

    revoke_link()

    assert client.get(path).status_code == 404


class TestSuspendedOwner:
    @pytest.fixture(autouse=True)
    def suspend_owner(self, poll, user_client):
        open_link(user_client, poll)
        suspend_reader(poll.owner.profile)

    def test_page_is_no_longer_shared(self, poll, client):
        assert "No longer shared" in get_page(client, poll)

    def test_link_does_not_open(self, poll, user_client):
        assert open_link(user_client, poll).status_code == 404

    def test_guest_loses_access(self, poll, user_client):
        assert user_client.get(f"/api/v1/polls/{poll.id}").status_code == 404
