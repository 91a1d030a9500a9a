"""The per-company change counter that orders writes for the pull cursor."""

import time
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import Session

from windrow.models import ChangeCounter, SyncedModel

COUNTER_STATEMENT = select(ChangeCounter).where(ChangeCounter.company_id == bindparam("company_id"))
LOCK_STATEMENT = COUNTER_STATEMENT.with_for_update().execution_options(populate_existing=True)


def get_change_counter(session: Session, company_id: UUID) -> ChangeCounter:
    return session.scalars(COUNTER_STATEMENT, {"company_id": company_id}).one()


def lock_change_counter(session: Session, company_id: UUID) -> ChangeCounter:
    """Wait for the company's other writers. Call this before reading the records that the transaction changes."""
    return session.scalars(LOCK_STATEMENT, {"company_id": company_id}).one()


def stamp_record(counter: ChangeCounter, record: SyncedModel) -> None:
    """Give a new or changed record its next version and the locked counter's next change number."""
    counter.change_number += 1
    record.change_number = counter.change_number
    record.version = (record.version or 0) + 1
    record.updated_at = datetime.now(UTC)


def increment_restore_epoch(session: Session) -> None:
    """Invalidate every cursor.

    A restore also rolls the epoch back. The Unix time as a lower bound keeps a second restore of the same backup
    from repeating an epoch.
    """
    next_epoch = func.greatest(ChangeCounter.restore_epoch + 1, time.time_ns() // 1_000_000)
    session.execute(update(ChangeCounter).values(restore_epoch=next_epoch))
