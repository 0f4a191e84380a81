from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from fanchant.api.input_limits import LIMITS
from fanchant.api.pagination import Cursor
from fanchant.api.schemas import ApiInput


class FollowUserInput(ApiInput):
    user_id: UUID


class FanListQuery(ApiInput):
    # A part of the handle.
    query: Annotated[str, StringConstraints(max_length=LIMITS.search_query_length)] = ""
    cursor: Cursor | None = None
