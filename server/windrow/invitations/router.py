from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from windrow.auth.context import AuthContextDependency
from windrow.auth.dependencies import OwnerDependency
from windrow.auth.schemas import CodeSubmission, LoginResponse
from windrow.auth.service import issue_tokens
from windrow.core.database import SessionDependency
from windrow.core.settings import SettingsDependency
from windrow.invitations import acceptance, service
from windrow.invitations.schemas import InvitationAcceptance, NewInvitation, PendingInvitation, VerifiedInvitation
from windrow.mail.errors import MAIL_RESPONSES
from windrow.mail.queue import MailQueueDependency, enqueue_after_commit

router = APIRouter(prefix="/invitations", tags=["invitations"])


@router.get("")
def list_invitations(owner: OwnerDependency, session: SessionDependency) -> list[PendingInvitation]:
    """List the invitations that nobody has accepted, including recently expired ones."""
    return service.list_invitations(session, owner.company_id)


@router.post("", status_code=HTTPStatus.NO_CONTENT, responses=MAIL_RESPONSES)
def create_invitation(
    body: NewInvitation,
    owner: OwnerDependency,
    session: SessionDependency,
    settings: SettingsDependency,
    mail_queue: MailQueueDependency,
) -> None:
    """Mail a code to email. It replaces the company's earlier invitation to that address."""
    enqueue_after_commit(session, mail_queue, service.create_invitation(session, settings, owner, body))


@router.delete("/{invitation_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invitation(invitation_id: UUID, owner: OwnerDependency, session: SessionDependency) -> None:
    """Invalidate the invitation's code."""
    service.revoke_invitation(session, owner.company_id, invitation_id)


@router.post("/verify")
def verify_invitation(body: CodeSubmission, context: AuthContextDependency) -> VerifiedInvitation:
    """Describe the invitation to the holder of its code, which stays valid."""
    return acceptance.verify_invitation(context, body.email, body.code)


@router.post("/accept")
def accept_invitation(body: InvitationAcceptance, context: AuthContextDependency) -> LoginResponse:
    """Join the company and sign in."""
    return issue_tokens(context.session, context.settings, acceptance.accept_invitation(context, body))
