"""The connections that the production processes hold to the test database."""

import asyncio

from sqlalchemy import text

from fanchant.database import create_sync_engine
from tests.integration.processes import WAIT_TIMEOUT_SECONDS

TERMINATION_STATEMENT = text("""
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()
""")

BLOCKED_COUNT_STATEMENT = text("""
    SELECT count(*) FROM pg_locks
    WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
""")


def terminate_connections(database_url):
    with create_sync_engine(database_url).connect() as connection:
        connection.execute(TERMINATION_STATEMENT)


async def wait_for_blocked_query(lock_session):
    """Return once another connection waits for a lock that lock_session holds."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            if await lock_session.scalar(BLOCKED_COUNT_STATEMENT):
                return
            await asyncio.sleep(0.05)
