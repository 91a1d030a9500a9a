from collections.abc import Mapping
from typing import Any, ClassVar

from windrow.core.errors import ErrorCode
from windrow.models import Machine, Product, TaskTemplate
from windrow.models.enums import TemplateOrigin
from windrow.sync.errors import SyncErrorCode, SyncItemError
from windrow.sync.item_schemas import SyncItem
from windrow.sync.push_context import PushContext
from windrow.sync.rules.base import TableRules
from windrow.sync.upsert import Upsert


class TaskTemplateRules(TableRules[TaskTemplate]):
    defaults: ClassVar = {
        "price_per_unit": 0,
        "default_machine_ids": [],
        "default_consumable_ids": [],
        "default_production_ids": [],
        "origin": TemplateOrigin.OFFICE,
        "active": True,
    }
    referenced_models: ClassVar = {
        "default_machine_ids": Machine,
        "default_consumable_ids": Product,
        "default_production_ids": Product,
        "parent_id": TaskTemplate,
    }
    immutable_names = ("unit_basis", "origin", "parent_id")

    def authorize_worker(self, context: PushContext, item: SyncItem, stored_record: TaskTemplate | None) -> None:
        if item.op == "delete" or item.base_version != 0:
            raise SyncItemError(ErrorCode.FORBIDDEN, "role=worker may not change an existing task template")

    def check_upsert(self, context: PushContext, upsert: Upsert[TaskTemplate]) -> None:
        if upsert["origin"] is TemplateOrigin.OFFICE and not context.membership.is_owner:
            raise SyncItemError(ErrorCode.FORBIDDEN, "role=worker may not create a task template with origin=office")
        if upsert["origin"] is TemplateOrigin.PHONE and upsert["parent_id"] is None:
            raise SyncItemError(SyncErrorCode.INVALID_ITEM, "origin=phone requires a parentId")

    def apply_upsert(self, context: PushContext, record: TaskTemplate, values: Mapping[str, Any]) -> None:
        if not context.membership.is_owner:
            parent = context.get_record(TaskTemplate, values["parent_id"])
            values = {**values, "unit_basis": parent.unit_basis, "price_per_unit": parent.price_per_unit}
        super().apply_upsert(context, record, values)
