"""Reads a shapefile from its .shp file and the sidecar files of the same name."""

from collections.abc import Iterator, Mapping
from pathlib import Path, PurePath

from windrow.imports.errors import ImportErrorCode, ImportFileError
from windrow.imports.formats.gdal import list_polygon_layers, read_layer, write_dataset
from windrow.imports.layers import SourceLayer
from windrow.imports.text import match_encoding

EXTENSIONS = [".shp", ".shx", ".dbf", ".prj", ".cpg"]
# Maps each byte to the code point of the same value, so encoding the text again restores the bytes.
BYTE_PRESERVING_ENCODING = "ISO-8859-1"


def read_shapefile(shp_path: PurePath, files: Mapping[PurePath, bytes]) -> Iterator[SourceLayer]:
    name = shp_path.stem
    sidecar_paths = {extension: shp_path.with_suffix(extension) for extension in EXTENSIONS}
    contents = {extension: files[path] for extension, path in sidecar_paths.items() if files.get(path)}
    if ".shx" not in contents:
        message = f"shapefile name={name!r} has no .shx file; it must be zipped with its .shx, .dbf and .prj files"
        raise ImportFileError(ImportErrorCode.INCOMPLETE_SHAPEFILE, message)
    with write_dataset(name, contents) as base_path:
        path = base_path.with_suffix(".shp")
        if list_polygon_layers(path):
            yield read_layer(name, path, encoding=None if ".cpg" in contents else match_dbf_encoding(name, path))


def match_dbf_encoding(name: str, path: Path) -> str:
    """Return the encoding of the column names and text values, as a name that both GDAL and Python know."""
    features = read_layer(name, path, encoding=BYTE_PRESERVING_ENCODING).features
    texts = dict.fromkeys(
        text for feature in features for item in feature.attributes.items() for text in item if isinstance(text, str)
    )
    encoding = match_encoding("\n".join(texts).encode(BYTE_PRESERVING_ENCODING)).encoding
    return encoding.replace("_", "-").upper()
