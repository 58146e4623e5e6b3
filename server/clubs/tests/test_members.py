import pytest

from clubs.models import ClubReadOptIn
from clubs.tests.factories import ClubMemberFactory, ClubReadFactory, follow_read
from moderation.content import suspend_reader
from social.models import Block


@pytest.fixture
def join_path(club, admin):
    club.is_public = True
    club.save()
    return f"/api/v1/public-clubs/{club.slug}"


@pytest.fixture
def invite_path(club, club_admin_client):
    token = club_admin_client.post(f"/api/v1/clubs/{club.id}/invite").json()["inviteToken"]
    return f"/api/v1/club-invites/{token}"


def get_member_path(member):
    return f"/api/v1/clubs/{member.club_id}/members/{member.user_id}"


def list_member_ids(client, club):
    members = client.get(f"/api/v1/clubs/{club.id}/members").json()["results"]
    return [member["reader"]["id"] for member in members]


def test_joining_twice_adds_one_member(join_path, user_client):
    user_client.post(join_path)

    club = user_client.post(join_path).json()

    assert (club["role"], club["memberCount"]) == ("member", 2)


def test_slug_does_not_lead_to_a_private_club(club, user_client):
    assert user_client.get(f"/api/v1/public-clubs/{club.slug}").status_code == 404
    assert user_client.post(f"/api/v1/public-clubs/{club.slug}").status_code == 404


def test_invite_admits_to_a_private_club(invite_path, user_client):
    assert user_client.post(invite_path).json()["role"] == "member"


def test_revoked_invite_admits_no_one(club, invite_path, club_admin_client, user_client):
    club_admin_client.delete(f"/api/v1/clubs/{club.id}/invite")
    club_admin_client.post(f"/api/v1/clubs/{club.id}/invite")

    assert user_client.post(invite_path).status_code == 404


def test_removed_member_cannot_rejoin(join_path, member, club_admin_client, member_client):
    club_admin_client.delete(get_member_path(member))

    assert member_client.post(join_path).json()["code"] == "removed_from_club"


def test_admin_lets_a_removed_member_rejoin(join_path, member, club_admin_client, member_client):
    club_admin_client.delete(get_member_path(member))
    club_admin_client.delete(f"/api/v1/clubs/{member.club_id}/bans/{member.user_id}")

    assert member_client.post(join_path).status_code == 200


def test_member_who_left_can_rejoin(join_path, member, member_client):
    assert member_client.delete(get_member_path(member)).status_code == 204
    assert member_client.post(join_path).status_code == 200


def test_leaving_ends_opt_ins_and_keeps_the_book(club, member, member_client):
    follow_read(ClubReadFactory(club=club), member)

    member_client.delete(get_member_path(member))

    assert not ClubReadOptIn.objects.exists()
    assert member.user.userbook_set.count() == 1


def test_last_admin_cannot_leave(admin, member, club_admin_client):
    assert club_admin_client.delete(get_member_path(admin)).json()["code"] == "last_admin"


def test_last_admin_cannot_step_down(admin, club_admin_client):
    response = club_admin_client.put(get_member_path(admin), {"role": "member"})

    assert response.json()["code"] == "last_admin"


def test_admin_leaves_after_promoting_a_member(admin, member, club_admin_client):
    club_admin_client.put(get_member_path(member), {"role": "admin"})

    assert club_admin_client.delete(get_member_path(admin)).status_code == 204


def test_reader_blocked_by_an_admin_cannot_join(join_path, admin, user, user_client):
    Block.objects.create(blocker=admin.user, blocked=user)

    assert user_client.post(join_path).status_code == 404


def test_blocked_members_are_hidden_from_each_other(club, member, member_client):
    blocker = ClubMemberFactory(club=club)
    Block.objects.create(blocker=blocker.user, blocked=member.user)

    assert str(blocker.user_id) not in list_member_ids(member_client, club)


def test_member_cannot_hide_from_an_admin_by_blocking(club, admin, member, club_admin_client):
    Block.objects.create(blocker=member.user, blocked=admin.user)

    assert str(member.user_id) in list_member_ids(club_admin_client, club)


def test_membership_does_not_open_a_private_profile(club, member_client):
    [admin, member] = member_client.get(f"/api/v1/clubs/{club.id}/members").json()["results"]

    assert (admin["isProfileVisible"], member["isProfileVisible"]) == (False, True)


def test_suspended_member_is_hidden_from_members(club, member_client):
    suspended = ClubMemberFactory(club=club)
    suspend_reader(suspended.user.profile)

    assert str(suspended.user_id) not in member_client.get(f"/api/v1/clubs/{club.id}/members").text
