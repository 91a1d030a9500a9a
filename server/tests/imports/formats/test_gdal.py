import pyogrio
import pytest

from tests.imports.builders import build_shapefile, build_zip, write_layer
from tests.imports.results import assert_refused, parse_features


@pytest.fixture
def vrt(tmp_path):
    """A virtual dataset that exposes a GeoPackage on the server's disk."""
    source_path = tmp_path / "private.gpkg"
    write_layer(source_path, layer="private")
    layer = f'<OGRVRTLayer name="private"><SrcDataSource>{source_path}</SrcDataSource></OGRVRTLayer>'
    return f"<OGRVRTDataSource>{layer}</OGRVRTDataSource>".encode()


def test_only_the_shapefile_and_geopackage_drivers_are_registered():
    assert set(pyogrio.list_drivers()) == {"ESRI Shapefile", "GPKG"}


@pytest.mark.parametrize(
    ("file_name", "expected_code"),
    [
        ("fields.shp", "incomplete_shapefile"),
        ("fields.gpkg", "unreadable_file"),
        ("fields.kml", "no_polygons"),
        ("fields.geojson", "unreadable_file"),
    ],
)
def test_refuses_a_renamed_vrt(vrt, file_name, expected_code):
    with assert_refused(expected_code):
        parse_features(file_name, vrt)


def test_refuses_a_vrt_as_the_shp_file_of_a_complete_shapefile(vrt):
    with assert_refused("unreadable_file"):
        parse_features("fields.zip", build_zip(build_shapefile() | {"fields.shp": vrt}))
