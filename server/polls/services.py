from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Count, Max
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework import status

from accounts.models import User
from clubs.access import lock_club
from clubs.books import list_chosen_book
from clubs.models import Club, ClubRead
from clubs.notifications import emit_club_changed, get_club_room, push_announcement
from clubs.schedule import create_read
from core.errors import ApiError
from core.tokens import create_share_token
from polls.models import Poll, PollGuest, PollOption, Vote
from realtime.events import emit_event, remove_user_from_room
from social.blocks import get_blocked_user_ids
from uploads.models import Upload

NEXT_READ_DAY_COUNT = 28


@transaction.atomic
def create_poll(
    owner: User,
    club: Club | None,
    question: str,
    closes_at: datetime,
    options: list[dict[str, Any]],
) -> Poll:
    poll = Poll.objects.create(
        owner=owner,
        club=club and lock_club(club.id),
        question=question,
        closes_at=closes_at,
        share_token=create_share_token(),
    )
    PollOption.objects.bulk_create(
        [_build_option(poll, index, fields) for index, fields in enumerate(options)]
    )
    if club is not None:
        emit_club_changed(club.id)
        push_announcement(club, owner, type="clubPoll", title=question, pollId=str(poll.id))
    return poll


@transaction.atomic
def cast_vote(user: User, poll_id: UUID, option_id: UUID) -> None:
    """Store or replace the user's vote. The lock orders it against an early close."""
    poll = _lock_poll(poll_id)
    if poll.is_closed:
        raise ApiError("poll_closed", "The poll has closed.", status.HTTP_409_CONFLICT)
    option = _get_option(poll, option_id)
    Vote.objects.update_or_create(poll=poll, user=user, defaults={"option": option})
    _emit_poll_changed(poll)


@transaction.atomic
def close_poll(poll_id: UUID) -> None:
    poll = _lock_poll(poll_id)
    poll.closes_at = min(poll.closes_at, timezone.now())
    poll.save(update_fields=["closes_at"])
    _emit_poll_changed(poll)


@transaction.atomic
def delete_poll(poll: Poll) -> None:
    poll = _lock_poll(poll.id)
    _emit_poll_changed(poll)
    poll.delete()


def create_link(poll_id: UUID) -> None:
    Poll.objects.filter(id=poll_id, share_token=None).update(share_token=create_share_token())


@transaction.atomic
def revoke_link(poll_id: UUID) -> None:
    """End the access of everyone who came by the link. Their votes still count."""
    poll = _lock_poll(poll_id)
    poll.share_token = None
    poll.save(update_fields=["share_token"])
    _emit_poll_changed(poll)
    for user_id in poll.guests.values_list("user", flat=True):
        remove_user_from_room(user_id, _get_poll_room(poll))
    poll.guests.all().delete()


@transaction.atomic
def open_link(user: User, token: str) -> Poll:
    poll = get_object_or_404(
        Poll.objects.linked_by(token).select_for_update(no_key=True, of=("self",))
    )
    if Poll.objects.visible_to(user).filter(id=poll.id).exists():
        return poll
    if poll.owner_id in get_blocked_user_ids(user):
        raise Http404
    if poll.club_id is not None:
        raise ApiError("members_only", "The poll is for its club.", status.HTTP_403_FORBIDDEN)
    PollGuest.objects.create(poll=poll, user=user)
    return poll


@transaction.atomic
def schedule_winner(poll: Poll, option_id: UUID) -> ClubRead:
    """Make a winning book the read after the club's last one. A repeat returns the same read."""
    if poll.club_id is None:
        raise ApiError("not_a_winner", "The poll has no club.", status.HTTP_409_CONFLICT)
    club = lock_club(poll.club_id)
    poll = _lock_poll(poll.id)
    if poll.next_read is not None:
        return poll.next_read
    option = _get_option(poll, option_id)
    if option.catalog_book is None or not _is_winner(poll, option):
        message = "option_id is not a book that won a closed poll."
        raise ApiError("not_a_winner", message, status.HTTP_409_CONFLICT)

    today = timezone.localdate()
    last_end_date = club.reads.aggregate(date=Max("end_date", default=today))["date"]
    previous_date = max(today, last_end_date)
    poll.next_read = create_read(
        club.id,
        option.catalog_book,
        start_date=previous_date + timedelta(days=1),
        end_date=previous_date + timedelta(days=NEXT_READ_DAY_COUNT),
    )
    poll.save(update_fields=["next_read"])
    return poll.next_read


def _build_option(poll: Poll, index: int, fields: dict[str, Any]) -> PollOption:
    option = PollOption(poll=poll, index=index, kind=fields["kind"], label=fields.get("label", ""))
    if option.kind == PollOption.Kind.BOOK:
        option.catalog_book = list_chosen_book(poll.owner, fields["book"])
        option.label = option.catalog_book.title
    elif option.kind == PollOption.Kind.IMAGE:
        option.image_media_id = fields["image_media_id"]
        uploads = Upload.objects.filter(owner=poll.owner, purpose="poll")
        if not uploads.filter(id=fields["image_media_id"]).exists():
            raise ApiError("unknown_image", "image_media_id is not a poll image of the user.")
    return option


def _lock_poll(poll_id: UUID) -> Poll:
    return get_object_or_404(Poll.objects.select_for_update(no_key=True), id=poll_id)


def _get_option(poll: Poll, option_id: UUID) -> PollOption:
    option = poll.options.filter(id=option_id).first()
    if option is None:
        raise ApiError("unknown_option", "option_id is not an option of the poll.")
    return option


def _is_winner(poll: Poll, option: PollOption) -> bool:
    counts = dict(poll.votes.values_list("option").annotate(Count("id")))
    return poll.is_closed and counts.get(option.id) == max(counts.values(), default=0)


def _get_poll_room(poll: Poll) -> str:
    return get_club_room(poll.club_id) if poll.club_id else f"poll:{poll.id}"


def _emit_poll_changed(poll: Poll) -> None:
    """Name the poll and nothing else: the room also holds readers who have not voted."""
    emit_event(_get_poll_room(poll), "pollChanged", {"pollId": str(poll.id)})
