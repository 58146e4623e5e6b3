import re

import pytest

from accounts.tests.factories import UserFactory
from library.models import UserBook
from library.tests.factories import AnnotationFactory, UserBookFactory
from uploads.tests.factories import UploadFactory

pytestmark = pytest.mark.django_db

MARKUP = '"><script>alert(1)</script>'


@pytest.fixture
def annotation(user):
    user.profile.avatar_media_id = UploadFactory(owner=user, purpose="avatar").id
    user.profile.save()
    return AnnotationFactory(book__user=user, book__cover_media_id=UploadFactory(owner=user).id)


class Link:
    def __init__(self, client, kind, annotation):
        self.client = client
        self.api_url, self.page_prefix, self.image_name = {
            "book": (f"/api/v1/links/books/{annotation.book_id}", "b", "cover"),
            "card": (f"/api/v1/links/cards/{annotation.id}", "c", "image"),
            "profile": ("/api/v1/links/profile", "r", "avatar"),
        }[kind]
        self.body = {"imageMediaId": UploadFactory(owner=annotation.user, purpose="card").id}

    def create(self):
        """Return the path of the link's page."""
        token = self.client.put(self.api_url, self.body).json()["token"]
        return f"/{self.page_prefix}/{token}"

    def revoke(self):
        self.client.delete(self.api_url)


@pytest.fixture(params=["book", "card", "profile"])
def link(request, user_client, annotation):
    return Link(user_client, request.param, annotation)


def test_token_is_22_url_safe_characters(link):
    assert re.fullmatch(r"/[bcr]/[A-Za-z0-9_-]{22}", link.create())


def test_creating_twice_gives_the_same_link(link):
    assert link.create() == link.create()


def test_revoked_link_is_no_longer_shared(link, client):
    path = link.create()

    link.revoke()

    response = client.get(path)
    assert (response.status_code, "No longer shared" in response.text) == (404, True)


def test_revoking_stops_the_image(link, client):
    image_path = f"{link.create()}/{link.image_name}"
    assert client.get(image_path)["Content-Type"] == "image/jpeg"

    link.revoke()

    assert client.get(image_path).status_code == 404


def test_new_link_does_not_restore_the_revoked_one(link):
    revoked_path = link.create()
    link.revoke()

    assert link.create() != revoked_path


def test_active_links_list_a_link_until_it_is_revoked(link, user_client):
    path = link.create()
    assert [row["token"] for row in user_client.get("/api/v1/links").json()] == [path[3:]]

    link.revoke()

    assert user_client.get("/api/v1/links").json() == []


def test_another_reader_cannot_revoke_a_link(link, create_client, client):
    path = link.create()

    create_client(UserFactory()).delete(link.api_url)

    assert client.get(path).status_code == 200


def test_page_is_not_indexed_or_cached_and_runs_no_script(link, client):
    response = client.get(link.create())

    assert response["Cache-Control"] == "no-store"
    assert "noindex" in response["X-Robots-Tag"]
    assert response["Content-Security-Policy"].startswith("default-src 'none'; style-src 'self';")


def test_page_has_a_preview_image_and_opens_the_app(link, client):
    path = link.create()

    page = client.get(path).text

    assert f'"og:image" content="http://testserver{path}/{link.image_name}"' in page
    assert f'href="pacemark:/{path}"' in page


def test_markup_stays_text(link, user, client):
    UserBook.objects.update(title=MARKUP, authors=[MARKUP], visibility="public")
    user.profile.display_name, user.profile.is_public = MARKUP, True
    user.profile.save()

    page = client.get(link.create()).text

    assert "&quot;&gt;&lt;script&gt;" in page
    assert "<script" not in page.lower()


@pytest.mark.parametrize("path", ["/b/unknown", "/c/unknown).", "/r/%00", "/b/"])
def test_unknown_link_is_no_longer_shared(client, path):
    assert "No longer shared" in client.get(path).text


@pytest.mark.parametrize("kind", ["book", "card"])
def test_another_readers_record_cannot_be_shared(create_client, annotation, kind):
    link = Link(create_client(UserFactory()), kind, annotation)

    assert link.client.put(link.api_url, link.body).status_code == 404


def test_card_image_must_be_the_callers_card(user, user_client, annotation):
    uploads = [UploadFactory(purpose="card"), UploadFactory(owner=user, purpose="annotation")]
    url = f"/api/v1/links/cards/{annotation.id}"

    responses = [user_client.put(url, {"imageMediaId": upload.id}) for upload in uploads]

    assert [response.status_code for response in responses] == [404, 404]


def test_deleting_an_annotation_revokes_its_card(user_client, annotation, client):
    path = Link(user_client, "card", annotation).create()

    annotation.delete()

    assert client.get(path).status_code == 404


def test_book_page_shows_status_and_progress(client):
    UserBookFactory(share_token="token", status="reading", is_paused=True, current=120)

    page = client.get("/b/token").text

    assert all(text in page for text in ("Paused", "40%", "120 of 300 pages"))
