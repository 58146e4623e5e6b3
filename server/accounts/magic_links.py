"""Single-use links that prove ownership of an e-mail address."""

import hashlib
import logging
import secrets
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework import status

from accounts.emails import send_link_email
from accounts.locks import acquire_transaction_lock
from accounts.models import MagicLink
from core.errors import ApiError

logger = logging.getLogger(__name__)

RATE_LIMIT_WINDOW = timedelta(hours=1)
# An expired link can be resent until its row is deleted.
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


def resend_sign_in_link(token: str, client_network: str) -> str:
    """Send a new link to the address of the used or expired `token`, and return the address."""
    link = _filter_by_token(token, MagicLink.Purpose.SIGN_IN).first()
    if link is None:
        raise ApiError("link_invalid", "The token is unknown.")
    send_magic_link(link.email, MagicLink.Purpose.SIGN_IN, client_network)
    return link.email


def find_valid_link(token: str, purpose: MagicLink.Purpose) -> MagicLink | None:
    return _filter_valid(_filter_by_token(token, purpose)).first()


def consume_magic_link(token: str, purpose: MagicLink.Purpose) -> str:
    """Mark the link as used and return its address. One of several concurrent calls succeeds."""
    links = _filter_by_token(token, purpose)
    link = links.first()
    if link is None:
        raise ApiError("link_invalid", "The token is unknown.")
    if _filter_valid(links).update(used_at=timezone.now()) == 0:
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


def _filter_by_token(token: str, purpose: MagicLink.Purpose) -> QuerySet[MagicLink]:
    return MagicLink.objects.filter(token_hash=_hash_token(token), purpose=purpose)


def _filter_valid(links: QuerySet[MagicLink]) -> QuerySet[MagicLink]:
    lifetime = timedelta(minutes=settings.MAGIC_LINK_LIFETIME_MINUTES)
    return links.filter(used_at=None, created_at__gt=timezone.now() - lifetime)


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
