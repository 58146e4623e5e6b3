import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from rest_framework.test import APIClient

from accounts.models import Identity, Profile, User
from accounts.tests.concurrency import run_concurrently
from accounts.tests.factories import UserFactory
from accounts.tests.provider import KEY_ID, NONCE, REFRESH_TOKEN, sign_id_token

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("provider_server")]

each_provider = pytest.mark.parametrize("provider", ["google", "apple"])


def post_id_token(provider, id_token):
    body = {"idToken": id_token, "nonce": NONCE, "authorizationCode": "code", "name": "Ada Byron"}
    return APIClient().post(f"/api/v1/auth/{provider}", body).json()


def sign_in(provider, **claims):
    return post_id_token(provider, sign_id_token(provider, **claims))


@each_provider
def test_first_sign_in_creates_a_named_profile_that_devices_pull(provider):
    profile = Profile.objects.get(user_id=sign_in(provider)["userId"])
    assert (profile.display_name, profile.version) == ("Ada Byron", 1)


@each_provider
def test_subject_identifies_the_account_after_an_address_change(provider):
    assert sign_in(provider)["userId"] == sign_in(provider, email="new@gmail.com")["userId"]


def test_equal_subjects_of_two_providers_are_different_accounts():
    assert sign_in("google", email=None)["userId"] != sign_in("apple", email=None)["userId"]


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"email": "Ada@Gmail.com"}),
        ("google", {"email": "ada@example.com", "hd": "example.com"}),
        ("apple", {"email": "ada@example.com"}),
        ("apple", {"email": "ada@example.com", "email_verified": "true"}),
    ],
)
def test_proven_address_links_to_its_account(provider, claims):
    user = UserFactory(email=claims["email"])
    assert sign_in(provider, **claims)["userId"] == str(user.id)


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"email": "ada@example.com"}),
        ("google", {"email": "ada@gmail.com", "email_verified": False}),
        ("apple", {"email": "ada@example.com", "email_verified": "false"}),
        ("apple", {"email": "ada@example.com", "email_verified": None}),
    ],
)
def test_unproven_address_gets_a_separate_account_without_it(provider, claims):
    UserFactory(email=claims["email"])
    assert sign_in(provider, **claims)["email"] is None


@each_provider
@pytest.mark.parametrize(
    "claims",
    [{"iss": "other"}, {"aud": "other"}, {"exp": 1}, {"exp": None}, {"iat": None}, {"sub": None}],
)
def test_invalid_claim_is_rejected(provider, claims):
    assert sign_in(provider, **claims)["code"] == "id_token_invalid"


@each_provider
def test_token_of_another_key_is_rejected(provider):
    id_token = sign_id_token(provider, signing_key=rsa.generate_private_key(65537, 2048))
    assert post_id_token(provider, id_token)["code"] == "id_token_invalid"


def test_unsigned_token_is_rejected():
    claims = jwt.decode(sign_id_token("google"), options={"verify_signature": False})
    id_token = jwt.encode(claims, None, "none", {"kid": KEY_ID})
    assert post_id_token("google", id_token)["code"] == "id_token_invalid"


@pytest.mark.parametrize("id_token", ["text", "a.b.c", "é.é.é", "e30.e30."])
def test_malformed_token_is_rejected(id_token):
    assert post_id_token("google", id_token)["code"] == "id_token_invalid"


@pytest.mark.parametrize("nonce", [None, NONCE, "other"])
def test_apple_requires_the_hash_of_the_nonce(nonce):
    assert sign_in("apple", nonce=nonce)["code"] == "id_token_invalid"


@each_provider
def test_provider_without_client_ids_is_disabled(provider, settings):
    settings.GOOGLE_CLIENT_IDS = settings.APPLE_CLIENT_IDS = []
    assert sign_in(provider)["code"] == "provider_disabled"


def test_failing_key_endpoint_is_reported(provider_server, settings):
    settings.GOOGLE_JWKS_URL = f"{provider_server.url}/failing"
    provider_server.failing_paths.add("/failing")
    assert sign_in("google")["code"] == "provider_unavailable"


@each_provider
def test_inactive_account_cannot_sign_in(provider):
    sign_in(provider)
    User.objects.update(is_active=False)
    assert sign_in(provider)["code"] == "account_suspended"


def test_apple_refresh_token_is_stored():
    sign_in("apple")
    assert Identity.objects.get().refresh_token == REFRESH_TOKEN


def test_apple_client_secret_is_signed_with_the_team_key(provider_server):
    sign_in("apple")
    client_secret = provider_server.forms_by_path["/auth/token"]["client_secret"]
    key = jwt.Key.load(provider_server.client_public_key, "ES256")
    claims = jwt.decode(client_secret, key, ["ES256"], audience="https://appleid.apple.com")
    assert (claims["iss"], claims["sub"]) == ("TEAM", "app.pacemark")


def test_apple_web_flow_sends_its_redirect_uri(provider_server):
    sign_in("apple", aud="app.pacemark.android")
    form = provider_server.forms_by_path["/auth/token"]
    assert form["redirect_uri"] == "http://testserver/auth/apple/callback"


def test_failed_code_exchange_does_not_prevent_sign_in(provider_server):
    provider_server.failing_paths.add("/auth/token")
    assert sign_in("apple")["email"] == "ada@gmail.com"


@pytest.mark.django_db(transaction=True)
def test_concurrent_first_sign_ins_create_one_account():
    results = run_concurrently(*[lambda: sign_in("google"), lambda: sign_in("apple")] * 2)
    assert {result["userId"] for result in results} == {str(User.objects.get().id)}
