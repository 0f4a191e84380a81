from collections.abc import Collection
from dataclasses import dataclass
from typing import Literal, TypeAlias
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.access.posts import is_post_visible
from fanchant.database import select_columns
from fanchant.errors import NotFoundError, UnauthenticatedError
from fanchant.features.targets.queries import (
    TARGET_PREVIEW,
    VISIBLE_TARGET_ID,
    build_id_table,
    join_visible_targets,
)
from fanchant.features.targets.schemas import TargetInput, TargetPreview
from fanchant.models.bookmarks import Bookmark
from fanchant.models.comments import Comment
from fanchant.models.content import ContentItem
from fanchant.models.likes import Like, TargetType
from fanchant.models.notifications import Notification
from fanchant.models.posts import Post
from fanchant.models.recommendations import Recommendation

TargetedTable: TypeAlias = type[Bookmark | Comment | Like | Notification | Recommendation]
CounterName: TypeAlias = Literal["like_count", "comment_count"]

ITEM_ID_STATEMENT = select(ContentItem.id).where(
    col(ContentItem.id) == bindparam("target_id"), IS_CONTENT_ITEM_VISIBLE
)
AUTHOR_ID_STATEMENT = select(Post.author_id).where(
    col(Post.id) == bindparam("target_id"), is_post_visible(bindparam("viewer_id"))
)


@dataclass(frozen=True)
class Target:
    type: TargetType
    id: UUID
    # None for a content item.
    author_id: UUID | None = None

    @property
    def content_item_id(self) -> UUID | None:
        return self.id if self.type is TargetType.CONTENT else None

    @property
    def post_id(self) -> UUID | None:
        return self.id if self.type is TargetType.POST else None

    def match_rows(self, table: TargetedTable) -> ColumnElement[bool]:
        """Match the rows of table that refer to this target."""
        column = table.post_id if self.type is TargetType.POST else table.content_item_id
        return col(column) == self.id


async def get_visible_target(
    session: AsyncSession, reference: TargetInput, *, viewer_id: UUID | None
) -> Target:
    target_id = reference.target_id
    params = {"target_id": target_id, "viewer_id": viewer_id}
    if reference.target_type is TargetType.CONTENT:
        if await session.scalar(ITEM_ID_STATEMENT, params) is None:
            raise NotFoundError(f"item_id={target_id} does not exist or is hidden")
        return Target(TargetType.CONTENT, target_id)

    if viewer_id is None:
        raise UnauthenticatedError(f"post_id={target_id} is not visible to guests")
    author_id = await session.scalar(AUTHOR_ID_STATEMENT, params)
    if author_id is None:
        raise NotFoundError(f"post_id={target_id} is not visible to viewer_id={viewer_id}")
    return Target(TargetType.POST, target_id, author_id)


async def get_target_previews(
    session: AsyncSession, target_ids: Collection[UUID], *, viewer_id: UUID | None
) -> dict[UUID, TargetPreview]:
    """Map each visible target of target_ids to its preview, in one query."""
    requested = build_id_table(target_ids)
    statement = join_visible_targets(
        select_columns(TARGET_PREVIEW).select_from(requested),
        content_item_id=requested.c.id,
        post_id=requested.c.id,
        viewer_id=viewer_id,
    )
    rows = await session.exec(statement.where(VISIBLE_TARGET_ID.is_not(None)))
    return {target.id: TargetPreview.model_validate(target) for (target,) in rows}


async def change_counter(
    session: AsyncSession, target: Target, counter_name: CounterName, delta: int
) -> int:
    """Add delta to the target's counter, and return the new value."""
    table = Post if target.type is TargetType.POST else ContentItem
    counter = getattr(table, counter_name)
    result = await session.exec(
        update(table)
        .where(col(table.id) == target.id)
        .values({counter: counter + delta})
        .returning(counter)
    )
    return int(result.scalar_one())


async def decrement_counters(
    session: AsyncSession, counter_name: CounterName, target_ids: Collection[UUID]
) -> None:
    """Subtract one from a target's counter for each occurrence of its id in target_ids."""
    occurrences = build_id_table(target_ids)
    totals = (
        select(occurrences.c.id, func.count().label("total")).group_by(occurrences.c.id).subquery()
    )
    for table in (ContentItem, Post):
        counter = getattr(table, counter_name)
        await session.exec(
            update(table)
            .where(col(table.id) == totals.c.id)
            .values({counter: counter - totals.c.total})
        )
