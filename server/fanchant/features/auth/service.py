from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters.identity import Identity
from fanchant.models.users import FeedFilter, User, UserSession
from fanchant.realtime.events import get_session_room, queue_socket_disconnect

SESSION_LIFETIME = timedelta(days=30)


async def get_or_create_user_id(
    session: AsyncSession, identity: Identity, *, feed_filter: FeedFilter, now: datetime
) -> UUID:
    await session.exec(
        insert(User)
        .values(
            issuer=identity.issuer,
            subject=identity.subject,
            feed_filter=feed_filter,
            created_at=now,
        )
        .on_conflict_do_nothing()
    )
    statement = select(User.id).where(
        User.issuer == identity.issuer,
        User.subject == identity.subject,
        col(User.deleted_at).is_(None),
    )
    return (await session.exec(statement)).one()


def create_user_session(session: AsyncSession, user_id: UUID, *, now: datetime) -> UserSession:
    user_session = UserSession(user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    return user_session


async def revoke_user_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(UserSession).where(col(UserSession.id) == session_id))
    queue_socket_disconnect(session, get_session_room(session_id))
