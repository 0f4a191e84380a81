from uuid import UUID

from sqlmodel import delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.notifications import Notification, NotificationAction


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    await session.exec(delete(Notification).filter_by(user_id=user_id))
    # A notification that this leaves without actions is not listed, and expires.
    await session.exec(delete(NotificationAction).filter_by(actor_id=user_id))
