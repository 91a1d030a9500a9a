"""The size limit of a multipart upload."""

from http import HTTPStatus

from fastapi import UploadFile

from windrow.core.errors import ApiError, ErrorCode

# A router's max_body_size is its file limit plus this allowance for the part headers.
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def check_upload_size(file: UploadFile, max_byte_count: int) -> None:
    if file.size is not None and file.size > max_byte_count:
        message = f"file has {file.size} bytes; the limit is {max_byte_count}"
        raise ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, ErrorCode.PAYLOAD_TOO_LARGE, message)
