"""The owner's side of an invitation."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from windrow.auth.codes import generate_code, hash_code
from windrow.auth.rate_limits import limit_mails
from windrow.auth.service import find_user
from windrow.companies.service import select_members
from windrow.core.errors import ApiError, ErrorCode
from windrow.core.settings import Settings
from windrow.invitations.schemas import NewInvitation, PendingInvitation
from windrow.mail.schemas import Mail
from windrow.mail.service import build_mail
from windrow.members.errors import MemberErrorCode
from windrow.members.service import lock_members
from windrow.members.staff_links import check_staff_available
from windrow.models import Invitation, Membership

INVITATION_LIFETIME = timedelta(days=7)


def list_invitations(session: Session, company_id: UUID) -> list[PendingInvitation]:
    invitations = session.scalars(select(Invitation).filter_by(company_id=company_id).order_by(Invitation.email))
    return [PendingInvitation.model_validate(invitation, from_attributes=True) for invitation in invitations]


def check_not_member(session: Session, company_id: UUID, email: str) -> None:
    member = session.scalar(select_members(company_id).where(Membership.user.has(email=email)))
    if member is not None:
        message = f"email belongs to membership id={member.id}"
        raise ApiError(HTTPStatus.CONFLICT, MemberErrorCode.ALREADY_MEMBER, message)


def create_invitation(session: Session, settings: Settings, owner: Membership, invitation: NewInvitation) -> Mail:
    """Store invitation in place of the company's earlier one to that address, and return its mail."""
    limit_mails(session, invitation.email, str(owner.company_id))
    lock_members(session, owner)
    check_not_member(session, owner.company_id, invitation.email)
    check_staff_available(session, owner.company_id, invitation.staff_id)
    session.execute(delete(Invitation).filter_by(company_id=owner.company_id, email=invitation.email))
    code = generate_code()
    session.add(
        Invitation(
            company_id=owner.company_id,
            id=uuid4(),
            inviter_id=owner.id,
            code_hash=hash_code(settings, code),
            expires_at=datetime.now(UTC) + INVITATION_LIFETIME,
            **invitation.model_dump(),
        )
    )
    user = find_user(session, invitation.email)
    language = user.language if user else invitation.language
    names = {"company_name": owner.company_name, "inviter_name": owner.display_name}
    return build_mail("invitation", invitation.email, language, code, INVITATION_LIFETIME, **names)


def revoke_invitation(session: Session, company_id: UUID, invitation_id: UUID) -> None:
    if not delete_invitation(session, company_id, invitation_id):
        raise ApiError(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, f"invitation id={invitation_id} does not exist")


def delete_invitation(session: Session, company_id: UUID, invitation_id: UUID) -> bool:
    """Return whether the invitation still existed. Of a concurrent acceptance and revocation, only one finds it."""
    statement = delete(Invitation).filter_by(company_id=company_id, id=invitation_id).returning(Invitation.id)
    return session.scalar(statement) is not None
