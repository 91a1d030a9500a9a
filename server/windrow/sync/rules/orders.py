from collections.abc import Mapping
from typing import Any, ClassVar

from windrow.core.errors import ErrorCode
from windrow.models import Customer, Field, Order, TaskTemplate, WorkEntry
from windrow.models.enums import OrderStatus, WorkEntryStatus
from windrow.sync.errors import SyncErrorCode, SyncItemError
from windrow.sync.item_schemas import SyncItem
from windrow.sync.push_context import PushContext
from windrow.sync.rules.base import TableRules
from windrow.sync.rules.relations import restore_deleted_customer
from windrow.sync.upsert import Upsert

# A device coalesces consecutive steps, so open to done arrives as one.
WORKER_STATUS_STEPS = {
    (OrderStatus.OPEN, OrderStatus.IN_PROGRESS),
    (OrderStatus.OPEN, OrderStatus.DONE),
    (OrderStatus.IN_PROGRESS, OrderStatus.DONE),
}


def check_worker_upsert(upsert: Upsert[Order]) -> None:
    order = upsert.stored_record
    if order is not None and upsert.get_changed_names() - {"status"}:
        raise SyncItemError(ErrorCode.FORBIDDEN, "role=worker may change only the status of an order")
    old_status = order.status if order else OrderStatus.OPEN
    new_status = upsert["status"]
    if new_status is not old_status and (old_status, new_status) not in WORKER_STATUS_STEPS:
        raise SyncItemError(ErrorCode.FORBIDDEN, f"role=worker may not change status from {old_status} to {new_status}")


def has_work_entry(context: PushContext, order: Order, status: WorkEntryStatus) -> bool:
    return context.has_record(WorkEntry, WorkEntry.order_id == order.id, WorkEntry.status == status)


def check_update(context: PushContext, upsert: Upsert[Order], order: Order) -> None:
    is_reassigning = upsert.is_changing("customer_id") or upsert.is_changing("task_template_id")
    if is_reassigning and has_work_entry(context, order, WorkEntryStatus.ACCEPTED):
        raise SyncItemError(
            SyncErrorCode.ORDER_HAS_ACCEPTED_ENTRIES,
            f"customerId and taskTemplateId are fixed while order id={order.id} has accepted work entries",
        )
    is_invoicing = upsert.is_changing("status") and upsert["status"] is OrderStatus.INVOICED
    if is_invoicing and has_work_entry(context, order, WorkEntryStatus.SUBMITTED):
        raise SyncItemError(
            SyncErrorCode.ORDER_HAS_SUBMITTED_ENTRIES, f"order id={order.id} has work entries with status=submitted"
        )


class OrderRules(TableRules[Order]):
    defaults: ClassVar = {"field_ids": [], "status": OrderStatus.OPEN}
    referenced_models: ClassVar = {"customer_id": Customer, "task_template_id": TaskTemplate, "field_ids": Field}

    def authorize_worker(self, context: PushContext, item: SyncItem, stored_record: Order | None) -> None:
        if item.op == "delete":
            raise SyncItemError(ErrorCode.FORBIDDEN, "role=worker may not delete an order")

    def check_upsert(self, context: PushContext, upsert: Upsert[Order]) -> None:
        if not context.membership.is_owner:
            check_worker_upsert(upsert)
        if upsert.stored_record is not None:
            check_update(context, upsert, upsert.stored_record)

    def apply_upsert(self, context: PushContext, record: Order, values: Mapping[str, Any]) -> None:
        super().apply_upsert(context, record, values)
        restore_deleted_customer(context, record.customer_id)

    def apply_delete(self, context: PushContext, record: Order) -> None:
        if record.status is not OrderStatus.OPEN:
            raise SyncItemError(SyncErrorCode.ORDER_NOT_DELETABLE, f"order id={record.id} has status={record.status}")
        if context.has_record(WorkEntry, WorkEntry.order_id == record.id):
            raise SyncItemError(SyncErrorCode.ORDER_NOT_DELETABLE, f"order id={record.id} has work entries")
        context.delete_record(record)
