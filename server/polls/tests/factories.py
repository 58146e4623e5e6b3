from datetime import timedelta

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from core.tokens import create_share_token
from polls.models import Poll, PollOption, Vote


class PollFactory(factory.django.DjangoModelFactory):
    """Creates an open poll. `choices` holds a label or a catalog entry for each option."""

    class Meta:
        model = Poll

    owner = factory.SubFactory(UserFactory)
    question = "Which evening suits you?"
    closes_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=3))
    share_token = factory.LazyFunction(create_share_token)

    @classmethod
    def _create(cls, model_class, choices=("Friday", "Sunday"), **fields):
        poll = Poll.objects.create(**fields)
        for index, choice in enumerate(choices):
            book = None if isinstance(choice, str) else choice
            kind = PollOption.Kind.BOOK if book else PollOption.Kind.TEXT
            poll.options.create(index=index, kind=kind, label=str(choice), catalog_book=book)
        return poll


def add_votes(poll, *counts):
    for option, count in zip(poll.options.all(), counts, strict=True):
        for user in UserFactory.create_batch(count):
            Vote.objects.create(poll=poll, option=option, user=user)


def expire_poll(poll):
    poll.closes_at = timezone.now()
    poll.save()


def send_vote(client, poll, option_index):
    option = poll.options.get(index=option_index)
    return client.put(f"/api/v1/polls/{poll.id}/vote", {"optionId": option.id})
