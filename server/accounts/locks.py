from django.db import connection


def acquire_transaction_lock(*names: str) -> None:
    """Take the advisory lock of each of `names`, in order, until the transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_advisory_xact_lock(hashtextextended(name, 0))"
            " FROM unnest(%s::text[]) AS name",
            [list(names)],
        )


def acquire_shared_transaction_lock(name: str) -> None:
    """Like `acquire_transaction_lock`, but several transactions can hold `name` in this mode."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock_shared(hashtextextended(%s, 0))", [name])
