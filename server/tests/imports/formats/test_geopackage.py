import sqlite3
from contextlib import closing

import pytest
from shapely import LineString

from tests.imports.builders import UTM_SQUARE, write_layer
from tests.imports.results import assert_refused, parse_features, parse_layer_names, parse_polygons


@pytest.fixture
def path(tmp_path):
    return tmp_path / "fields.gpkg"


def test_reprojects_by_the_crs_of_the_layer(path):
    write_layer(path, [UTM_SQUARE], crs="EPSG:25832")

    (polygon,) = parse_polygons(path.name, path.read_bytes())

    assert polygon.exterior.coords[0] == pytest.approx((10, 52), abs=1e-6)


def test_returns_every_polygon_layer(path):
    write_layer(path, layer="arable")
    write_layer(path, layer="grassland")

    assert parse_layer_names(path.name, path.read_bytes()) == ["arable", "grassland"]


def test_leaves_out_a_line_layer(path):
    write_layer(path, [LineString([(10, 52), (11, 52)])], layer="roads")
    write_layer(path, layer="arable")

    assert parse_layer_names(path.name, path.read_bytes()) == ["arable"]


def test_leaves_out_a_binary_column(path):
    write_layer(path, layer="arable", spatial_index=False)
    with closing(sqlite3.connect(path)) as connection:
        connection.executescript("ALTER TABLE arable ADD COLUMN photo BLOB; UPDATE arable SET photo = x'ffd8ff'")

    assert parse_features(path.name, path.read_bytes())[0].attributes == {"name": "Long Meadow"}


def test_formats_numeric_columns(path):
    write_layer(path, columns={"number": [17], "year": [2026.0], "area": [1.25], "slope": [float("nan")]})

    (feature,) = parse_features(path.name, path.read_bytes())

    assert feature.attributes == {"number": "17", "year": "2026", "area": "1.25"}


@pytest.mark.filterwarnings("ignore:'crs' was not provided")
def test_refuses_a_layer_without_a_crs(path):
    write_layer(path, [UTM_SQUARE], crs=None)

    with assert_refused("missing_projection", match="projection"):
        parse_features(path.name, path.read_bytes())


def test_refuses_a_truncated_file(path):
    write_layer(path)

    with assert_refused("unreadable_file"):
        parse_features(path.name, path.read_bytes()[:5_000])
