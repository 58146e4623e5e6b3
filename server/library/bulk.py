from collections.abc import Sequence
from typing import Any

from django.db import connection, models
from psycopg import sql


def copy_rows(rows: Sequence[models.Model]) -> None:
    """Insert unsaved `rows` of one model, in order, with one COPY. Sets no generated key.

    `bulk_create` spends most of a large push on building and parsing SQL for each cell.
    """
    if not rows:
        return
    options = rows[0]._meta
    fields = [field for field in options.concrete_fields if field is not options.auto_field]
    json_fields = [
        (index, field) for index, field in enumerate(fields) if isinstance(field, models.JSONField)
    ]
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(options.db_table),
        sql.SQL(", ").join(sql.Identifier(str(field.column)) for field in fields),
    )
    with (
        connection.wrap_database_errors,
        connection.cursor() as cursor,
        cursor.copy(statement.as_string()) as copy,
    ):
        for row in rows:
            values: list[Any] = [field.pre_save(row, add=True) for field in fields]
            for index, field in json_fields:
                values[index] = field.get_db_prep_save(values[index], connection)
            copy.write_row(values)
