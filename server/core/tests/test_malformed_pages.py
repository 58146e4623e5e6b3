import pytest

from core.tests import malformed

FORM_CONTENT_TYPE = "application/x-www-form-urlencoded"


@pytest.fixture
def page_paths(scenario):
    return scenario.list_page_paths()


def test_unmodified_paths_open(client, page_paths):
    assert {client.get(path).status_code for path in page_paths} == {200}


@pytest.mark.parametrize("value", malformed.MALFORMED_URL_VALUES, ids=lambda value: value[:12])
def test_malformed_token_is_refused_or_shown_as_expired(client, db, value):
    prefixes = ["b", "c", "r", "p", "club", "invite", "sign-in", "delete-account", "static"]
    suffixes = ["", "/cover", "/image", "/avatar", f"/covers/{value}", f"/images/{value}"]
    paths = [f"/{prefix}/{value}{suffix}" for prefix in prefixes for suffix in suffixes]

    assert {client.get(path).status_code for path in paths} <= {200, 404}


def test_malformed_query_is_ignored(client, page_paths):
    query = "&".join(f"a={value}" for value in malformed.MALFORMED_URL_VALUES)

    assert {client.get(f"{path}?{query}").status_code for path in page_paths} == {200}


def test_unexpected_content_type_causes_no_server_error(client, page_paths):
    statuses = {
        client.generic("post", path, b"\xff", content_type).status_code
        for path in page_paths
        for content_type in malformed.UNEXPECTED_CONTENT_TYPES
    }

    assert max(statuses) < 500


def test_malformed_deletion_form_is_refused(client, db):
    fields = [f"email={value}".encode() for value in malformed.MALFORMED_URL_VALUES]
    statuses = {
        client.post("/delete-account", body, content_type=FORM_CONTENT_TYPE).status_code
        for body in [*fields, *malformed.MALFORMED_BODIES, b"a=1&" * 2_000]
    }

    assert statuses == {400}
