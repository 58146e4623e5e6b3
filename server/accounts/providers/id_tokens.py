"""The verification that the ID tokens of every provider share."""

import logging
from dataclasses import dataclass
from functools import cache
from typing import Any

import jwt
from rest_framework import status

from accounts.models import Identity
from core.errors import ApiError

logger = logging.getLogger(__name__)

# Two provider requests in a row must fit within the app's 10-second timeout.
REQUEST_TIMEOUT_SECONDS = 4
CLOCK_LEEWAY_SECONDS = 60


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: Identity.Provider
    subject: str
    client_id: str
    # None unless the provider proves that the user owns the address.
    email: str | None
    name: str


def create_invalid_token_error() -> ApiError:
    return ApiError("id_token_invalid", "The ID token failed verification.")


def decode_id_token(
    id_token: str, *, jwks_url: str, issuers: list[str], client_ids: list[str]
) -> dict[str, Any]:
    """Return the claims of `id_token` after checking its signature, issuer, audience and expiry."""
    if not client_ids:
        raise ApiError("provider_disabled", "The provider has no client id configured.")
    try:
        return jwt.decode(
            id_token,
            _get_jwks_client(jwks_url).get_signing_key_from_jwt(id_token),
            algorithms=["RS256"],
            issuer=issuers,
            audience=client_ids,
            leeway=CLOCK_LEEWAY_SECONDS,
            options={"require": ["exp", "iat", "sub"]},
        )
    except (jwt.PyJWKClientConnectionError, OSError, ValueError) as error:
        logger.error("The key set at %s is unavailable: %s", jwks_url, error)
        raise ApiError(
            "provider_unavailable",
            "The provider's keys could not be fetched.",
            status.HTTP_503_SERVICE_UNAVAILABLE,
        ) from error
    except jwt.PyJWTError as error:
        raise create_invalid_token_error() from error


def is_email_verified(claims: dict[str, Any]) -> bool:
    # Apple sends the claim as a boolean or as a string.
    return claims.get("email_verified") in (True, "true")


@cache
def _get_jwks_client(jwks_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(jwks_url, timeout=REQUEST_TIMEOUT_SECONDS)
