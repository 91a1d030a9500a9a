"""Reads the layers of a GeoPackage that can hold polygons."""

from collections.abc import Iterator

from windrow.imports.formats.gdal import list_polygon_layers, read_layer, write_dataset
from windrow.imports.layers import SourceLayer


def read_geopackage(name: str, content: bytes) -> Iterator[SourceLayer]:
    with write_dataset(name, {".gpkg": content}) as base_path:
        path = base_path.with_suffix(".gpkg")
        for layer_index, layer_name in list_polygon_layers(path):
            yield read_layer(layer_name, path, layer_index)
