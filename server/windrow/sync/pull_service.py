"""Reads one page of changes. The session must be a snapshot, so that the counter and the records agree."""

import json
from collections.abc import Mapping
from dataclasses import replace
from functools import cache

from sqlalchemy import BigInteger, ScalarSelect, Select, bindparam, func, select, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from windrow.models import Membership
from windrow.sync.counter import get_change_counter
from windrow.sync.cursor import Cursor, decode_cursor, encode_cursor
from windrow.sync.record_json import render_constant, select_records
from windrow.sync.tables import SYNCED_TABLES

MAX_PAGE_RECORD_COUNT = 2_000
# A page ends with the record that reaches this size.
MAX_PAGE_BYTES = 4 * 1024 * 1024

page_start = bindparam("page_start", type_=BigInteger)


def select_page_end() -> ScalarSelect[int]:
    """Select the highest of the first max_record_count change numbers after page_start."""
    max_record_count = bindparam("max_record_count", type_=BigInteger)
    models = [table.model for table in SYNCED_TABLES.values()]
    table_selects = [
        select(model.change_number)
        .where(model.company_id == bindparam("company_id"), model.change_number > page_start)
        .order_by(model.change_number)
        .limit(max_record_count)
        for model in models
    ]
    change_numbers = union_all(*table_selects).order_by("change_number").limit(max_record_count).subquery()
    page_end = select(func.max(change_numbers.c.change_number).label("change_number")).cte("page_end")
    return select(page_end.c.change_number).scalar_subquery()


@cache
def select_page(can_view_costs: bool) -> Select[str, str, int]:
    """Select, per table with changes: its name, its comma-separated records and their highest change number."""
    page_end = select_page_end()
    table_selects = [
        select_records(table_name, can_view_costs)
        .add_columns(render_constant(table_name).label("table_name"))
        .where(table.model.change_number > page_start, table.model.change_number <= page_end)
        for table_name, table in SYNCED_TABLES.items()
    ]
    changes = union_all(*table_selects).subquery()
    record_bytes = func.octet_length(changes.c.record_json)
    preceding_bytes = func.sum(record_bytes).over(order_by=changes.c.change_number, rows=(None, 0)) - record_bytes
    page = select(changes, preceding_bytes.label("preceding_bytes")).subquery()
    records_json = func.string_agg(page.c.record_json, aggregate_order_by(render_constant(","), page.c.change_number))
    return (
        select(page.c.table_name, records_json, func.max(page.c.change_number))
        .where(page.c.preceding_bytes < bindparam("max_bytes"))
        .group_by(page.c.table_name)
    )


def format_page(records_json_by_table: Mapping[str, str], cursor: Cursor, has_more: bool, is_reset: bool) -> str:
    """Return the JSON of a PullResponse. Parsing the records only to serialize them again would double the time."""
    changes = ",".join(f'"{table_name}":[{records_json_by_table.get(table_name, "")}]' for table_name in SYNCED_TABLES)
    return (
        f'{{"changes":{{{changes}}},"cursor":"{encode_cursor(cursor)}",'
        f'"hasMore":{json.dumps(has_more)},"reset":{json.dumps(is_reset)}}}'
    )


def get_latest_cursor(session: Session, membership: Membership) -> Cursor:
    counter = get_change_counter(session, membership.company_id)
    return Cursor(counter.restore_epoch, membership.can_view_costs, counter.change_number)


def pull_page(session: Session, membership: Membership, since: str | None) -> str:
    """Return the JSON of the page after the cursor in since, or of the first page if that cursor is not valid."""
    latest_cursor = get_latest_cursor(session, membership)
    cursor = decode_cursor(since or "", latest_cursor)
    if cursor == latest_cursor:
        return format_page({}, latest_cursor, has_more=False, is_reset=False)

    parameters = {
        "company_id": membership.company_id,
        "page_start": cursor.change_number if cursor else 0,
        "max_record_count": MAX_PAGE_RECORD_COUNT,
        "max_bytes": MAX_PAGE_BYTES,
    }
    rows = session.execute(select_page(membership.can_view_costs), parameters).all()
    page_end = max((change_number for _, _, change_number in rows), default=latest_cursor.change_number)
    next_cursor = replace(latest_cursor, change_number=page_end)
    return format_page(
        {table_name: records_json for table_name, records_json, _ in rows},
        next_cursor,
        has_more=next_cursor != latest_cursor,
        is_reset=bool(since) and cursor is None,
    )
