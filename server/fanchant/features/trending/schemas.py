from typing import Annotated

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, limit_text


class TrendingNoteInput(ApiInput):
    note: Annotated[str, limit_text(LIMITS.note_length)]
