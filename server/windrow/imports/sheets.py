"""Turns the rows that a table format yields into the sheets of the response."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from windrow.imports.errors import ImportErrorCode, ImportFileError
from windrow.imports.limits import MAX_COLUMN_COUNT, MAX_ROW_COUNT, RowCounter
from windrow.imports.schemas import ImportSheet
from windrow.imports.text import format_value

LAST_SPREADSHEET_ROW_NUMBER = 1_048_576


@dataclass(frozen=True)
class SourceSheet:
    name: str
    rows: Iterable[Sequence[object]]


def build_sheets(source_sheets: Iterable[SourceSheet]) -> list[ImportSheet]:
    """Return the sheets that hold any text."""
    row_counter = RowCounter()
    sheets = []
    for source_sheet in source_sheets:
        if rows := build_rows(source_sheet.rows, row_counter):
            sheets.append(ImportSheet(name=format_value(source_sheet.name), rows=rows))
    if not sheets:
        raise ImportFileError(ImportErrorCode.NO_ROWS, "file has no visible sheet with a non-empty row")
    return sheets


def build_rows(source_rows: Iterable[Sequence[object]], row_counter: RowCounter) -> list[list[str]]:
    rows = []
    for row_number, values in enumerate(source_rows, start=1):
        if row_number > LAST_SPREADSHEET_ROW_NUMBER:
            raise ImportFileError(ImportErrorCode.TOO_MANY_ROWS, f"sheet reaches row_number={row_number}")
        if cells := build_cells(values):
            row_counter.count_row(cells)
            rows.append(cells)
        elif row_number <= MAX_ROW_COUNT:
            # Empty rows keep the row numbers of the preview equal to those of the spreadsheet.
            rows.append([])
    while rows and not rows[-1]:
        rows.pop()
    return rows


def build_cells(values: Sequence[object]) -> list[str]:
    cells = [format_value(value) for value in values[:MAX_COLUMN_COUNT]]
    while cells and not cells[-1]:
        cells.pop()
    return cells
