from enum import StrEnum
from http import HTTPStatus

from windrow.core.errors import ApiError


class AuthErrorCode(StrEnum):
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_TOKEN = "invalid_token"
    NO_MEMBERSHIP = "no_membership"


class InvalidTokenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, AuthErrorCode.INVALID_TOKEN, message, {"WWW-Authenticate": "Bearer"})
