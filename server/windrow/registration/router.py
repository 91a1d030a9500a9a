from http import HTTPStatus

from fastapi import APIRouter, Depends

from windrow.auth.context import AuthContextDependency
from windrow.auth.schemas import CodeRequest, CodeSubmission, LoginResponse, VerifiedEmail
from windrow.auth.service import issue_tokens
from windrow.core.errors import ApiError
from windrow.core.settings import SettingsDependency
from windrow.mail.errors import MAIL_RESPONSES
from windrow.mail.queue import MailQueueDependency, enqueue_after_commit
from windrow.registration import service
from windrow.registration.errors import RegistrationErrorCode
from windrow.registration.schemas import Registration, RegistrationStatus

router = APIRouter(prefix="/registration", tags=["registration"])


async def check_registration_enabled(settings: SettingsDependency) -> None:
    if not settings.registration_enabled:
        raise ApiError(HTTPStatus.FORBIDDEN, RegistrationErrorCode.REGISTRATION_DISABLED, "REGISTRATION_ENABLED=false")


@router.get("")
async def get_registration_status(settings: SettingsDependency) -> RegistrationStatus:
    """Say whether this server lets anyone register a company."""
    return RegistrationStatus(is_enabled=settings.registration_enabled)


@router.post(
    "/code",
    status_code=HTTPStatus.NO_CONTENT,
    responses=MAIL_RESPONSES,
    dependencies=[Depends(check_registration_enabled)],
)
def request_registration_code(
    body: CodeRequest, context: AuthContextDependency, mail_queue: MailQueueDependency
) -> None:
    """Mail a code to email. The answer is the same whether or not it has an account."""
    mail = service.issue_registration_mail(context, body.email, body.language)
    enqueue_after_commit(context.session, mail_queue, mail)


@router.post("/verify", dependencies=[Depends(check_registration_enabled)])
def verify_registration_code(body: CodeSubmission, context: AuthContextDependency) -> VerifiedEmail:
    """Check the code, which stays valid."""
    return service.verify_email(context, body.email, body.code)


@router.post("", dependencies=[Depends(check_registration_enabled)])
def register_company(body: Registration, context: AuthContextDependency) -> LoginResponse:
    """Create a company and sign its owner in."""
    return issue_tokens(context.session, context.settings, service.register_company(context, body))
