import math

import pytest
from shapely import LineString, Point, Polygon

from tests.imports.builders import SELF_INTERSECTING_POLYGON, SQUARE, UTM_SQUARE, build_geojson
from tests.imports.results import assert_refused, parse_error_codes, parse_features, parse_polygons

FILE_NAME = "fields.geojson"


def build_circle(vertex_count):
    angles = [math.tau * index / vertex_count for index in range(vertex_count)]
    return Polygon([(10 + math.cos(angle) / 100, 52 + math.sin(angle) / 100) for angle in angles])


def build_ring_geometry(*positions):
    return {"type": "Polygon", "coordinates": [positions]}


@pytest.mark.parametrize(
    ("geometry", "expected_code"),
    [
        (None, "missing_geometry"),
        (SELF_INTERSECTING_POLYGON, "invalid_topology"),
        (Polygon([(10, 52), (10.001, 52), (10.002, 52)]), "invalid_topology"),
        (UTM_SQUARE, "coordinates_out_of_range"),
        (build_circle(5_001), "too_many_vertices"),
        ({"type": "Polygon"}, "malformed_geometry"),
        ({"type": "MultiPolygon", "coordinates": []}, "malformed_geometry"),
        (build_ring_geometry([10, 52], [11, 52]), "malformed_geometry"),
        (build_ring_geometry([10, 52], [11, 52], [11]), "malformed_geometry"),
        (build_ring_geometry([10, 52], [11, 52], [11, None]), "malformed_geometry"),
        (build_ring_geometry([10, 52], [11, 52], [11, math.nan]), "malformed_geometry"),
    ],
)
def test_reports_an_unusable_boundary_and_keeps_the_rest(geometry, expected_code):
    assert parse_error_codes(FILE_NAME, build_geojson([geometry, SQUARE])) == [expected_code, None]


def test_accepts_a_boundary_at_the_vertex_limit():
    assert parse_error_codes(FILE_NAME, build_geojson([build_circle(5_000)])) == [None]


def test_removes_repeated_vertices():
    first_vertex, *other_vertices = SQUARE.exterior.coords
    geometry = build_ring_geometry(first_vertex, first_vertex, *other_vertices)

    assert parse_polygons(FILE_NAME, build_geojson([geometry])) == [SQUARE]


def test_leaves_out_points_and_lines():
    content = build_geojson([Point(10, 52), SQUARE, LineString([(10, 52), (11, 52)])])

    assert parse_polygons(FILE_NAME, content) == [SQUARE]


@pytest.mark.parametrize("geometries", [[], [Point(10, 52)], [None]])
def test_refuses_a_file_without_polygons(geometries):
    with assert_refused("no_polygons"):
        parse_features(FILE_NAME, build_geojson(geometries))


def test_leaves_out_null_and_nested_attributes():
    content = build_geojson([SQUARE], {"name": "A", "owner": None, "crops": ["rye"], "soil": {"ph": 6}})

    assert parse_features(FILE_NAME, content)[0].attributes == {"name": "A"}


def test_removes_characters_that_a_record_cannot_store():
    content = build_geojson([SQUARE], {"name": "Long\x00 Meadow\ud83d"})

    assert parse_features(FILE_NAME, content)[0].attributes == {"name": "Long Meadow"}
