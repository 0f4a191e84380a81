"""Background work. A job is an idempotent scan of rows, so a lost run only delays it."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.runtime import Runtime, run_after_commit

JobFunction = Callable[[Runtime, datetime], Awaitable[None]]


@dataclass(frozen=True)
class PeriodicJob:
    function: JobFunction
    interval: timedelta


def queue_job(session: AsyncSession, function: JobFunction) -> None:
    """Run a periodic job ahead of its schedule, once the transaction commits."""
    run_after_commit(session, lambda adapters: adapters.job_queue.enqueue(function.__name__))


async def run_job(runtime: Runtime, function: JobFunction) -> bool:
    """Run function and return True, unless another worker is running it."""
    lock = func.pg_try_advisory_xact_lock(func.hashtext(function.__name__))
    async with runtime.begin_transaction() as lock_session:
        if not await lock_session.scalar(select(lock)):
            return False
        await function(runtime, runtime.adapters.get_now())
        return True
