"""Rows that make every route reach its validation and its queries."""

import re
import uuid
from datetime import timedelta

from django.core import mail
from django.utils import timezone

from accounts.magic_links import send_magic_link
from accounts.models import MagicLink
from accounts.tests.factories import UserFactory
from clubs.models import ClubBan
from clubs.tests import factories as clubs
from library.tests.factories import AnnotationFactory, UserBookFactory
from polls.tests.factories import PollFactory, add_votes, expire_poll
from reviews.tests.factories import ReviewFactory
from sharing import services as sharing
from social.tests.factories import FeedEventFactory, FollowFactory
from sync.tests.devices import Device
from uploads.tests.factories import UploadFactory


def create_link_token(email, purpose):
    send_magic_link(email, purpose, client_network="")
    return re.search(r"https?://\S+", mail.outbox[-1].body)[0].rpartition("/")[2]


class Scenario:
    """A user who has a shared book, follows a reader and administers a club with a poll."""

    def __init__(self):
        self.user = UserFactory(is_public=True)
        self.reader = UserFactory(is_public=True)
        FollowFactory(follower=self.user, followee=self.reader)
        FollowFactory(follower=self.reader, followee=self.user)
        self.book = UserBookFactory(user=self.user, visibility="public")
        self.entry = self.book.catalog_book
        FeedEventFactory(book__user=self.reader, book__catalog_book=self.entry)
        ReviewFactory(user=self.reader, catalog_book=self.entry)
        self.annotation = AnnotationFactory(book=self.book)
        self.upload = UploadFactory(owner=self.user, purpose="card")

        self.club = clubs.ClubFactory(is_public=True, invite_token="invite")
        clubs.ClubMemberFactory(club=self.club, user=self.reader)
        admin = clubs.ClubMemberFactory(club=self.club, user=self.user, role="admin")
        self.read = clubs.ClubReadFactory(club=self.club, catalog_book=self.entry)
        clubs.follow_read(self.read, admin)
        self.event = clubs.ClubEventFactory(club=self.club)
        self.ban = ClubBan.objects.create(club=self.club, user=UserFactory())
        self.poll = self._create_poll()
        self.closed_poll = self._create_poll()
        add_votes(self.closed_poll, 1, 0)
        expire_poll(self.closed_poll)

        self.book_token = sharing.create_book_link(self.user, self.book.id)
        self.card_token = sharing.create_card_link(self.user, self.annotation.id, self.upload.id)
        self.profile_token = sharing.create_profile_link(self.user)

    def _create_poll(self):
        return PollFactory(club=self.club, owner=self.user, choices=[self.entry, "Neither"])

    def get_values(self, path):
        """Returns the valid value of each parameter and field of the route `path`, by name."""
        tomorrow = timezone.now() + timedelta(days=1)
        poll = self.closed_poll if path.endswith("/next-read") else self.poll
        ids = {
            "annotationId": self.annotation.id,
            "bookId": self.book.id,
            "catalogBookId": self.entry.id,
            "clubId": self.club.id,
            "coverMediaId": uuid.uuid4(),
            "eventId": self.event.id,
            "id": self.upload.id,
            "imageMediaId": self.upload.id,
            "optionId": poll.options.first().id,
            "pollId": poll.id,
            "readId": self.read.id,
            "targetId": self.reader.review_set.get().id,
            "userId": self.ban.user_id if "/bans/" in path else self.reader.id,
        }
        return {name: str(value) for name, value in ids.items()} | {
            "changes": [
                Device(client=None).build_change("book", {"id": str(self.book.id), "notes": ""})
            ],
            "closesAt": tomorrow.isoformat(),
            "email": self.user.email,
            "endDate": tomorrow.date().isoformat(),
            "isbn": "9780141439549",
            "slug": self.club.slug,
            "startDate": tomorrow.date().isoformat(),
            "startsAt": tomorrow.isoformat(),
            "targetType": "review",
            "token": self._get_token(path),
        }

    def list_page_paths(self):
        deletion_token = create_link_token(self.user.email, MagicLink.Purpose.DELETE_ACCOUNT)
        return [
            f"/b/{self.book_token}",
            f"/c/{self.card_token}",
            f"/c/{self.card_token}/image",
            f"/r/{self.profile_token}",
            f"/p/{self.poll.share_token}",
            f"/club/{self.club.slug}",
            f"/invite/{self.club.invite_token}",
            f"/sign-in/{create_link_token(self.user.email, MagicLink.Purpose.SIGN_IN)}",
            f"/delete-account/{deletion_token}",
            "/delete-account",
        ]

    def _get_token(self, path):
        if "/auth/magic-links/" in path:
            return create_link_token(self.user.email, MagicLink.Purpose.SIGN_IN)
        tokens_by_segment = {
            "/club-invites/": self.club.invite_token,
            "/poll-links/": self.poll.share_token,
            "/shared/books/": self.book_token,
            "/shared/cards/": self.card_token,
        }
        matches = (token for segment, token in tokens_by_segment.items() if segment in path)
        return next(matches, self.profile_token)
