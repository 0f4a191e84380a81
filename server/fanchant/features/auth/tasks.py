from datetime import datetime, timedelta

from sqlmodel import col, delete

from fanchant.jobs import PeriodicJob
from fanchant.models.users import UserSession
from fanchant.runtime import Runtime


async def delete_expired_sessions(runtime: Runtime, now: datetime) -> None:
    """Delete the rows. Requests and sockets check expires_at themselves."""
    async with runtime.begin_transaction() as session:
        await session.exec(delete(UserSession).where(col(UserSession.expires_at) <= now))


PERIODIC_JOBS = [PeriodicJob(delete_expired_sessions, timedelta(hours=1))]
