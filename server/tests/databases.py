"""Temporary PostgreSQL databases on the server that DATABASE_URL names."""

import os
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from sqlalchemy import make_url

from windrow.core.settings import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@127.0.0.1:5432/postgres"


def build_database_url(database_name):
    settings = DatabaseSettings(database_url=os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return make_url(settings.database_url).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    database_name = f"windrow_test_{uuid4().hex}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
        try:
            yield build_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
