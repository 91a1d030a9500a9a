import pytest

from tests.imports.builders import build_workbook, save_workbook
from tests.imports.results import assert_refused, parse_rows
from windrow.imports.service import parse_customer_file

ROWS = [["Name", "Ort", "PLZ"], ["Møllegård", "Tønder", "6270"], ["Müller, Hans", "Dresden", "01067"]]


def build_text(delimiter=";", line_ending="\r\n"):
    return "".join(delimiter.join(row) + line_ending for row in ROWS)


def parse_text(text):
    return parse_rows("customers.csv", text.encode())


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_decodes_the_encoding(encoding):
    assert parse_rows("customers.csv", build_text().encode(encoding)) == ROWS


def test_reads_utf_16_with_tabs():
    assert parse_rows("customers.txt", build_text("\t").encode("utf-16")) == ROWS


@pytest.mark.parametrize("delimiter", [";", "\t", "|"])
def test_finds_the_delimiter(delimiter):
    assert parse_text(build_text(delimiter)) == ROWS


def test_keeps_a_quoted_comma_in_a_comma_separated_file():
    assert parse_text('Name,Town\n"Miller, John",Talstadt') == [["Name", "Town"], ["Miller, John", "Talstadt"]]


def test_prefers_the_semicolon_when_every_row_also_has_a_comma():
    assert parse_text("Name, Vorname;Ort\nMüller, Hans;Talstadt")[1] == ["Müller, Hans", "Talstadt"]


@pytest.mark.parametrize("line_ending", ["\n", "\r\n", "\r"])
def test_accepts_the_line_ending(line_ending):
    assert parse_text(build_text(line_ending=line_ending)) == ROWS


@pytest.mark.parametrize("declaration", ["sep=;", '"sep=;"', "SEP=;;;", "\ufeffsep=;"])
def test_leaves_out_a_delimiter_declaration(declaration):
    assert parse_text(f"{declaration}\r\n{build_text()}") == ROWS


def test_a_title_with_commas_does_not_change_the_delimiter():
    assert parse_text(f"Kunden, Stand Januar, Nord\n{build_text()}")[1:] == ROWS


def test_keeps_a_quoted_line_break_inside_its_cell():
    assert parse_text('Name;Ort\n"Hof\nBirkenweg";Talstadt')[1] == ["Hof\nBirkenweg", "Talstadt"]


def test_keeps_the_row_numbers_across_empty_rows():
    assert parse_text("\nName;Ort\n;\nHof;Talstadt\n;\n\n") == [[], ["Name", "Ort"], [], ["Hof", "Talstadt"]]


def test_trims_spaces_around_plain_and_quoted_cells():
    assert parse_text(' Hof ; "Tal;stadt" ;\xa0Weg') == [["Hof", "Tal;stadt", "Weg"]]


def test_unwraps_a_text_formula():
    assert parse_text('Hof;="01067"') == [["Hof", "01067"]]


def test_names_the_sheet_after_the_file():
    assert [sheet.name for sheet in parse_customer_file("Kunden 2026.CSV", b"Hof;Talstadt")] == ["Kunden 2026"]


@pytest.mark.parametrize("following_row_count", [1, 15_000])
def test_refuses_an_unclosed_quote_and_names_its_row(following_row_count):
    with assert_refused("unclosed_quote", match="row 2"):
        parse_text('Name;Ort\n"Hof;Talstadt\n' + "Gut;Oberau\n" * following_row_count)


@pytest.mark.parametrize("text", ["", "\r\n;;\r\n"])
def test_refuses_a_file_without_text(text):
    with assert_refused("no_rows"):
        parse_text(text)


def test_refuses_binary_content():
    with assert_refused("unknown_encoding"):
        parse_rows("customers.csv", save_workbook(build_workbook(ROWS)))
