"""Runs the migrations on the database that the caller or DATABASE_URL names."""

from alembic import context

from windrow.core.database import open_transaction
from windrow.core.settings import DatabaseSettings
from windrow.models import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with open_transaction(database_url) as session:
    context.configure(connection=session.connection(), target_metadata=Base.metadata)
    context.run_migrations()
