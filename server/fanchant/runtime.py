"""What a request, socket event or job runs on, and the transaction that it owns."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

import structlog
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters import Adapters
from fanchant.settings import Settings

CommitCallback = Callable[[Adapters], Awaitable[None]]

logger = structlog.get_logger()


class Runtime:
    def __init__(self, settings: Settings, adapters: Adapters, engine: AsyncEngine) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine = engine
        self.autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")

    def open_read_session(self) -> AsyncSession:
        """Open a session that skips the BEGIN and COMMIT round trips."""
        return AsyncSession(self.autocommit_engine)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, then run the callbacks of run_after_commit."""
        callbacks: list[CommitCallback] = []
        session = AsyncSession(self.engine, expire_on_commit=False, info={"callbacks": callbacks})
        async with session, session.begin():
            yield session
        for callback in callbacks:
            try:
                await callback(self.adapters)
            except Exception:
                # The write is stored. Clients refetch, and periodic scans repeat lost jobs.
                logger.exception("commit_callback_failed")


def run_after_commit(session: AsyncSession, callback: CommitCallback) -> None:
    session.info["callbacks"].append(callback)
