import re
from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.imports.builders import build_workbook, build_zip, save_workbook
from tests.imports.results import assert_refused, parse_rows
from windrow.imports.service import parse_customer_file

ROWS = [["Name", "Ort"], ["Hof Birkenweg", "Talstadt"]]
SHEET_MEMBER_NAME = "xl/worksheets/sheet1.xml"


def parse_workbook(workbook):
    return parse_rows("customers.xlsx", save_workbook(workbook))


def parse_sheet_names(workbook):
    return [sheet.name for sheet in parse_customer_file("customers.xlsx", save_workbook(workbook))]


def build_edited_xlsx(pattern, replacement):
    """Return a workbook of ROWS with one substitution in the XML of its sheet."""
    with ZipFile(BytesIO(save_workbook(build_workbook(ROWS)))) as archive:
        members = {name: archive.read(name) for name in archive.namelist()}
    members[SHEET_MEMBER_NAME], substitution_count = re.subn(pattern, replacement, members[SHEET_MEMBER_NAME])
    assert substitution_count == 1
    return build_zip(members)


@pytest.mark.parametrize(
    ("value", "number_format", "expected_text"),
    [
        (1067, "00000", "01067"),
        (1067, '"D-"00000', "01067"),
        (1067, r"\D\-00000", "01067"),
        (1067, "0####", "01067"),
        (1713920011, "0000 0000000", "01713920011"),
        (1067, "General", "1067"),
        (1067, "#,##0.00", "1067"),
        (491713920011.0, "General", "491713920011"),
        (12.5, "General", "12.5"),
        ("01067", "@", "01067"),
        (date(2026, 7, 14), "DD.MM.YYYY", "2026-07-14"),
    ],
)
def test_formats_the_cell(value, number_format, expected_text):
    workbook = build_workbook([[value]])
    workbook.active["A1"].number_format = number_format

    assert parse_workbook(workbook) == [[expected_text]]


def test_an_error_value_is_an_empty_cell():
    assert parse_workbook(build_workbook([["Hof", "#N/A", "Talstadt"]])) == [["Hof", "", "Talstadt"]]


def test_leaves_out_a_stray_cell_in_the_last_column():
    rows = [[f"Hof {index}", "Talstadt"] for index in range(5_000)]
    workbook = build_workbook(rows)
    workbook.active["XFD7"] = "stray"

    assert parse_workbook(workbook) == rows


def test_reads_cells_outside_the_stored_dimensions():
    content = build_edited_xlsx(rb'<dimension ref="A1:B2"', rb'<dimension ref="A1:A1"')

    assert parse_rows("customers.xlsx", content) == ROWS


def test_returns_every_sheet():
    workbook = build_workbook(ROWS)
    workbook.create_sheet("Süd").append(ROWS[0])

    assert parse_sheet_names(workbook) == ["Sheet", "Süd"]


@pytest.mark.parametrize("sheet_state", ["hidden", "veryHidden"])
def test_leaves_out_a_hidden_sheet(sheet_state):
    workbook = build_workbook(ROWS)
    workbook.copy_worksheet(workbook.active).sheet_state = sheet_state

    assert parse_sheet_names(workbook) == ["Sheet"]


def test_leaves_out_an_empty_sheet():
    workbook = build_workbook(ROWS)
    workbook.create_sheet("Tabelle2")

    assert parse_sheet_names(workbook) == ["Sheet"]


@pytest.mark.parametrize("content", [b"Name;Ort", build_zip({"word/document.xml": "<document/>"})], ids=["csv", "docx"])
def test_refuses_another_format_named_xlsx(content):
    with assert_refused("unreadable_file"):
        parse_rows("customers.xlsx", content)


def test_refuses_a_sheet_with_damaged_xml():
    with assert_refused("unreadable_file"):
        parse_rows("customers.xlsx", build_edited_xlsx(rb"</sheetData>", b""))


def test_refuses_a_sheet_that_declares_an_entity():
    content = build_edited_xlsx(rb"<worksheet", b'<!DOCTYPE worksheet [<!ENTITY name "Hof">]><worksheet')

    with assert_refused("unreadable_file"):
        parse_rows("customers.xlsx", content)


def test_refuses_a_row_number_that_no_spreadsheet_has():
    with assert_refused("too_many_rows"):
        parse_rows("customers.xlsx", build_edited_xlsx(rb'<row r="2"', b'<row r="999999999999"'))
