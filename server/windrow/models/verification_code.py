from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from windrow.models.base import Base
from windrow.models.enums import CodePurpose


class VerificationCode(Base):
    """A mailed code that proves access to an email address."""

    __tablename__ = "verification_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
