from datetime import UTC, datetime
from http import HTTPStatus
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import delete
from sqlalchemy.orm import Session, joinedload

from windrow.auth.service import select_active_memberships
from windrow.companies.service import select_members
from windrow.core.errors import ApiError, ErrorCode
from windrow.members.errors import MemberErrorCode
from windrow.members.schemas import MemberAccount, MemberUpdate
from windrow.members.staff_links import check_staff_available, create_staff
from windrow.models import ChangeCounter, Invitation, Membership, RefreshToken
from windrow.models.enums import Role
from windrow.realtime.announcements import ChangeScope, announce_change
from windrow.sync.counter import lock_change_counter, stamp_record


def list_member_accounts(session: Session, company_id: UUID) -> list[MemberAccount]:
    members = session.scalars(select_members(company_id).options(joinedload(Membership.user)))
    return [MemberAccount(id=member.id, email=member.user.email) for member in members]


def list_owner_ids(session: Session, company_id: UUID) -> list[UUID]:
    return [owner.id for owner in session.scalars(select_members(company_id).where(Membership.role == Role.OWNER))]


def lock_members(session: Session, owner: Membership) -> ChangeCounter:
    """Wait for the company's other writers, one of which may have demoted or removed owner."""
    counter = lock_change_counter(session, owner.company_id)
    if owner.id not in list_owner_ids(session, owner.company_id):
        raise ApiError(HTTPStatus.FORBIDDEN, ErrorCode.FORBIDDEN, f"membership id={owner.id} is no longer an owner")
    return counter


def get_member(session: Session, company_id: UUID, membership_id: UUID) -> Membership:
    # populate_existing: the caller's own membership was loaded before the lock.
    statement = select_members(company_id).where(Membership.id == membership_id)
    member = session.scalar(statement.execution_options(populate_existing=True))
    if member is None:
        raise ApiError(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, f"membership id={membership_id} does not exist")
    return member


def end_ownership(session: Session, member: Membership) -> None:
    """Refuse to end the last ownership. Revoke member's invitations, through which member could regain access."""
    if list_owner_ids(session, member.company_id) == [member.id]:
        raise ApiError(HTTPStatus.CONFLICT, MemberErrorCode.LAST_OWNER, f"membership id={member.id} is the last owner")
    session.execute(delete(Invitation).filter_by(company_id=member.company_id, inviter_id=member.id))


def update_member(session: Session, owner: Membership, membership_id: UUID, update: MemberUpdate) -> None:
    counter = lock_members(session, owner)
    member = get_member(session, owner.company_id, membership_id)
    if update.role is Role.WORKER:
        end_ownership(session, member)
    if update.role is not MISSING:
        member.role = update.role
    if update.display_name is not MISSING:
        member.display_name = update.display_name
    if update.should_create_staff:
        member.staff_id = create_staff(session, member.company_id, member.display_name).id
    elif update.staff_id is not MISSING and update.staff_id != member.staff_id:
        check_staff_available(session, member.company_id, update.staff_id)
        member.staff_id = update.staff_id
    stamp_record(counter, member)
    announce_change(session, member.company_id, ChangeScope.ACCESS)


def remove_member(session: Session, owner: Membership, membership_id: UUID) -> None:
    counter = lock_members(session, owner)
    member = get_member(session, owner.company_id, membership_id)
    end_ownership(session, member)
    member.deleted_at = datetime.now(UTC)
    stamp_record(counter, member)
    if session.scalar(select_active_memberships(member.user_id)) is None:
        session.execute(delete(RefreshToken).where(RefreshToken.user_id == member.user_id))
    announce_change(session, member.company_id, ChangeScope.ACCESS)
