from collections.abc import Sequence

from django.db.models import Q

from catalog.models import CatalogBook


class EntryIndex:
    """The stored entries that can match some candidates, loaded in one query."""

    def __init__(self, candidates: Sequence[CatalogBook]) -> None:
        self._entries_by_isbn: dict[str, CatalogBook] = {}
        self._entries_by_match_key: dict[str, CatalogBook] = {}
        isbns = {candidate.isbn for candidate in candidates if candidate.isbn}
        match_keys = {candidate.match_key for candidate in candidates}
        entries = CatalogBook.objects.filter(Q(isbn__in=isbns) | Q(match_key__in=match_keys))
        for entry in entries.order_by("-is_listed", "created_at"):
            self.add(entry)

    def add(self, entry: CatalogBook) -> None:
        self._entries_by_match_key.setdefault(entry.match_key, entry)
        if entry.isbn:
            self._entries_by_isbn.setdefault(entry.isbn, entry)

    def find_match(self, candidate: CatalogBook) -> CatalogBook | None:
        """Match by ISBN, then by title and first author. A listed entry takes precedence."""
        isbn_match = self._entries_by_isbn.get(candidate.isbn or "")
        title_match = self._entries_by_match_key.get(candidate.match_key)
        matches = [entry for entry in (isbn_match, title_match) if entry]
        return max(matches, key=lambda entry: entry.is_listed, default=None)
