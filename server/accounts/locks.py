from django.db import connection


def acquire_transaction_lock(name: str) -> None:
    """Block until no other transaction holds the advisory lock `name`, then hold it."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [name])
