"""Builds import files in memory."""

import json
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZIP_DEFLATED, ZipFile

import numpy as np
import pyogrio
import shapely
from openpyxl import Workbook
from shapely import Polygon

SQUARE = Polygon([(10, 52), (10, 52.0008987), (10.0014561, 52.0008987), (10.0014561, 52)])
SECOND_SQUARE = shapely.box(10.01, 52, 10.011, 52.001, ccw=False)
SQUARE_WITH_HOLE = Polygon(SQUARE.exterior, [shapely.box(10.0004, 52.0003, 10.0008, 52.0006).exterior])
SELF_INTERSECTING_POLYGON = Polygon([(10, 52), (10.001, 52.001), (10.001, 52), (10, 52.001)])
# In EPSG:25832. Its first vertex is 10° E, 52° N.
UTM_SQUARE = shapely.box(568_649.70, 5_761_510.32, 568_749.70, 5_761_610.32, ccw=False)


def build_zip(contents_by_name, compression=ZIP_DEFLATED):
    buffer = BytesIO()
    with ZipFile(buffer, "w", compression) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_geojson(geometries, properties=None, **members):
    """geometries holds Shapely geometries, or GeoJSON values for those that Shapely cannot represent."""
    features = [{"type": "Feature", "properties": properties, "geometry": geometry} for geometry in geometries]
    document = {"type": "FeatureCollection", "features": features, **members}
    return json.dumps(document, default=shapely.geometry.mapping).encode()


def build_kml(body):
    return f'<kml xmlns="http://www.opengis.net/kml/2.2"><Document>{body}</Document></kml>'.encode()


def build_kml_ring(positions, position_format="{},{}"):
    coordinates = " ".join(position_format.format(*position) for position in positions)
    return f"<LinearRing><coordinates>{coordinates}</coordinates></LinearRing>"


def build_kml_polygon(polygon=SQUARE, position_format="{},{}"):
    shell, *holes = (build_kml_ring(ring.coords, position_format) for ring in shapely.get_rings(polygon))
    inner_boundaries = "".join(f"<innerBoundaryIs>{hole}</innerBoundaryIs>" for hole in holes)
    return f"<Polygon><outerBoundaryIs>{shell}</outerBoundaryIs>{inner_boundaries}</Polygon>"


def build_placemark(name, body=None):
    return f"<Placemark><name>{name}</name>{body or build_kml_polygon()}</Placemark>"


def write_layer(path, geometries=(SQUARE,), columns=None, crs="EPSG:4326", **options):
    columns = columns or {"name": ["Long Meadow"] * len(geometries)}
    arrays = [np.array(values, dtype=object if isinstance(values[0], str) else None) for values in columns.values()]
    geometry_type = geometries[0].geom_type + (" Z" if geometries[0].has_z else "")
    wkb = shapely.to_wkb(geometries)
    pyogrio.raw.write(path, wkb, arrays, list(columns), geometry_type=geometry_type, crs=crs, **options)


def build_shapefile(name="fields", without=(), **layer):
    """Return the files of a shapefile by name, leaving out the extensions in without."""
    with TemporaryDirectory() as directory:
        write_layer(Path(directory, f"{name}.shp"), **layer)
        return {path.name: path.read_bytes() for path in Path(directory).iterdir() if path.suffix not in without}
