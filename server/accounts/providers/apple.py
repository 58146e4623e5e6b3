import hashlib
import json
import logging
import time
from http.client import HTTPException
from urllib.parse import urlencode
from urllib.request import urlopen

import jwt
from django.conf import settings

from accounts.models import Identity
from accounts.providers.id_tokens import (
    REQUEST_TIMEOUT_SECONDS,
    VerifiedIdentity,
    create_invalid_token_error,
    decode_id_token,
    is_email_verified,
)

logger = logging.getLogger(__name__)

ISSUER = "https://appleid.apple.com"
# The return URL of the web flow on Android. The app intercepts it, so no view serves it.
REDIRECT_PATH = "/auth/apple/callback"
CLIENT_SECRET_LIFETIME_SECONDS = 300
REQUEST_ERRORS = (OSError, HTTPException, ValueError, jwt.PyJWTError)


def verify_id_token(id_token: str, nonce: str, name: str) -> VerifiedIdentity:
    claims = decode_id_token(
        id_token,
        jwks_url=f"{settings.APPLE_API_URL}/auth/keys",
        issuers=[ISSUER],
        client_ids=settings.APPLE_CLIENT_IDS,
    )
    if claims.get("nonce") != hashlib.sha256(nonce.encode()).hexdigest():
        raise create_invalid_token_error()
    email = claims.get("email", "").lower()
    return VerifiedIdentity(
        provider=Identity.Provider.APPLE,
        subject=claims["sub"],
        client_id=claims["aud"],
        email=email if email and is_email_verified(claims) else None,
        name=name,
    )


def fetch_refresh_token(authorization_code: str, client_id: str) -> str | None:
    """Return None on failure: the token serves only revocation, so sign-in proceeds without it."""
    fields = {"grant_type": "authorization_code", "code": authorization_code}
    if client_id != settings.IOS_BUNDLE_ID:
        fields["redirect_uri"] = settings.PUBLIC_URL + REDIRECT_PATH
    try:
        return str(json.loads(_post_form("/auth/token", client_id, fields))["refresh_token"])
    except (*REQUEST_ERRORS, KeyError) as error:
        logger.error("The Apple authorization code was not exchanged: %r", error)
        return None


def revoke_refresh_token(refresh_token: str, client_id: str) -> None:
    """Log a failure instead of raising, because it must not prevent account deletion."""
    fields = {"token": refresh_token, "token_type_hint": "refresh_token"}
    try:
        _post_form("/auth/revoke", client_id, fields)
    except REQUEST_ERRORS as error:
        logger.error("The Apple refresh token was not revoked: %r", error)


def _post_form(path: str, client_id: str, fields: dict[str, str]) -> bytes:
    credentials = {"client_id": client_id, "client_secret": _create_client_secret(client_id)}
    body = urlencode(fields | credentials).encode()
    with urlopen(settings.APPLE_API_URL + path, body, REQUEST_TIMEOUT_SECONDS) as response:
        return bytes(response.read())


def _create_client_secret(client_id: str) -> str:
    issued_at = int(time.time())
    claims = {
        "iss": settings.APPLE_TEAM_ID,
        "sub": client_id,
        "aud": ISSUER,
        "iat": issued_at,
        "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
    }
    key = jwt.Key.load(settings.APPLE_PRIVATE_KEY, "ES256")
    return jwt.encode(claims, key, algorithm="ES256", headers={"kid": settings.APPLE_KEY_ID})
