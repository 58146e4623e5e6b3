"""Links readers' copies to shared entries, and decides what an entry makes public."""

from collections.abc import Sequence
from contextlib import suppress
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, ManyToOneRel, OuterRef, Q, QuerySet
from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ValidationError

from accounts.models import User
from catalog.locks import lock_catalog, lock_matching_keys
from catalog.matching import EntryIndex
from catalog.models import CatalogBook
from catalog.serializers import EditionSerializer
from library.bulk import copy_rows
from library.models import UserBook

# A deletion locks the whole catalog, so it commits one batch at a time.
DELETION_BATCH_SIZE = 500
# Shared, because constructing a serializer costs more than validating with it.
EDITION_SERIALIZER = EditionSerializer()
# A copy's genre and cover are the reader's own, so listing the copy leaves them out.
PUBLIC_COPY_FIELDS = ("title", "authors", "isbn", "page_count", "chapter_count")
LISTING_FIELDS = [
    *EDITION_SERIALIZER.fields,
    "is_listed",
    "created_by_id",
    "match_key",
    "search_title",
    "search_text",
]


def get_accessible_entries(user: User) -> QuerySet[CatalogBook]:
    """Return the listed entries, and the unlisted ones of which `user` has a copy."""
    copies = UserBook.objects.filter(user=user, catalog_book=OuterRef("pk"))
    return CatalogBook.objects.filter(Q(is_listed=True) | Exists(copies))


@transaction.atomic(savepoint=False)
def link_books(user: User, books: list[UserBook]) -> None:
    """Set `catalog_book_id` on each of `books` that lacks a valid one. Saves no book."""
    claimed_ids = {book.catalog_book_id for book in books if book.catalog_book_id}
    valid_ids = set(CatalogBook.objects.filter(id__in=claimed_ids).values_list("id", flat=True))
    unlinked_books = [book for book in books if book.catalog_book_id not in valid_ids]
    if not unlinked_books:
        return
    candidates = [_describe_book(user, book) for book in unlinked_books]
    lock_matching_keys(candidates)
    entries = _store_entries(candidates)
    for book, entry in zip(unlinked_books, entries, strict=True):
        book.catalog_book_id = entry.id


@transaction.atomic
def find_or_create_entry(user: User, edition: dict[str, Any]) -> CatalogBook:
    """Return the listed entry for `edition`, the validated data of an EditionSerializer."""
    lock_catalog()
    [entry] = _store_entries([_build_candidate(user, edition, is_listed=True)])
    return CatalogBook.objects.get(id=entry.id)


@transaction.atomic
def list_entry(catalog_book: CatalogBook, user: User) -> None:
    """List an unlisted entry, described by the copy of `user` instead of its first importer's."""
    if catalog_book.is_listed:
        return
    lock_catalog()
    catalog_book.refresh_from_db()
    if catalog_book.is_listed:
        return
    book = UserBook.objects.filter(user=user, catalog_book=catalog_book).first()
    if book:
        edition = {name: getattr(book, name) for name in PUBLIC_COPY_FIELDS}
    else:
        edition = {"title": catalog_book.title, "authors": catalog_book.authors[:1]}
    _overwrite_entry(catalog_book, _build_candidate(user, edition, is_listed=True))
    catalog_book.save()


def list_deletable_entry_ids(user: User) -> list[UUID]:
    """Return the entries that go with the account of `user`, unless others use them."""
    created = CatalogBook.objects.filter(created_by=user).values_list("id", flat=True)
    unlisted = CatalogBook.objects.filter(userbook__user=user, is_listed=False)
    return list(created.union(unlisted.values_list("id", flat=True)))


def detach_covers(user: User) -> None:
    entries = CatalogBook.objects.filter(created_by=user)
    entries.exclude(cover_media_id=None).update(cover_media_id=None)


def delete_unused_entries(entry_ids: list[UUID]) -> None:
    """Delete those of `entry_ids` that no row of any model refers to."""
    unused_entries = CatalogBook.objects.only("id")
    for relation in CatalogBook._meta.get_fields(include_hidden=True):
        if isinstance(relation, ManyToOneRel):
            rows = relation.field.model._base_manager.filter(
                **{relation.field.name: OuterRef("id")}
            )
            unused_entries = unused_entries.exclude(Exists(rows))
    for start in range(0, len(entry_ids), DELETION_BATCH_SIZE):
        with transaction.atomic():
            lock_catalog()
            unused_entries.filter(id__in=entry_ids[start : start + DELETION_BATCH_SIZE]).delete()


def _describe_book(user: User, book: UserBook) -> CatalogBook:
    if book.catalog_submission:
        # An invalid submission lists nothing, and must not fail the rest of the push.
        with suppress(ValidationError):
            submission = EDITION_SERIALIZER.run_validation(underscoreize(book.catalog_submission))
            return _build_candidate(user, submission, is_listed=True)
    edition = {"title": book.title, "authors": book.authors[:1], "isbn": book.isbn}
    return _build_candidate(user, edition, is_listed=False)


def _build_candidate(user: User, edition: dict[str, Any], *, is_listed: bool) -> CatalogBook:
    candidate = CatalogBook(**edition, is_listed=is_listed, created_by_id=user.id)
    candidate.match_key = candidate.build_match_key()
    return candidate


def _store_entries(candidates: Sequence[CatalogBook]) -> list[CatalogBook]:
    """Return the entry of each unsaved candidate, creating and listing entries as needed.

    The caller holds a lock from `catalog.locks` that covers `candidates`.
    """
    index = EntryIndex(candidates)
    entries = []
    new_entries = []
    newly_listed_entries = []
    for candidate in candidates:
        entry = index.find_match(candidate)
        if entry is None:
            entry = candidate
            new_entries.append(entry)
        elif candidate.is_listed and not entry.is_listed:
            _overwrite_entry(entry, candidate)
            newly_listed_entries.append(entry)
        index.add(entry)
        entries.append(entry)
    copy_rows(new_entries)
    # An upsert, because `bulk_update` does not recompute the derived columns.
    CatalogBook.objects.bulk_create(
        newly_listed_entries,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=LISTING_FIELDS,
    )
    return entries


def _overwrite_entry(entry: CatalogBook, candidate: CatalogBook) -> None:
    """Replace every value, so that listing exposes nothing that only an importer supplied."""
    for name in LISTING_FIELDS:
        setattr(entry, name, getattr(candidate, name))
