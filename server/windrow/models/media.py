from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from windrow.models.base import Base, CompanyKeyColumn


class Media(Base):
    """An uploaded photo. Its content is a file in the media directory."""

    __tablename__ = "media"

    company_id: Mapped[CompanyKeyColumn]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    content_type: Mapped[str]
    # Set by the cleanup task while no work entry names the photo.
    unreferenced_since: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
