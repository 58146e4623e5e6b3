"""Matching uses two alternative keys, which one unique constraint cannot express."""

import zlib
from collections.abc import Sequence

from accounts.locks import acquire_shared_transaction_lock, acquire_transaction_lock
from catalog.models import CatalogBook

CATALOG_LOCK = "catalog"
# Bounds the locks of a large push, since PostgreSQL's lock table has a fixed size.
KEY_LOCK_COUNT = 256


def lock_catalog() -> None:
    """Exclude every other writer of entries until the transaction ends. Keep that short."""
    acquire_transaction_lock(CATALOG_LOCK)


def lock_matching_keys(candidates: Sequence[CatalogBook]) -> None:
    """Exclude the writers of the entries that `candidates` can match.

    Call it once in a transaction, and never before `lock_catalog`, or it can deadlock.
    """
    keys = [key for entry in candidates for key in (entry.match_key, entry.isbn) if key]
    indexes = {zlib.crc32(key.encode()) % KEY_LOCK_COUNT for key in keys}
    acquire_shared_transaction_lock(CATALOG_LOCK)
    acquire_transaction_lock(*(f"catalog-key:{index}" for index in sorted(indexes)))
