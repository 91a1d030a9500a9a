from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from windrow.models.base import Base


class AttemptCounter(Base):
    """The attempts in the current window of one rate limit. The key is hashed because it holds addresses."""

    __tablename__ = "attempt_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
