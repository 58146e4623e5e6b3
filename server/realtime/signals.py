"""Disconnects the sockets of a session that ends, whichever code ends it."""

from typing import Any

from django.db.models.signals import post_save, pre_delete
from django.dispatch import receiver

from accounts.models import Session, User
from realtime.events import disconnect_sockets
from realtime.models import SocketConnection


@receiver(pre_delete, sender=Session)
def disconnect_revoked_session(instance: Session, **_: Any) -> None:
    disconnect_sockets(SocketConnection.objects.filter(session=instance))


@receiver(post_save, sender=User)
def disconnect_deactivated_user(instance: User, **_: Any) -> None:
    if not instance.is_active:
        disconnect_sockets(SocketConnection.objects.filter(session__user=instance))
