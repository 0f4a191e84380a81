from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field

# Near the years 1 and 9999, conversion to UTC and date arithmetic overflow.
BoundedTimestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda timestamp: timestamp.astimezone(UTC)),
]
