import uuid
from datetime import timedelta
from typing import ClassVar

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models, transaction
from django.utils import timezone

from core.limits import MAX_DISPLAY_NAME_LENGTH
from core.tokens import SHARE_TOKEN_LENGTH


class Visibility(models.TextChoices):
    PRIVATE = "private"
    FOLLOWERS = "followers"
    PUBLIC = "public"


class UserManager(BaseUserManager["User"]):
    @transaction.atomic
    def create_user(self, email: str | None, display_name: str = "") -> "User":
        user = self.model(email=email.lower() if email else None)
        user.set_unusable_password()
        user.save()
        Profile.objects.create(user=user, display_name=display_name)
        return user

    def create_superuser(self, email: str, password: str) -> "User":
        user = self.create_user(email)
        user.is_staff = user.is_superuser = True
        user.set_password(password)
        user.save()
        return user


class User(AbstractBaseUser, PermissionsMixin):
    """An account. Only staff, who use the admin site, have a password."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # Null when a provider has not proven that the user owns the address.
    email = models.EmailField(unique=True, null=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        return self.email or str(self.id)


class Profile(models.Model):
    """The name and settings of a user. Devices edit it as the synced `profile` record."""

    class Theme(models.TextChoices):
        SYSTEM = "system"
        LIGHT = "light"
        DARK = "dark"

    class WidgetRotation(models.IntegerChoices):
        QUARTER_HOUR = 15
        HOUR = 60
        SIX_HOURS = 360
        DAY = 1440

    user = models.OneToOneField(User, on_delete=models.CASCADE, primary_key=True)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    avatar_media_id = models.UUIDField(null=True, blank=True, db_index=True)
    is_public = models.BooleanField(default=False)
    default_visibility = models.CharField(choices=Visibility, default=Visibility.PRIVATE)
    theme = models.CharField(choices=Theme, default=Theme.SYSTEM)
    quote_time = models.TimeField(null=True, blank=True)
    reminder_time = models.TimeField(null=True, blank=True)
    # Null selects every quote.
    widget_quote_source = models.JSONField(null=True, blank=True)
    widget_rotation_minutes = models.PositiveSmallIntegerField(
        choices=WidgetRotation, default=WidgetRotation.HOUR
    )
    yearly_goal = models.PositiveIntegerField(null=True, blank=True)
    share_token = models.CharField(
        max_length=SHARE_TOKEN_LENGTH, unique=True, null=True, blank=True
    )
    created_at = models.DateTimeField(auto_now_add=True)

    # Sync bookkeeping, as on library.SyncedRecord.
    version = models.BigIntegerField(default=0)
    field_timestamps = models.JSONField(default=dict, blank=True)

    def __str__(self) -> str:
        return self.display_name or str(self.user_id)


class Session(models.Model):
    """One signed-in device. Deleting the row revokes its token."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return str(self.id)


class MagicLink(models.Model):
    """An e-mailed proof of owning an address. Recent rows are also the rate limit's counter."""

    class Purpose(models.TextChoices):
        SIGN_IN = "sign_in"
        DELETE_ACCOUNT = "delete_account"

    token_hash = models.CharField(max_length=64, unique=True)
    purpose = models.CharField(choices=Purpose)
    email = models.EmailField(db_index=True)
    client_network = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
    used_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"{self.purpose} {self.email}"

    @property
    def is_redeemable(self) -> bool:
        lifetime = timedelta(minutes=settings.MAGIC_LINK_LIFETIME_MINUTES)
        return self.used_at is None and timezone.now() < self.created_at + lifetime


class Identity(models.Model):
    """An account at an identity provider that signs in as `user`."""

    class Provider(models.TextChoices):
        APPLE = "apple"
        GOOGLE = "google"

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="identities")
    provider = models.CharField(choices=Provider)
    subject = models.CharField(max_length=255)
    # Apple only: the token that account deletion revokes, and the client it was issued to.
    refresh_token = models.TextField(blank=True)
    client_id = models.TextField(blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        verbose_name_plural = "identities"
        constraints = [
            models.UniqueConstraint(fields=["provider", "subject"], name="identity_unique_subject")
        ]

    def __str__(self) -> str:
        return f"{self.provider} {self.subject}"
