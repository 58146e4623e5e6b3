import pytest

from accounts.tests.conftest import provider_server  # noqa: F401
from core.tests.scenario import Scenario


@pytest.fixture
def scenario(db):
    return Scenario()
