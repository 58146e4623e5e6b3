from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.exceptions import PermissionDenied

from accounts.models import User
from polls.models import Poll


def require_visible_poll(user: User, poll_id: UUID) -> Poll:
    return get_object_or_404(Poll.objects.visible_to(user), id=poll_id)


def require_managed_poll(user: User, poll_id: UUID) -> Poll:
    poll = require_visible_poll(user, poll_id)
    if not Poll.objects.managed_by(user).filter(id=poll_id).exists():
        raise PermissionDenied("The user does not manage the poll.", "admin_only")
    return poll


def can_join_poll_room(user: User, poll_id: str) -> bool:
    """A club's polls use the club's room, so removing a member has one room to leave."""
    try:
        return Poll.objects.visible_to(user).filter(id=UUID(poll_id), club=None).exists()
    except ValueError:
        return False


def find_reportable_poll(user: User, poll_id: UUID) -> Poll | None:
    return Poll.objects.visible_to(user).filter(id=poll_id).first()
