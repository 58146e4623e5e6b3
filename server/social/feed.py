"""Turns synced changes into feed events."""

import datetime
from dataclasses import dataclass
from uuid import UUID

from django.db.models import F, Q
from django.utils import timezone

from accounts.models import User, Visibility
from library.models import ProgressLog, UserBook
from reviews.models import Review
from social.models import FeedEvent

# Reading that is dated earlier than this is bookkeeping, and makes no event.
MAX_EVENT_AGE = datetime.timedelta(days=7)


@dataclass(frozen=True)
class BookState:
    visibility: str
    status: str
    is_abandoned: bool
    read_index: int
    unit: str
    current: int


def get_book_state(book: UserBook) -> BookState:
    return BookState(
        book.visibility, book.status, book.is_abandoned, book.read_index, book.unit, book.current
    )


def record_book_changes(user: User, changes: list[tuple[BookState | None, UserBook]]) -> None:
    """Update the feed from each book's state before a push, in a constant number of queries.

    Call it after the push's books and progress logs are saved. A new book's state is None.
    """
    changes = [(before, book) for before, book in changes if _affects_feed(before, book)]
    if not changes:
        return
    books = [book for _, book in changes]
    _delete_obsolete_events(books)
    current_logs = _find_current_logs(books)
    events = [
        _build_event(user, before, book, current_logs.get(book.id))
        for before, book in changes
        if book.visibility != Visibility.PRIVATE
    ]
    FeedEvent.objects.bulk_create(
        [event for event in events if event is not None],
        update_conflicts=True,
        unique_fields=["book", "kind", "date"],
        update_fields=["read_index", "unit", "total", "current", "created_at"],
    )


def record_review(review: Review) -> None:
    """Announce a new review, unless its author's copy of the book is private."""
    copies = UserBook.objects.filter(user=review.user, catalog_book=review.catalog_book)
    book = copies.exclude(visibility=Visibility.PRIVATE).first()
    if book is not None:
        FeedEvent.objects.get_or_create(
            book=book,
            kind=FeedEvent.Kind.REVIEW,
            date=review.created_at.date(),
            defaults={"actor": review.user, "review": review, "created_at": review.created_at},
        )


def _affects_feed(before: BookState | None, book: UserBook) -> bool:
    is_private = book.visibility == Visibility.PRIVATE
    if before is None:
        return not is_private and book.origin != UserBook.Origin.IMPORT
    is_always_private = is_private and before.visibility == Visibility.PRIVATE
    return not is_always_private and before != get_book_state(book)


def _delete_obsolete_events(books: list[UserBook]) -> None:
    """Delete the events of private books, and those that an undo or a correction made untrue."""
    is_undone = (
        Q(book__status=UserBook.Status.WANT)
        | Q(kind=FeedEvent.Kind.PROGRESS, unit=F("book__unit"), current__gt=F("book__current"))
        | Q(kind=FeedEvent.Kind.FINISHED, book__status=UserBook.Status.READING)
        | Q(kind=FeedEvent.Kind.FINISHED, book__is_abandoned=True)
    )
    FeedEvent.objects.filter(
        Q(book__visibility=Visibility.PRIVATE)
        | Q(review=None, read_index__gt=F("book__read_index"))
        | (Q(review=None, read_index=F("book__read_index")) & is_undone),
        book__in=books,
    ).delete()


def _find_current_logs(books: list[UserBook]) -> dict[UUID, ProgressLog]:
    """Return the log behind each book's progress, unless that is a baseline or a conversion."""
    logs = ProgressLog.objects.filter(
        book__in=books,
        kind=ProgressLog.Kind.READING,
        read_index=F("book__read_index"),
        unit=F("book__unit"),
        value=F("book__current"),
    )
    return {log.book_id: log for log in logs.order_by("date", "logged_at")}


def _build_event(
    user: User, before: BookState | None, book: UserBook, log: ProgressLog | None
) -> FeedEvent | None:
    now = timezone.now()
    if before is not None and before.read_index > book.read_index:
        return None
    # A new book or a new read starts from nothing.
    previous = before if before and before.read_index == book.read_index else None
    previous_status = previous.status if previous else UserBook.Status.WANT
    has_progressed = book.current != (previous.current if previous else 0)
    is_baseline = book.current > 0 and log is None

    if book.status == UserBook.Status.FINISHED:
        if previous_status == book.status or book.is_abandoned:
            return None
        kind, date, created_at = FeedEvent.Kind.FINISHED, book.finished_at, now
    elif book.status == UserBook.Status.WANT or is_baseline:
        return None
    elif previous_status == UserBook.Status.WANT:
        kind, date, created_at = FeedEvent.Kind.STARTED, book.started_at, now
    elif log is not None and has_progressed:
        kind, date, created_at = FeedEvent.Kind.PROGRESS, log.date, min(log.logged_at, now)
    else:
        return None

    if date is None or date < now.date() - MAX_EVENT_AGE:
        return None
    return FeedEvent(
        actor=user,
        kind=kind,
        book=book,
        date=date,
        read_index=book.read_index,
        unit=book.unit,
        total=book.total,
        current=book.current,
        created_at=created_at,
    )
