import pytest

from accounts.models import User

pytestmark = pytest.mark.django_db


def test_profile_describes_the_caller(user, user_client):
    profile = user_client.get("/api/v1/profile").json()
    assert (profile["userId"], profile["displayName"]) == (str(user.id), user.profile.display_name)


def test_sign_out_revokes_the_token(user_client):
    user_client.delete("/api/v1/auth/session")
    assert user_client.get("/api/v1/profile").json()["code"] == "session_expired"


def test_sign_out_keeps_other_devices_signed_in(user, user_client, create_client):
    other_device = create_client(user)
    user_client.delete("/api/v1/auth/session")
    assert other_device.get("/api/v1/profile").status_code == 200


def test_deactivating_the_account_ends_its_sessions(user_client):
    User.objects.update(is_active=False)
    assert user_client.get("/api/v1/profile").status_code == 401


def test_token_of_another_secret_is_rejected(user_client, settings):
    settings.SECRET_KEY = "another-secret-key-that-is-long-enough-for-hs256"
    assert user_client.get("/api/v1/profile").status_code == 401


@pytest.mark.parametrize("header", ["Bearer", "Bearer é", "Bearer a.b.c", "Basic YTpi"])
def test_malformed_header_is_rejected(anonymous_client, header):
    assert anonymous_client.get("/api/v1/profile", HTTP_AUTHORIZATION=header).status_code == 401
