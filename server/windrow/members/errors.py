from enum import StrEnum


class MemberErrorCode(StrEnum):
    ALREADY_MEMBER = "already_member"
    LAST_OWNER = "last_owner"
    STAFF_UNAVAILABLE = "staff_unavailable"
