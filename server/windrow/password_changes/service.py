from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from windrow.auth.access_tokens import AccessClaims
from windrow.auth.codes import (
    VERIFICATION_CODE_LIFETIME,
    check_verification_code,
    delete_verification_codes,
    issue_verification_code,
)
from windrow.auth.context import AuthContext
from windrow.auth.errors import InvalidCodeError
from windrow.auth.passwords import hash_password
from windrow.auth.rate_limits import clear_password_failures
from windrow.auth.service import authenticate_membership, check_password, find_user, select_active_memberships
from windrow.mail.schemas import Mail
from windrow.mail.service import build_mail
from windrow.models import RefreshToken, User
from windrow.models.enums import CodePurpose, Language
from windrow.password_changes.schemas import PasswordChange, PasswordReset
from windrow.realtime.announcements import ChangeScope, announce_change


def issue_reset_mail(context: AuthContext, email: str, language: Language) -> Mail:
    """An unknown email causes the same work, so that timing reveals no account, but its mail omits the code."""
    code = issue_verification_code(context, CodePurpose.PASSWORD_RESET, email)
    if find_user(context.session, email) is None:
        return build_mail("unknown_account", email, language, None, VERIFICATION_CODE_LIFETIME)
    return build_mail("password_reset", email, language, code, VERIFICATION_CODE_LIFETIME)


def replace_password(session: Session, user: User, password: str, kept_refresh_token_id: UUID | None = None) -> None:
    """Set password, and end every sign-in of user but kept_refresh_token_id."""
    user.password_hash = hash_password(password)
    delete_verification_codes(session, CodePurpose.PASSWORD_RESET, user.email)
    is_revoked = RefreshToken.id.is_distinct_from(kept_refresh_token_id)
    session.execute(delete(RefreshToken).where(RefreshToken.user_id == user.id, is_revoked))
    for membership in session.scalars(select_active_memberships(user.id)):
        announce_change(session, membership.company_id, ChangeScope.ACCESS)


def reset_password(context: AuthContext, reset: PasswordReset) -> None:
    check_verification_code(context, CodePurpose.PASSWORD_RESET, reset.email, reset.code)
    user = find_user(context.session, reset.email)
    if user is None:
        raise InvalidCodeError
    replace_password(context.session, user, reset.new_password)
    clear_password_failures(context, user.email)


def change_password(context: AuthContext, claims: AccessClaims, change: PasswordChange) -> None:
    user = authenticate_membership(context.session, claims).user
    check_password(context, user, change.current_password)
    replace_password(context.session, user, change.new_password, claims.refresh_token_id)
