"""Runs the statements that are built once, at module level, with bindparam."""

from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    CursorResult,
    DateTime,
    Executable,
    Uuid,
    any_,
    bindparam,
)
from sqlalchemy.orm import Session
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

# The requesting account, or null for a guest.
VIEWER_ID = bindparam("viewer_id", type_=Uuid())
NOW = bindparam("now", type_=DateTime(timezone=True))


def is_in_parameter(column: Any, parameter_name: str) -> ColumnElement[bool]:
    """Match column against a list. Unlike that of in_, the SQL is the same for every length."""
    return any_(bindparam(parameter_name, type_=ARRAY(column.type))) == col(column)


async def run_statement(
    session: AsyncSession, statement: Executable, /, **params: Any
) -> CursorResult[*tuple[Any, ...]]:
    """Run statement without the ORM, which would double its CPU time.

    Rows hold plain columns, not entities or bundles, and loaded entities are not refreshed.
    For an insert or update, a parameter with the name of a column sets that column.
    """

    def flush_and_execute(sync_session: Session) -> CursorResult[*tuple[Any, ...]]:
        sync_session.flush()
        return sync_session.connection().execute(statement, params)

    return await session.run_sync(flush_and_execute)


async def fetch_dicts(
    session: AsyncSession, statement: Executable, /, **params: Any
) -> list[dict[str, Any]]:
    """Return the rows of run_statement as dicts, which Pydantic validates twice as fast."""
    result = await run_statement(session, statement, **params)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
