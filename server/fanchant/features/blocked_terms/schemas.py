from typing import Annotated
from uuid import UUID

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, limit_text


class BlockedTermInput(ApiInput):
    term: Annotated[str, limit_text(LIMITS.name_length)]


class BlockedTermOutput(ApiOutput):
    id: UUID
    term: str
