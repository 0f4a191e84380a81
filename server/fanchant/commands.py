"""What the operator commands share. They need only DATABASE_URL."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import create_unpooled_engine, require_reachable_database
from fanchant.settings import CommandSettings, load_settings

ResultT = TypeVar("ResultT")


def load_command_settings() -> CommandSettings:
    settings = load_settings(CommandSettings)
    require_reachable_database(settings.database_url)
    return settings


def run_in_transaction(function: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run function in a transaction without adapters, so it cannot queue events or jobs."""
    engine = create_unpooled_engine(load_command_settings().database_url)

    async def run_function() -> ResultT:
        async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
            return await function(session)

    return asyncio.run(run_function())
