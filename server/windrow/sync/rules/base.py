from collections.abc import Iterator, Mapping
from typing import Any, ClassVar, Generic

from windrow.core.errors import ErrorCode
from windrow.models import SyncedModel
from windrow.sync.errors import SyncErrorCode, SyncItemError
from windrow.sync.item_schemas import SyncItem
from windrow.sync.push_context import PushContext, RecordT, Reference
from windrow.sync.upsert import Upsert


class TableRules(Generic[RecordT]):
    """What a push may do to one table. By default only owners write, and nobody deletes.

    There is no savepoint per item, so a method raises SyncItemError only before any record has changed.
    """

    # The values of the non-nullable attributes that a create may omit.
    defaults: ClassVar[Mapping[str, object]] = {}
    # The model that each id or list of ids points to.
    referenced_models: ClassVar[Mapping[str, type[SyncedModel]]] = {}
    # The attributes that are fixed at creation.
    immutable_names: ClassVar[tuple[str, ...]] = ()

    def list_references(self, values: Mapping[str, Any]) -> Iterator[Reference]:
        """Yield the records that values names. Each must belong to the caller's company."""
        for name, model in self.referenced_models.items():
            value = values.get(name)
            if isinstance(value, list):
                yield from ((model, record_id) for record_id in value)
            elif value is not None:
                yield model, value

    def authorize_worker(self, context: PushContext, item: SyncItem, stored_record: RecordT | None) -> None:
        """Reject an item that a worker may not push at any version. This runs before the versions are compared."""
        raise SyncItemError(ErrorCode.FORBIDDEN, f"role=worker may not write {item.table}")

    def check_upsert(self, context: PushContext, upsert: Upsert[RecordT]) -> None:
        """Reject an upsert that breaks a rule of the table."""

    def apply_upsert(self, context: PushContext, record: RecordT, values: Mapping[str, Any]) -> None:
        for name, value in values.items():
            setattr(record, name, value)
        context.save_record(record)

    def apply_delete(self, context: PushContext, record: RecordT) -> None:
        raise SyncItemError(SyncErrorCode.NOT_DELETABLE, f"records of {record.__tablename__} cannot be deleted")
