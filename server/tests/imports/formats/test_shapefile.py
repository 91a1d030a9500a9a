import pytest
import shapely
from shapely import MultiPolygon, Point

from tests.imports.builders import SECOND_SQUARE, SQUARE, SQUARE_WITH_HOLE, UTM_SQUARE, build_shapefile, build_zip
from tests.imports.results import assert_refused, parse_error_codes, parse_features, parse_layer_names, parse_polygons

FILE_NAME = "fields.zip"
FIELD_NAME = "Große Wiese \N{EN DASH} „Süd“"


def build_zipped_shapefile(**options):
    return build_zip(build_shapefile(**options))


def test_reprojects_by_the_prj_file():
    (polygon,) = parse_polygons(FILE_NAME, build_zipped_shapefile(geometries=[UTM_SQUARE], crs="EPSG:25832"))

    assert polygon.exterior.coords[0] == pytest.approx((10, 52), abs=1e-6)


def test_applies_the_datum_shift():
    # This easting is the central meridian of Gauss-Krüger zone 3: 9° E in DHDN, and about 72 m further west in WGS84.
    square = shapely.box(3_500_000, 5_762_000, 3_500_100, 5_762_100, ccw=False)

    (polygon,) = parse_polygons(FILE_NAME, build_zipped_shapefile(geometries=[square], crs="EPSG:31467"))

    assert polygon.exterior.coords[0][0] == pytest.approx(8.99893, abs=5e-5)


def test_keeps_holes():
    assert parse_polygons(FILE_NAME, build_zipped_shapefile(geometries=[SQUARE_WITH_HOLE])) == [SQUARE_WITH_HOLE]


def test_drops_altitudes():
    assert parse_polygons(FILE_NAME, build_zipped_shapefile(geometries=[shapely.force_3d(SQUARE, 80)])) == [SQUARE]


def test_splits_a_multi_part_field():
    content = build_zipped_shapefile(geometries=[MultiPolygon([SQUARE, SECOND_SQUARE])])

    assert parse_polygons(FILE_NAME, content) == [SQUARE, SECOND_SQUARE]


def test_reports_a_record_without_geometry():
    assert parse_error_codes(FILE_NAME, build_zipped_shapefile(geometries=[SQUARE, None])) == [None, "missing_geometry"]


@pytest.mark.parametrize("encoding", ["UTF-8", "CP1252"])
@pytest.mark.parametrize("attributes", [{"name": FIELD_NAME}, {"FLÄCHE": "1"}, {"name": "Long Meadow"}])
def test_decodes_a_dbf_without_a_cpg_file(attributes, encoding):
    columns = {name: [value] for name, value in attributes.items()}
    content = build_zipped_shapefile(columns=columns, encoding=encoding, without=[".cpg"])

    assert parse_features(FILE_NAME, content)[0].attributes == attributes


def test_decodes_a_dbf_by_its_cpg_file():
    content = build_zipped_shapefile(columns={"name": ["Łąka"]}, encoding="CP1250")

    assert parse_features(FILE_NAME, content)[0].attributes == {"name": "Łąka"}


def test_reads_a_shapefile_without_a_dbf_file():
    assert parse_polygons(FILE_NAME, build_zipped_shapefile(without=[".dbf", ".cpg"])) == [SQUARE]


def test_returns_each_shapefile_of_a_zip_as_a_layer():
    content = build_zip(build_shapefile("arable") | build_shapefile("grassland.2026"))

    assert parse_layer_names(FILE_NAME, content) == ["arable", "grassland.2026"]


def test_leaves_out_a_point_shapefile():
    content = build_zip(build_shapefile("fields") | build_shapefile("gates", geometries=[Point(10, 52)]))

    assert parse_layer_names(FILE_NAME, content) == ["fields"]


def test_refuses_a_shapefile_without_a_prj_file():
    with assert_refused("missing_projection", match="projection"):
        parse_features(FILE_NAME, build_zipped_shapefile(without=[".prj"]))


def test_refuses_an_unknown_datum():
    crs = "+proj=tmerc +lon_0=9 +x_0=500000 +ellps=bessel +units=m"

    with assert_refused("unknown_projection", match="projection"):
        parse_features(FILE_NAME, build_zipped_shapefile(geometries=[UTM_SQUARE], crs=crs))


def test_refuses_a_damaged_prj_file():
    with assert_refused("unknown_projection", match="projection"):
        parse_features(FILE_NAME, build_zip(build_shapefile() | {"fields.prj": b'PROJCS["cut'}))


def test_refuses_a_shp_file_on_its_own():
    with assert_refused("incomplete_shapefile"):
        parse_features("fields.shp", build_shapefile()["fields.shp"])


def test_refuses_a_damaged_shp_file_without_naming_a_server_path():
    with assert_refused("unreadable_file") as error_info:
        parse_features(FILE_NAME, build_zip(build_shapefile() | {"fields.shp": b"damaged"}))

    assert "/" not in error_info.value.message
