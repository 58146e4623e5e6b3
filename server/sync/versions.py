from django.db.models import F

from accounts.models import User
from accounts.sessions import require_existing_user
from sync.models import VersionCounter


def lock_counter(user: User) -> VersionCounter:
    """Lock the version counter of `user` until the enclosing transaction ends."""
    counter, is_new = VersionCounter.objects.select_for_update().get_or_create(user=user)
    # The request may have waited for the deletion of the account, which holds the same lock.
    if is_new:
        require_existing_user(user.id)
    return counter


def allocate_versions(user: User, count: int) -> int:
    """Return the first of `count` consecutive new versions. Requires a transaction.

    The row lock makes versions commit in ascending order, so a pull cursor skips none.
    """
    counter = lock_counter(user)
    VersionCounter.objects.filter(user=user).update(version=F("version") + count)
    return counter.version + 1
