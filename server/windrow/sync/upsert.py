from dataclasses import dataclass
from typing import Any, Generic

from windrow.sync.push_context import RecordT


@dataclass(frozen=True)
class Upsert(Generic[RecordT]):
    """A create or an update that has not been applied yet.

    For a create, stored_record is None and values holds every attribute. For an update, values holds the payload's.
    """

    stored_record: RecordT | None
    values: dict[str, Any]

    def __getitem__(self, name: str) -> Any:  # noqa: ANN401 - the type depends on name.
        """Return the value that the attribute has once the upsert is applied."""
        return self.values[name] if name in self.values else getattr(self.stored_record, name)

    def is_changing(self, name: str) -> bool:
        """Return whether the attribute gets a new value. In a create, that is any value but None."""
        return name in self.values and self.values[name] != getattr(self.stored_record, name, None)

    def get_changed_names(self) -> set[str]:
        return {name for name in self.values if self.is_changing(name)}
