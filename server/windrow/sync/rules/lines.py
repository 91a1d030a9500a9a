"""Rules for the time lines and quantity lines of a work entry."""

from collections.abc import Iterator, Mapping, Sequence
from typing import Any

from windrow.core.limits import MAX_LINE_COUNT
from windrow.models import Machine, Product, Staff, WorkEntry
from windrow.models.enums import ResourceKind, Unit, WorkEntryStatus
from windrow.sync.errors import SyncErrorCode, SyncItemError
from windrow.sync.line_schemas import QuantityLineRecord
from windrow.sync.push_context import PushContext, Reference
from windrow.sync.upsert import Upsert

CONVERTIBLE_UNIT_PAIRS = ({Unit.KILOGRAM, Unit.TONNE}, {Unit.LITRE, Unit.CUBIC_METRE})


def list_line_references(values: Mapping[str, Any]) -> Iterator[Reference]:
    for time_line in values.get("time_lines", []):
        yield Staff if time_line.kind is ResourceKind.STAFF else Machine, time_line.resource_id
    for quantity_line in values.get("quantity_lines", []):
        yield Product, quantity_line.product_id


def check_quantity_line(line: QuantityLineRecord, product: Product) -> None:
    if line.kind is not product.kind:
        raise SyncItemError(
            SyncErrorCode.INVALID_ITEM, f"line id={line.id} has kind={line.kind}; its product has kind={product.kind}"
        )
    if line.unit is not product.unit and {line.unit, product.unit} not in CONVERTIBLE_UNIT_PAIRS:
        raise SyncItemError(
            SyncErrorCode.INCOMPATIBLE_UNIT,
            f"line id={line.id} has unit={line.unit}; its product has unit={product.unit}",
        )


def get_resulting_lines(context: PushContext, upsert: Upsert[WorkEntry], attribute_name: str) -> Sequence[Any]:
    if upsert.stored_record is None or attribute_name in upsert.values:
        return list(upsert.values[attribute_name])
    return context.line_buffers[attribute_name].get_lines(upsert.stored_record)


def check_lines(context: PushContext, upsert: Upsert[WorkEntry]) -> None:
    time_lines = get_resulting_lines(context, upsert, "time_lines")
    line_count = len(time_lines) + len(get_resulting_lines(context, upsert, "quantity_lines"))
    if line_count > MAX_LINE_COUNT:
        raise SyncItemError(
            SyncErrorCode.INVALID_ITEM, f"work entry has {line_count} lines; the limit is {MAX_LINE_COUNT}"
        )
    has_open_timer = any(time_line.end_at is None for time_line in time_lines)
    if has_open_timer and upsert["status"] is not WorkEntryStatus.DRAFT:
        raise SyncItemError(SyncErrorCode.OPEN_TIMERS, "a time line with endAt=null requires status=draft")
    for quantity_line in upsert.values.get("quantity_lines", []):
        check_quantity_line(quantity_line, context.get_record(Product, quantity_line.product_id))
