"""A club's reads and events, and the members who follow them."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework import status

from catalog.models import CatalogBook
from clubs.access import lock_club, require_member
from clubs.books import list_chosen_book
from clubs.limits import MAX_EVENT_COUNT, MAX_READ_COUNT
from clubs.models import ClubEvent, ClubMember, ClubRead, ClubReadOptIn
from clubs.notifications import emit_club_changed, push_announcement, push_dates_changed
from core.errors import ApiError
from library.models import UserBook


@transaction.atomic
def create_read(club_id: UUID, book: CatalogBook, start_date: date, end_date: date) -> ClubRead:
    club = lock_club(club_id)
    _require_capacity(club.reads.all(), MAX_READ_COUNT, "too_many_reads")
    emit_club_changed(club_id)
    return club.reads.create(catalog_book=book, start_date=start_date, end_date=end_date)


@transaction.atomic
def create_chosen_read(
    admin: ClubMember, book: dict[str, Any], start_date: date, end_date: date
) -> ClubRead:
    # The club is locked before the catalog, in the same order as by an account deletion.
    lock_club(admin.club_id)
    return create_read(admin.club_id, list_chosen_book(admin.user, book), start_date, end_date)


@transaction.atomic
def move_read(read: ClubRead, start_date: date, end_date: date) -> None:
    """Change the club's dates only. Each follower's app offers its reader a replan."""
    ClubRead.objects.filter(id=read.id).update(start_date=start_date, end_date=end_date)
    _notify_followers(read)


@transaction.atomic
def delete_read(read: ClubRead) -> None:
    _notify_followers(read)
    read.delete()


@transaction.atomic
def opt_in(member: ClubMember, read_id: UUID, book_id: UUID) -> None:
    """Follow a read. It emits nothing to the club, where the timing would identify the member."""
    read = get_object_or_404(lock_club(member.club_id).reads, id=read_id)
    # The member may have been removed before the lock was taken.
    require_member(member.user, member.club_id)
    book = UserBook.objects.filter(user=member.user_id, id=book_id).first()
    if book is None:
        raise ApiError("book_not_synced", "book_id is not in the user's library on the server.")
    read.former_followers.filter(user=member.user_id).delete()
    ClubReadOptIn.objects.update_or_create(
        read=read,
        member=member,
        defaults={"user_book": book, "acknowledged_end_date": read.end_date},
    )
    push_dates_changed(member.club, [member.user_id])


@transaction.atomic
def opt_out(member: ClubMember, read_id: UUID) -> None:
    member.opt_ins.filter(read=read_id).delete()
    push_dates_changed(member.club, [member.user_id])


@transaction.atomic
def create_event(admin: ClubMember, title: str, starts_at: datetime) -> ClubEvent:
    club = lock_club(admin.club_id)
    _require_capacity(club.events.all(), MAX_EVENT_COUNT, "too_many_events")
    emit_club_changed(club.id)
    push_announcement(club, admin.user, type="clubEvent", title=title)
    push_dates_changed(club, [admin.user_id])
    return club.events.create(title=title, starts_at=starts_at)


@transaction.atomic
def update_event(event: ClubEvent, title: str, starts_at: datetime) -> None:
    ClubEvent.objects.filter(id=event.id).update(title=title, starts_at=starts_at)
    emit_club_changed(event.club_id)
    push_dates_changed(event.club)


@transaction.atomic
def delete_event(event: ClubEvent) -> None:
    event.delete()
    emit_club_changed(event.club_id)
    push_dates_changed(event.club)


def _notify_followers(read: ClubRead) -> None:
    emit_club_changed(read.club_id)
    push_dates_changed(read.club, read.opt_ins.values_list("member__user", flat=True))


def _require_capacity(rows: QuerySet, max_count: int, code: str) -> None:
    if rows.count() >= max_count:
        raise ApiError(code, f"The club has the maximum of {max_count}.", status.HTTP_409_CONFLICT)
