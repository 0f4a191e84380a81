"""The connections that the production processes hold to the test database."""

import asyncio

from sqlalchemy import text

from tests.integration.processes import WAIT_TIMEOUT_SECONDS

TERMINATION_STATEMENT = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
""")

BLOCKED_COUNT_STATEMENT = text("""
    SELECT count(*) FROM pg_locks
    WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
""")


async def terminate_connections(runtime, session):
    """End every connection to the test database, except that of session."""
    await runtime.engine.dispose()
    await session.exec(TERMINATION_STATEMENT)


async def wait_for_blocked_query(lock_session):
    """Return once another connection waits for a lock that lock_session holds."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if await lock_session.scalar(BLOCKED_COUNT_STATEMENT):
                return
            await asyncio.sleep(0.05)
