from http import HTTPStatus

from fastapi import APIRouter

from windrow.auth.context import AuthContextDependency
from windrow.auth.dependencies import AccessClaimsDependency
from windrow.auth.schemas import CodeRequest
from windrow.mail.errors import MAIL_RESPONSES
from windrow.mail.queue import MailQueueDependency, enqueue_after_commit
from windrow.password_changes import service
from windrow.password_changes.schemas import PasswordChange, PasswordReset

router = APIRouter(prefix="/password", tags=["password"])


@router.post("/reset-code", status_code=HTTPStatus.NO_CONTENT, responses=MAIL_RESPONSES)
def request_reset_code(body: CodeRequest, context: AuthContextDependency, mail_queue: MailQueueDependency) -> None:
    """Mail a code to email. The answer is the same whether or not it has an account."""
    enqueue_after_commit(context.session, mail_queue, service.issue_reset_mail(context, body.email, body.language))


@router.post("/reset", status_code=HTTPStatus.NO_CONTENT)
def reset_password(body: PasswordReset, context: AuthContextDependency) -> None:
    """Set the password and end all of the user's sign-ins."""
    service.reset_password(context, body)


@router.post("/change", status_code=HTTPStatus.NO_CONTENT)
def change_password(body: PasswordChange, claims: AccessClaimsDependency, context: AuthContextDependency) -> None:
    """Set the password and end the user's other sign-ins."""
    service.change_password(context, claims, body)
