import re
from dataclasses import dataclass

CURSOR_PATTERN = re.compile(r"([0-9]{1,18})\.([01])\.([0-9]{1,18})")


@dataclass(frozen=True)
class Cursor:
    """The last change that a device pulled, and the conditions under which it pulled it."""

    restore_epoch: int
    can_view_costs: bool
    change_number: int


def encode_cursor(cursor: Cursor) -> str:
    return f"{cursor.restore_epoch}.{cursor.can_view_costs:d}.{cursor.change_number}"


def decode_cursor(text: str, latest_cursor: Cursor) -> Cursor | None:
    """Return the cursor in text, or None if a pull cannot continue from it to latest_cursor."""
    match = CURSOR_PATTERN.fullmatch(text)
    if match is None:
        return None
    cursor = Cursor(restore_epoch=int(match[1]), can_view_costs=match[2] == "1", change_number=int(match[3]))
    is_valid = (
        cursor.restore_epoch == latest_cursor.restore_epoch
        and cursor.can_view_costs == latest_cursor.can_view_costs
        and cursor.change_number <= latest_cursor.change_number
    )
    return cursor if is_valid else None
