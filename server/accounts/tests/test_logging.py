import io
import logging
import secrets
from unittest.mock import Mock

import pytest
from django.db import OperationalError

from core.tokens import create_share_token


@pytest.fixture
def console_output(monkeypatch):
    output = io.StringIO()
    [console] = [handler for handler in logging.getLogger().handlers if handler.name == "console"]
    monkeypatch.setattr(console, "stream", output)
    return output


@pytest.mark.parametrize(
    ("path", "token", "lookup_name"),
    [
        ("/sign-in", secrets.token_urlsafe(32), "accounts.page_views.get_magic_link"),
        ("/b", create_share_token(), "sharing.views.pages.find_shared_book"),
    ],
    ids=["magic link", "share link"],
)
def test_failed_request_is_logged_without_its_token(
    client, console_output, monkeypatch, path, token, lookup_name
):
    monkeypatch.setattr(lookup_name, Mock(side_effect=OperationalError))

    client.get(f"{path}/{token}")

    assert console_output.getvalue().endswith(f"Service Unavailable: {path}/<token>\n")
