"""Fixtures that the tests of clubs and polls share."""

import pytest

from accounts.models import User
from clubs.models import Role
from clubs.tests.factories import ClubFactory, ClubMemberFactory
from realtime.events import get_session_room
from realtime.models import PushToken
from realtime.server import socket_server


@pytest.fixture
def club(db):
    return ClubFactory()


@pytest.fixture
def admin(club):
    admin = ClubMemberFactory(club=club, role=Role.ADMIN)
    club.created_by = admin.user
    club.save()
    return admin


@pytest.fixture
def member(club, admin):
    return ClubMemberFactory(club=club)


@pytest.fixture
def club_admin_client(create_client, admin):
    return create_client(admin.user)


@pytest.fixture
def member_client(create_client, member):
    return create_client(member.user)


@pytest.fixture
def record_emits(monkeypatch, django_capture_on_commit_callbacks):
    """Returns a function that runs an action and lists each emit as `(data, recipients)`.

    The recipients are a room's name for a live event, and a set of user ids for a push.
    """
    emits = []
    user_ids_by_room = {}

    async def emit(event, data, to):
        emits.append((data, {user_ids_by_room[room] for room in to} if event == "push" else to))

    def record(action):
        for user in User.objects.all():
            session = user.sessions.create()
            PushToken.objects.create(user=user, session=session, token=str(session.id))
            user_ids_by_room[get_session_room(session.id)] = user.id
        monkeypatch.setattr(socket_server, "emit", emit)
        with django_capture_on_commit_callbacks(execute=True):
            action()
        return emits

    return record
