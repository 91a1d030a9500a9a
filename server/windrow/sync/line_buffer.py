from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import delete, inspect
from sqlalchemy.orm import Session

from windrow.core.bulk_insert import insert_rows
from windrow.models.work_entry import Line, QuantityLine, TimeLine, WorkEntry
from windrow.sync.line_schemas import LineRecord

LINE_MODELS: dict[str, type[Line]] = {"time_lines": TimeLine, "quantity_lines": QuantityLine}


class LineBuffer:
    """The lists of lines that a push replaces, for one attribute of LINE_MODELS.

    Lines are most of a push's rows, so they are written in bulk at its end and never become ORM objects.
    """

    def __init__(self, attribute_name: str) -> None:
        self._attribute_name = attribute_name
        self._model = LINE_MODELS[attribute_name]
        self._lines_by_work_entry_id: dict[UUID, Sequence[LineRecord]] = {}
        self._outdated_work_entry_ids: set[UUID] = set()

    def get_lines(self, work_entry: WorkEntry) -> Sequence[Any]:
        """Return the lines from an earlier item of this push, or else the stored rows."""
        return self._lines_by_work_entry_id.get(work_entry.id, getattr(work_entry, self._attribute_name))

    def replace_lines(self, work_entry: WorkEntry, lines: Sequence[LineRecord]) -> None:
        if inspect(work_entry).persistent:
            self._outdated_work_entry_ids.add(work_entry.id)
        self._lines_by_work_entry_id[work_entry.id] = lines

    def write_lines(self, session: Session, company_id: UUID) -> None:
        model = self._model
        if self._outdated_work_entry_ids:
            session.execute(
                delete(model).where(
                    model.company_id == company_id, model.work_entry_id.in_(self._outdated_work_entry_ids)
                ),
                execution_options={"synchronize_session": False},
            )
        rows = [
            {"company_id": company_id, "work_entry_id": work_entry_id, "line_index": line_index, **vars(line)}
            for work_entry_id, lines in self._lines_by_work_entry_id.items()
            for line_index, line in enumerate(lines)
        ]
        insert_rows(session, model, rows)
