import re
from uuid import UUID

from sqlalchemy import String, bindparam, func, union
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import ColumnSelect, select_columns
from fanchant.features.profiles.queries import FAN_SUMMARY_COLUMNS, IS_FAN_LISTED
from fanchant.features.profiles.schemas import FanSummary
from fanchant.models.users import User
from fanchant.statements import fetch_dicts

MAXIMUM_FAN_COUNT = 5
# More than MAXIMUM_FAN_COUNT, because blocked and deleted accounts are removed afterwards.
CANDIDATE_COUNT = 20
TRIGRAM_PATTERN = re.compile(r"[a-z0-9]{3}")
HANDLE_FRAGMENT_PATTERN = re.compile(r"[a-z0-9_]+")

FRAGMENT = bindparam("fragment", type_=String)

# The handles that start with the fragment are the next ones in the unique index.
NEXT_HANDLES = (
    select(User.id)
    .where(col(User.handle) >= FRAGMENT)
    .order_by(col(User.handle))
    .limit(CANDIDATE_COUNT)
)
CONTAINING_HANDLES = (
    select(User.id).where(col(User.handle).regexp_match(FRAGMENT)).limit(CANDIDATE_COUNT)
)

FAN_STATEMENT: ColumnSelect = (
    select_columns(*FAN_SUMMARY_COLUMNS)
    .where(func.strpos(User.handle, FRAGMENT) > 0, IS_FAN_LISTED)
    .order_by(func.strpos(User.handle, FRAGMENT), col(User.handle))
    .limit(MAXIMUM_FAN_COUNT)
)
PREFIX_STATEMENT = FAN_STATEMENT.where(col(User.id).in_(NEXT_HANDLES))
SUBSTRING_STATEMENT = FAN_STATEMENT.where(col(User.id).in_(union(NEXT_HANDLES, CONTAINING_HANDLES)))


async def search_fans(session: AsyncSession, query: str, *, viewer_id: UUID) -> list[FanSummary]:
    """Match any part of a handle, or its start when query is too short for the trigram index."""
    fragment = query.removeprefix("@").lower().replace(" ", "_")
    if not HANDLE_FRAGMENT_PATTERN.fullmatch(fragment):
        return []
    statement = SUBSTRING_STATEMENT if TRIGRAM_PATTERN.search(fragment) else PREFIX_STATEMENT
    rows = await fetch_dicts(session, statement, fragment=fragment, viewer_id=viewer_id)
    return [FanSummary.model_validate(row) for row in rows]
