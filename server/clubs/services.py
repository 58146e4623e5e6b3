"""The life cycle of clubs and their members."""

import secrets
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils.text import slugify
from rest_framework import status

from accounts.models import User
from clubs.access import lock_club
from clubs.models import Club, ClubBan, ClubMember, ClubQuerySet, Role
from clubs.notifications import emit_club_changed, get_club_room, push_dates_changed
from clubs.pace import freeze_progress
from core.errors import ApiError
from core.tokens import create_share_token
from realtime.events import remove_user_from_room

MAX_SLUG_STEM_LENGTH = 40


@transaction.atomic
def create_club(user: User, name: str, **fields: Any) -> Club:
    # Every slug has a random suffix, so a free slug says nothing about other clubs' names.
    stem = slugify(name)[:MAX_SLUG_STEM_LENGTH].strip("-") or "club"
    slug = f"{stem}-{secrets.token_hex(4)}"
    club = Club.objects.create(name=name, slug=slug, created_by=user, **fields)
    ClubMember.objects.create(club=club, user=user, role=Role.ADMIN)
    return club


@transaction.atomic
def update_club(club: Club, fields: dict[str, Any]) -> None:
    Club.objects.filter(id=club.id).update(**fields)
    emit_club_changed(club.id)
    push_dates_changed(club)


@transaction.atomic
def delete_club(club: Club) -> None:
    emit_club_changed(club.id)
    push_dates_changed(club)
    lock_club(club.id).delete()


def create_invite(club_id: UUID) -> None:
    """Keep an existing link, so that a retry does not revoke one that was already sent."""
    Club.objects.filter(id=club_id, invite_token=None).update(invite_token=create_share_token())


def revoke_invite(club_id: UUID) -> None:
    Club.objects.filter(id=club_id).update(invite_token=None)


@transaction.atomic
def join_club(user: User, club_id: UUID) -> None:
    club = lock_club(club_id)
    if club.bans.filter(user=user).exists():
        raise ApiError("removed_from_club", "An admin removed the user.", status.HTTP_403_FORBIDDEN)
    _, is_new = ClubMember.objects.get_or_create(club=club, user=user)
    if is_new:
        emit_club_changed(club.id)
        push_dates_changed(club, [user.id])


@transaction.atomic
def set_role(club_id: UUID, user_id: UUID, role: str) -> None:
    member = get_object_or_404(lock_club(club_id).members, user=user_id)
    if role != Role.ADMIN:
        _require_other_admin(member)
    member.role = role
    member.save(update_fields=["role"])
    emit_club_changed(club_id)


@transaction.atomic
def end_membership(club_id: UUID, user_id: UUID, *, is_banned: bool) -> None:
    """Delete the membership and its opt-ins. Votes stay: a change in a count would reveal them."""
    club = lock_club(club_id)
    member = get_object_or_404(club.members, user=user_id)
    _require_other_admin(member)
    _delete_member(member)
    if is_banned:
        ClubBan.objects.create(club=club, user_id=user_id)
    remove_user_from_room(user_id, get_club_room(club_id))
    emit_club_changed(club_id)
    push_dates_changed(club, [user_id])


def list_clubs_at_risk(user: User) -> ClubQuerySet:
    """Return the clubs whose only admin is `user`, which deleting the account deletes."""
    other_admins = _get_other_admins(OuterRef("pk"), user.id)
    return Club.objects.filter(~Exists(other_admins), members__user=user, members__role=Role.ADMIN)


@transaction.atomic
def hand_over_clubs(user: User) -> None:
    """Pass the clubs of a user who is about to be deleted to their oldest other admin."""
    joined_club_ids = user.club_memberships.values("club")
    clubs = Club.objects.filter(Q(id__in=joined_club_ids) | Q(created_by=user))
    for club in clubs.select_for_update(no_key=True).order_by("id"):
        successor = _get_other_admins(club.id, user.id).order_by("joined_at", "id").first()
        if successor is None:
            delete_club(club)
            continue
        if club.created_by_id == user.id:
            club.created_by_id = successor.user_id
            club.save(update_fields=["created_by"])
        if member := club.members.filter(user=user).first():
            _delete_member(member)
        emit_club_changed(club.id)


def _delete_member(member: ClubMember) -> None:
    freeze_progress(member)
    member.delete()


def _get_other_admins(club_id: UUID | OuterRef, user_id: UUID) -> QuerySet[ClubMember]:
    return ClubMember.objects.filter(club=club_id, role=Role.ADMIN).exclude(user=user_id)


def _require_other_admin(member: ClubMember) -> None:
    if not _get_other_admins(member.club_id, member.user_id).exists():
        raise ApiError("last_admin", "The club has no other admin.", status.HTTP_409_CONFLICT)
