import uuid

import pytest

from accounts.tests.factories import UserFactory
from social.blocks import get_blocked_user_ids
from social.models import Follow
from social.tests.factories import BlockFactory, FollowFactory

pytestmark = pytest.mark.django_db


def follow(client, reader, **body):
    return client.put(f"/api/v1/following/{reader.id}", body)


def list_names(client, url):
    return [reader["displayName"] for reader in client.get(url).json()["results"]]


def test_following_a_public_profile_is_immediate(user_client):
    assert follow(user_client, UserFactory(is_public=True)).json() == {"followState": "following"}


def test_following_a_private_profile_by_its_link_needs_approval(user_client):
    response = follow(user_client, UserFactory(share_token="token"), token="token")

    assert response.json() == {"followState": "requested"}


@pytest.mark.parametrize("body", [{}, {"token": "other"}])
def test_private_profile_cannot_be_asked_without_its_link(user_client, body):
    UserFactory(share_token="other")

    assert follow(user_client, UserFactory(share_token="token"), **body).status_code == 404


def test_following_a_private_follower_back_needs_approval(user, user_client):
    follower = FollowFactory(followee=user).follower

    assert follow(user_client, follower).json() == {"followState": "requested"}


def test_following_again_keeps_an_approval(user, user_client):
    followee = FollowFactory(follower=user).followee

    assert follow(user_client, followee).json() == {"followState": "following"}


def test_reader_without_a_name_cannot_follow(create_client):
    response = follow(create_client(UserFactory(display_name="")), UserFactory(is_public=True))

    assert response.json()["code"] == "name_required"


@pytest.mark.parametrize("route", ["following", "blocks"])
def test_own_profile_is_refused(user, user_client, route):
    assert user_client.put(f"/api/v1/{route}/{user.id}").json()["code"] == "own_profile"


@pytest.mark.parametrize("route", ["following", "followers", "blocks"])
def test_unknown_reader_is_not_found(user_client, route):
    assert user_client.put(f"/api/v1/{route}/{uuid.uuid4()}").status_code == 404


def test_approval_moves_a_request_to_the_followers(user, user_client):
    request = FollowFactory(followee=user, follower__display_name="Tom", is_accepted=False)
    assert list_names(user_client, "/api/v1/follow-requests") == ["Tom"]

    user_client.put(f"/api/v1/followers/{request.follower_id}")

    assert list_names(user_client, "/api/v1/follow-requests") == []
    assert list_names(user_client, "/api/v1/followers") == ["Tom"]


def test_requester_cannot_approve_their_own_request(user, user_client):
    request = FollowFactory(follower=user, is_accepted=False)

    assert user_client.put(f"/api/v1/followers/{request.followee_id}").status_code == 404


def test_unfollowing_keeps_the_follow_in_the_other_direction(user, user_client):
    other = FollowFactory(follower=user).followee
    reverse = FollowFactory(follower=other, followee=user)

    user_client.delete(f"/api/v1/following/{other.id}")

    assert list(Follow.objects.all()) == [reverse]


def test_removed_follower_loses_the_private_profile(user, user_client, create_client):
    follower = FollowFactory(followee=user).follower

    user_client.delete(f"/api/v1/followers/{follower.id}")

    assert create_client(follower).get(f"/api/v1/readers/{user.id}").status_code == 404


def test_blocking_ends_the_follows_in_both_directions(user, user_client):
    other = FollowFactory(follower=user).followee
    FollowFactory(follower=other, followee=user)

    user_client.put(f"/api/v1/blocks/{other.id}")

    assert not Follow.objects.exists()


def test_blocked_reader_cannot_follow_even_by_link(user, user_client):
    block = BlockFactory(blocked=user, blocker__is_public=True, blocker__share_token="token")

    assert follow(user_client, block.blocker, token="token").status_code == 404


def test_only_the_blocker_lifts_a_block(user, user_client):
    blocked, blocker = BlockFactory(blocker=user).blocked, BlockFactory(blocked=user).blocker

    for other in (blocked, blocker):
        user_client.delete(f"/api/v1/blocks/{other.id}")

    assert get_blocked_user_ids(user) == {blocker.id}


def test_summary_counts_requests_apart(user, user_client):
    FollowFactory.create_batch(2, followee=user)
    FollowFactory(followee=user, is_accepted=False)
    FollowFactory(follower=user, is_accepted=False)

    summary = user_client.get("/api/v1/follow-summary").json()

    assert summary == {"followers": 2, "following": 0, "requests": 1}


@pytest.mark.parametrize(
    ("query", "expected"),
    [("ZOE", ["Zoë Marsh"]), ("marsh zo", ["Zoë Marsh"]), ("%", []), ("", ["Tom", "Zoë Marsh"])],
)
def test_search_matches_named_public_profiles(user_client, query, expected):
    for name in ("Zoë Marsh", "Tom", ""):
        UserFactory(display_name=name, is_public=True)

    results = user_client.get("/api/v1/readers", {"query": query}).json()["results"]

    assert [reader["displayName"] for reader in results] == expected


@pytest.mark.parametrize("query", ["a\0b", "a" * 81])
def test_malformed_search_is_refused(user_client, query):
    assert user_client.get("/api/v1/readers", {"query": query}).status_code == 400
