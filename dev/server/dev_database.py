import sys

import psycopg
from psycopg import sql
from sqlalchemy import make_url

CONNECT_TIMEOUT_SECONDS = 5


def create_database_if_missing(database_url: str) -> None:
    """Exit with an explanation if PostgreSQL is unreachable or refuses."""
    url = make_url(database_url)
    try:
        with psycopg.connect(
            database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        ) as connection:
            if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [url.database]).fetchone() is None:
                connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(url.database or "")))
    except psycopg.Error as error:
        sys.exit(
            f"\nCannot use PostgreSQL at {url.render_as_string(hide_password=True)}\n\n{error}\n\n"
            "Start PostgreSQL there, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:PORT/windrow_dev\n"
            "with a role that may create databases.\n"
        )
