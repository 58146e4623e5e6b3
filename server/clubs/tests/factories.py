from datetime import timedelta

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from catalog.tests.factories import CatalogBookFactory
from clubs.models import Club, ClubEvent, ClubMember, ClubRead, ClubReadOptIn
from library.tests.factories import UserBookFactory


class ClubFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Club

    name = "Slow Classics"
    slug = factory.Sequence(lambda index: f"club-{index}")


class ClubMemberFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ClubMember

    club = factory.SubFactory(ClubFactory)
    user = factory.SubFactory(UserFactory)


class ClubReadFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ClubRead

    club = factory.SubFactory(ClubFactory)
    catalog_book = factory.SubFactory(CatalogBookFactory)
    start_date = factory.LazyFunction(timezone.localdate)
    end_date = factory.LazyAttribute(lambda read: read.start_date + timedelta(days=30))


class ClubEventFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ClubEvent

    club = factory.SubFactory(ClubFactory)
    title = "Discussion night"
    starts_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=7))


def follow_read(read, member=None, **book_fields):
    """Opts `member`, by default a new one, into `read` with a new copy."""
    member = member or ClubMemberFactory(club=read.club)
    book = UserBookFactory(user=member.user, catalog_book=read.catalog_book, **book_fields)
    return ClubReadOptIn.objects.create(
        read=read, member=member, user_book=book, acknowledged_end_date=read.end_date
    )
