"""Who may use a club: an outsider gets 404, and a member gets 403 for an admin's action."""

from uuid import UUID

from django.db.models import Q
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import PermissionDenied

from accounts.models import User
from clubs.models import Club, ClubMember


def require_member(user: User, club_id: UUID) -> ClubMember:
    members = ClubMember.objects.select_related("club", "user")
    return get_object_or_404(members, club=club_id, user=user)


def require_admin(user: User, club_id: UUID) -> ClubMember:
    member = require_member(user, club_id)
    if not member.is_admin:
        raise PermissionDenied("The action requires the admin role.", "admin_only")
    return member


def lock_club(club_id: UUID) -> Club:
    """Serialize the writes to one club until the end of the transaction."""
    return get_object_or_404(Club.objects.select_for_update(no_key=True), id=club_id)


def can_join_club_room(user: User, club_id: str) -> bool:
    try:
        return Club.objects.visible_to(user).filter(id=UUID(club_id)).exists()
    except ValueError:
        return False


def find_reportable_club(user: User, club_id: UUID) -> Club | None:
    return Club.objects.filter(Q(is_public=True) | Q(members__user=user), id=club_id).first()
