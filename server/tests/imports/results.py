"""Reads the parts of a parse result that tests assert on."""

from contextlib import contextmanager

import pytest
from shapely import Polygon

from windrow.imports.errors import ImportFileError
from windrow.imports.service import parse_customer_file, parse_field_file


def parse_rows(file_name, content):
    (sheet,) = parse_customer_file(file_name, content)
    return sheet.rows


def parse_features(file_name, content):
    return [feature for layer in parse_field_file(file_name, content) for feature in layer.features]


def parse_layer_names(file_name, content):
    return [layer.name for layer in parse_field_file(file_name, content)]


def parse_polygons(file_name, content):
    boundaries = [feature.boundary for feature in parse_features(file_name, content)]
    return [Polygon(boundary.coordinates[0], boundary.coordinates[1:]) for boundary in boundaries]


def parse_error_codes(file_name, content):
    return [feature.error and feature.error.code for feature in parse_features(file_name, content)]


@contextmanager
def assert_refused(expected_code, match=None):
    with pytest.raises(ImportFileError, match=match) as error_info:
        yield error_info
    assert error_info.value.code == expected_code
