"""SQL that renders records as the API's JSON, several times faster than loading and serializing ORM objects.

Every record in a pull or push response comes from select_records, the one function that hides costs.
"""

from collections.abc import Collection
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import from_json
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Numeric,
    Select,
    Text,
    any_,
    bindparam,
    cast,
    func,
    inspect,
    literal_column,
    null,
    select,
    true,
)
from sqlalchemy.orm import RelationshipProperty, Session
from sqlalchemy.sql.selectable import LateralFromClause

from windrow.core.schemas import Schema
from windrow.models import Base, Membership
from windrow.sync.line_schemas import QuantityLineRecord, TimeLineRecord
from windrow.sync.tables import SYNCED_TABLES

COST_ATTRIBUTES = {"cost_per_hour", "purchase_price", "cost_rates"}
LINE_SCHEMAS: dict[str, type[Schema]] = {"time_lines": TimeLineRecord, "quantity_lines": QuantityLineRecord}


def render_constant(text: str) -> ColumnElement[str]:
    """Inline a constant of this package. psycopg parses each parameter of a long statement on every execution."""
    return literal_column(f"'{text}'", Text)


def render_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        # Connections use UTC, so the text is "2026-07-14 06:00:00+00".
        iso_text = func.replace(cast(column, Text), render_constant(" "), render_constant("T"))
        return func.replace(iso_text, render_constant("+00"), render_constant("Z"))
    if isinstance(column.type, Numeric):
        return cast(column, Text)
    return column


def render_lines(relationship: RelationshipProperty[Any], can_view_costs: bool) -> ColumnElement[Any]:
    line_model = relationship.mapper.class_
    attributes = render_attributes(line_model, LINE_SCHEMAS[relationship.key], can_view_costs)
    lines = (
        select(attributes.table_valued())
        .join_from(line_model.__table__, attributes, true())
        .where(relationship.primaryjoin)
        .order_by(line_model.line_index)
        .correlate(relationship.parent.local_table)
    )
    return func.array(lines.scalar_subquery())


def render_attribute(model: type[Base], name: str, can_view_costs: bool) -> ColumnElement[Any]:
    if name in COST_ATTRIBUTES and not can_view_costs:
        return null()
    if name in LINE_SCHEMAS:
        return render_lines(inspect(model).relationships[name], can_view_costs)
    return render_column(model.__table__.columns[name])


def render_attributes(model: type[Base], schema: type[Schema], can_view_costs: bool) -> LateralFromClause:
    """Return a lateral subquery over one row of model, with a camelCase column per attribute of schema."""
    columns = [render_attribute(model, name, can_view_costs).label(to_camel(name)) for name in schema.model_fields]
    return select(*columns).correlate(model.__table__).lateral()


def select_records(table_name: str, can_view_costs: bool) -> Select[UUID, int, str]:
    """Select the id, change_number and record_json of each record of the company in the parameter company_id."""
    table = SYNCED_TABLES[table_name]
    attributes = render_attributes(table.model, table.record_schema, can_view_costs)
    record_json = cast(func.row_to_json(attributes.table_valued()), Text).label("record_json")
    return (
        select(table.model.id, table.model.change_number, record_json)
        .join_from(table.model, attributes, true())
        .where(table.model.company_id == bindparam("company_id"))
    )


@cache
def select_records_by_id(table_name: str, can_view_costs: bool) -> Select[UUID, int, str]:
    model = SYNCED_TABLES[table_name].model
    return select_records(table_name, can_view_costs).where(model.id == any_(bindparam("record_ids")))


def read_records(
    session: Session, membership: Membership, table_name: str, record_ids: Collection[UUID]
) -> dict[UUID, Any]:
    """Return the JSON object of each of record_ids that exists, as membership may view it."""
    rows = session.execute(
        select_records_by_id(table_name, membership.can_view_costs),
        {"company_id": membership.company_id, "record_ids": list(record_ids)},
    )
    return {record_id: from_json(record_json) for record_id, _, record_json in rows}
