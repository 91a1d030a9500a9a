"""Reads delimited text as spreadsheets save it."""

import csv
import re
from collections.abc import Iterator
from contextlib import suppress
from io import StringIO
from itertools import islice

from windrow.imports.errors import ImportErrorCode, ImportFileError
from windrow.imports.sheets import SourceSheet
from windrow.imports.text import decode_text

# The earlier delimiter wins a tie. The comma is last because it also occurs inside names and numbers.
DELIMITERS = "\t;|,"
SAMPLE_ROW_COUNT = 50
DELIMITER_DECLARATION_PATTERN = re.compile(r'"?sep=([^\w\r\n" ])[^\r\n]*(?:\r\n|\r|\n)', re.IGNORECASE)
# Exports write ="01067" so that Excel keeps the leading zero.
TEXT_FORMULA_PATTERN = re.compile(r'^="([^"]*)"$')


def read_csv(name: str, content: bytes) -> Iterator[SourceSheet]:
    text = decode_text(content)
    if declaration := DELIMITER_DECLARATION_PATTERN.match(text):
        yield SourceSheet(name, read_rows(text[declaration.end() :], declaration[1]))
    else:
        yield SourceSheet(name, read_rows(text, choose_delimiter(text)))


def choose_delimiter(text: str) -> str:
    """Return the delimiter that splits the most sample rows. csv.Sniffer raises on most files with a title."""
    return max(DELIMITERS, key=lambda delimiter: count_split_rows(text, delimiter))


def count_split_rows(text: str, delimiter: str) -> int:
    split_row_count = 0
    # The wrong delimiter can misplace a quote. read_rows reports the error if the chosen one does too.
    with suppress(ImportFileError):
        for row in islice(read_rows(text, delimiter), SAMPLE_ROW_COUNT):
            split_row_count += len(row) > 1
    return split_row_count


def read_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    # The appended blank line becomes an empty last row, unless a quoted cell is still open. strict=True would detect
    # that too, but it also refuses a space after a closing quote.
    reader = csv.reader(StringIO(f"{text}\n\n", newline=""), delimiter=delimiter, skipinitialspace=True)
    row: list[str] = []
    row_count = 0
    try:
        for row in reader:
            row_count += 1
            yield [TEXT_FORMULA_PATTERN.sub(r"\1", cell) for cell in row]
    except csv.Error as error:
        message = f"row {row_count + 1} has an unclosed quote or an oversized cell: {error}"
        raise ImportFileError(ImportErrorCode.UNCLOSED_QUOTE, message) from error
    if row:
        raise ImportFileError(ImportErrorCode.UNCLOSED_QUOTE, f"row {row_count} has an unclosed quote")
