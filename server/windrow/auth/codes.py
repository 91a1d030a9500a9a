"""The single-use codes that users copy from a mail into the app."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from windrow.auth.context import AuthContext
from windrow.auth.errors import InvalidCodeError
from windrow.auth.rate_limits import limit_failures, limit_mails
from windrow.core.settings import Settings
from windrow.models import VerificationCode
from windrow.models.enums import CodePurpose

# Without 0, 1, I, L and O, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_GROUP_COUNT = 2
CODE_GROUP_LENGTH = 4
VERIFICATION_CODE_LIFETIME = timedelta(minutes=30)


def generate_code() -> str:
    groups = ("".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH)) for _ in range(CODE_GROUP_COUNT))
    return " ".join(groups)


def hash_code(settings: Settings, code: str) -> str:
    """Hash code, ignoring case and separators. The hash is keyed, because a code is short enough to enumerate."""
    normalized_code = "".join(character for character in code.upper() if character.isalnum())
    return hmac.digest(settings.jwt_secret.get_secret_value().encode(), normalized_code.encode(), "sha256").hex()


def issue_verification_code(context: AuthContext, purpose: CodePurpose, email: str) -> str:
    """Return a new code to mail. Earlier codes stay valid, because their mail may be the first to arrive."""
    limit_mails(context.session, email, context.ip_address)
    code = generate_code()
    context.session.add(
        VerificationCode(
            email=email,
            purpose=purpose,
            code_hash=hash_code(context.settings, code),
            expires_at=datetime.now(UTC) + VERIFICATION_CODE_LIFETIME,
        )
    )
    return code


def check_verification_code(context: AuthContext, purpose: CodePurpose, email: str, code: str) -> None:
    with limit_failures(context, "code", email):
        stored_code = context.session.get(VerificationCode, (email, purpose, hash_code(context.settings, code)))
        if stored_code is None or stored_code.expires_at <= datetime.now(UTC):
            raise InvalidCodeError


def delete_verification_codes(session: Session, purpose: CodePurpose, email: str) -> None:
    session.execute(delete(VerificationCode).filter_by(email=email, purpose=purpose))
