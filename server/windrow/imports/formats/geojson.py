"""Reads GeoJSON without GDAL, which would fetch an address named in the `crs` member."""

import json
import re
from collections.abc import Iterator

from shapely import Polygon

from windrow.imports.errors import ImportErrorCode, ImportFileError
from windrow.imports.layers import SourceFeature, SourceLayer
from windrow.imports.polygons import WGS84, build_polygon
from windrow.imports.text import decode_text

# Matches EPSG:25832, urn:ogc:def:crs:EPSG::25832 and http://www.opengis.net/def/crs/EPSG/0/25832.
EPSG_NAME_PATTERN = re.compile(r"EPSG[:/](?:[\d.]*[:/])?(\d+)$", re.IGNORECASE)


def read_geojson(name: str, content: bytes) -> Iterator[SourceLayer]:
    try:
        document = json.loads(decode_text(content))
    except (ValueError, RecursionError) as error:
        raise ImportFileError(ImportErrorCode.UNREADABLE_FILE, f"dataset name={name!r} is not JSON: {error}") from error
    if isinstance(document, dict):
        yield SourceLayer(name, parse_crs(document.get("crs")), read_features(document))


def parse_crs(crs_member: object) -> str:
    """Return the EPSG code of a legacy `crs` member. Other text never reaches PROJ, where it could name a file."""
    match crs_member:
        case None:
            return WGS84
        case {"properties": {"name": str(crs_name)}} if crs_name.upper().endswith("CRS84"):
            return WGS84
        case {"properties": {"name": str(crs_name)}} if epsg_match := EPSG_NAME_PATTERN.search(crs_name):
            return f"EPSG:{epsg_match[1]}"
        case {"type": "EPSG", "properties": {"code": int(code)}}:
            return f"EPSG:{code}"
    raise ImportFileError(ImportErrorCode.UNKNOWN_PROJECTION, "crs member does not name a projection by its EPSG code")


def read_features(document: dict[str, object]) -> Iterator[SourceFeature]:
    for feature in list_features(document):
        properties = feature.get("properties")
        attributes = properties if isinstance(properties, dict) else {}
        if "id" in feature:
            attributes.setdefault("id", feature["id"])
        for polygon in read_polygons(feature.get("geometry")):
            yield SourceFeature(attributes, polygon)


def list_features(document: dict[str, object]) -> list[dict[str, object]]:
    """Return the features of a FeatureCollection, a single Feature or a bare geometry."""
    match document:
        case {"features": list(features)}:
            return [feature for feature in features if isinstance(feature, dict)]
        case {"type": "Feature"}:
            return [document]
        case _:
            return [{"geometry": document}]


def read_polygons(geometry: object) -> Iterator[Polygon | None]:
    match geometry:
        case None:
            yield None
        case {"type": "Polygon", "coordinates": list(rings)}:
            yield build_polygon(rings)
        case {"type": "MultiPolygon", "coordinates": list(parts)} if parts:
            yield from map(build_polygon, parts)
        case {"type": "Polygon" | "MultiPolygon"}:
            yield Polygon()
        case {"type": "GeometryCollection", "geometries": list(members)}:
            for member in members:
                yield from read_polygons(member)
