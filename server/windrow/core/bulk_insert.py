from collections.abc import Mapping, Sequence
from functools import cache

from pydantic_core import to_json
from sqlalchemy import TextClause, text
from sqlalchemy.orm import Session

from windrow.models import Base


@cache
def build_insert_statement(model: type[Base]) -> TextClause:
    table_name = model.__tablename__
    column_list = ", ".join(column.name for column in model.__table__.columns if column.server_default is None)
    return text(
        f"INSERT INTO {table_name} ({column_list}) "
        f"SELECT {column_list} FROM json_populate_recordset(NULL::{table_name}, CAST(:rows AS json))"
    )


def insert_rows(session: Session, model: type[Base], rows: Sequence[Mapping[str, object]]) -> None:
    """Insert rows, keyed by column name, through one JSON parameter. Binding each value is several times slower."""
    if rows:
        session.execute(build_insert_statement(model), {"rows": to_json(rows).decode()})
