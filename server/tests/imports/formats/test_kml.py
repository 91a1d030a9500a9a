import pytest

from tests.imports.builders import (
    SECOND_SQUARE,
    SQUARE,
    SQUARE_WITH_HOLE,
    build_kml,
    build_kml_polygon,
    build_kml_ring,
    build_placemark,
    build_zip,
)
from tests.imports.results import assert_refused, parse_features, parse_layer_names, parse_polygons
from windrow.imports.service import parse_field_file

FILE_NAME = "farm.kml"
PIN = build_placemark("Yard", "<Point><coordinates>10,52,0</coordinates></Point>")
IMAGE_OVERLAY = """
<GroundOverlay>
  <name>Aerial photo</name>
  <LatLonBox><north>52.1</north><south>52</south><east>10.1</east><west>10</west></LatLonBox>
</GroundOverlay>
"""


def build_folder(name, *children):
    return f"<Folder><name>{name}</name>{''.join(children)}</Folder>"


def test_each_nested_folder_is_a_layer_of_its_own_polygons():
    polygon = build_kml_polygon(position_format="{},{},85.5")
    first, second, third = (build_placemark(name, polygon) for name in "ABC")
    content = build_kml(build_folder("Farm", first, PIN, IMAGE_OVERLAY, build_folder("Grassland", second, third)))

    layers = parse_field_file(FILE_NAME, content)

    names_by_layer = {layer.name: [feature.attributes["name"] for feature in layer.features] for layer in layers}
    assert names_by_layer == {"Farm": ["A"], "Grassland": ["B", "C"]}


def test_leaves_out_a_folder_without_polygons():
    content = build_kml(build_folder("Pins", PIN) + build_folder("Fields", build_placemark("A")))

    assert parse_layer_names(FILE_NAME, content) == ["Fields"]


def test_names_an_unnamed_document_after_the_file():
    assert parse_layer_names(FILE_NAME, build_kml(build_placemark("A"))) == ["farm"]


@pytest.mark.parametrize("position_format", ["{},{}", "{},{},0", "{}, {}, 0", "\n\t{},{},120.5\n"])
def test_reads_the_position_format(position_format):
    content = build_kml(build_placemark("A", build_kml_polygon(position_format=position_format)))

    assert parse_polygons(FILE_NAME, content) == [SQUARE]


def test_closes_an_open_ring():
    open_ring = build_kml_ring(SECOND_SQUARE.exterior.coords[:-1])
    open_placemark = build_placemark("B", f"<Polygon><outerBoundaryIs>{open_ring}</outerBoundaryIs></Polygon>")

    assert parse_polygons(FILE_NAME, build_kml(build_placemark("A") + open_placemark)) == [SQUARE, SECOND_SQUARE]


def test_keeps_holes():
    content = build_kml(build_placemark("A", build_kml_polygon(SQUARE_WITH_HOLE)))

    assert parse_polygons(FILE_NAME, content) == [SQUARE_WITH_HOLE]


def test_splits_a_multi_geometry():
    geometry = f"<MultiGeometry>{build_kml_polygon(SQUARE)}{build_kml_polygon(SECOND_SQUARE)}</MultiGeometry>"

    assert parse_polygons(FILE_NAME, build_kml(build_placemark("A", geometry))) == [SQUARE, SECOND_SQUARE]


@pytest.mark.parametrize(
    "data",
    [
        '<Data name="Kunde"><value>Ölmühle</value></Data>',
        '<SchemaData><SimpleData name="Kunde"><![CDATA[Ölmühle]]></SimpleData></SchemaData>',
    ],
)
def test_reads_extended_data(data):
    content = build_kml(build_placemark("A", f"<ExtendedData>{data}</ExtendedData>{build_kml_polygon()}"))

    assert parse_features(FILE_NAME, content)[0].attributes == {"name": "A", "Kunde": "Ölmühle"}


@pytest.mark.parametrize(
    "start",
    [
        "<kml>",
        '<kml xmlns="http://earth.google.com/kml/2.1">',
        '<kml xsi:schemaLocation="kml22.xsd">',
        '\n<?xml version="1.0" encoding="UTF-8"?><kml>',
        '\ufeff<?xml version="1.0" encoding="UTF-8"?><kml>',
    ],
)
def test_accepts_the_document_start(start):
    assert parse_polygons(FILE_NAME, f"{start}{build_placemark('A')}</kml>".encode()) == [SQUARE]


def test_reads_a_kmz():
    content = build_zip({"doc.kml": build_kml(build_placemark("A")), "files/icon.png": b"\x89PNG"})

    assert parse_polygons("farm.kmz", content) == [SQUARE]


def test_refuses_an_external_entity(tmp_path):
    secret_path = tmp_path / "secret.txt"
    secret_path.write_text("secret")
    doctype = f'<!DOCTYPE kml [<!ENTITY secret SYSTEM "{secret_path.as_uri()}">]>'.encode()

    with assert_refused("unreadable_file"):
        parse_features(FILE_NAME, doctype + build_kml(build_placemark("&secret;")))


def test_refuses_an_internal_entity():
    with assert_refused("unreadable_file"):
        parse_features(FILE_NAME, b'<!DOCTYPE kml [<!ENTITY name "A">]>' + build_kml(build_placemark("&name;")))


@pytest.mark.parametrize("content", [b"", b"<kml><Document>", b'<?xml version="1.0" encoding="unknown"?><kml/>'])
def test_refuses_malformed_xml(content):
    with assert_refused("unreadable_file"):
        parse_features(FILE_NAME, content)
