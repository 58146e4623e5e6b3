import uuid
from datetime import timedelta
from typing import Self

from django.db import models
from django.db.models import Count, Exists, F, OuterRef, Prefetch, Q, Subquery
from django.utils import timezone

from accounts.models import User
from catalog.models import CatalogBook
from clubs.limits import MAX_CLUB_DESCRIPTION_LENGTH, MAX_CLUB_NAME_LENGTH, MAX_EVENT_TITLE_LENGTH
from core.tokens import SHARE_TOKEN_LENGTH
from library.models import UserBook
from social.blocks import is_blocked_with

SUMMARY_READ_COUNT = 3


class Role(models.TextChoices):
    ADMIN = "admin"
    MEMBER = "member"


class ClubQuerySet(models.QuerySet["Club"]):
    def visible_to(self, user: User) -> Self:
        """Everything but a club's summary is for its members."""
        return self.filter(members__user=user)

    def linked_by(self, slug: str | None = None, token: str = "") -> Self:
        """A slug leads to a public club only, and an invite token to any club."""
        return self.filter(Q(slug=slug, is_public=True) if slug else Q(invite_token=token))

    def previewable_by(self, user: User) -> Self:
        """A block between `user` and an admin hides a club that `user` has not joined."""
        members = ClubMember.objects.filter(club=OuterRef("pk"))
        blocked_admins = members.filter(is_blocked_with(user, "user"), role=Role.ADMIN)
        return self.filter(Exists(members.filter(user=user)) | ~Exists(blocked_admins))

    def with_summary(self, user: User | None) -> Self:
        """Add `member_count`, `current_reads` and the `role` of `user`, null for an outsider."""
        members = ClubMember.objects.filter(club=OuterRef("pk"))
        # A read lasts until its end date is over in every time zone.
        reads = ClubRead.objects.filter(end_date__gte=timezone.localdate() - timedelta(days=1))
        return self.annotate(
            member_count=Subquery(members.values("club").annotate(n=Count("*")).values("n")),
            role=Subquery(members.filter(user=user).values("role")),
        ).prefetch_related(
            Prefetch(
                "reads",
                reads.select_related("catalog_book")[:SUMMARY_READ_COUNT],
                to_attr="current_reads",
            )
        )


class Club(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    name = models.CharField(max_length=MAX_CLUB_NAME_LENGTH)
    description = models.CharField(max_length=MAX_CLUB_DESCRIPTION_LENGTH, blank=True)
    is_public = models.BooleanField(default=False)
    slug = models.SlugField(unique=True)
    invite_token = models.CharField(
        max_length=SHARE_TOKEN_LENGTH, unique=True, null=True, blank=True
    )
    created_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)

    objects = ClubQuerySet.as_manager()

    def __str__(self) -> str:
        return self.name


class ClubMemberQuerySet(models.QuerySet["ClubMember"]):
    def visible_to(self, viewer: "ClubMember") -> Self:
        """Blocked and suspended readers are hidden, except from admins, who moderate."""
        members = self.filter(club=viewer.club_id)
        if viewer.is_admin:
            return members
        return members.filter(~is_blocked_with(viewer.user, "user"), user__is_active=True)


class ClubMember(models.Model):
    club = models.ForeignKey(Club, on_delete=models.CASCADE, related_name="members")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="club_memberships")
    role = models.CharField(choices=Role, default=Role.MEMBER)
    joined_at = models.DateTimeField(default=timezone.now)

    objects = ClubMemberQuerySet.as_manager()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["club", "user"], name="unique_club_member")]

    def __str__(self) -> str:
        return f"{self.user_id} in {self.club_id}"

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN


class ClubBan(models.Model):
    """A removed member, who cannot rejoin until an admin deletes this row."""

    club = models.ForeignKey(Club, on_delete=models.CASCADE, related_name="bans")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["club", "user"], name="unique_club_ban")]

    def __str__(self) -> str:
        return f"{self.user_id} banned from {self.club_id}"


class ClubRead(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    club = models.ForeignKey(Club, on_delete=models.CASCADE, related_name="reads")
    catalog_book = models.ForeignKey(CatalogBook, on_delete=models.CASCADE)
    start_date = models.DateField()
    end_date = models.DateField()

    class Meta:
        ordering = ["start_date", "end_date", "id"]
        constraints = [
            models.CheckConstraint(
                condition=Q(end_date__gte=F("start_date")), name="club_read_ends_after_start"
            )
        ]

    def __str__(self) -> str:
        return f"{self.catalog_book_id} in {self.club_id}"


class ClubReadOptIn(models.Model):
    """A member follows a read with their own copy. No route returns another member's row."""

    read = models.ForeignKey(ClubRead, on_delete=models.CASCADE, related_name="opt_ins")
    member = models.ForeignKey(ClubMember, on_delete=models.CASCADE, related_name="opt_ins")
    user_book = models.ForeignKey(UserBook, on_delete=models.CASCADE, related_name="+")
    # The last end date that the member planned for or declined. Any other one offers a replan.
    acknowledged_end_date = models.DateField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["read", "member"], name="unique_opt_in")]

    def __str__(self) -> str:
        return f"Opt-in to {self.read_id}"


class FormerFollower(models.Model):
    """The last progress of a follower who left the club. It stays in the pace of the read."""

    read = models.ForeignKey(ClubRead, on_delete=models.CASCADE, related_name="former_followers")
    # Lets a new opt-in replace this row.
    user = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    percent = models.FloatField()

    def __str__(self) -> str:
        return f"Former follower of {self.read_id}"


class ClubEvent(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    club = models.ForeignKey(Club, on_delete=models.CASCADE, related_name="events")
    title = models.CharField(max_length=MAX_EVENT_TITLE_LENGTH)
    starts_at = models.DateTimeField()

    class Meta:
        ordering = ["starts_at", "id"]

    def __str__(self) -> str:
        return self.title
