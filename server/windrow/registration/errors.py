from enum import StrEnum


class RegistrationErrorCode(StrEnum):
    REGISTRATION_DISABLED = "registration_disabled"
