"""Turns the polygons that a field format yields into the layers of the response."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass

import shapely
from shapely import Polygon

from windrow.imports.errors import BoundaryErrorCode, ImportErrorCode, ImportFileError
from windrow.imports.limits import RowCounter
from windrow.imports.polygons import find_boundary_error, is_in_wgs84_range, reproject_polygons
from windrow.imports.schemas import BoundaryError, ImportBoundary, ImportFeature, ImportLayer
from windrow.imports.text import format_value


@dataclass(frozen=True)
class SourceFeature:
    """One polygon part. polygon is None if the feature has no geometry, and empty if its geometry is malformed."""

    attributes: Mapping[str, object]
    polygon: Polygon | None


@dataclass(frozen=True)
class SourceLayer:
    name: str
    crs: str | None
    features: Iterable[SourceFeature]


def build_layers(source_layers: Iterable[SourceLayer]) -> list[ImportLayer]:
    """Return the layers that hold any polygon."""
    row_counter = RowCounter()
    layers = []
    for source_layer in source_layers:
        if features := build_features(source_layer, row_counter):
            layers.append(ImportLayer(name=format_value(source_layer.name), features=features))
    if not layers:
        raise ImportFileError(ImportErrorCode.NO_POLYGONS, "file has no layer with a polygon")
    return layers


def build_features(layer: SourceLayer, row_counter: RowCounter) -> list[ImportFeature]:
    attribute_rows = []
    polygons = []
    for feature in layer.features:
        attributes = format_attributes(feature.attributes)
        row_counter.count_row([*attributes.keys(), *attributes.values()])
        attribute_rows.append(attributes)
        polygons.append(feature.polygon)
    if all(polygon is None for polygon in polygons):
        return []
    return list(map(build_feature, attribute_rows, reproject_layer(layer, polygons)))


def format_attributes(attributes: Mapping[str, object]) -> dict[str, str]:
    return {format_value(name): text for name, value in attributes.items() if (text := format_value(value))}


def reproject_layer(layer: SourceLayer, polygons: list[Polygon | None]) -> list[Polygon | None]:
    if layer.crs is None:
        raise ImportFileError(ImportErrorCode.MISSING_PROJECTION, f"layer name={layer.name!r} has no projection")
    wgs84_polygons = reproject_polygons(polygons, layer.crs)
    located_polygons = [polygon for polygon in wgs84_polygons if polygon is not None and not polygon.is_empty]
    if located_polygons and not any(is_in_wgs84_range(polygon) for polygon in located_polygons):
        message = f"layer name={layer.name!r} does not declare its projection: its coordinates are out of range"
        raise ImportFileError(ImportErrorCode.MISSING_PROJECTION, message)
    return wgs84_polygons


def build_feature(attributes: dict[str, str], polygon: Polygon | None) -> ImportFeature:
    if polygon is None:
        missing_error = BoundaryError(code=BoundaryErrorCode.MISSING_GEOMETRY, message="feature has no geometry")
        return ImportFeature(attributes=attributes, error=missing_error)
    if error := find_boundary_error(polygon):
        return ImportFeature(attributes=attributes, error=error)
    boundary = ImportBoundary.model_validate_json(shapely.to_geojson(shapely.remove_repeated_points(polygon)))
    return ImportFeature(attributes=attributes, boundary=boundary)
