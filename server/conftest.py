import pytest
from rest_framework.test import APIClient

from accounts.sessions import create_session_token
from accounts.tests.factories import UserFactory


@pytest.fixture
def anonymous_client():
    return APIClient()


@pytest.fixture
def create_client(db):
    """Returns a function that creates an API client with a real session for a user."""

    def create(user):
        client = APIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session_token(user)}")
        return client

    return create


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def user_client(create_client, user):
    return create_client(user)
