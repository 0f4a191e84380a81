from collections.abc import Collection
from functools import cache
from typing import Literal, TypeAlias
from uuid import UUID

from sqlalchemy import Executable, bindparam, func
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.targets.queries import TARGET_ID_TABLE
from fanchant.features.targets.service import Target
from fanchant.models.content import ContentItem
from fanchant.models.likes import TargetType
from fanchant.models.posts import Post
from fanchant.statements import run_statement

CounterName: TypeAlias = Literal["like_count", "comment_count"]

OCCURRENCE_COUNTS = (
    select(TARGET_ID_TABLE.c.id, func.count().label("total"))
    .group_by(TARGET_ID_TABLE.c.id)
    .subquery()
)


@cache
def build_counter_statement(target_type: TargetType, counter_name: CounterName) -> Executable:
    table = Post if target_type is TargetType.POST else ContentItem
    counter = getattr(table, counter_name)
    return (
        update(table)
        .where(col(table.id) == bindparam("target_id"))
        .values({counter: counter + bindparam("delta")})
        .returning(counter)
    )


async def change_counter(
    session: AsyncSession, target: Target, counter_name: CounterName, delta: int
) -> int:
    """Add delta to the target's counter, and return the new value."""
    statement = build_counter_statement(target.type, counter_name)
    result = await run_statement(session, statement, target_id=target.id, delta=delta)
    return int(result.scalar_one())


async def decrement_counters(
    session: AsyncSession, counter_name: CounterName, target_ids: Collection[UUID]
) -> None:
    """Subtract one from a target's counter for each occurrence of its id in target_ids."""
    for table in (ContentItem, Post):
        counter = getattr(table, counter_name)
        statement = (
            update(table)
            .where(col(table.id) == OCCURRENCE_COUNTS.c.id)
            .values({counter: counter - OCCURRENCE_COUNTS.c.total})
        )
        await run_statement(session, statement, target_ids=list(target_ids))
