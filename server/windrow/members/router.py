from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from windrow.auth.dependencies import OwnerDependency
from windrow.core.database import SessionDependency
from windrow.members import service
from windrow.members.schemas import MemberAccount, MemberUpdate

router = APIRouter(prefix="/members", tags=["members"])


@router.get("")
def list_member_accounts(owner: OwnerDependency, session: SessionDependency) -> list[MemberAccount]:
    """List the email address of each member."""
    return service.list_member_accounts(session, owner.company_id)


@router.patch("/{membership_id}", status_code=HTTPStatus.NO_CONTENT)
def update_member(membership_id: UUID, body: MemberUpdate, owner: OwnerDependency, session: SessionDependency) -> None:
    """Change a member's name, role or staff link. The last owner cannot be demoted."""
    service.update_member(session, owner, membership_id, body)


@router.delete("/{membership_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_member(membership_id: UUID, owner: OwnerDependency, session: SessionDependency) -> None:
    """End a member's access at once. The last owner cannot be removed."""
    service.remove_member(session, owner, membership_id)
