"""Each kind of viewer against each visibility, on every route and page that shows a reader."""

import pytest
from rest_framework.test import APIClient

from accounts.tests.factories import UserFactory
from core.tokens import create_share_token
from library.tests.factories import AnnotationFactory, UserBookFactory
from reviews.tests.factories import ReviewFactory
from sharing.models import SharedCard
from social.tests.factories import BlockFactory, FeedEventFactory, FollowFactory
from uploads.tests.factories import UploadFactory

pytestmark = pytest.mark.django_db

VIEWERS = ["anonymous", "stranger", "pending", "follower", "blocked", "blocker", "owner"]
UNBLOCKED = {"stranger", "pending", "follower", "owner"}
NAME = "Priya Raman"
TITLE = "Middlemarch"
SECRET = "Only for my eyes"

# By whether the profile is public.
PROFILE_VIEWERS = {True: UNBLOCKED, False: {"pending", "follower", "owner"}}
# By whether the profile is public, and the book's visibility.
SHELF_VIEWERS = {
    (False, "private"): set(),
    (False, "followers"): {"follower", "owner"},
    (False, "public"): {"follower", "owner"},
    (True, "private"): set(),
    (True, "followers"): {"follower", "owner"},
    (True, "public"): UNBLOCKED,
}


def create_book(is_public, visibility):
    owner = UserFactory(display_name=NAME, is_public=is_public, share_token=create_share_token())
    owner.profile.avatar_media_id = UploadFactory(owner=owner, purpose="avatar").id
    owner.profile.save()
    book = UserBookFactory(
        user=owner,
        title=TITLE,
        catalog_book__title=TITLE,
        status="reading",
        visibility=visibility,
        cover_media_id=UploadFactory(owner=owner).id,
        share_token=create_share_token(),
        notes=SECRET,
        review=SECRET,
        tags=[SECRET],
        custom_fields={SECRET: SECRET},
    )
    FeedEventFactory(book=book)
    ReviewFactory(user=owner, catalog_book=book.catalog_book)
    annotation = AnnotationFactory(book=book, text=SECRET)
    SharedCard.objects.create(
        annotation=annotation, image=UploadFactory(owner=owner, purpose="card")
    )
    return book


def create_clients(owner, create_client):
    users = {
        "stranger": UserFactory(),
        "pending": FollowFactory(followee=owner, is_accepted=False).follower,
        "follower": FollowFactory(followee=owner).follower,
        "blocked": BlockFactory(blocker=owner).blocked,
        "blocker": BlockFactory(blocked=owner).blocker,
        "owner": owner,
    }
    return {"anonymous": APIClient()} | {name: create_client(user) for name, user in users.items()}


def list_expectations(book, is_public, visibility):
    """Return each URL, the text that reveals the reader, and the viewers who receive it."""
    owner, profile = book.user, book.user.profile
    card_token = SharedCard.objects.get().token
    shelf = SHELF_VIEWERS[is_public, visibility]
    everyone = set(VIEWERS)
    page_shelf = everyone if "stranger" in shelf else set()
    return [
        ("/api/v1/readers?query=priya", NAME, UNBLOCKED - {"owner"} if is_public else set()),
        (f"/api/v1/readers/{owner.id}", NAME, PROFILE_VIEWERS[is_public]),
        (f"/api/v1/readers/{owner.id}", '"reading":1', shelf),
        (f"/api/v1/readers/{owner.id}/books?status=reading", TITLE, shelf),
        (f"/api/v1/readers/{owner.id}/books?status=reading&audience=followers", TITLE, shelf),
        (f"/api/v1/readers/{owner.id}/reviews", TITLE, shelf),
        ("/api/v1/feed", TITLE, shelf & {"follower"}),
        (f"/api/v1/uploads/{book.cover_media_id}", "", shelf | {"owner"}),
        (f"/api/v1/uploads/{profile.avatar_media_id}", "", PROFILE_VIEWERS[is_public]),
        (f"/api/v1/catalog/{book.catalog_book_id}/reviews", NAME, UNBLOCKED - {"owner"}),
        ("/api/v1/links", TITLE, {"owner"}),
        (f"/api/v1/shared/books/{book.share_token}", TITLE, UNBLOCKED),
        (f"/api/v1/shared/cards/{card_token}", TITLE, UNBLOCKED),
        (f"/api/v1/shared/readers/{profile.share_token}", NAME, UNBLOCKED),
        (f"/api/v1/shared/readers/{profile.share_token}", '"reading":1', shelf),
        (f"/b/{book.share_token}", TITLE, everyone),
        (f"/b/{book.share_token}", NAME, set()),
        (f"/b/{book.share_token}/cover", "", everyone),
        (f"/c/{card_token}", TITLE, everyone),
        (f"/c/{card_token}/image", "", everyone),
        (f"/r/{profile.share_token}", NAME, everyone),
        (f"/r/{profile.share_token}/avatar", "", everyone),
        (f"/r/{profile.share_token}", TITLE, page_shelf),
        (f"/r/{profile.share_token}/covers/{book.cover_media_id}", "", page_shelf),
    ]


def receives(client, url, text):
    response = client.get(url)
    assert response.status_code in (200, 401, 404)
    return response.status_code == 200 and text.encode() in response.content


@pytest.mark.parametrize(("is_public", "visibility"), SHELF_VIEWERS)
def test_each_route_shows_a_reader_to_the_expected_viewers(create_client, is_public, visibility):
    book = create_book(is_public, visibility)
    clients = create_clients(book.user, create_client)
    expected = list_expectations(book, is_public, visibility)

    actual = [
        (url, text, {viewer for viewer in VIEWERS if receives(clients[viewer], url, text)})
        for url, text, _ in expected
    ]

    assert actual == expected


def test_no_route_shows_notes_tags_custom_fields_or_annotations(create_client):
    book = create_book(True, "public")
    follower = create_clients(book.user, create_client)["follower"]

    urls = [url for url, _, _ in list_expectations(book, True, "public")]

    assert [url for url in urls if receives(follower, url, SECRET)] == []


@pytest.mark.parametrize(("is_public", "visibility"), SHELF_VIEWERS)
@pytest.mark.parametrize(
    ("audience", "viewer"), [("public", "stranger"), ("followers", "follower")]
)
def test_own_preview_equals_the_view_of_its_audience(
    create_client, is_public, visibility, audience, viewer
):
    owner = create_book(is_public, visibility).user
    url = f"/api/v1/readers/{owner.id}/books?status=reading&audience={audience}"

    is_shown = receives(create_client(owner), url, TITLE)

    assert is_shown == (viewer in SHELF_VIEWERS[is_public, visibility])


def test_suspended_reader_is_shown_nowhere(create_client):
    book = create_book(True, "public")
    follower = create_clients(book.user, create_client)["follower"]
    book.user.is_active = False
    book.user.save()

    expectations = list_expectations(book, True, "public")

    assert [url for url, text, _ in expectations if receives(follower, url, text)] == []


def test_attaching_another_readers_upload_does_not_publish_it(user_client):
    upload = UploadFactory()
    book = UserBookFactory(
        user__is_public=True, visibility="public", cover_media_id=upload.id, share_token="token"
    )

    urls = [f"/api/v1/uploads/{upload.id}", f"/b/{book.share_token}/cover"]

    assert [user_client.get(url).status_code for url in urls] == [404, 404]


def test_unlisted_entry_of_a_visible_book_is_not_revealed(user_client):
    book = UserBookFactory(user__is_public=True, visibility="public", catalog_book__is_listed=False)

    response = user_client.get(f"/api/v1/readers/{book.user_id}/books?status=want")

    assert response.json()["results"][0]["catalogBook"] is None
