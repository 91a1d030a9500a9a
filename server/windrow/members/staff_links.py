"""The link from a membership to the staff record that its working time is booked on."""

from decimal import Decimal
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from windrow.companies.service import select_members
from windrow.core.errors import ApiError
from windrow.members.errors import MemberErrorCode
from windrow.models import Membership, Staff
from windrow.sync.counter import lock_change_counter, stamp_record


def is_staff_available(session: Session, company_id: UUID, staff_id: UUID) -> bool:
    linked_member = session.scalar(select_members(company_id).where(Membership.staff_id == staff_id))
    return linked_member is None and session.get(Staff, (company_id, staff_id)) is not None


def check_staff_available(session: Session, company_id: UUID, staff_id: UUID | None) -> None:
    if staff_id is not None and not is_staff_available(session, company_id, staff_id):
        message = f"staffId={staff_id} is unknown or linked to another membership"
        raise ApiError(HTTPStatus.CONFLICT, MemberErrorCode.STAFF_UNAVAILABLE, message)


def create_staff(session: Session, company_id: UUID, name: str) -> Staff:
    staff = Staff(
        company_id=company_id, id=uuid4(), name=name, cost_per_hour=Decimal(0), bill_per_hour=Decimal(0), active=True
    )
    stamp_record(lock_change_counter(session, company_id), staff)
    session.add(staff)
    return staff
