import secrets

SHARE_TOKEN_LENGTH = 22


def create_share_token() -> str:
    """Return 22 URL-safe characters that encode 128 random bits."""
    return secrets.token_urlsafe(16)
