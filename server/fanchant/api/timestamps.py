"""Dates in input are bounded, because arithmetic overflows near the years 1 and 9999."""

from datetime import UTC, date, datetime, time
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field

from fanchant.api.input_limits import LIMITS

MINIMUM_DATE = date(LIMITS.minimum_year, 1, 1)
MAXIMUM_DATE = date(LIMITS.maximum_year, 12, 31)

BoundedDate = Annotated[date, Field(ge=MINIMUM_DATE, le=MAXIMUM_DATE)]
BoundedTimestamp = Annotated[
    AwareDatetime,
    Field(
        ge=datetime.combine(MINIMUM_DATE, time.min, UTC),
        le=datetime.combine(MAXIMUM_DATE, time.max, UTC),
    ),
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]
