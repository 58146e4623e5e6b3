import uuid
from datetime import date

from django.contrib.admin.models import ADDITION, LogEntry
from django.contrib.auth.models import Permission

from accounts.models import Identity, MagicLink, Session
from accounts.tests.factories import UserFactory
from catalog.tests.factories import CatalogBookFactory
from clubs.models import ClubBan, FormerFollower
from clubs.tests.factories import ClubFactory, ClubMemberFactory, ClubReadFactory, follow_read
from library.models import AlertOverride, Plan
from library.tests.factories import AnnotationFactory, ProgressLogFactory, UserBookFactory
from moderation.models import Report
from polls.models import PollGuest, Vote
from polls.tests.factories import PollFactory
from realtime.models import PushToken
from reviews.tests.factories import ReviewFactory
from sharing.models import SharedCard
from social.tests.factories import BlockFactory, FeedEventFactory, FollowFactory
from sync.models import Tombstone, VersionCounter
from uploads.tests.factories import UploadFactory


def populate_account(user):
    """Creates a row for every foreign key to User. Extend it when a model gains one."""
    _populate_sign_in(user)
    _populate_library(user)
    _populate_social(user)
    _populate_clubs(user)


def _populate_sign_in(user):
    session = Session.objects.create(user=user)
    PushToken.objects.create(session=session, user=user, token="token", platform="ios")
    Identity.objects.create(user=user, provider="google", subject="subject")
    MagicLink.objects.create(email=user.email, token_hash="hash", purpose="sign_in")
    LogEntry.objects.create(user=user, action_flag=ADDITION)
    user.groups.create(name="Staff")
    user.user_permissions.add(Permission.objects.first())


def _populate_library(user):
    book = UserBookFactory(user=user, catalog_book=CatalogBookFactory(created_by=user))
    Plan.objects.create(user=user, book=book)
    ProgressLogFactory(book=book)
    AlertOverride.objects.create(
        user=user, book=book, target_type="start", date=date(2026, 3, 2), setting={"mode": "none"}
    )
    SharedCard.objects.create(
        annotation=AnnotationFactory(book=book), image=UploadFactory(owner=user)
    )
    FeedEventFactory(book=book)
    VersionCounter.objects.get_or_create(user=user)
    Tombstone.objects.create(user=user, record_type="book", record_id=uuid.uuid4(), version=1)


def _populate_social(user):
    FollowFactory(follower=user)
    FollowFactory(followee=user)
    BlockFactory(blocker=user)
    BlockFactory(blocked=user)
    report = {"target_type": "review", "reason": "spam"}
    Report.objects.create(reporter=user, target=ReviewFactory(), **report)
    Report.objects.create(
        reporter=UserFactory(), reported_user=user, target=ReviewFactory(user=user), **report
    )


def _populate_clubs(user):
    club = ClubFactory(created_by=user)
    follow_read(ClubReadFactory(club=club), ClubMemberFactory(club=club, user=user, role="admin"))
    ClubBan.objects.create(club=ClubFactory(), user=user)
    FormerFollower.objects.create(read=ClubReadFactory(), user=user, percent=50)
    PollFactory(owner=user)
    poll = PollFactory()
    PollGuest.objects.create(poll=poll, user=user)
    Vote.objects.create(poll=poll, option=poll.options.first(), user=user)
