from dataclasses import asdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters.identity import Identity
from fanchant.models.users import FeedFilter, User, UserSession
from fanchant.realtime.events import get_session_room, queue_socket_disconnect
from fanchant.statements import run_statement

SESSION_LIFETIME = timedelta(days=30)

INSERT_USER_STATEMENT = insert(User).on_conflict_do_nothing()
USER_ID_STATEMENT = select(User.id).filter_by(
    issuer=bindparam("issuer"), subject=bindparam("subject"), deleted_at=None
)


async def get_or_create_user_id(
    session: AsyncSession, identity: Identity, *, feed_filter: FeedFilter, now: datetime
) -> UUID:
    key = asdict(identity)
    await run_statement(
        session, INSERT_USER_STATEMENT, **key, feed_filter=feed_filter, created_at=now
    )
    return (await session.exec(USER_ID_STATEMENT, params=key)).one()


def create_user_session(session: AsyncSession, user_id: UUID, *, now: datetime) -> UserSession:
    user_session = UserSession(user_id=user_id, expires_at=now + SESSION_LIFETIME)
    session.add(user_session)
    return user_session


async def revoke_user_session(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(UserSession).where(col(UserSession.id) == session_id))
    queue_socket_disconnect(session, get_session_room(session_id))
