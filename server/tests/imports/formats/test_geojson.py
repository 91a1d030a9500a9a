import json
import select
import socket

import pytest
import shapely
from shapely import GeometryCollection, MultiPolygon, Point

from tests.imports.builders import SECOND_SQUARE, SQUARE, SQUARE_WITH_HOLE, UTM_SQUARE, build_geojson
from tests.imports.results import assert_refused, parse_features, parse_polygons

FILE_NAME = "fields.geojson"
SQUARE_GEOMETRY = shapely.geometry.mapping(SQUARE)


def build_named_crs(name):
    return {"type": "name", "properties": {"name": name}}


def test_keeps_holes():
    assert parse_polygons(FILE_NAME, build_geojson([SQUARE_WITH_HOLE])) == [SQUARE_WITH_HOLE]


def test_drops_altitudes():
    assert parse_polygons(FILE_NAME, build_geojson([shapely.force_3d(SQUARE, 80)])) == [SQUARE]


@pytest.mark.parametrize(
    "geometry",
    [MultiPolygon([SQUARE, SECOND_SQUARE]), GeometryCollection([SQUARE, Point(10, 52), MultiPolygon([SECOND_SQUARE])])],
)
def test_splits_a_multi_part_geometry(geometry):
    assert parse_polygons(FILE_NAME, build_geojson([geometry])) == [SQUARE, SECOND_SQUARE]


def test_gives_each_part_the_attributes_of_its_feature():
    content = build_geojson([MultiPolygon([SQUARE, SECOND_SQUARE])], {"name": "Mill Field"})

    assert [feature.attributes for feature in parse_features(FILE_NAME, content)] == [{"name": "Mill Field"}] * 2


@pytest.mark.parametrize("document", [SQUARE_GEOMETRY, {"type": "Feature", "geometry": SQUARE_GEOMETRY}])
def test_reads_a_document_that_is_not_a_collection(document):
    assert parse_polygons(FILE_NAME, json.dumps(document).encode()) == [SQUARE]


def test_offers_the_feature_id_as_an_attribute():
    content = json.dumps({"type": "Feature", "id": 17, "geometry": SQUARE_GEOMETRY}).encode()

    assert parse_features(FILE_NAME, content)[0].attributes == {"id": "17"}


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
def test_decodes_the_encoding(encoding):
    document = {"type": "Feature", "properties": {"name": "Große Wiese"}, "geometry": SQUARE_GEOMETRY}
    content = json.dumps(document, ensure_ascii=False).encode(encoding)

    assert parse_features(FILE_NAME, content)[0].attributes == {"name": "Große Wiese"}


@pytest.mark.parametrize(
    "crs",
    [
        build_named_crs("EPSG:25832"),
        build_named_crs("urn:ogc:def:crs:EPSG::25832"),
        build_named_crs("/def/crs/EPSG/0/25832"),
        {"type": "EPSG", "properties": {"code": 25832}},
    ],
)
def test_reprojects_from_a_legacy_crs_member(crs):
    (polygon,) = parse_polygons(FILE_NAME, build_geojson([UTM_SQUARE], crs=crs))

    assert polygon.exterior.coords[0] == pytest.approx((10, 52), abs=1e-6)


@pytest.mark.parametrize("crs_name", ["urn:ogc:def:crs:OGC:1.3:CRS84", "urn:ogc:def:crs:EPSG::4326"])
def test_keeps_longitude_first_under_a_wgs84_crs_member(crs_name):
    assert parse_polygons(FILE_NAME, build_geojson([SQUARE], crs=build_named_crs(crs_name))) == [SQUARE]


def test_refuses_coordinates_in_metres_without_a_crs_member():
    with assert_refused("missing_projection", match="projection"):
        parse_features(FILE_NAME, build_geojson([UTM_SQUARE]))


@pytest.mark.parametrize("crs_name", ["EPSG:999999", "+proj=utm +zone=32 +datum=WGS84"])
def test_refuses_a_crs_name_that_is_no_known_epsg_code(crs_name):
    with assert_refused("unknown_projection", match="projection"):
        parse_features(FILE_NAME, build_geojson([UTM_SQUARE], crs=build_named_crs(crs_name)))


def test_does_not_connect_to_an_address_in_the_crs_member():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        crs = {"type": "link", "properties": {"href": f"http://127.0.0.1:{listener.getsockname()[1]}/crs"}}

        with assert_refused("unknown_projection"):
            parse_features(FILE_NAME, build_geojson([UTM_SQUARE], crs=crs))

        connected_listeners, _, _ = select.select([listener], [], [], 0)
        assert connected_listeners == []


@pytest.mark.parametrize("content", [b"", build_geojson([SQUARE])[:-20], b"[" * 200_000], ids=["empty", "cut", "deep"])
def test_refuses_invalid_json(content):
    with assert_refused("unreadable_file"):
        parse_features(FILE_NAME, content)


@pytest.mark.parametrize("content", [b"[1]", b'{"name": "windrow"}', b'{"features": [1, null]}'])
def test_refuses_json_that_is_not_geojson(content):
    with assert_refused("no_polygons"):
        parse_features("fields.json", content)
