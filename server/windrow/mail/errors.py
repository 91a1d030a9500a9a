from enum import StrEnum
from http import HTTPStatus
from typing import Any

from windrow.core.errors import ApiError, ErrorBody

# The `responses` of an endpoint that sends mail.
MAIL_RESPONSES: dict[int | str, dict[str, Any]] = {HTTPStatus.SERVICE_UNAVAILABLE.value: {"model": ErrorBody}}


class MailErrorCode(StrEnum):
    MAIL_UNAVAILABLE = "mail_unavailable"


class MailUnavailableError(ApiError):
    def __init__(self) -> None:
        message = "the broker at REDIS_URL does not accept tasks"
        super().__init__(HTTPStatus.SERVICE_UNAVAILABLE, MailErrorCode.MAIL_UNAVAILABLE, message)
