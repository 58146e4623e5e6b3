import pytest

from accounts.tests.factories import UserFactory
from sync.tests.devices import Device, build_book

DAY_MS = 24 * 60 * 60 * 1000


@pytest.fixture
def phone(create_client, user):
    return Device(create_client(user))


@pytest.fixture
def tablet(create_client, user):
    return Device(create_client(user))


@pytest.fixture
def other_user_phone(create_client):
    return Device(create_client(UserFactory()))


@pytest.fixture
def book(phone):
    """A book that `phone` created a day ago."""
    record = build_book()
    assert phone.push("book", record, age_ms=DAY_MS) == []
    return record
