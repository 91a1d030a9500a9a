"""Applies one sync item: the checks that all tables share, then the rules of its table."""

from collections.abc import Iterator
from functools import cache
from typing import Any

from pydantic.alias_generators import to_camel

from windrow.core.errors import ErrorCode
from windrow.models import SyncedModel
from windrow.sync.errors import SyncErrorCode, SyncItemError
from windrow.sync.item_schemas import InvalidItem, SyncItem
from windrow.sync.push_context import PushContext, Reference
from windrow.sync.schemas import PushStatus
from windrow.sync.tables import PULL_ONLY_TABLES, RULES_BY_TABLE, SYNCED_TABLES
from windrow.sync.upsert import Upsert


def list_item_references(item: SyncItem) -> Iterator[Reference]:
    """Yield the item's own record and those that its payload names."""
    yield SYNCED_TABLES[item.table].model, item.record_id
    yield from RULES_BY_TABLE[item.table].list_references(item.get_values())


@cache
def get_nullable_names(table_name: str) -> set[str]:
    return {column.name for column in SYNCED_TABLES[table_name].model.__table__.columns if column.nullable}


def check_required_values(table_name: str, values: dict[str, Any]) -> None:
    nullable_names = get_nullable_names(table_name)
    missing_names = [to_camel(name) for name, value in values.items() if value is None and name not in nullable_names]
    if missing_names:
        raise SyncItemError(SyncErrorCode.INVALID_ITEM, f"payload needs a value for {', '.join(missing_names)}")


def check_immutable_values(table_name: str, upsert: Upsert[Any]) -> None:
    for name in RULES_BY_TABLE[table_name].immutable_names:
        if upsert.stored_record is not None and upsert.is_changing(name):
            raise SyncItemError(SyncErrorCode.ATTRIBUTE_IMMUTABLE, f"{to_camel(name)} is fixed at creation")


def upsert_record(context: PushContext, item: SyncItem, stored_record: SyncedModel | None) -> None:
    rules = RULES_BY_TABLE[item.table]
    values = item.get_values()
    if stored_record is None:
        values = {**dict.fromkeys(type(item.payload).model_fields), **rules.defaults, **values}
    upsert = Upsert(stored_record, values)

    check_required_values(item.table, values)
    check_immutable_values(item.table, upsert)
    for referenced_model, record_id in rules.list_references(values):
        context.get_record(referenced_model, record_id)
    rules.check_upsert(context, upsert)

    model = SYNCED_TABLES[item.table].model
    record = stored_record or model(company_id=context.membership.company_id, id=item.record_id)
    rules.apply_upsert(context, record, values)


def apply_item(context: PushContext, item: SyncItem | InvalidItem) -> PushStatus:
    """Return OK or CONFLICT, or raise SyncItemError. Only OK changes a record."""
    if item.table in PULL_ONLY_TABLES:
        raise SyncItemError(ErrorCode.FORBIDDEN, f"table={item.table} is pull-only")
    if isinstance(item, InvalidItem):
        raise SyncItemError(SyncErrorCode.INVALID_ITEM, item.message)

    rules = RULES_BY_TABLE[item.table]
    stored_record = context.find_record(SYNCED_TABLES[item.table].model, item.record_id)
    if not context.membership.is_owner:
        rules.authorize_worker(context, item, stored_record)

    if stored_record is None:
        if item.op == "delete" or item.base_version != 0:
            raise SyncItemError(ErrorCode.NOT_FOUND, f"{item.table} has no id={item.record_id}")
        upsert_record(context, item, None)
    elif stored_record.version != item.base_version:
        return PushStatus.CONFLICT
    elif item.op == "delete":
        rules.apply_delete(context, stored_record)
    else:
        upsert_record(context, item, stored_record)
    return PushStatus.OK
