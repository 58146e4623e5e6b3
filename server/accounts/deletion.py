from functools import partial

from django.db import transaction

from accounts.models import MagicLink, User
from accounts.providers.apple import revoke_refresh_token
from catalog.services import delete_unused_entries, detach_covers, list_deletable_entry_ids
from clubs.services import hand_over_clubs
from sync.versions import lock_counter


@transaction.atomic
def delete_account(user: User) -> None:
    """Delete every row and file of `user`. Its session tokens then fail with `account_deleted`."""
    # Waits for a running push to commit.
    lock_counter(user)
    for identity in user.identities.exclude(refresh_token=""):
        transaction.on_commit(
            partial(revoke_refresh_token, identity.refresh_token, identity.client_id)
        )
    if user.email:
        MagicLink.objects.filter(email=user.email).delete()
    hand_over_clubs(user)
    entry_ids = list_deletable_entry_ids(user)
    # The slow step precedes the ones that lock catalog rows, which other users write too.
    user.userbook_set.only("id", "user").delete()
    detach_covers(user)
    user.delete()
    transaction.on_commit(lambda: delete_unused_entries(entry_ids), robust=True)
