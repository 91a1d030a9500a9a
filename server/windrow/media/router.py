from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Path, UploadFile
from fastapi.responses import FileResponse

from windrow.auth.dependencies import MembershipDependency
from windrow.core.database import SessionDependency
from windrow.core.errors import ApiError, ErrorCode
from windrow.core.limits import MAX_PHOTO_BYTES
from windrow.core.settings import SettingsDependency
from windrow.core.uploads import MULTIPART_OVERHEAD_BYTES, check_upload_size
from windrow.media.files import get_media_path
from windrow.media.schemas import MediaResponse
from windrow.media.service import store_photo
from windrow.models import Media

router = APIRouter(prefix="/media", tags=["media"], max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES)


@router.post("")
def upload_media(
    media_id: Annotated[UUID, Form(alias="id")],
    file: UploadFile,
    membership: MembershipDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> MediaResponse:
    """Store a photo under the id that the device chose. url is relative to the API's address."""
    check_upload_size(file, MAX_PHOTO_BYTES)
    store_photo(session, settings.media_directory, membership.company_id, media_id, file.file)
    return MediaResponse(id=media_id, url=f"/media/{media_id}")


@router.get("/{id}", response_class=FileResponse, responses={200: {"content": {"image/*": {}}}})
def download_media(
    media_id: Annotated[UUID, Path(alias="id")],
    membership: MembershipDependency,
    session: SessionDependency,
    settings: SettingsDependency,
) -> FileResponse:
    """Return a photo of the caller's company."""
    media = session.get(Media, (membership.company_id, media_id))
    path = get_media_path(settings.media_directory, membership.company_id, media_id)
    if media is None or not path.exists():
        raise ApiError(HTTPStatus.NOT_FOUND, ErrorCode.NOT_FOUND, f"media has no id={media_id}")
    headers = {
        "Cache-Control": "private, max-age=31536000",
        "Vary": "Authorization",
        "X-Content-Type-Options": "nosniff",
    }
    return FileResponse(path, media_type=media.content_type, headers=headers)
