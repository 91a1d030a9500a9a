from collections.abc import Mapping
from typing import Any, ClassVar

from windrow.models import Customer, Field
from windrow.models.enums import AreaSource
from windrow.sync.errors import SyncErrorCode, SyncItemError
from windrow.sync.push_context import PushContext
from windrow.sync.rules.base import TableRules
from windrow.sync.rules.relations import is_field_in_use, restore_deleted_customer
from windrow.sync.upsert import Upsert


class FieldRules(TableRules[Field]):
    referenced_models: ClassVar = {"customer_id": Customer}

    def check_upsert(self, context: PushContext, upsert: Upsert[Field]) -> None:
        if upsert["area_source"] is AreaSource.COMPUTED and upsert["boundary"] is None:
            raise SyncItemError(SyncErrorCode.INVALID_ITEM, "areaSource=computed requires a boundary")

    def apply_upsert(self, context: PushContext, record: Field, values: Mapping[str, Any]) -> None:
        super().apply_upsert(context, record, values)
        restore_deleted_customer(context, record.customer_id)

    def apply_delete(self, context: PushContext, record: Field) -> None:
        if is_field_in_use(context, record):
            raise SyncItemError(SyncErrorCode.FIELD_IN_USE, f"an order or a work entry uses field id={record.id}")
        context.delete_record(record)
