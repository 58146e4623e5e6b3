from collections.abc import Sequence

from django.db import transaction

from library.models import UserBook
from realtime.events import send_push
from sync.versions import allocate_versions


@transaction.atomic
def publish_book_change(book: UserBook, update_fields: Sequence[str]) -> None:
    """Save the server-owned `update_fields` of `book` so that its owner's devices pull them."""
    book.version = allocate_versions(book.user, 1)
    book.save(update_fields=[*update_fields, "version"])
    send_push([book.user_id], {"type": "sync"})
