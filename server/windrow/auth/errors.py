from enum import StrEnum
from http import HTTPStatus

from windrow.core.errors import ApiError


class AuthErrorCode(StrEnum):
    INCORRECT_PASSWORD = "incorrect_password"
    INVALID_CODE = "invalid_code"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_TOKEN = "invalid_token"
    NO_MEMBERSHIP = "no_membership"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    TOO_MANY_MAILS = "too_many_mails"


class InvalidTokenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, AuthErrorCode.INVALID_TOKEN, message, {"WWW-Authenticate": "Bearer"})


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.BAD_REQUEST, AuthErrorCode.INVALID_CODE, "code is unknown, used or expired")


class RateLimitError(ApiError):
    def __init__(self, code: AuthErrorCode, max_count: int, retry_after_seconds: int) -> None:
        message = f"the limit of {max_count} is reached; retry after {retry_after_seconds} s"
        super().__init__(HTTPStatus.TOO_MANY_REQUESTS, code, message, {"Retry-After": str(retry_after_seconds)})
