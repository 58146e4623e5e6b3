import uuid
from typing import Self

from django.db import models
from django.db.models import Count, Exists, OuterRef, Prefetch, Q, Subquery
from django.db.models.functions import Coalesce
from django.utils import timezone

from accounts.models import User
from catalog.models import CatalogBook
from clubs.models import Club, ClubRead, Role
from core.tokens import SHARE_TOKEN_LENGTH
from polls.limits import MAX_QUESTION_LENGTH
from social.blocks import is_blocked_with


def _match_manager(user: User) -> Q:
    administered_club_ids = user.club_memberships.filter(role=Role.ADMIN).values("club")
    return Q(club=None, owner=user) | Q(club__in=administered_club_ids)


class PollQuerySet(models.QuerySet["Poll"]):
    def managed_by(self, user: User) -> Self:
        """A club's admins manage its polls, and the owner manages a standalone one."""
        return self.filter(_match_manager(user))

    def visible_to(self, user: User) -> Self:
        """A club's members see its polls, and the holders of its link see a standalone one."""
        is_member = Q(club__in=user.club_memberships.values("club"))
        is_guest = Q(id__in=PollGuest.objects.filter(user=user).values("poll"))
        is_hidden = is_blocked_with(user, "owner") | Q(owner__is_active=False)
        return self.filter(_match_manager(user) | ((is_member | is_guest) & ~is_hidden))

    def linked_by(self, token: str) -> Self:
        return self.filter(share_token=token, owner__is_active=True)

    def with_options(self) -> Self:
        """Prefetch `options`, each with its `vote_count`."""
        votes = Vote.objects.filter(option=OuterRef("pk")).order_by()
        vote_count = Subquery(votes.values("option").annotate(n=Count("*")).values("n"))
        options = PollOption.objects.select_related("catalog_book")
        options = options.annotate(vote_count=Coalesce(vote_count, 0))
        return self.select_related("club").prefetch_related(Prefetch("options", options))

    def with_viewer_state(self, user: User) -> Self:
        """Add `own_option_id` and `can_manage`."""
        own_votes = Vote.objects.filter(poll=OuterRef("pk"), user=user)
        return self.annotate(
            own_option_id=Subquery(own_votes.values("option")),
            can_manage=Exists(Poll.objects.managed_by(user).filter(id=OuterRef("pk"))),
        )


class Poll(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    club = models.ForeignKey(
        Club, on_delete=models.CASCADE, null=True, blank=True, related_name="polls"
    )
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="polls")
    question = models.CharField(max_length=MAX_QUESTION_LENGTH)
    closes_at = models.DateTimeField()
    share_token = models.CharField(
        max_length=SHARE_TOKEN_LENGTH, unique=True, null=True, blank=True
    )
    # The read that an admin made of the winning book.
    next_read = models.ForeignKey(
        ClubRead, on_delete=models.SET_NULL, null=True, blank=True, related_name="+"
    )
    created_at = models.DateTimeField(default=timezone.now)

    objects = PollQuerySet.as_manager()

    def __str__(self) -> str:
        return self.question

    @property
    def is_closed(self) -> bool:
        return self.closes_at <= timezone.now()


class PollOption(models.Model):
    class Kind(models.TextChoices):
        TEXT = "text"
        BOOK = "book"
        IMAGE = "image"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    poll = models.ForeignKey(Poll, on_delete=models.CASCADE, related_name="options")
    index = models.PositiveSmallIntegerField()
    kind = models.CharField(choices=Kind)
    # For a book, its title: the option outlives a catalog entry that a moderator deletes.
    label = models.TextField()
    catalog_book = models.ForeignKey(CatalogBook, on_delete=models.SET_NULL, null=True, blank=True)
    image_media_id = models.UUIDField(null=True, blank=True, db_index=True)

    class Meta:
        ordering = ["index"]
        constraints = [models.UniqueConstraint(fields=["poll", "index"], name="unique_poll_option")]

    def __str__(self) -> str:
        return self.label


class Vote(models.Model):
    """Routes return counts and the caller's own vote, never another voter's row."""

    poll = models.ForeignKey(Poll, on_delete=models.CASCADE, related_name="votes", db_index=False)
    option = models.ForeignKey(PollOption, on_delete=models.CASCADE, related_name="votes")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["poll", "user"], name="one_vote_per_user")]

    def __str__(self) -> str:
        return f"Vote in {self.poll_id}"


class PollGuest(models.Model):
    """A user who opened the current link of a standalone poll."""

    poll = models.ForeignKey(Poll, on_delete=models.CASCADE, related_name="guests", db_index=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["poll", "user"], name="unique_poll_guest")]

    def __str__(self) -> str:
        return f"Guest of {self.poll_id}"
