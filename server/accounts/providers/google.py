from django.conf import settings

from accounts.models import Identity
from accounts.providers.id_tokens import VerifiedIdentity, decode_id_token, is_email_verified

ISSUERS = ["https://accounts.google.com", "accounts.google.com"]


def verify_id_token(id_token: str) -> VerifiedIdentity:
    claims = decode_id_token(
        id_token,
        jwks_url=settings.GOOGLE_JWKS_URL,
        issuers=ISSUERS,
        client_ids=settings.GOOGLE_CLIENT_IDS,
    )
    email = claims.get("email", "").lower()
    # Any other address was verified once, and may have changed owners since.
    is_hosted_by_google = email.endswith("@gmail.com") or bool(claims.get("hd"))
    return VerifiedIdentity(
        provider=Identity.Provider.GOOGLE,
        subject=claims["sub"],
        client_id=claims["aud"],
        email=email if is_hosted_by_google and is_email_verified(claims) else None,
        name=claims.get("name", ""),
    )
