from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from windrow.models.base import Base, CompanyKeyColumn


class AppliedSyncItem(Base):
    """The id of a sync item that a push applied. It makes a replay of that item a no-op."""

    __tablename__ = "applied_sync_items"

    company_id: Mapped[CompanyKeyColumn]
    id: Mapped[UUID] = mapped_column(primary_key=True)
