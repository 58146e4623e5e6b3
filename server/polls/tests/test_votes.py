from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection

from polls.models import Vote
from polls.tests.factories import PollFactory, add_votes, expire_poll, send_vote


@pytest.fixture
def poll(club, admin):
    return PollFactory(club=club, owner=admin.user)


def get_vote_counts(client, poll):
    return client.get(f"/api/v1/polls/{poll.id}").json()["voteCounts"]


def test_acceptance_check_10_only_the_last_of_two_votes_counts(poll, member_client):
    send_vote(member_client, poll, 0)

    assert send_vote(member_client, poll, 1).json()["voteCounts"] == [0, 1]


@pytest.mark.django_db(transaction=True)
def test_concurrent_votes_by_one_user_leave_one_row(poll, member, create_client):
    clients = [create_client(member.user) for _ in range(6)]
    barrier = Barrier(len(clients))

    def vote(index):
        barrier.wait()
        try:
            return send_vote(clients[index], poll, index % 2).status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(clients)) as executor:
        statuses = set(executor.map(vote, range(len(clients))))

    assert (statuses, Vote.objects.count()) == ({200}, 1)


def test_vote_after_closing_is_refused(poll, member_client):
    send_vote(member_client, poll, 0)
    expire_poll(poll)

    assert send_vote(member_client, poll, 1).json()["code"] == "poll_closed"
    assert get_vote_counts(member_client, poll) == [1, 0]


def test_option_of_another_poll_is_refused(poll, member_client):
    body = {"optionId": PollFactory().options.first().id}

    response = member_client.put(f"/api/v1/polls/{poll.id}/vote", body)

    assert response.json()["code"] == "unknown_option"


@pytest.mark.parametrize("path", ["polls", "polls/{poll.id}", "clubs/{poll.club_id}/polls"])
def test_others_votes_change_nothing_for_an_admin_who_has_not_voted(poll, club_admin_client, path):
    url = f"/api/v1/{path.format(poll=poll)}"
    content_before = club_admin_client.get(url).content

    add_votes(poll, 2, 1)

    assert club_admin_client.get(url).content == content_before


def test_closing_reveals_the_results_to_members_who_did_not_vote(
    poll, club_admin_client, member_client
):
    add_votes(poll, 2, 1)

    club_admin_client.post(f"/api/v1/polls/{poll.id}/close")

    assert get_vote_counts(member_client, poll) == [2, 1]


def test_live_event_names_the_poll_and_nothing_else(poll, member_client, record_emits):
    emits = record_emits(lambda: send_vote(member_client, poll, 0))

    assert [(data["payload"], room) for data, room in emits] == [
        ({"pollId": str(poll.id)}, f"club:{poll.club_id}")
    ]


def test_removing_a_member_does_not_reveal_their_vote(
    poll, member, club_admin_client, member_client
):
    send_vote(member_client, poll, 0)
    counts_before = send_vote(club_admin_client, poll, 1).json()["voteCounts"]

    club_admin_client.delete(f"/api/v1/clubs/{poll.club_id}/members/{member.user_id}")

    assert get_vote_counts(club_admin_client, poll) == counts_before


def test_poll_list_takes_a_constant_number_of_queries(
    club, member_client, django_assert_num_queries
):
    for poll in PollFactory.create_batch(5, club=club):
        add_votes(poll, 1, 2)

    with django_assert_num_queries(3):
        assert len(member_client.get("/api/v1/polls").json()["results"]) == 5
