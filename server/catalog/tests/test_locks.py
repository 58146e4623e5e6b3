import pytest
from django.db import OperationalError, connection, transaction

from accounts.tests.concurrency import run_concurrently
from accounts.tests.factories import UserFactory
from catalog.services import link_books
from library.models import UserBook

pytestmark = pytest.mark.django_db(transaction=True)

ISBN = "9780441013593"


def is_blocked_by_open_push(**book_fields):
    """Links a book on another connection while a push of Dune has yet to commit."""
    first_user, second_user = UserFactory.create_batch(2)

    @transaction.atomic
    def link_second_book():
        with connection.cursor() as cursor:
            cursor.execute("SET LOCAL lock_timeout = 100")
        link_books(second_user, [UserBook(**book_fields)])

    with transaction.atomic():
        link_books(first_user, [UserBook(title="Dune", isbn=ISBN)])
        try:
            run_concurrently(link_second_book)
        except OperationalError:
            return True
    return False


def test_push_of_another_book_does_not_wait():
    assert not is_blocked_by_open_push(title="Emma")


@pytest.mark.parametrize("book_fields", [{"title": "DUNE"}, {"title": "Duna", "isbn": ISBN}])
def test_push_of_the_same_book_waits(book_fields):
    assert is_blocked_by_open_push(**book_fields)
