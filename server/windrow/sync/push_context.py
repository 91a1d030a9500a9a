"""The records that one push reads and changes, under its company's lock."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, bindparam, select
from sqlalchemy.orm import Session

from windrow.models import Membership, SyncedModel
from windrow.sync.counter import lock_change_counter, stamp_record
from windrow.sync.errors import SyncErrorCode, SyncItemError
from windrow.sync.line_buffer import LINE_MODELS, LineBuffer

RecordT = TypeVar("RecordT", bound=SyncedModel)
Reference = tuple[type[SyncedModel], UUID]


def select_company_rows(model: type[RecordT]) -> Select[RecordT]:
    return select(model).where(model.company_id == bindparam("company_id"))


@cache
def select_company_rows_by_id(model: type[SyncedModel]) -> Select[SyncedModel]:
    return select_company_rows(model).where(model.id == any_(bindparam("record_ids")))


def select_undeleted_rows(model: type[RecordT], *conditions: ColumnElement[bool]) -> Select[RecordT]:
    return select_company_rows(model).where(model.deleted_at.is_(None), *conditions)


class PushContext:
    """Every query of a push goes through this class, which limits it to the caller's company."""

    def __init__(self, session: Session, membership: Membership) -> None:
        self.membership = membership
        self.changed_models: set[type[SyncedModel]] = set()
        self.line_buffers = {attribute_name: LineBuffer(attribute_name) for attribute_name in LINE_MODELS}
        self._session = session
        self._company_parameters = {"company_id": membership.company_id}
        self._counter = lock_change_counter(session, membership.company_id)
        self._records_by_model: dict[type[SyncedModel], dict[UUID, Any]] = defaultdict(dict)

    def prefetch_records(self, references: Iterable[Reference]) -> None:
        """Load the referenced records, deleted ones included, with one query per table."""
        ids_by_model: dict[type[SyncedModel], set[UUID]] = defaultdict(set)
        for model, record_id in references:
            ids_by_model[model].add(record_id)
        for model, record_ids in ids_by_model.items():
            parameters = {**self._company_parameters, "record_ids": list(record_ids)}
            for record in self._session.scalars(select_company_rows_by_id(model), parameters):
                self._records_by_model[model][record.id] = record

    def find_record(self, model: type[RecordT], record_id: UUID) -> RecordT | None:
        """Return a record that was prefetched or that this push saved."""
        return self._records_by_model[model].get(record_id)

    def get_record(self, model: type[RecordT], record_id: UUID) -> RecordT:
        """Return a referenced record, loading it if necessary. Raise SyncItemError if the company has none."""
        if record_id not in self._records_by_model[model]:
            self.prefetch_records([(model, record_id)])
        record = self.find_record(model, record_id)
        if record is None:
            raise SyncItemError(SyncErrorCode.UNKNOWN_REFERENCE, f"{model.__tablename__} has no id={record_id}")
        return record

    def list_records(self, model: type[RecordT], *conditions: ColumnElement[bool]) -> Sequence[RecordT]:
        """Return the undeleted records that match conditions, after the earlier items of this push."""
        return self._session.scalars(select_undeleted_rows(model, *conditions), self._company_parameters).all()

    def has_record(self, model: type[SyncedModel], *conditions: ColumnElement[bool]) -> bool:
        """Return whether an undeleted record matches conditions, after the earlier items of this push."""
        statement = select(select_undeleted_rows(model, *conditions).exists())
        return self._session.execute(statement, self._company_parameters).scalar_one()

    def save_record(self, record: SyncedModel) -> None:
        """Store record under a new version. A deleted record is restored."""
        record.deleted_at = None
        self._stamp_record(record)

    def delete_record(self, record: SyncedModel) -> None:
        record.deleted_at = datetime.now(UTC)
        self._stamp_record(record)

    def write_changes(self) -> None:
        """Send every change to the database. Call this once, after the last item."""
        self._session.flush()
        for line_buffer in self.line_buffers.values():
            line_buffer.write_lines(self._session, self.membership.company_id)

    def _stamp_record(self, record: SyncedModel) -> None:
        stamp_record(self._counter, record)
        self._session.add(record)
        self._records_by_model[type(record)][record.id] = record
        self.changed_models.add(type(record))
