from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from windrow.models import ChangeCounter, Company, Membership, User
from windrow.models.enums import Role
from windrow.realtime.announcements import ChangeScope, announce_change
from windrow.sync.counter import lock_change_counter, stamp_record

DEFAULT_CURRENCY = "EUR"


def create_company(session: Session, name: str, currency: str = DEFAULT_CURRENCY) -> Company:
    """Add a company with an empty workspace."""
    company = Company(id=uuid4(), name=name, currency=currency)
    counter = ChangeCounter(company_id=company.id, change_number=0)
    stamp_record(counter, company)
    session.add_all([company, counter])
    return company


def create_membership(session: Session, company_id: UUID, user: User, role: Role, display_name: str) -> Membership:
    counter = lock_change_counter(session, company_id)
    membership = Membership(company_id=company_id, id=uuid4(), user_id=user.id, role=role, display_name=display_name)
    stamp_record(counter, membership)
    session.add(membership)
    announce_change(session, company_id, ChangeScope.RECORDS)
    return membership
