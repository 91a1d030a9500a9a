from http import HTTPStatus

from fastapi import APIRouter

from windrow.auth import service
from windrow.auth.context import AuthContextDependency
from windrow.auth.schemas import LoginRequest, LoginResponse, LogoutRequest, RefreshRequest, RefreshResponse
from windrow.core.database import SessionDependency
from windrow.core.settings import SettingsDependency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
def log_in(body: LoginRequest, context: AuthContextDependency) -> LoginResponse:
    """List the user's memberships, with an access token for the first."""
    user = service.authenticate_user(context, body.email, body.password)
    return service.issue_tokens(context.session, context.settings, user)


@router.post("/refresh")
def refresh_access_token(
    body: RefreshRequest, session: SessionDependency, settings: SettingsDependency
) -> RefreshResponse:
    """Issue an access token for the user's membership in companyId."""
    return RefreshResponse(token=service.refresh_access_token(session, settings, body.refresh_token, body.company_id))


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def log_out(body: LogoutRequest, session: SessionDependency) -> None:
    """Revoke refreshToken and its access tokens. An unknown token gets the same answer."""
    service.revoke_refresh_token(session, body.refresh_token)
