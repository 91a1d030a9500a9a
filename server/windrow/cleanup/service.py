from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.orm import Session

from windrow.auth.service import REFRESH_TOKEN_LIFETIME
from windrow.models import AttemptCounter, Invitation, Media, RefreshToken, VerificationCode, WorkEntry

# The team list shows an expired invitation this long, so that an owner can send it again.
EXPIRED_INVITATION_RETENTION = timedelta(days=30)
# A device can stay offline this long, and then push an entry that names the photo.
UNREFERENCED_MEDIA_RETENTION = REFRESH_TOKEN_LIFETIME


def delete_expired_rows(session: Session, now: datetime) -> None:
    for model in (AttemptCounter, RefreshToken, VerificationCode):
        session.execute(delete(model).where(model.expires_at <= now))
    session.execute(delete(Invitation).where(Invitation.expires_at <= now - EXPIRED_INVITATION_RETENTION))


def mark_unreferenced_media(session: Session, now: datetime) -> None:
    photos = (
        select(WorkEntry.company_id, func.unnest(WorkEntry.photo_ids).label("id"))
        .where(WorkEntry.deleted_at.is_(None))
        .subquery()
    )
    is_referenced = exists().where(photos.c.company_id == Media.company_id, photos.c.id == Media.id)
    is_marked = Media.unreferenced_since.is_not(None)
    session.execute(update(Media).where(is_marked, is_referenced).values(unreferenced_since=None))
    session.execute(update(Media).where(~is_marked, ~is_referenced).values(unreferenced_since=now))


def delete_unreferenced_media(session: Session, now: datetime) -> Sequence[Media]:
    """Return the deleted rows. The caller removes their files after the commit."""
    mark_unreferenced_media(session, now)
    is_due = Media.unreferenced_since <= now - UNREFERENCED_MEDIA_RETENTION
    return session.scalars(delete(Media).where(is_due).returning(Media)).all()
