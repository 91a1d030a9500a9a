"""Reads KML without GDAL, which turns image overlays into polygons and is slow on many folders."""

from collections.abc import Iterator
from xml.etree.ElementTree import Element, TreeBuilder
from xml.sax import ContentHandler, SAXException
from xml.sax.xmlreader import AttributesImpl

from defusedxml.sax import parseString
from shapely import Polygon

from windrow.imports.errors import ImportErrorCode, ImportFileError
from windrow.imports.layers import SourceFeature, SourceLayer
from windrow.imports.polygons import WGS84, build_polygon


class LocalNameHandler(ContentHandler):
    """Builds a tree without namespaces. KML has had several, and ArcGIS writes a prefix that it never declares."""

    def __init__(self) -> None:
        super().__init__()
        self.builder = TreeBuilder()

    def startElement(self, name: str, attrs: AttributesImpl) -> None:  # noqa: N802 (overrides ContentHandler)
        self.builder.start(name.rpartition(":")[2], dict(attrs.items()))

    def endElement(self, name: str) -> None:  # noqa: N802 (overrides ContentHandler)
        self.builder.end(name.rpartition(":")[2])

    def characters(self, content: str) -> None:
        self.builder.data(content)


def read_kml(name: str, content: bytes) -> Iterator[SourceLayer]:
    """Yield one layer for each folder or document that directly holds placemarks."""
    handler = LocalNameHandler()
    try:
        parseString(content.lstrip(), handler)
    # defusedxml raises a ValueError for an entity, and expat a LookupError for an unknown encoding.
    except (SAXException, ValueError, LookupError) as error:
        message = f"dataset name={name!r} is not well-formed XML without entities: {type(error).__name__}"
        raise ImportFileError(ImportErrorCode.UNREADABLE_FILE, message) from error
    for container in handler.builder.close().iter():
        if placemarks := container.findall("Placemark"):
            yield SourceLayer(container.findtext("name") or name, WGS84, read_features(placemarks))


def read_features(placemarks: list[Element]) -> Iterator[SourceFeature]:
    for placemark in placemarks:
        attributes = read_attributes(placemark)
        for polygon_element in placemark.iter("Polygon"):
            yield SourceFeature(attributes, read_polygon(polygon_element))


def read_attributes(placemark: Element) -> dict[str, str | None]:
    attributes = {"name": placemark.findtext("name"), "description": placemark.findtext("description")}
    for data in placemark.iterfind("ExtendedData/Data[@name]"):
        attributes[data.attrib["name"]] = data.findtext("value")
    for data in placemark.iterfind("ExtendedData/SchemaData/SimpleData[@name]"):
        attributes[data.attrib["name"]] = data.text
    return attributes


def read_polygon(polygon_element: Element) -> Polygon:
    shell_text = polygon_element.findtext("outerBoundaryIs/LinearRing/coordinates", "")
    hole_texts = [hole.text or "" for hole in polygon_element.iterfind("innerBoundaryIs/LinearRing/coordinates")]
    return build_polygon([split_positions(text) for text in [shell_text, *hole_texts]])


def split_positions(text: str) -> list[list[str]]:
    """Split "lng,lat[,altitude] ..." into positions. Like Google Earth, allow spaces around the commas."""
    compact_text = ",".join(part.strip() for part in text.split(","))
    return [position.split(",") for position in compact_text.split()]
