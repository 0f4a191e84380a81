from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, or_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.viewer import UserIdExpression
from fanchant.errors import UserBlockedError
from fanchant.models.relationships import Block
from fanchant.statements import run_statement


def has_blocked(blocker_id: UserIdExpression, blocked_id: UserIdExpression) -> ColumnElement[bool]:
    # IS TRUE keeps the planner from making this a join, which compares each row with every block.
    return (
        exists()
        .where(col(Block.blocker_id) == blocker_id, col(Block.blocked_id) == blocked_id)
        .correlate_except(Block)
        .is_(True)
    )


def has_block_between(
    first_user_id: UserIdExpression, second_user_id: UserIdExpression
) -> ColumnElement[bool]:
    return or_(
        has_blocked(first_user_id, second_user_id), has_blocked(second_user_id, first_user_id)
    )


HAS_BLOCK_STATEMENT = select(has_block_between(bindparam("first_id"), bindparam("second_id")))


async def require_no_block(
    session: AsyncSession, first_user_id: UUID, second_user_id: UUID
) -> None:
    result = await run_statement(
        session, HAS_BLOCK_STATEMENT, first_id=first_user_id, second_id=second_user_id
    )
    if result.scalar():
        raise UserBlockedError(
            f"a block exists between user_id={first_user_id} and user_id={second_user_id}"
        )
