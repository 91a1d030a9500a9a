from alembic import command
from sqlalchemy import text

from tests.databases import create_temporary_database
from windrow.core.database import open_transaction
from windrow.core.migrations import build_alembic_config, migrate_database
from windrow.models import Base

# `alembic check` misses enum values and edited check constraints, so the tests compare PostgreSQL's catalogs.
SCHEMA_QUERY = """
    SELECT table_name::text, concat_ws(' ', column_name, udt_name, is_nullable, column_default,
        character_maximum_length, numeric_precision, numeric_scale, generation_expression)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT conrelid::regclass::text, conname || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION ALL
    SELECT tablename::text, indexdef FROM pg_indexes WHERE schemaname = 'public'
"""


def read_schema(database_url):
    with open_transaction(database_url) as session:
        rows = session.execute(text(SCHEMA_QUERY))
        return {(table_name, definition) for table_name, definition in rows if table_name != "alembic_version"}


def test_migrations_build_the_schema_of_the_models(database_url):
    with create_temporary_database() as model_database_url:
        with open_transaction(model_database_url) as session:
            Base.metadata.create_all(session.connection())

        assert read_schema(database_url) == read_schema(model_database_url)


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        migrate_database(database_url)

        command.downgrade(build_alembic_config(database_url), "base")

        assert read_schema(database_url) == set()
