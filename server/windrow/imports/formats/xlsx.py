"""Reads the visible sheets of an Excel workbook."""

import re
from collections.abc import Iterator
from contextlib import closing, contextmanager
from io import BytesIO

from openpyxl import load_workbook
from openpyxl.cell.cell import TYPE_ERROR, Cell, MergedCell
from openpyxl.worksheet.worksheet import Worksheet

from windrow.imports.archives import read_archive
from windrow.imports.errors import ImportErrorCode, ImportFileError
from windrow.imports.limits import MAX_COLUMN_COUNT
from windrow.imports.sheets import SourceSheet
from windrow.imports.text import format_value

# Quoted or escaped text, a [locale] and separators, as in the postcode format "D-"00000.
FORMAT_LITERAL_PATTERN = re.compile(r'"[^"]*"|\\.|\[[^\]]*\]|[ ()/-]')
ZERO_PADDED_FORMAT_PATTERN = re.compile(r"0[0#]*")


def read_xlsx(name: str, content: bytes) -> Iterator[SourceSheet]:
    # openpyxl has no size limit of its own, so the archive has to pass read_archive first.
    read_archive(content)
    with translate_openpyxl_errors(name):
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    with closing(workbook):
        for worksheet in workbook.worksheets:
            if worksheet.sheet_state == Worksheet.SHEETSTATE_VISIBLE:
                # The stored dimensions can be too small, or pad every row out to one stray cell.
                worksheet.reset_dimensions()
                yield SourceSheet(worksheet.title, read_rows(name, worksheet.iter_rows()))


def read_rows(name: str, cell_rows: Iterator[tuple[Cell | MergedCell, ...]]) -> Iterator[list[str]]:
    with translate_openpyxl_errors(name):
        for cells in cell_rows:
            yield [format_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]


def format_cell(cell: Cell | MergedCell) -> str:
    """Return the text of cell, with the leading zeros that its number format displays."""
    if cell.data_type == TYPE_ERROR:
        return ""
    text = format_value(cell.value)
    if isinstance(cell.value, int | float):
        digit_format = FORMAT_LITERAL_PATTERN.sub("", cell.number_format).partition(";")[0]
        if ZERO_PADDED_FORMAT_PATTERN.fullmatch(digit_format):
            return text.zfill(len(digit_format))
    return text


@contextmanager
def translate_openpyxl_errors(name: str) -> Iterator[None]:
    try:
        yield
    # openpyxl has no error class for a damaged workbook: it raises KeyError, TypeError, OSError, ParseError and others.
    except Exception as error:
        message = f"workbook name={name!r} is not valid XLSX: {type(error).__name__}"
        raise ImportFileError(ImportErrorCode.UNREADABLE_FILE, message) from error
