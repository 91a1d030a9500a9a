"""The types of record attributes. Each is bounded, so that PostgreSQL can store every valid value."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, WithJsonSchema

from windrow.core.limits import MAX_ID_LIST_LENGTH, MAX_PHOTO_COUNT

MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2200, 1, 1, tzinfo=UTC)


def round_to_places(decimal_places: int) -> AfterValidator:
    """Normalize the exponent: "0e-99999" passes the other constraints, and PostgreSQL refuses it."""
    return AfterValidator(lambda value: round(value, decimal_places))


def check_unique_ids(ids: list[UUID]) -> list[UUID]:
    if len(set(ids)) != len(ids):
        raise ValueError("list holds an id twice")
    return ids


DECIMAL_JSON_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^[0-9]+(\.[0-9]+)?$"})

Area = Annotated[Decimal, Field(ge=0, lt=10**6, decimal_places=2), round_to_places(2), DECIMAL_JSON_SCHEMA]
Quantity = Annotated[Decimal, Field(ge=0, lt=10**9, decimal_places=3), round_to_places(3), DECIMAL_JSON_SCHEMA]
Rate = Annotated[Decimal, Field(ge=0, lt=10**8, decimal_places=4), round_to_places(4), DECIMAL_JSON_SCHEMA]
RatesById = Annotated[dict[UUID, Rate], Field(max_length=MAX_ID_LIST_LENGTH)]

Latitude = Annotated[float, Field(strict=True, ge=-90, le=90)]
Longitude = Annotated[float, Field(strict=True, ge=-180, le=180)]

# PostgreSQL refuses an offset beyond 16 hours, so instants are converted to UTC.
Instant = Annotated[
    AwareDatetime, Field(ge=MIN_INSTANT, le=MAX_INSTANT), AfterValidator(lambda instant: instant.astimezone(UTC))
]
CalendarDate = Annotated[date, Field(ge=MIN_INSTANT.date(), le=MAX_INSTANT.date())]
Month = Annotated[int, Field(strict=True, ge=1, le=12)]
Count = Annotated[int, Field(strict=True, ge=0, lt=2**31)]

IdList = Annotated[list[UUID], Field(max_length=MAX_ID_LIST_LENGTH), AfterValidator(check_unique_ids)]
PhotoIdList = Annotated[list[UUID], Field(max_length=MAX_PHOTO_COUNT), AfterValidator(check_unique_ids)]
