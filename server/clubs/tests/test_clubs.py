import pytest

from accounts.deletion import delete_account
from clubs.models import Club, Role
from clubs.services import hand_over_clubs
from clubs.tests.factories import ClubFactory, ClubMemberFactory, ClubReadFactory, follow_read


def test_creator_is_the_admin_of_a_private_club_without_an_invite(user_client):
    club = user_client.post("/api/v1/clubs", {"name": "Night Owls"}).json()

    assert (club["role"], club["memberCount"]) == ("admin", 1)
    assert (club["isPublic"], club["inviteToken"]) == (False, None)


@pytest.mark.parametrize("name", ["読書会", "---", "A" * 80])
def test_any_name_gives_a_slug_that_opens_the_page(user_client, client, name):
    club = user_client.post("/api/v1/clubs", {"name": name, "isPublic": True}).json()

    assert client.get(f"/club/{club['slug']}").status_code == 200


@pytest.mark.parametrize(
    "body", [{}, [], {"name": " "}, {"name": "a\0"}, {"name": "A" * 81}, {"name": ["A"]}]
)
def test_invalid_club_is_refused(user_client, body):
    assert user_client.post("/api/v1/clubs", body).json()["code"] == "invalid"


def test_renaming_keeps_the_public_link(club, club_admin_client):
    response = club_admin_client.patch(f"/api/v1/clubs/{club.id}", {"name": "Fast Classics"})

    assert (response.json()["name"], response.json()["slug"]) == ("Fast Classics", club.slug)


def test_only_admins_receive_the_invite_token(club, club_admin_client, member_client):
    token = club_admin_client.post(f"/api/v1/clubs/{club.id}/invite").json()["inviteToken"]

    assert len(token) == 22
    assert member_client.get(f"/api/v1/clubs/{club.id}").json()["inviteToken"] is None
    assert member_client.get("/api/v1/club-invites").json() == []
    assert club_admin_client.get("/api/v1/club-invites").json()[0]["token"] == token


def test_club_list_takes_a_constant_number_of_queries(user, user_client, django_assert_num_queries):
    for member in ClubMemberFactory.create_batch(5, user=user):
        ClubReadFactory.create_batch(2, club=member.club)

    with django_assert_num_queries(3):
        assert len(user_client.get("/api/v1/clubs").json()["results"]) == 5


def test_clubs_at_risk_are_those_without_another_admin(club, admin, member, club_admin_client):
    shared_club = ClubMemberFactory(role=Role.ADMIN).club
    ClubMemberFactory(club=shared_club, user=admin.user, role=Role.ADMIN)
    ClubMemberFactory(club=ClubFactory(), user=admin.user)

    clubs = club_admin_client.get("/api/v1/clubs/at-risk").json()

    assert [(entry["id"], entry["memberCount"]) for entry in clubs] == [(str(club.id), 2)]


def test_hand_over_passes_a_club_to_the_admin_who_joined_first(club, admin, member):
    ClubMemberFactory(club=club, role=Role.ADMIN)
    member.role = Role.ADMIN
    member.save()

    hand_over_clubs(admin.user)

    assert Club.objects.get().created_by == member.user


def test_hand_over_deletes_a_club_without_another_admin(admin, member):
    hand_over_clubs(admin.user)

    assert not Club.objects.exists()


def test_hand_over_by_a_member_keeps_the_club(admin, member):
    hand_over_clubs(member.user)

    assert Club.objects.get().created_by == admin.user


def test_read_outlives_the_account_that_listed_its_book(club, member):
    read = ClubReadFactory(club=club, catalog_book__created_by=member.user)
    follow_read(read, member)

    delete_account(member.user)

    assert (club.reads.get(), read.opt_ins.count()) == (read, 0)
