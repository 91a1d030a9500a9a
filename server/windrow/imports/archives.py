"""Reads zip archives within the unpacked size limit."""

import zlib
from io import BytesIO
from pathlib import PurePath, PureWindowsPath
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile, ZipInfo

from windrow.imports.errors import ImportErrorCode, ImportFileError
from windrow.imports.limits import check_unpacked_size


def parse_path(file_name: str) -> PurePath:
    """Return a path that accepts either separator and compares without case."""
    return PureWindowsPath(file_name)


def read_archive(content: bytes) -> dict[PurePath, bytes]:
    """Return the content of each member, without directories and the metadata files of macOS."""
    try:
        with ZipFile(BytesIO(content)) as archive:
            check_unpacked_size(sum(member.file_size for member in archive.infolist()))
            members = filter(is_data_member, archive.infolist())
            return {parse_path(member.filename): read_member(archive, member) for member in members}
    # zipfile raises RuntimeError for an encrypted member.
    except (BadZipFile, EOFError, RuntimeError, ValueError, zlib.error) as error:
        message = "content is not a zip archive, or is damaged or encrypted"
        raise ImportFileError(ImportErrorCode.UNREADABLE_FILE, message) from error


def is_data_member(member: ZipInfo) -> bool:
    path = parse_path(member.filename)
    return not (member.filename.endswith("/") or "__MACOSX" in path.parts or path.name.startswith("._"))


def read_member(archive: ZipFile, member: ZipInfo) -> bytes:
    # A header may understate file_size. zipfile bounds its output only for deflate, and only if read() gets a size.
    if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        message = f"zip member has the unsupported compress_type={member.compress_type}"
        raise ImportFileError(ImportErrorCode.UNREADABLE_FILE, message)
    with archive.open(member) as member_file:
        return member_file.read(member.file_size)
