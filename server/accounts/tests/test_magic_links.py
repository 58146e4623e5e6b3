from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import patch

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import MagicLink, User
from accounts.tests.concurrency import run_concurrently
from accounts.tests.factories import UserFactory
from accounts.tests.inbox import read_latest_link, read_latest_token

pytestmark = pytest.mark.django_db

EMAIL = "ada@example.com"


def request_link(email=EMAIL, **meta):
    return APIClient().post("/api/v1/auth/magic-links", {"email": email}, **meta)


def request_token(email=EMAIL):
    request_link(email)
    return read_latest_token()


def redeem_token(token):
    return APIClient().post("/api/v1/auth/magic-links/redeem", {"token": token})


def backdate_links(**duration):
    MagicLink.objects.update(created_at=timezone.now() - timedelta(**duration))


def test_email_links_to_the_sign_in_path():
    request_link()
    assert read_latest_link().startswith("http://testserver/sign-in/")


def test_first_sign_in_creates_an_account_with_a_working_session(anonymous_client):
    token = redeem_token(request_token()).json()["token"]
    response = anonymous_client.get("/api/v1/profile", HTTP_AUTHORIZATION=f"Bearer {token}")
    assert response.json()["email"] == EMAIL


def test_address_matches_an_account_in_any_case(user):
    response = redeem_token(request_token(f" {user.email.upper()} "))
    assert response.json()["userId"] == str(user.id)


def test_known_and_unknown_addresses_get_the_same_response(user):
    known, unknown = request_link(user.email), request_link()
    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_requesting_a_link_creates_no_account():
    request_link()
    assert not User.objects.exists()


def test_token_is_not_stored():
    token = request_token()
    assert token not in str(MagicLink.objects.values().get())


def test_link_works_once():
    token = request_token()
    redeem_token(token)
    assert redeem_token(token).json()["code"] == "link_expired"


def test_link_expires_after_15_minutes():
    token = request_token()
    backdate_links(minutes=15)
    assert redeem_token(token).json()["code"] == "link_expired"


def test_unknown_token_is_rejected():
    assert redeem_token("unknown").json()["code"] == "link_invalid"


def test_inactive_account_cannot_sign_in():
    UserFactory(email=EMAIL)
    User.objects.update(is_active=False)
    assert redeem_token(request_token()).json()["code"] == "account_suspended"


def test_lookup_describes_an_expired_link(anonymous_client):
    token = request_token()
    backdate_links(days=1)
    response = anonymous_client.post("/api/v1/auth/magic-links/lookup", {"token": token})
    assert response.json() == {"email": EMAIL, "isRedeemable": False}


def test_lookup_consumes_nothing(anonymous_client):
    token = request_token()
    anonymous_client.post("/api/v1/auth/magic-links/lookup", {"token": token})
    assert redeem_token(token).status_code == 200


def test_landing_page_consumes_nothing(client):
    token = request_token()
    assert f"pacemark://sign-in/{token}" in client.get(read_latest_link()).text
    assert redeem_token(token).status_code == 200


def test_landing_page_explains_an_expired_link(client):
    request_link()
    backdate_links(minutes=15)
    assert "This link has expired" in client.get(read_latest_link()).text


def test_links_are_deleted_after_the_retention_period():
    request_link("old@example.com")
    backdate_links(days=8)
    request_link()
    assert MagicLink.objects.get().email == EMAIL


@pytest.mark.django_db(transaction=True)
def test_one_of_concurrent_redemptions_succeeds():
    token = request_token()
    statuses = run_concurrently(*[lambda: redeem_token(token).status_code] * 5)
    assert sorted(statuses) == [200, 400, 400, 400, 400]


@pytest.mark.django_db(transaction=True)
def test_address_limit_holds_under_concurrency(settings):
    settings.MAGIC_LINKS_PER_ADDRESS_PER_HOUR = 2
    statuses = run_concurrently(*[lambda: request_link().status_code] * 5)
    assert sorted(statuses) == [204, 204, 429, 429, 429]


def test_address_limit_resets_after_an_hour(settings):
    settings.MAGIC_LINKS_PER_ADDRESS_PER_HOUR = 1
    request_link()
    backdate_links(hours=1)
    assert request_link().status_code == 204


@pytest.mark.parametrize(
    ("proxy_count", "first_header", "second_header", "expected_status"),
    [
        (0, "192.0.2.1", "192.0.2.2", 429),
        (1, "192.0.2.1", "192.0.2.2", 204),
        (1, "192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9", 429),
        (2, "192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9", 204),
        (1, "2001:db8::1", "2001:db8::2", 429),
        (1, "::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        (1, "malformed", "other", 429),
    ],
)
def test_ip_limit_trusts_only_the_configured_proxies(
    settings, proxy_count, first_header, second_header, expected_status
):
    settings.MAGIC_LINKS_PER_IP_PER_HOUR = 1
    settings.TRUSTED_PROXY_COUNT = proxy_count
    request_link("first@example.com", HTTP_X_FORWARDED_FOR=first_header)
    response = request_link("second@example.com", HTTP_X_FORWARDED_FOR=second_header)
    assert response.status_code == expected_status


def test_smtp_failure_is_reported_and_not_counted():
    with patch("accounts.emails.send_mail", side_effect=SMTPException):
        response = request_link()
    assert response.json()["code"] == "email_failed"
    assert not MagicLink.objects.exists()


@pytest.mark.parametrize(
    "email", ["", "ada", "a\x00@example.com", "a@example.com\nBcc: b@example.com", ["a"], None]
)
def test_malformed_address_is_rejected(email):
    assert request_link(email).status_code == 400
