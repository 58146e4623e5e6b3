import uuid

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from accounts.models import User
from library.models import Unit, UserBook


class FollowState(models.TextChoices):
    NONE = "none"
    REQUESTED = "requested"
    FOLLOWING = "following"


class Follow(models.Model):
    """A follow, or a request to follow while `is_accepted` is false."""

    follower = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    followee = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    is_accepted = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["follower", "followee"], name="follow_once"),
            models.CheckConstraint(condition=~Q(follower=F("followee")), name="follow_not_self"),
        ]

    def __str__(self) -> str:
        return f"{self.follower_id} follows {self.followee_id}"

    @property
    def state(self) -> FollowState:
        return FollowState.FOLLOWING if self.is_accepted else FollowState.REQUESTED


class Block(models.Model):
    """Hides two users from each other."""

    blocker = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    blocked = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="block_once"),
            models.CheckConstraint(condition=~Q(blocker=F("blocked")), name="block_not_self"),
        ]

    def __str__(self) -> str:
        return f"{self.blocker_id} blocks {self.blocked_id}"


class FeedEvent(models.Model):
    class Kind(models.TextChoices):
        STARTED = "started"
        PROGRESS = "progress"
        FINISHED = "finished"
        REVIEW = "review"

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    actor = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    kind = models.CharField(choices=Kind)
    book = models.ForeignKey(UserBook, on_delete=models.CASCADE, related_name="+", db_index=False)
    review = models.OneToOneField("reviews.Review", on_delete=models.CASCADE, null=True)
    # The day on the actor's calendar.
    date = models.DateField()
    # The book's progress at the time of the event.
    read_index = models.PositiveIntegerField(default=0)
    unit = models.CharField(choices=Unit, default=Unit.PAGES)
    total = models.PositiveIntegerField(null=True)
    current = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["book", "kind", "date"], name="feed_event_once_a_day")
        ]
        indexes = [models.Index(fields=["actor", "-created_at"], name="feed_event_by_actor")]

    def __str__(self) -> str:
        return f"{self.kind} {self.id}"
