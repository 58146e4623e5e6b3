"""Creates or drops the database that DATABASE_URL names. Usage: database.py create|drop"""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def main(action: str) -> None:
    url = os.environ["DATABASE_URL"]
    name = str(conninfo_to_dict(url)["dbname"])
    identifier = sql.Identifier(name)
    with psycopg.connect(url, dbname="postgres", autocommit=True, connect_timeout=5) as connection:
        if action == "drop":
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        elif not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


if __name__ == "__main__":
    try:
        main(sys.argv[1])
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])
