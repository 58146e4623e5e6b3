"""Creates and revokes links. Creating a link that exists returns its token."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import Profile, User
from core.tokens import create_share_token
from library.models import Annotation, UserBook
from sharing.models import SharedCard
from social.services import require_display_name
from sync.services import publish_book_change
from sync.versions import lock_counter
from uploads.models import Upload


def _lock_book(user: User, book_id: UUID) -> UserBook:
    # A push holds this lock too, so it cannot write back a token that it read before a revocation.
    lock_counter(user)
    return get_object_or_404(UserBook, user=user, id=book_id)


@transaction.atomic
def create_book_link(user: User, book_id: UUID) -> str:
    book = _lock_book(user, book_id)
    if book.share_token is None:
        book.share_token = create_share_token()
        publish_book_change(book, ["share_token"])
    return book.share_token


@transaction.atomic
def revoke_book_link(user: User, book_id: UUID) -> None:
    book = _lock_book(user, book_id)
    book.share_token = None
    publish_book_change(book, ["share_token"])


@transaction.atomic
def create_card_link(user: User, annotation_id: UUID, image_media_id: UUID) -> str:
    """Share the card, or replace the image behind its link."""
    lock_counter(user)
    annotation = get_object_or_404(Annotation, user=user, id=annotation_id)
    image = get_object_or_404(Upload, owner=user, id=image_media_id, purpose=Upload.Purpose.CARD)
    card, _ = SharedCard.objects.update_or_create(annotation=annotation, defaults={"image": image})
    return card.token


def revoke_card_link(user: User, annotation_id: UUID) -> None:
    SharedCard.objects.filter(annotation__user=user, annotation=annotation_id).delete()


@transaction.atomic
def create_profile_link(user: User) -> str:
    require_display_name(user)
    lock_counter(user)
    profile = Profile.objects.get(user=user)
    if profile.share_token is None:
        profile.share_token = create_share_token()
        profile.save(update_fields=["share_token"])
    return profile.share_token


@transaction.atomic
def revoke_profile_link(user: User) -> None:
    lock_counter(user)
    Profile.objects.filter(user=user).update(share_token=None)
