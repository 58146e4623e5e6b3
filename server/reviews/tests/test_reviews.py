import pytest

from accounts.tests.factories import UserFactory
from catalog.models import CatalogBook
from catalog.tests.factories import CatalogBookFactory
from library.tests.factories import UserBookFactory
from reviews.models import MAX_REVIEW_LENGTH, Review
from reviews.ratings import annotate_ratings
from reviews.tests.factories import ReviewFactory
from social.models import FeedEvent

pytestmark = pytest.mark.django_db


def publish(client, entry, **values):
    body = {"rating": 5, "body": "Superb."} | values
    return client.put(f"/api/v1/catalog/{entry.id}/own-review", body)


def get_ratings(client, entry):
    return client.get(f"/api/v1/catalog/{entry.id}/ratings").json()


def test_second_review_replaces_the_first(user_client):
    entry = CatalogBookFactory()
    publish(user_client, entry)

    publish(user_client, entry, rating=2, body="")

    assert list(Review.objects.values_list("rating", "body")) == [(2, "")]


@pytest.mark.parametrize(
    "values",
    [
        {"rating": 0},
        {"rating": 6},
        {"rating": 4.5},
        {"rating": None},
        {"body": "a\0"},
        {"body": ["text"]},
        {"body": "a" * (MAX_REVIEW_LENGTH + 1)},
    ],
)
def test_invalid_review_is_refused(user_client, values):
    response = publish(user_client, CatalogBookFactory(), **values)

    assert list(response.json()["fields"]) == list(values)


def test_reader_without_a_name_cannot_publish(create_client):
    response = publish(create_client(UserFactory(display_name="")), CatalogBookFactory())

    assert response.json()["code"] == "name_required"


def test_ratings_hold_the_average_and_the_distribution(user_client):
    entry = CatalogBookFactory()
    for rating in (5, 5, 4, 1):
        ReviewFactory(catalog_book=entry, rating=rating)

    ratings = get_ratings(user_client, entry)

    assert (ratings["averageRating"], ratings["distribution"]) == (3.75, [1, 0, 0, 1, 2])


def test_annotated_entries_hold_the_average_and_the_count():
    reviewed, _ = CatalogBookFactory(title="A"), CatalogBookFactory(title="B")
    for rating in (5, 2):
        ReviewFactory(catalog_book=reviewed, rating=rating)

    entries = annotate_ratings(CatalogBook.objects.order_by("title"))

    assert list(entries.values_list("average_rating", "review_count")) == [(3.5, 2), (None, 0)]


def test_review_lists_the_entry_of_an_imported_book(user, user_client):
    book = UserBookFactory(user=user, catalog_book__is_listed=False)
    assert get_ratings(user_client, book.catalog_book)["catalogBook"] is None

    publish(user_client, book.catalog_book)

    assert get_ratings(user_client, book.catalog_book)["catalogBook"]["title"] == book.title


def test_unlisted_entry_is_not_found_without_a_copy(user_client):
    assert publish(user_client, CatalogBookFactory(is_listed=False)).status_code == 404


@pytest.mark.parametrize(("visibility", "event_count"), [("private", 0), ("followers", 1)])
def test_review_enters_the_feed_only_for_a_shared_book(user, user_client, visibility, event_count):
    book = UserBookFactory(user=user, visibility=visibility)

    publish(user_client, book.catalog_book)

    assert FeedEvent.objects.count() == event_count


def test_deleting_a_review_deletes_its_event_and_no_other_review(user, user_client):
    entry = UserBookFactory(user=user, visibility="public").catalog_book
    other_review = ReviewFactory(catalog_book=entry)
    publish(user_client, entry)

    user_client.delete(f"/api/v1/catalog/{entry.id}/own-review")

    assert (list(Review.objects.all()), FeedEvent.objects.count()) == ([other_review], 0)


@pytest.mark.parametrize("is_public", [True, False])
def test_review_tells_whether_its_authors_profile_opens(user_client, is_public):
    review = ReviewFactory(user__is_public=is_public)

    page = user_client.get(f"/api/v1/catalog/{review.catalog_book_id}/reviews").json()

    assert page["results"][0]["isProfileVisible"] is is_public
