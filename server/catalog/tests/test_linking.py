import uuid

import pytest
from django.db import transaction

from accounts.tests.concurrency import run_concurrently
from accounts.tests.factories import UserFactory
from catalog.models import CatalogBook
from catalog.serializers import CatalogBookSerializer
from catalog.services import find_or_create_entry, link_books, list_entry
from catalog.tests.factories import CatalogBookFactory
from library.models import UserBook

pytestmark = pytest.mark.django_db

ISBN = "9780141439587"
SUBMISSION = {"title": "Emma", "authors": ["Jane Austen"], "isbn": ISBN, "pageCount": 474}


def link_book(**fields):
    book = UserBook(user=UserFactory(), **{"title": "Emma", "authors": ["Jane Austen"], **fields})
    link_books(book.user, [book])
    book.save()
    return book


def test_isbn_takes_precedence_over_title():
    CatalogBookFactory(title="Emma", authors=["Jane Austen"])
    expected = CatalogBookFactory(title="Emma: A Novel", isbn=ISBN)
    assert link_book(isbn=ISBN).catalog_book == expected


def test_title_and_first_author_match_without_case_accents_or_spacing():
    expected = CatalogBookFactory(title="My Ántonia", authors=["W. S. Cather", "An Editor"])
    assert link_book(title="my  antonia", authors=["W.S. Cather"]).catalog_book == expected


def test_bulk_created_entry_matches():
    entry = CatalogBook(title="Emma", authors=["Jane Austen"])
    CatalogBook.objects.bulk_create([entry])
    assert link_book().catalog_book == entry


@pytest.mark.parametrize("fields", [{"authors": ["Another Author"]}, {"title": "Emma 2"}])
def test_different_book_gets_its_own_entry(fields):
    assert link_book(**fields).catalog_book != link_book().catalog_book


def test_importers_share_an_entry_by_isbn():
    assert link_book(isbn=ISBN).catalog_book == link_book(title="Émma!", isbn=ISBN).catalog_book


def test_listed_title_match_takes_precedence_over_unlisted_isbn_match():
    link_book(title="Emma (gift)", isbn=ISBN)
    expected = CatalogBookFactory(title="Emma", authors=["Jane Austen"])
    assert link_book(catalog_submission=SUBMISSION).catalog_book == expected


def test_valid_catalog_id_is_kept():
    expected = CatalogBookFactory()
    assert link_book(catalog_book_id=expected.id).catalog_book == expected


def test_unknown_catalog_id_is_replaced():
    assert link_book(catalog_book_id=uuid.uuid4()).catalog_book.title == "Emma"


def test_import_creates_an_unlisted_entry():
    assert not link_book(origin="import").catalog_book.is_listed


def test_submission_is_listed_instead_of_later_edits():
    entry = link_book(title="Emma, signed", catalog_submission=SUBMISSION).catalog_book
    assert (entry.is_listed, entry.title, entry.page_count) == (True, "Emma", 474)


def test_submission_does_not_alter_a_listed_entry():
    CatalogBookFactory(title="Emma", authors=["Jane Austen"], page_count=300)
    assert link_book(catalog_submission=SUBMISSION).catalog_book.page_count == 300


@pytest.mark.parametrize("submission", [{"title": ""}, ["Emma"], {**SUBMISSION, "pageCount": -1}])
def test_malformed_submission_lists_nothing(submission):
    assert not link_book(catalog_submission=submission).catalog_book.is_listed


def test_submission_replaces_the_values_of_an_importer():
    imported = link_book(title="Emma (secret)", authors=["Secret"], isbn=ISBN, genre="Secret")
    entry = link_book(catalog_submission=SUBMISSION).catalog_book
    assert entry.id == imported.catalog_book_id
    assert "secret" not in str(CatalogBook.objects.values().get()).lower()


def test_list_entry_uses_the_copy_of_the_listing_user():
    link_book(title="Emma (secret)", isbn=ISBN)
    book = link_book(isbn=ISBN, page_count=474, genre="Secret")
    list_entry(book.catalog_book, book.user)
    values = CatalogBookSerializer(CatalogBook.objects.filter_listed().get()).data
    assert (values["title"], values["page_count"], values["genre"]) == ("Emma", 474, None)


def test_find_or_create_entry_lists_an_imported_entry(user):
    imported = link_book()
    find_or_create_entry(user, {"title": "Emma", "authors": ["Jane Austen"]})
    assert CatalogBook.objects.filter_listed().get().id == imported.catalog_book_id


def test_duplicates_in_one_batch_share_an_entry(user):
    books = [UserBook(title="Emma", isbn=ISBN), UserBook(title="E", catalog_submission=SUBMISSION)]
    link_books(user, books)
    assert {book.catalog_book_id for book in books} == {CatalogBook.objects.get().id}


def test_query_count_is_constant(user, django_assert_max_num_queries):
    books = [UserBook(title=f"Book {index}", catalog_book_id=uuid.uuid4()) for index in range(500)]
    with django_assert_max_num_queries(5):
        link_books(user, books)


@pytest.mark.django_db(transaction=True)
def test_concurrent_pushes_create_each_entry_once(user):
    titles = [f"Book {index}" for index in range(50)]

    @transaction.atomic
    def push(ordered_titles):
        link_books(user, [UserBook(title=title) for title in ordered_titles])

    run_concurrently(lambda: push(titles), lambda: push(titles[::-1]), lambda: push(titles))
    assert CatalogBook.objects.count() == 50
