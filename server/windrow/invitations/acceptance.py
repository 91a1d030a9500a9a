"""The recipient's side of an invitation."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from windrow.auth.codes import hash_code
from windrow.auth.context import AuthContext
from windrow.auth.errors import InvalidCodeError
from windrow.auth.rate_limits import limit_failures
from windrow.auth.service import authenticate_or_create_user, find_user
from windrow.companies.service import create_membership, find_membership
from windrow.invitations.schemas import InvitationAcceptance, VerifiedInvitation
from windrow.invitations.service import delete_invitation
from windrow.members.staff_links import create_staff, is_staff_available
from windrow.models import Invitation, User
from windrow.sync.counter import lock_change_counter


def get_invitation(context: AuthContext, email: str, code: str) -> Invitation:
    with limit_failures(context, "code", email):
        code_hash = hash_code(context.settings, code)
        invitation = context.session.scalar(select(Invitation).filter_by(email=email, code_hash=code_hash))
        if invitation is None or invitation.expires_at <= datetime.now(UTC):
            raise InvalidCodeError
        return invitation


def verify_invitation(context: AuthContext, email: str, code: str) -> VerifiedInvitation:
    invitation = get_invitation(context, email, code)
    return VerifiedInvitation(
        has_account=find_user(context.session, email) is not None,
        company_name=invitation.company.name,
        display_name=invitation.display_name,
        role=invitation.role,
    )


def resolve_staff_id(session: Session, invitation: Invitation, user: User) -> UUID:
    """Return the invitation's staff record, else the one that a returning member had, else a new one."""
    former_membership = find_membership(session, invitation.company_id, user)
    for staff_id in (invitation.staff_id, former_membership.staff_id if former_membership else None):
        if staff_id is not None and is_staff_available(session, invitation.company_id, staff_id):
            return staff_id
    return create_staff(session, invitation.company_id, invitation.display_name).id


def accept_invitation(context: AuthContext, acceptance: InvitationAcceptance) -> User:
    session = context.session
    invitation = get_invitation(context, acceptance.email, acceptance.code)
    # Hashing is slow, so it comes before the lock that holds up the company's pushes.
    user = authenticate_or_create_user(context, acceptance.email, acceptance.password, invitation.language)
    lock_change_counter(session, invitation.company_id)
    if not delete_invitation(session, invitation.company_id, invitation.id):
        raise InvalidCodeError
    staff_id = resolve_staff_id(session, invitation, user)
    create_membership(session, invitation.company_id, user, invitation.role, invitation.display_name, staff_id)
    return user
