from zipfile import ZIP_BZIP2

import pytest

from tests.imports.builders import (
    SECOND_SQUARE,
    SQUARE,
    build_geojson,
    build_kml,
    build_placemark,
    build_shapefile,
    build_zip,
    write_layer,
)
from tests.imports.results import assert_refused, parse_features, parse_layer_names, parse_polygons

CENTRAL_DIRECTORY_SIGNATURE = b"PK\x01\x02"
FLAG_BITS_OFFSET = 8


@pytest.mark.parametrize("rename", ["export/2026/{}".format, "export\\{}".format, "../{}".format, str.upper])
def test_member_names_do_not_change_the_fields(rename):
    files = build_shapefile()
    renamed_files = {rename(name): content for name, content in files.items()}

    assert parse_features("fields.ZIP", build_zip(renamed_files)) == parse_features("fields.zip", build_zip(files))


@pytest.mark.parametrize("member_name", ["__MACOSX/._fields.shp", "._fields.shp", "old.shp/", "readme.pdf"])
def test_ignores_a_member_that_is_no_dataset(member_name):
    assert parse_polygons("fields.zip", build_zip(build_shapefile() | {member_name: b""})) == [SQUARE]


def test_keeps_shapefiles_of_the_same_name_in_two_directories_apart():
    files = {
        f"{directory}/{name}": content
        for directory, polygon in [("north", SQUARE), ("south", SECOND_SQUARE)]
        for name, content in build_shapefile(geometries=[polygon]).items()
    }

    assert parse_polygons("fields.zip", build_zip(files)) == [SQUARE, SECOND_SQUARE]


def test_reads_every_field_format_in_one_zip(tmp_path):
    write_layer(tmp_path / "d.gpkg")
    files = build_shapefile("a") | {
        "b.geojson": build_geojson([SQUARE]),
        "c.kml": build_kml(build_placemark("Long Meadow")),
        "d.gpkg": (tmp_path / "d.gpkg").read_bytes(),
    }

    assert parse_layer_names("fields.zip", build_zip(files)) == ["a", "b", "c", "d"]


def test_refuses_a_zip_without_a_field_format():
    with assert_refused("unsupported_format"):
        parse_features("fields.zip", build_zip({"application.pdf": b"%PDF"}))


def test_refuses_a_truncated_zip():
    with assert_refused("unreadable_file"):
        parse_features("fields.zip", build_zip(build_shapefile())[:-40])


def test_refuses_an_encrypted_zip():
    content = bytearray(build_zip({"fields.geojson": build_geojson([SQUARE])}))
    content[content.index(CENTRAL_DIRECTORY_SIGNATURE) + FLAG_BITS_OFFSET] |= 1

    with assert_refused("unreadable_file", match="encrypted"):
        parse_features("fields.zip", bytes(content))


def test_refuses_a_compression_method_with_unbounded_output():
    with assert_refused("unreadable_file", match="compress_type"):
        parse_features("fields.zip", build_zip(build_shapefile(), ZIP_BZIP2))
