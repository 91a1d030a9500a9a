"""The base class of every request and response body, and the text types that they share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from windrow.core.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH

# PostgreSQL cannot store NUL in text.
TEXT_PATTERN = r"^[^\x00]*$"
NON_BLANK_TEXT_PATTERN = r"^\s*[^\x00\s][^\x00]*$"

Name = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH, pattern=NON_BLANK_TEXT_PATTERN)]
ShortText = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH, pattern=TEXT_PATTERN)]
Note = Annotated[str, StringConstraints(max_length=MAX_NOTE_LENGTH, pattern=TEXT_PATTERN)]
Currency = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        extra="forbid",
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )
