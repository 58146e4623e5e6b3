import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from accounts.tests.factories import UserFactory
from catalog.tests.factories import CatalogBookFactory
from core.tokens import create_share_token
from library.tests.factories import AnnotationFactory, UserBookFactory
from reviews.tests.factories import ReviewFactory
from sharing.models import SharedCard
from social.tests.factories import BlockFactory, FeedEventFactory, FollowFactory
from uploads.tests.factories import UploadFactory

pytestmark = pytest.mark.django_db

LIST_URLS = [
    "/api/v1/feed",
    "/api/v1/readers",
    "/api/v1/followers",
    "/api/v1/following",
    "/api/v1/follow-requests",
    "/api/v1/blocks",
    "/api/v1/links",
    "/api/v1/readers/{user.id}/books?status=want",
    "/api/v1/readers/{user.id}/reviews",
    "/api/v1/catalog/{entry.id}/reviews",
    "/r/token",
]


def add_row_to_each_list(user, entry):
    followee = FollowFactory(follower=user, followee__is_public=True).followee
    review = ReviewFactory(user=followee, catalog_book=entry)
    FeedEventFactory(book__user=followee, kind="review", review=review)
    FollowFactory(followee=user)
    FollowFactory(followee=user, is_accepted=False)
    BlockFactory(blocker=user)
    book = UserBookFactory(user=user, visibility="public", share_token=create_share_token())
    ReviewFactory(user=user, catalog_book=book.catalog_book)
    SharedCard.objects.create(annotation=AnnotationFactory(book=book), image=UploadFactory())


def measure_response(client, url):
    with CaptureQueriesContext(connection) as queries:
        response = client.get(url)
    return len(queries), len(response.content)


@pytest.mark.parametrize("url", LIST_URLS)
def test_query_count_does_not_grow_with_the_list(create_client, url):
    user, entry = UserFactory(is_public=True, share_token="token"), CatalogBookFactory()
    client, url = create_client(user), url.format(user=user, entry=entry)
    add_row_to_each_list(user, entry)
    short_query_count, short_size = measure_response(client, url)

    for _ in range(3):
        add_row_to_each_list(user, entry)
    long_query_count, long_size = measure_response(client, url)

    assert long_size > short_size
    assert long_query_count == short_query_count


def test_shelf_pages_through_books_added_at_one_instant(user, user_client):
    books = UserBookFactory.create_batch(
        35, user=user, visibility="public", created_at=timezone.now()
    )
    url = f"/api/v1/readers/{user.id}/books"

    first = user_client.get(url, {"status": "want"}).json()
    second = user_client.get(url, {"status": "want", "cursor": first["nextCursor"]}).json()

    titles = [book["title"] for book in first["results"] + second["results"]]
    assert sorted(titles) == sorted(book.title for book in books)
