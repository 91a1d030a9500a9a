from uuid import UUID

from pydantic import MISSING

from windrow.core.schemas import Name, Schema
from windrow.models.enums import Role


class MemberAccount(Schema):
    """What only owners see of a membership. Its other attributes arrive through the pull."""

    id: UUID
    email: str


class MemberUpdate(Schema):
    """An absent attribute is unchanged. shouldCreateStaff links a new staff record, in place of staffId."""

    display_name: Name | MISSING = MISSING
    role: Role | MISSING = MISSING
    staff_id: UUID | MISSING | None = MISSING
    should_create_staff: bool = False
