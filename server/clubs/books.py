"""The book of a read or a poll option."""

from typing import Any

from rest_framework import serializers

from accounts.models import User
from catalog.models import CatalogBook
from catalog.serializers import EditionSerializer
from catalog.services import (
    PUBLIC_COPY_FIELDS,
    find_or_create_entry,
    get_accessible_entries,
    list_entry,
)


class BookChoiceSerializer(EditionSerializer):
    """An edition, with its catalog entry when the app knows one."""

    catalog_book_id = serializers.UUIDField(allow_null=True, required=False)


def list_chosen_book(user: User, choice: dict[str, Any]) -> CatalogBook:
    """Return the listed entry of `choice`. Only a reader with a copy can list an unlisted one."""
    entry_id = choice.get("catalog_book_id")
    entry = get_accessible_entries(user).filter(id=entry_id).first() if entry_id else None
    if entry is None:
        return find_or_create_entry(user, {name: choice[name] for name in PUBLIC_COPY_FIELDS})
    list_entry(entry, user)
    return entry
