"""Turns the bytes and the values of a file into text."""

import math
import re
from datetime import date, datetime

from charset_normalizer import CharsetMatch, from_bytes

from windrow.imports.errors import ImportErrorCode, ImportFileError

# Given every encoding as a candidate, charset-normalizer misreads about 40 % of short Western lists.
CANDIDATE_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# Control characters other than white space, zero-width spaces, byte order marks and lone surrogates.
UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff\ud800-\udfff]")


def match_encoding(content: bytes) -> CharsetMatch:
    match = from_bytes(content, cp_isolation=CANDIDATE_ENCODINGS).best()
    if match is None:
        raise ImportFileError(ImportErrorCode.UNKNOWN_ENCODING, f"content is not text in any of {CANDIDATE_ENCODINGS}")
    return match


def decode_text(content: bytes) -> str:
    return str(match_encoding(content))


def format_value(value: object) -> str:
    """Return the text of a cell or an attribute. It is empty for null, binary and nested values."""
    match value:
        case str():
            return UNPRINTABLE_PATTERN.sub("", value).strip()
        case int():
            return str(value)
        case float() if math.isfinite(value):
            return f"{value:.15g}"
        case datetime():
            return value.date().isoformat()
        case date():
            return value.isoformat()
        case _:
            return ""
