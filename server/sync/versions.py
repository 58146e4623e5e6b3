from django.db.models import F

from accounts.models import User
from sync.models import VersionCounter


def lock_counter(user: User) -> VersionCounter:
    """Lock the version counter of `user` until the enclosing transaction ends."""
    counter, _ = VersionCounter.objects.select_for_update().get_or_create(user=user)
    return counter


def allocate_versions(user: User, count: int) -> int:
    """Return the first of `count` consecutive new versions. Requires a transaction.

    The row lock makes versions commit in ascending order, so a pull cursor skips none.
    """
    counter = lock_counter(user)
    VersionCounter.objects.filter(user=user).update(version=F("version") + count)
    return counter.version + 1
