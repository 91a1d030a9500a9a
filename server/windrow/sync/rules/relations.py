"""Rules that span a parent and its children."""

from uuid import UUID

from windrow.models import Customer, Field, Order, WorkEntry
from windrow.sync.push_context import PushContext


def restore_deleted_customer(context: PushContext, customer_id: UUID) -> None:
    customer = context.get_record(Customer, customer_id)
    if customer.deleted_at is not None:
        customer.archived = True
        context.save_record(customer)


def restore_deleted_order(context: PushContext, order_id: UUID) -> None:
    order = context.get_record(Order, order_id)
    if order.deleted_at is not None:
        restore_deleted_customer(context, order.customer_id)
        context.save_record(order)


def is_field_in_use(context: PushContext, field: Field) -> bool:
    if context.has_record(Order, Order.field_ids.contains([field.id])):
        return True
    return context.has_record(WorkEntry, WorkEntry.field_ids.contains([field.id]))
