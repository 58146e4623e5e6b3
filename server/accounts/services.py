from django.db import transaction
from rest_framework import status

from accounts.locks import acquire_transaction_lock
from accounts.magic_links import consume_magic_link
from accounts.models import MagicLink, User
from core.errors import ApiError


@transaction.atomic
def sign_in_with_magic_link(token: str) -> User:
    email = consume_magic_link(token, MagicLink.Purpose.SIGN_IN)
    return _require_active(_find_or_create_user(email))


def _find_or_create_user(email: str) -> User:
    acquire_transaction_lock(f"user-email:{email}")
    return User.objects.filter(email=email).first() or User.objects.create_user(email)


def _require_active(user: User) -> User:
    if not user.is_active:
        raise ApiError("account_suspended", "The account is inactive.", status.HTTP_403_FORBIDDEN)
    return user
