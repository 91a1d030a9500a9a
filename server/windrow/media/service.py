from http import HTTPStatus
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from PIL import Image
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from windrow.core.errors import ApiError
from windrow.media.errors import MediaErrorCode
from windrow.media.files import get_media_path, write_file_atomically
from windrow.models import Media

# Pillow reports a JPEG that embeds further images, as many cameras write it, as MPO.
CONTENT_TYPES_BY_FORMAT = {"JPEG": "image/jpeg", "MPO": "image/jpeg", "PNG": "image/png", "WEBP": "image/webp"}


def detect_content_type(content: BinaryIO) -> str:
    try:
        with Image.open(content, formats=["JPEG", "PNG", "WEBP"]) as image:
            return CONTENT_TYPES_BY_FORMAT[str(image.format)]
    except (OSError, ValueError, Image.DecompressionBombError) as error:
        raise ApiError(
            HTTPStatus.UNSUPPORTED_MEDIA_TYPE, MediaErrorCode.UNSUPPORTED_MEDIA, "file is not a JPEG, PNG or WebP image"
        ) from error


def store_photo(session: Session, media_directory: Path, company_id: UUID, media_id: UUID, content: BinaryIO) -> None:
    """Store content under media_id. A repeated upload changes nothing, unless the file has been lost."""
    # A concurrent upload of the same id waits in this statement until the first has committed.
    inserted_id = session.scalar(
        insert(Media)
        .values(company_id=company_id, id=media_id, content_type=detect_content_type(content))
        .on_conflict_do_nothing()
        .returning(Media.id)
    )
    path = get_media_path(media_directory, company_id, media_id)
    if inserted_id is not None or not path.exists():
        write_file_atomically(path, content)
