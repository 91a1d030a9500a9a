import pytest
from shapely import MultiPolygon

from tests.imports.builders import SQUARE, build_geojson, build_shapefile, build_zip
from tests.imports.results import assert_refused, parse_features, parse_rows


@pytest.fixture(scope="module")
def oversized_zip():
    return build_zip({"fields.geojson": bytes(200 * 1024 * 1024 + 1)})


def test_accepts_20_000_rows_between_empty_rows():
    rows = parse_rows("customers.csv", b"Hof;Talstadt\n\n" * 20_000)

    assert rows.count(["Hof", "Talstadt"]) == 20_000


def test_refuses_20_001_rows():
    with assert_refused("too_many_rows", match="20,000"):
        parse_rows("customers.csv", b"Hof;Talstadt\n" * 20_001)


def test_counts_the_parts_of_all_layers_together():
    content = build_geojson([MultiPolygon([SQUARE] * 10_001)])

    with assert_refused("too_many_rows"):
        parse_features("fields.zip", build_zip({"north.geojson": content, "south.geojson": content}))


def test_refuses_a_shapefile_with_20_001_records():
    with assert_refused("too_many_rows"):
        parse_features("fields.zip", build_zip(build_shapefile(geometries=[SQUARE] * 20_001)))


def test_refuses_a_zip_that_unpacks_past_the_limit(oversized_zip):
    with assert_refused("unpacked_too_large", match="200 MB"):
        parse_features("fields.zip", oversized_zip)


def test_refuses_a_workbook_that_unpacks_past_the_limit(oversized_zip):
    with assert_refused("unpacked_too_large"):
        parse_rows("customers.xlsx", oversized_zip)


def test_refuses_attributes_that_repeat_past_the_unpacked_limit():
    content = build_geojson([MultiPolygon([SQUARE] * 2_100)], {"note": "long note " * 10_000})

    with assert_refused("unpacked_too_large"):
        parse_features("fields.geojson", content)
