"""Fixtures that the tests of clubs and polls share."""

import pytest

from clubs.models import Role
from clubs.tests.factories import ClubFactory, ClubMemberFactory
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
    """Returns a function that runs an action and lists the `(event, data, rooms)` it emitted."""
    emits = []

    async def emit(event, data, to):
        emits.append((event, data, set(to)))

    def record(action):
        monkeypatch.setattr(socket_server, "emit", emit)
        with django_capture_on_commit_callbacks(execute=True):
            action()
        return emits

    return record
