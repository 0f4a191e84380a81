from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.users import UNPURGED_USER_IDS
from fanchant.features import import_feature_modules
from fanchant.jobs import PeriodicJob
from fanchant.models.users import User, UserRole
from fanchant.runtime import Runtime

logger = structlog.get_logger()


async def purge_account(session: AsyncSession, user_id: UUID, *, now: datetime) -> None:
    for module in import_feature_modules("purge"):
        await module.purge_user_rows(session, user_id)
    await session.exec(
        update(User)
        .where(col(User.id) == user_id)
        .values(
            issuer=None,
            subject=None,
            handle=None,
            avatar_url=None,
            bio="",
            role=UserRole.FAN,
            suspension_reason=None,
            purged_at=now,
        )
    )


async def purge_deleted_accounts(runtime: Runtime, now: datetime) -> None:
    async with runtime.open_read_session() as session:
        user_ids = (await session.exec(UNPURGED_USER_IDS.order_by(col(User.deleted_at)))).all()
    for user_id in user_ids:
        try:
            async with runtime.begin_transaction() as session:
                await purge_account(session, user_id, now=now)
        except Exception:
            # The next scan repeats this account; the others must not wait for it.
            logger.exception("account_purge_failed", user_id=str(user_id))


PERIODIC_JOBS = [PeriodicJob(purge_deleted_accounts, timedelta(minutes=15))]
