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


def execute_maintenance_statement(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


def drop_database(database_url):
    execute_maintenance_statement(f"DROP DATABASE IF EXISTS {make_url(database_url).database} WITH (FORCE)")


@contextmanager
def create_temporary_database():
    database_name = f"windrow_test_{uuid4().hex}"
    execute_maintenance_statement(f"CREATE DATABASE {database_name}")
    database_url = build_database_url(database_name)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def terminate_connections(database_url):
    execute_maintenance_statement(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        f"WHERE datname = '{make_url(database_url).database}' AND backend_type = 'client backend'"
    )


def vacuum_database(database_url):
    """Finish the background work that follows a bulk insert, so that it does not run during a measurement."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("VACUUM ANALYZE")
        connection.execute("CHECKPOINT")


def copy_database(source_url, target_url):
    """Replace the target database. The source must have no connections."""
    drop_database(target_url)
    execute_maintenance_statement(
        f"CREATE DATABASE {make_url(target_url).database} TEMPLATE {make_url(source_url).database}"
    )
