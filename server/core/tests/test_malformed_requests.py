"""Sends each operation in openapi.yaml a valid request with one part made invalid."""

import json
import re
import uuid
from urllib.parse import quote, urlencode

import pytest
from django.db import connection, transaction

from core.tests import malformed
from core.tests.operations import OPERATIONS
from uploads.tests.files import encode_image, encode_recording

JSON_OPERATIONS = [operation for operation in OPERATIONS if operation.json_schema]
QUERY_OPERATIONS = [operation for operation in OPERATIONS if operation.query_schemas]
# Their only valid input is a token that an identity provider has signed.
PROVIDER_PATHS = ["/api/v1/auth/apple", "/api/v1/auth/google"]


class Caller:
    """Sends requests as the scenario's user, and rolls back each request's writes."""

    def __init__(self, client, scenario):
        self.client = client
        self.scenario = scenario

    def build_request(self, operation):
        values = self.scenario.get_values(operation.path)
        body = json.dumps(operation.build_body(values)) if operation.json_schema else b""
        return {
            "method": operation.method,
            "path": operation.build_path(values),
            "QUERY_STRING": urlencode(operation.build_query(values)),
            "data": body,
            "content_type": "application/json",
        }

    def send(self, request):
        with transaction.atomic():
            response = self.client.generic(**request)
            if response.status_code < 300 and request["method"] != "get":
                # A commit would check the deferred constraints.
                connection.check_constraints()
            transaction.set_rollback(True)
        return response

    def list_failures(self, request, key, values):
        """Returns the values of `request[key]` that give a 5xx or an error in another format."""
        failures = []
        for value in values:
            try:
                response = self.send(request | {key: value})
            except Exception as error:
                failures.append(f"{value!a:.300} raised {error!a:.200}")
                continue
            if response.status_code >= 400 and not is_refusal(response):
                failures.append(f"{value!a:.300} gave {response.status_code}")
        return failures


def is_refusal(response):
    if response.status_code >= 500 or response["Content-Type"] != "application/json":
        return False
    types = {name: type(value) for name, value in response.json().items()}
    return types == {"code": str, "message": str, "fields": dict}


@pytest.fixture
def caller(create_client, scenario):
    return Caller(create_client(scenario.user), scenario)


def test_unmodified_requests_succeed(caller):
    """Otherwise the other tests could stop at a 404 and never reach the validation."""
    statuses = {
        str(operation): caller.send(caller.build_request(operation)).status_code
        for operation in OPERATIONS
        if operation.path not in PROVIDER_PATHS
    }

    assert {name: status for name, status in statuses.items() if status >= 300} == {}


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=str)
def test_unexpected_field_value_causes_no_server_error(caller, provider_server, operation):
    request = caller.build_request(operation)
    bodies = map(json.dumps, malformed.list_mutations(json.loads(request["data"])))

    assert caller.list_failures(request, "data", bodies) == []


@pytest.mark.parametrize("operation", QUERY_OPERATIONS, ids=str)
def test_malformed_query_causes_no_server_error(caller, operation):
    request = caller.build_request(operation)
    values = [*malformed.MALFORMED_URL_VALUES, *map(quote, malformed.MALFORMED_CURSORS)]
    # The last value of a repeated parameter is the one that counts.
    queries = [
        f"{request['QUERY_STRING']}&{name}={value}"
        for name in operation.query_schemas
        for value in values
    ]

    assert caller.list_failures(request, "QUERY_STRING", queries) == []


@pytest.mark.parametrize(
    ("key", "values"),
    [
        ("data", malformed.MALFORMED_BODIES),
        ("content_type", malformed.UNEXPECTED_CONTENT_TYPES),
    ],
    ids=["body", "content type"],
)
def test_unreadable_body_causes_no_server_error(caller, key, values):
    failures = {
        str(operation): caller.list_failures(caller.build_request(operation), key, values)
        for operation in JSON_OPERATIONS
    }

    assert {name: items for name, items in failures.items() if items} == {}


def test_malformed_path_parameter_causes_no_server_error(caller):
    failures = []
    for operation in (operation for operation in OPERATIONS if "{" in operation.path):
        paths = [
            re.sub(r"\{\w+\}", value, operation.path) for value in malformed.MALFORMED_URL_VALUES
        ]
        failures += caller.list_failures(caller.build_request(operation), "path", paths)

    assert failures == []


@pytest.mark.parametrize(
    ("key", "values"),
    [
        ("HTTP_ACCEPT", ["text/html", "application/json; indent=x", "a/b; c*0=d; c*=e"]),
        ("HTTP_AUTHORIZATION", ["Bearer", "Bearer \xff", "Bearer a.b.c", "Bearer W10.W10.W10"]),
        ("HTTP_HOST", ["other.test", "\xff"]),
        ("QUERY_STRING", ["format=xml", "a=1&" * 2_000]),
        ("method", ["options", "trace", "unknown"]),
        ("path", ["/api/", "/api/v1/unknown", "/api/v2/feed", "/api/v1/feed/"]),
    ],
)
def test_malformed_envelope_causes_no_server_error(caller, key, values):
    failures = []
    for path in ("/api/v1/feed", "/api/v1/clubs", "/api/v1/sync/pull"):
        failures += caller.list_failures({"method": "get", "path": path}, key, values)

    assert failures == []


@pytest.mark.parametrize(
    ("purpose", "content"),
    [("cover", encode_image()), ("recording", encode_recording(5))],
    ids=["image", "recording"],
)
def test_damaged_upload_causes_no_server_error(caller, purpose, content):
    request = {"method": "put", "path": f"/api/v1/uploads/{uuid.uuid4()}?purpose={purpose}"}
    offsets = range(0, len(content), len(content) // 50)
    files = [
        *(content[:offset] for offset in offsets),
        *(content[:offset] + bytes(4) + content[offset + 4 :] for offset in offsets),
        *(content[:offset] + b"\xff" * 4 + content[offset + 4 :] for offset in offsets),
    ]

    assert caller.list_failures(request, "data", files) == []
