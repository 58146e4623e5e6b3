"""Single-use links that prove ownership of an e-mail address."""

import hashlib
import logging
import secrets
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from rest_framework import status

from accounts.emails import send_link_email
from accounts.locks import acquire_transaction_lock
from accounts.models import MagicLink
from core.errors import ApiError

logger = logging.getLogger(__name__)

RATE_LIMIT_WINDOW = timedelta(hours=1)
# The app can offer to resend an expired link until its row is deleted.
RETENTION_PERIOD = timedelta(days=7)


def send_magic_link(email: str, purpose: MagicLink.Purpose, client_network: str) -> None:
    """E-mail a new link. The outcome does not depend on whether `email` has an account."""
    token = secrets.token_urlsafe(32)
    link = MagicLink(
        token_hash=_hash_token(token),
        purpose=purpose,
        email=email.lower(),
        client_network=client_network,
    )
    _save_within_rate_limits(link)
    MagicLink.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
    try:
        send_link_email(link, token)
    except OSError as error:
        logger.error("The SMTP server did not accept a message: %s", type(error).__name__)
        link.delete()
        raise ApiError(
            "email_failed", "The e-mail could not be sent.", status.HTTP_503_SERVICE_UNAVAILABLE
        ) from error


def get_magic_link(token: str, purpose: MagicLink.Purpose) -> MagicLink:
    """Return the link of `token`, even a used or expired one."""
    link = MagicLink.objects.filter(token_hash=_hash_token(token), purpose=purpose).first()
    if link is None:
        raise ApiError("link_invalid", "The token is unknown.")
    return link


def consume_magic_link(token: str, purpose: MagicLink.Purpose) -> str:
    """Mark the link as used and return its address. One of several concurrent calls succeeds."""
    link = get_magic_link(token, purpose)
    unused_links = MagicLink.objects.filter(id=link.id, used_at=None)
    if not link.is_redeemable or unused_links.update(used_at=timezone.now()) == 0:
        raise ApiError("link_expired", "The link has expired or was already used.")
    return link.email


@transaction.atomic
def _save_within_rate_limits(link: MagicLink) -> None:
    acquire_transaction_lock(f"magic-link-email:{link.email}")
    acquire_transaction_lock(f"magic-link-network:{link.client_network}")
    recent_links = MagicLink.objects.filter(created_at__gt=timezone.now() - RATE_LIMIT_WINDOW)
    address_count = recent_links.filter(email=link.email).count()
    network_count = recent_links.filter(client_network=link.client_network).count()
    if (
        address_count >= settings.MAGIC_LINKS_PER_ADDRESS_PER_HOUR
        or network_count >= settings.MAGIC_LINKS_PER_IP_PER_HOUR
    ):
        raise ApiError(
            "too_many_links", "Too many links were requested.", status.HTTP_429_TOO_MANY_REQUESTS
        )
    link.save()


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
