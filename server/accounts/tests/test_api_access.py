"""Walks every operation in openapi.yaml, so that a new route is covered without a new test."""

import re
import uuid

import pytest
import yaml
from django.conf import settings

PUBLIC_OPERATIONS = [
    ("get", "/api/v1/health"),
    ("post", "/api/v1/auth/apple"),
    ("post", "/api/v1/auth/google"),
    ("post", "/api/v1/auth/magic-links"),
    ("post", "/api/v1/auth/magic-links/lookup"),
    ("post", "/api/v1/auth/magic-links/redeem"),
]
PATHS = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())["paths"]
OPERATIONS = [(method, path) for path, methods in PATHS.items() for method in methods]
MALFORMED_BODIES = [b"{", b"null", b"[1]", b'"text"', b"\xff", b'{"\\u0000": "\\ud800"}']

pytestmark = pytest.mark.django_db


def send_request(client, method, path, body=b"{}"):
    url = re.sub(r"\{\w+\}", str(uuid.uuid4()), path)
    return client.generic(method, url, body, content_type="application/json")


@pytest.mark.parametrize(
    ("method", "path"),
    [operation for operation in OPERATIONS if operation not in PUBLIC_OPERATIONS],
)
def test_anonymous_caller_is_refused(anonymous_client, method, path):
    assert send_request(anonymous_client, method, path).status_code == 401


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_malformed_body_causes_no_server_error(user_client, method, path):
    statuses = [
        send_request(user_client, method, path, body).status_code for body in MALFORMED_BODIES
    ]
    assert max(statuses) < 500
