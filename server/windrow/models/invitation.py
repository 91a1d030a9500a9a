from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from windrow.models.base import Base, CompanyKeyColumn, NameColumn, build_foreign_key
from windrow.models.company import Company
from windrow.models.enums import Language, Role


class Invitation(Base):
    """The membership that the holder of a mailed code may claim."""

    __tablename__ = "invitations"
    __table_args__ = (
        build_foreign_key("inviter_id", "memberships"),
        build_foreign_key("staff_id", "staff"),
        UniqueConstraint("email", "company_id"),
    )

    company_id: Mapped[CompanyKeyColumn]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    inviter_id: Mapped[UUID]
    email: Mapped[str]
    display_name: Mapped[NameColumn]
    role: Mapped[Role]
    staff_id: Mapped[UUID | None]
    language: Mapped[Language]
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]

    company: Mapped[Company] = relationship(viewonly=True)
