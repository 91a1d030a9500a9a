"""The per-company change counter that orders writes for the pull cursor."""

import time
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.orm import Session

from windrow.models import ChangeCounter, SyncedModel


def lock_change_counter(session: Session, company_id: UUID) -> ChangeCounter:
    """Wait for the company's other writers. Call this before reading the records that the transaction changes."""
    return session.get_one(ChangeCounter, company_id, with_for_update=True, populate_existing=True)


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
