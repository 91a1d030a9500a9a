from enum import StrEnum


class MediaErrorCode(StrEnum):
    UNSUPPORTED_MEDIA = "unsupported_media"
