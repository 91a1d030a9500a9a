"""Reads a layer through GDAL, which is restricted to the shapefile and GeoPackage drivers on import."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import pyogrio
import shapely
from pyogrio.errors import CRSError, DataLayerError, DataSourceError
from shapely import GeometryCollection, MultiPolygon, Polygon

from windrow.imports.errors import ImportErrorCode, ImportFileError
from windrow.imports.layers import SourceFeature, SourceLayer
from windrow.imports.limits import MAX_ROW_COUNT, check_row_count

ALLOWED_DRIVERS = {"ESRI Shapefile", "GPKG"}


def restrict_drivers() -> None:
    """Unregister all other drivers. GDAL selects one by content, so a VRT named .shp would read the server's files."""
    skipped_drivers = pyogrio.list_drivers().keys() - ALLOWED_DRIVERS
    pyogrio.set_gdal_config_options({"OGR_SKIP": ",".join(skipped_drivers)})
    # pyogrio has no public function that applies OGR_SKIP after its import. A test asserts the resulting driver list.
    pyogrio.core._register_drivers()  # type: ignore[attr-defined]  # The stubs omit private functions.


restrict_drivers()


@contextmanager
def write_dataset(name: str, contents_by_extension: Mapping[str, bytes]) -> Iterator[Path]:
    """Yield the extensionless path of temporary files with a generated name, and translate GDAL's errors."""
    with TemporaryDirectory() as directory:
        base_path = Path(directory, "dataset")
        for extension, content in contents_by_extension.items():
            base_path.with_suffix(extension).write_bytes(content)
        try:
            yield base_path
        except CRSError as error:
            message = f"dataset name={name!r} has an unreadable projection"
            raise ImportFileError(ImportErrorCode.UNKNOWN_PROJECTION, message) from error
        except (DataSourceError, DataLayerError, ValueError) as error:
            message = f"dataset name={name!r} is not a valid shapefile or GeoPackage: {type(error).__name__}"
            raise ImportFileError(ImportErrorCode.UNREADABLE_FILE, message) from error


def list_polygon_layers(path: Path) -> list[tuple[int, str]]:
    """Return the index and the name of each layer whose geometry type allows polygons."""
    return [
        (layer_index, layer_name)
        for layer_index, (layer_name, geometry_type) in enumerate(pyogrio.list_layers(path))
        if geometry_type is not None and "Point" not in geometry_type and "LineString" not in geometry_type
    ]


def read_layer(name: str, path: Path, layer_index: int = 0, encoding: str | None = None) -> SourceLayer:
    metadata, _, geometries, columns = pyogrio.raw.read(
        path,
        layer=layer_index,
        encoding=encoding,
        force_2d=True,
        datetime_as_string=True,
        max_features=MAX_ROW_COUNT + 1,
    )
    if geometries is None:
        return SourceLayer(name, metadata["crs"], features=[])
    check_row_count(len(geometries))
    features: list[SourceFeature] = []
    for wkb, *values in zip(geometries, *(column.tolist() for column in columns), strict=True):
        attributes = dict(zip(metadata["fields"], values, strict=True))
        features.extend(SourceFeature(attributes, polygon) for polygon in read_polygons(wkb))
    return SourceLayer(name, metadata["crs"], features)


def read_polygons(wkb: bytes | None) -> Iterator[Polygon | None]:
    if wkb is None:
        yield None
    else:
        # "fix" closes an open ring, and returns None for a geometry that it cannot repair.
        yield from split_geometry(shapely.from_wkb(wkb, on_invalid="fix") or Polygon())


def split_geometry(geometry: shapely.Geometry) -> Iterator[Polygon]:
    if isinstance(geometry, Polygon):
        yield geometry
    elif isinstance(geometry, MultiPolygon | GeometryCollection):
        for part in geometry.geoms:
            yield from split_geometry(part)
