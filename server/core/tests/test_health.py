from unittest.mock import patch

import pytest
from django.db import OperationalError

pytestmark = pytest.mark.django_db


def test_health_needs_no_session(anonymous_client):
    assert anonymous_client.get("/api/v1/health").json() == {"status": "ok"}


def test_unavailable_database_gives_503_in_the_error_format(anonymous_client):
    with patch("core.views.connection") as connection:
        connection.cursor.side_effect = OperationalError("connection refused")
        response = anonymous_client.get("/api/v1/health")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
