"""The photo files in the media directory: one subdirectory per company, one file per id."""

import os
import shutil
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4


def get_media_path(media_directory: Path, company_id: UUID, media_id: UUID) -> Path:
    return media_directory / str(company_id) / str(media_id)


def write_file_atomically(path: Path, content: BinaryIO) -> None:
    """Write content to disk before path appears: the device does not upload it again after the reply."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as temporary_file:
            content.seek(0)
            shutil.copyfileobj(content, temporary_file)
            temporary_file.flush()
            os.fsync(temporary_file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
