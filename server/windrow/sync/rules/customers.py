from typing import ClassVar

from windrow.models import Customer, Field, Order
from windrow.sync.push_context import PushContext
from windrow.sync.rules.base import TableRules
from windrow.sync.rules.relations import is_field_in_use


class CustomerRules(TableRules[Customer]):
    defaults: ClassVar = {"archived": False}

    def apply_delete(self, context: PushContext, record: Customer) -> None:
        """Delete the customer with its fields, or archive it if recorded work depends on either."""
        fields = context.list_records(Field, Field.customer_id == record.id)
        has_orders = context.has_record(Order, Order.customer_id == record.id)
        if has_orders or any(is_field_in_use(context, field) for field in fields):
            record.archived = True
            context.save_record(record)
            return
        for field in fields:
            context.delete_record(field)
        context.delete_record(record)
