from windrow.auth.codes import (
    VERIFICATION_CODE_LIFETIME,
    check_verification_code,
    delete_verification_codes,
    issue_verification_code,
)
from windrow.auth.context import AuthContext
from windrow.auth.schemas import VerifiedEmail
from windrow.auth.service import authenticate_or_create_user, find_user
from windrow.companies.service import create_company, create_membership
from windrow.mail.schemas import Mail
from windrow.mail.service import build_mail
from windrow.members.staff_links import create_staff
from windrow.models import User
from windrow.models.enums import CodePurpose, Language, Role
from windrow.registration.schemas import Registration


def issue_registration_mail(context: AuthContext, email: str, language: Language) -> Mail:
    code = issue_verification_code(context, CodePurpose.REGISTRATION, email)
    return build_mail("registration", email, language, code, VERIFICATION_CODE_LIFETIME)


def verify_email(context: AuthContext, email: str, code: str) -> VerifiedEmail:
    check_verification_code(context, CodePurpose.REGISTRATION, email, code)
    return VerifiedEmail(has_account=find_user(context.session, email) is not None)


def register_company(context: AuthContext, registration: Registration) -> User:
    """Create the company, and return its owner."""
    session = context.session
    check_verification_code(context, CodePurpose.REGISTRATION, registration.email, registration.code)
    delete_verification_codes(session, CodePurpose.REGISTRATION, registration.email)
    user = authenticate_or_create_user(context, registration.email, registration.password, registration.language)
    company = create_company(session, registration.company_name, registration.currency)
    display_name = registration.display_name
    staff_id = create_staff(session, company.id, display_name).id if registration.should_create_staff else None
    create_membership(session, company.id, user, Role.OWNER, display_name, staff_id)
    return user
