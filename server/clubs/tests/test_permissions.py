"""The status that each kind of caller gets from every route of clubs and polls."""

import re
from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from catalog.tests.factories import CatalogBookFactory
from clubs.services import end_membership
from clubs.tests.factories import ClubEventFactory, ClubMemberFactory, ClubReadFactory
from clubs.urls import api_urlpatterns as club_patterns
from library.tests.factories import UserBookFactory
from polls.tests.factories import PollFactory, add_votes, expire_poll
from polls.urls import api_urlpatterns as poll_patterns
from realtime.rooms import can_join_room

ROLES = ("visitor", "non_member", "removed_member", "member", "admin")

SIGNED_IN = (401, 200, 200, 200, 200)
JOINABLE = (401, 200, 403, 200, 200)


def allow_members(status=200):
    return (401, 404, 404, status, status)


def allow_admins(status=204):
    return (401, 404, 404, 403, status)


PERMISSIONS = {
    "GET clubs": SIGNED_IN,
    "POST clubs": (401, 201, 201, 201, 201),
    "GET clubs/at-risk": SIGNED_IN,
    "GET clubs/schedule": SIGNED_IN,
    "GET club-invites": SIGNED_IN,
    "GET club-invites/{token}": SIGNED_IN,
    "POST club-invites/{token}": JOINABLE,
    "GET public-clubs/{slug}": SIGNED_IN,
    "POST public-clubs/{slug}": JOINABLE,
    "GET clubs/{club}": allow_members(),
    "PATCH clubs/{club}": allow_admins(200),
    "DELETE clubs/{club}": allow_admins(),
    "POST clubs/{club}/invite": allow_admins(200),
    "DELETE clubs/{club}/invite": allow_admins(),
    "GET clubs/{club}/members": allow_members(),
    "PUT clubs/{club}/members/{other_user}": allow_admins(),
    "DELETE clubs/{club}/members/{other_user}": allow_admins(),
    "DELETE clubs/{club}/members/{caller}": (401, 404, 404, 204, 409),
    "GET clubs/{club}/bans": allow_admins(200),
    "DELETE clubs/{club}/bans/{caller}": allow_admins(),
    "GET clubs/{club}/events": allow_members(),
    "POST clubs/{club}/events": allow_admins(201),
    "PUT clubs/{club}/events/{event}": allow_admins(),
    "DELETE clubs/{club}/events/{event}": allow_admins(),
    "GET clubs/{club}/reads": allow_members(),
    "POST clubs/{club}/reads": allow_admins(201),
    "PUT clubs/{club}/reads/{read}": allow_admins(),
    "DELETE clubs/{club}/reads/{read}": allow_admins(),
    "PUT clubs/{club}/reads/{read}/opt-in": allow_members(204),
    "DELETE clubs/{club}/reads/{read}/opt-in": allow_members(204),
    "PUT clubs/{club}/reads/{read}/acknowledgement": allow_members(204),
    "GET clubs/{club}/reads/{read}/pace": allow_admins(200),
    "GET clubs/{club}/polls": allow_members(),
    "GET polls": SIGNED_IN,
    "POST polls": allow_admins(201),
    "GET poll-links": SIGNED_IN,
    "POST poll-links/{token}": (401, 403, 403, 200, 200),
    "GET polls/{poll}": allow_members(),
    "DELETE polls/{poll}": allow_admins(),
    "PUT polls/{poll}/vote": allow_members(),
    "POST polls/{poll}/close": allow_admins(),
    "POST polls/{poll}/next-read": allow_admins(200),
    "POST polls/{poll}/link": allow_admins(200),
    "DELETE polls/{poll}/link": allow_admins(),
}


@pytest.fixture
def users(club, admin, member):
    removed_user = ClubMemberFactory(club=club).user
    end_membership(club.id, removed_user.id, is_banned=True)
    users = (UserFactory(), UserFactory(), removed_user, member.user, admin.user)
    return dict(zip(ROLES, users, strict=True))


@pytest.fixture
def poll(club, admin):
    poll = PollFactory(club=club, owner=admin.user, choices=[CatalogBookFactory(), "Other"])
    add_votes(poll, 1, 0)
    return poll


def build_body(poll, user):
    """Builds one body that is valid for every route."""
    next_week = timezone.now() + timedelta(days=7)
    return {
        "name": "Night Owls",
        "role": "admin",
        "title": "Picnic",
        "startsAt": next_week,
        "book": {"title": "Middlemarch"},
        "startDate": next_week.date(),
        "endDate": next_week.date(),
        "bookId": UserBookFactory(user=user).id,
        "clubId": poll.club_id,
        "question": "When?",
        "closesAt": next_week,
        "options": [{"kind": "text", "label": "Now"}, {"kind": "text", "label": "Later"}],
        "optionId": poll.options.first().id,
    }


@pytest.mark.parametrize("route", PERMISSIONS)
def test_route_permissions(route, club, poll, users, create_client, anonymous_client):
    club.is_public, club.invite_token = True, poll.share_token
    club.save()
    if route.endswith("next-read"):
        expire_poll(poll)
    method, template = route.split()
    parameters = {
        "club": club.id,
        "slug": club.slug,
        "token": poll.share_token,
        "poll": poll.id,
        "read": ClubReadFactory(club=club).id,
        "event": ClubEventFactory(club=club).id,
        "other_user": ClubMemberFactory(club=club).user_id,
    }

    def send(role):
        client = anonymous_client if role == "visitor" else create_client(users[role])
        path = f"/api/v1/{template.format(caller=users[role].id, **parameters)}"
        body = None if method == "GET" else build_body(poll, users[role])
        return getattr(client, method.lower())(path, body).status_code

    assert tuple(send(role) for role in ROLES) == PERMISSIONS[route]


def test_table_covers_every_route():
    routes = {
        f"{method.upper()} {re.sub(r'<.+?>', '{}', str(pattern.pattern))}"
        for pattern in club_patterns + poll_patterns
        for method in ("get", "post", "put", "patch", "delete")
        if hasattr(pattern.callback.view_class, method)
    }

    assert {re.sub(r"\{\w+\}", "{}", route) for route in PERMISSIONS} == routes


@pytest.mark.parametrize(
    ("room", "expected_roles"),
    [("club:{club}", ["member", "admin"]), ("poll:{poll}", []), ("club:not-an-id", [])],
)
def test_room_permissions(room, expected_roles, club, poll, users):
    room = room.format(club=club.id, poll=poll.id)

    assert [role for role in ROLES[1:] if can_join_room(users[role], room)] == expected_roles


@pytest.mark.parametrize("target_type", ["club", "poll"])
def test_only_members_can_report_private_content(target_type, club, poll, users, create_client):
    target_id = {"club": club.id, "poll": poll.id}[target_type]
    body = {"targetType": target_type, "targetId": target_id, "reason": "spam", "details": ""}

    def is_accepted(role):
        return create_client(users[role]).post("/api/v1/reports", body).status_code < 300

    assert [role for role in ROLES[1:] if is_accepted(role)] == ["member", "admin"]
