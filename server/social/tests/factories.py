import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from library.tests.factories import UserBookFactory
from social.models import Block, FeedEvent, Follow


class FollowFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Follow

    follower = factory.SubFactory(UserFactory)
    followee = factory.SubFactory(UserFactory)
    is_accepted = True


class BlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Block

    blocker = factory.SubFactory(UserFactory)
    blocked = factory.SubFactory(UserFactory)


class FeedEventFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FeedEvent

    book = factory.SubFactory(UserBookFactory, visibility="followers", status="reading")
    actor = factory.SelfAttribute("book.user")
    kind = FeedEvent.Kind.STARTED
    date = factory.LazyFunction(timezone.localdate)
