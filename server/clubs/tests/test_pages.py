from clubs.tests.factories import ClubEventFactory, ClubFactory, ClubMemberFactory, ClubReadFactory

TOKEN = "T" * 22


def test_public_page_shows_the_club_and_opens_it_in_the_app(db, client):
    club = ClubFactory(is_public=True)
    read = ClubReadFactory(club=club)

    page = client.get(f"/club/{club.slug}").text

    assert read.catalog_book.title in page
    assert f'href="pacemark://club/{club.slug}"' in page


def test_public_page_holds_no_member_event_or_invite(db, client):
    club = ClubFactory(is_public=True, invite_token=TOKEN)
    name = ClubMemberFactory(club=club).user.profile.display_name
    event = ClubEventFactory(club=club)

    page = client.get(f"/club/{club.slug}").text

    assert [text for text in (name, event.title, TOKEN) if text in page] == []


def test_private_club_answers_like_an_unknown_one(club, client):
    response = client.get(f"/club/{club.slug}")

    assert response.status_code == 404
    assert response.content == client.get("/club/unknown").content


def test_invite_page_shows_a_private_club(db, client):
    club = ClubFactory(invite_token=TOKEN)

    assert club.name in client.get(f"/invite/{TOKEN}").text


def test_revoked_invite_is_no_longer_shared(club, club_admin_client, client):
    token = club_admin_client.post(f"/api/v1/clubs/{club.id}/invite").json()["inviteToken"]
    club_admin_client.delete(f"/api/v1/clubs/{club.id}/invite")

    assert "No longer shared" in client.get(f"/invite/{token}").text


def test_markup_in_a_club_stays_text(db, client):
    club = ClubFactory(is_public=True, name='"><b>Club', description="<i>Hello</i>")

    page = client.get(f"/club/{club.slug}").text

    assert "<b>" not in page
    assert "&lt;i&gt;Hello" in page
