import pytest

from catalog.models import CatalogBook
from catalog.search import MAX_CANDIDATE_COUNT
from catalog.tests.factories import CatalogBookFactory
from reviews.models import Review

BOOKS = [
    ("Middlemarch", "George Eliot"),
    ("Jane Eyre", "Charlotte Brontë"),
    ("Dracula", "Bram Stoker"),
    ("Dracula’s Guest", "Bram Stoker"),
    ("Les Misérables", "Victor Hugo"),
    ("Solaris", "Stanisław Lem"),
    ("吾輩は猫である", "夏目漱石"),
    ("Война и мир", "Лев Толстой"),
]


@pytest.fixture
def search_titles(user_client):
    CatalogBook.objects.bulk_create(
        CatalogBook(title=title, authors=[author], is_listed=True) for title, author in BOOKS
    )

    def search(query):
        results = user_client.get("/api/v1/catalog", {"query": query}).json()
        return [result["title"] for result in results]

    return search


@pytest.mark.parametrize(
    ("query", "expected_title"),
    [
        ("MIDDLE", "Middlemarch"),
        ("eliot middlemarch", "Middlemarch"),
        ("bronte", "Jane Eyre"),
        ("les miserables", "Les Misérables"),
        ("stanislaw", "Solaris"),
        ("dracula's guest", "Dracula’s Guest"),
        ("猫", "吾輩は猫である"),
        ("толстой", "Война и мир"),
        ("midlemarch", "Middlemarch"),
        ("jane eyer", "Jane Eyre"),
        ("drakula", "Dracula"),
    ],
)
def test_best_match_is_first(search_titles, query, expected_title):
    assert search_titles(query)[0] == expected_title


def test_exact_title_is_found_among_many_matches(search_titles):
    CatalogBook.objects.bulk_create(
        CatalogBook(title=f"About It {index}", is_listed=True)
        for index in range(MAX_CANDIDATE_COUNT * 2)
    )
    CatalogBookFactory(title="It")
    assert search_titles("it")[0] == "It"


@pytest.mark.parametrize("query", ["9780141439587", "978-0-14-143958-7", "ISBN 0141439580"])
def test_isbn_matches_in_any_form(search_titles, query):
    CatalogBookFactory(title="Emma", isbn="9780141439587")
    assert search_titles(query) == ["Emma"]


@pytest.mark.parametrize("query", ["Private Diary", "Privat Diery", "9780141439587"])
def test_unlisted_entry_is_never_found(search_titles, query):
    CatalogBookFactory(title="Private Diary", isbn="9780141439587", is_listed=False)
    assert search_titles(query) == []


@pytest.mark.parametrize("query", ["", "%", "_", "\\", "'; --", "zzzzzz"])
def test_query_without_matching_words_finds_nothing(search_titles, query):
    assert search_titles(query) == []


@pytest.mark.parametrize("parameters", [{}, {"query": "a\x00"}, {"query": "a" * 201}])
def test_malformed_query_is_rejected(user_client, parameters):
    assert user_client.get("/api/v1/catalog", parameters).status_code == 400


def test_result_has_the_community_rating(user_client, user):
    Review.objects.create(user=user, catalog_book=CatalogBookFactory(title="Emma"), rating=4)
    [result] = user_client.get("/api/v1/catalog", {"query": "emma"}).json()
    assert (result["averageRating"], result["reviewCount"]) == (4, 1)


def test_result_does_not_reveal_its_creator(user_client, user):
    CatalogBookFactory(title="Emma", created_by=user)
    assert str(user.id) not in user_client.get("/api/v1/catalog", {"query": "emma"}).text
