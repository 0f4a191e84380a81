from datetime import datetime, timedelta

from sqlmodel import col, delete

from fanchant.jobs import PeriodicJob
from fanchant.models.notifications import Notification
from fanchant.runtime import Runtime

RETENTION_PERIOD = timedelta(days=90)


async def delete_expired_notifications(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        await session.exec(
            delete(Notification).where(col(Notification.created_at) < now - RETENTION_PERIOD)
        )


PERIODIC_JOBS = (PeriodicJob(delete_expired_notifications, timedelta(hours=1)),)
