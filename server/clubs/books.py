"""The book of a read or a poll option."""

from typing import Any

from django.db.models import Exists, OuterRef, Q
from rest_framework import serializers

from accounts.models import User
from catalog.models import CatalogBook
from catalog.serializers import EditionSerializer
from catalog.services import find_or_create_entry, list_entry
from library.models import UserBook


class BookChoiceSerializer(EditionSerializer):
    """An edition, with its catalog entry when the app knows one."""

    catalog_book_id = serializers.UUIDField(allow_null=True, required=False)


def list_chosen_book(user: User, choice: dict[str, Any]) -> CatalogBook:
    """Return the listed entry of `choice`. Only a reader with a copy can list an unlisted one."""
    edition = dict(choice)
    entry_id = edition.pop("catalog_book_id", None)
    has_copy = Exists(UserBook.objects.filter(user=user, catalog_book=OuterRef("pk")))
    entry = CatalogBook.objects.filter(Q(is_listed=True) | has_copy, id=entry_id).first()
    if entry is None:
        return find_or_create_entry(user, edition)
    list_entry(entry, user)
    return entry
