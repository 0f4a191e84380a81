from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.push.schemas import PushSettings
from fanchant.models.push import MutedPushType, PushToken, PushType


async def register_push_token(session: AsyncSession, token: str, *, session_id: UUID) -> None:
    """Make token the session's only token, taking it from any earlier session on the device."""
    await session.exec(delete(PushToken).filter_by(session_id=session_id))
    await session.exec(
        insert(PushToken)
        .values(token=token, session_id=session_id)
        .on_conflict_do_update(index_elements=["token"], set_={"session_id": session_id})
    )


async def get_push_settings(session: AsyncSession, user_id: UUID) -> PushSettings:
    muted_types = await session.exec(select(MutedPushType.push_type).filter_by(user_id=user_id))
    return PushSettings(muted_types=sorted(muted_types))


async def update_push_setting(
    session: AsyncSession, push_type: PushType, *, user_id: UUID, is_enabled: bool
) -> None:
    key = {"user_id": user_id, "push_type": push_type}
    if is_enabled:
        await session.exec(delete(MutedPushType).filter_by(**key))
    else:
        await session.exec(insert(MutedPushType).values(key).on_conflict_do_nothing())
