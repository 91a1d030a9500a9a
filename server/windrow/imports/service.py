"""Selects the reader of a file by its extension."""

from collections.abc import Iterator, Mapping
from pathlib import PurePath

from windrow.imports.archives import parse_path, read_archive
from windrow.imports.errors import ImportErrorCode, ImportFileError
from windrow.imports.formats.csv import read_csv
from windrow.imports.formats.geojson import read_geojson
from windrow.imports.formats.geopackage import read_geopackage
from windrow.imports.formats.kml import read_kml
from windrow.imports.formats.shapefile import read_shapefile
from windrow.imports.formats.xlsx import read_xlsx
from windrow.imports.layers import SourceLayer, build_layers
from windrow.imports.schemas import ImportLayer, ImportSheet
from windrow.imports.sheets import build_sheets

SHEET_READERS = {".csv": read_csv, ".tsv": read_csv, ".txt": read_csv, ".xlsx": read_xlsx, ".xlsm": read_xlsx}
LAYER_READERS = {".geojson": read_geojson, ".json": read_geojson, ".gpkg": read_geopackage, ".kml": read_kml}
SHAPEFILE_EXTENSION = ".shp"
DATASET_EXTENSIONS = [SHAPEFILE_EXTENSION, *LAYER_READERS]
ARCHIVE_EXTENSIONS = [".zip", ".kmz"]


def parse_customer_file(file_name: str, content: bytes) -> list[ImportSheet]:
    path = parse_path(file_name)
    read_sheets = SHEET_READERS.get(path.suffix.lower())
    if read_sheets is None:
        message = f"file name={path.name!r} has none of the extensions {list(SHEET_READERS)}"
        raise ImportFileError(ImportErrorCode.UNSUPPORTED_FORMAT, message)
    return build_sheets(read_sheets(path.stem, content))


def parse_field_file(file_name: str, content: bytes) -> list[ImportLayer]:
    path = parse_path(file_name)
    files = read_archive(content) if path.suffix.lower() in ARCHIVE_EXTENSIONS else {path: content}
    if not any(file_path.suffix.lower() in DATASET_EXTENSIONS for file_path in files):
        message = f"file name={path.name!r} holds no dataset with one of the extensions {DATASET_EXTENSIONS}"
        raise ImportFileError(ImportErrorCode.UNSUPPORTED_FORMAT, message)
    return build_layers(read_datasets(files))


def read_datasets(files: Mapping[PurePath, bytes]) -> Iterator[SourceLayer]:
    for path, content in files.items():
        extension = path.suffix.lower()
        if extension == SHAPEFILE_EXTENSION:
            yield from read_shapefile(path, files)
        elif extension in LAYER_READERS:
            yield from LAYER_READERS[extension](path.stem, content)
