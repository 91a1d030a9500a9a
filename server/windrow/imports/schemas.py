from typing import Literal

from windrow.core.schemas import Schema
from windrow.imports.errors import BoundaryErrorCode


class ImportSheet(Schema):
    """A row ends at its last non-empty cell, so rows differ in length and an empty row has no cells."""

    name: str
    rows: list[list[str]]


class CustomerImportResponse(Schema):
    sheets: list[ImportSheet]


class ImportBoundary(Schema):
    """A valid two-dimensional GeoJSON Polygon in WGS84."""

    type: Literal["Polygon"] = "Polygon"
    coordinates: list[list[tuple[float, float]]]


class BoundaryError(Schema):
    code: BoundaryErrorCode
    message: str


class ImportFeature(Schema):
    """One polygon part with its non-empty attributes. Exactly one of boundary and error is null."""

    attributes: dict[str, str]
    boundary: ImportBoundary | None = None
    error: BoundaryError | None = None


class ImportLayer(Schema):
    name: str
    features: list[ImportFeature]


class FieldImportResponse(Schema):
    layers: list[ImportLayer]
