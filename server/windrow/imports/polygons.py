"""Builds, reprojects and checks the polygons of a layer."""

from collections.abc import Sequence
from functools import lru_cache
from typing import Any

import shapely
from pyproj import Transformer
from pyproj.exceptions import ProjError
from shapely import LinearRing, Polygon

from windrow.core.limits import MAX_BOUNDARY_VERTEX_COUNT
from windrow.imports.errors import BoundaryErrorCode, ImportErrorCode, ImportFileError
from windrow.imports.schemas import BoundaryError

WGS84 = "EPSG:4326"
# About 1 mm. Further digits would only enlarge the workspace on every device.
COORDINATE_DECIMAL_PLACES = 8


def build_polygon(rings: Sequence[Any]) -> Polygon:
    """Return the closed two-dimensional polygon of rings (the shell, then the holes); an empty one if malformed."""
    try:
        shell, *holes = rings
        return Polygon(build_ring(shell), [build_ring(hole) for hole in holes if hole])
    except (OverflowError, TypeError, ValueError, shapely.GEOSException):
        return Polygon()


def build_ring(positions: Sequence[Any]) -> LinearRing:
    return shapely.linearrings([(float(x), float(y)) for x, y, *_ in positions], handle_nan="error")


@lru_cache(maxsize=32)
def get_transformer(crs: str) -> Transformer:
    try:
        # A ballpark transformation ignores the datum shift, which moves a field by more than 100 m.
        return Transformer.from_crs(crs, WGS84, always_xy=True, allow_ballpark=False)
    except ProjError as error:
        message = f"projection crs={crs[:200]!r} has no known transformation to WGS84"
        raise ImportFileError(ImportErrorCode.UNKNOWN_PROJECTION, message) from error


def reproject_polygons(polygons: list[Polygon | None], crs: str) -> list[Polygon | None]:
    """Return polygons in WGS84. All of their coordinates are transformed in one call."""
    coordinates = shapely.get_coordinates(polygons)
    coordinates[:, 0], coordinates[:, 1] = get_transformer(crs).transform(coordinates[:, 0], coordinates[:, 1])
    return list(shapely.set_coordinates(polygons, coordinates.round(COORDINATE_DECIMAL_PLACES)))


def is_in_wgs84_range(polygon: Polygon) -> bool:
    min_lng, min_lat, max_lng, max_lat = polygon.bounds
    return -180 <= min_lng <= max_lng <= 180 and -90 <= min_lat <= max_lat <= 90


def find_boundary_error(polygon: Polygon) -> BoundaryError | None:
    """Return the reason why polygon, in WGS84, cannot be the boundary of a field."""
    if polygon.is_empty:
        message = "polygon has a ring with fewer than 3 positions, or a position that is not two numbers"
        return BoundaryError(code=BoundaryErrorCode.MALFORMED_GEOMETRY, message=message)
    if not is_in_wgs84_range(polygon):
        message = f"bounds={polygon.bounds} are not WGS84 degrees"
        return BoundaryError(code=BoundaryErrorCode.COORDINATES_OUT_OF_RANGE, message=message)
    vertex_count = sum(len(ring.coords) - 1 for ring in shapely.get_rings(polygon))
    if vertex_count > MAX_BOUNDARY_VERTEX_COUNT:
        message = f"vertex_count={vertex_count} exceeds {MAX_BOUNDARY_VERTEX_COUNT}"
        return BoundaryError(code=BoundaryErrorCode.TOO_MANY_VERTICES, message=message)
    if not polygon.is_valid:
        return BoundaryError(code=BoundaryErrorCode.INVALID_TOPOLOGY, message=shapely.is_valid_reason(polygon))
    return None
