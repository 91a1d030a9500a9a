"""The reasons why a file, or one boundary in it, cannot be imported."""

from enum import StrEnum
from http import HTTPStatus

from windrow.core.errors import ApiError


class ImportErrorCode(StrEnum):
    UNSUPPORTED_FORMAT = "unsupported_format"
    UNREADABLE_FILE = "unreadable_file"
    UNKNOWN_ENCODING = "unknown_encoding"
    UNCLOSED_QUOTE = "unclosed_quote"
    UNPACKED_TOO_LARGE = "unpacked_too_large"
    TOO_MANY_ROWS = "too_many_rows"
    NO_ROWS = "no_rows"
    NO_POLYGONS = "no_polygons"
    INCOMPLETE_SHAPEFILE = "incomplete_shapefile"
    MISSING_PROJECTION = "missing_projection"
    UNKNOWN_PROJECTION = "unknown_projection"


class BoundaryErrorCode(StrEnum):
    MISSING_GEOMETRY = "missing_geometry"
    MALFORMED_GEOMETRY = "malformed_geometry"
    COORDINATES_OUT_OF_RANGE = "coordinates_out_of_range"
    TOO_MANY_VERTICES = "too_many_vertices"
    INVALID_TOPOLOGY = "invalid_topology"


class ImportFileError(ApiError):
    """Refuses the whole file. message never quotes GDAL's errors, which hold server paths."""

    def __init__(self, code: ImportErrorCode, message: str) -> None:
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, code, message)
