from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.users import IS_USER_VISIBLE
from fanchant.errors import NotFoundError
from fanchant.features.profiles.queries import PROFILE_STATEMENT, USER_ID
from fanchant.features.profiles.schemas import ProfileOutput
from fanchant.models.users import User
from fanchant.statements import run_statement

VISIBLE_USER_STATEMENT = select(User.id).where(col(User.id) == USER_ID, IS_USER_VISIBLE)


async def require_profile(session: AsyncSession, user_id: UUID) -> None:
    if (await run_statement(session, VISIBLE_USER_STATEMENT, user_id=user_id)).first() is None:
        raise NotFoundError(f"user_id={user_id} has no profile")


async def get_profile(session: AsyncSession, *, user_id: UUID, viewer_id: UUID) -> ProfileOutput:
    params = {"user_id": user_id, "viewer_id": viewer_id}
    row = (await session.exec(PROFILE_STATEMENT, params=params)).first()
    if row is None:
        raise NotFoundError(f"user_id={user_id} has no profile")
    return ProfileOutput.model_validate(row)
