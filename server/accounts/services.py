"""Each sign-in method, from its proof to the user that it identifies."""

from django.db import transaction
from rest_framework import status

from accounts.locks import acquire_transaction_lock
from accounts.magic_links import consume_magic_link
from accounts.models import Identity, MagicLink, Profile, User
from accounts.providers import apple, google
from accounts.providers.id_tokens import VerifiedIdentity
from core.errors import ApiError
from core.limits import MAX_DISPLAY_NAME_LENGTH
from sync.versions import allocate_versions


@transaction.atomic
def sign_in_with_magic_link(token: str) -> User:
    email = consume_magic_link(token, MagicLink.Purpose.SIGN_IN)
    return _require_active(_find_or_create_user(email))


def sign_in_with_google(id_token: str) -> User:
    return _require_active(_find_or_create_identity(google.verify_id_token(id_token)).user)


def sign_in_with_apple(id_token: str, nonce: str, authorization_code: str, name: str) -> User:
    verified = apple.verify_id_token(id_token, nonce, name)
    identity = _find_or_create_identity(verified)
    user = _require_active(identity.user)
    if refresh_token := apple.fetch_refresh_token(authorization_code, verified.client_id):
        Identity.objects.filter(id=identity.id).update(
            refresh_token=refresh_token, client_id=verified.client_id
        )
    return user


@transaction.atomic
def _find_or_create_identity(verified: VerifiedIdentity) -> Identity:
    acquire_transaction_lock(f"identity:{verified.provider}:{verified.subject}")
    key = {"provider": verified.provider, "subject": verified.subject}
    if identity := Identity.objects.select_related("user").filter(**key).first():
        return identity
    return Identity.objects.create(user=_find_or_create_user(verified.email, verified.name), **key)


def _find_or_create_user(email: str | None, name: str = "") -> User:
    """Pass `email` only when its ownership is proven: it grants access to the account."""
    if email:
        acquire_transaction_lock(f"user-email:{email}")
        if existing_user := User.objects.filter(email=email).first():
            return existing_user
    user = User.objects.create_user(email)
    if name:
        # Devices pull only the records that have a version.
        Profile.objects.filter(user=user).update(
            display_name=name[:MAX_DISPLAY_NAME_LENGTH], version=allocate_versions(user, 1)
        )
    return user


def _require_active(user: User) -> User:
    if not user.is_active:
        raise ApiError("account_suspended", "The account is inactive.", status.HTTP_403_FORBIDDEN)
    return user
