from collections.abc import Collection
from dataclasses import dataclass
from functools import cache
from typing import TypeAlias, TypeVar
from uuid import UUID

from sqlalchemy import Delete, Uuid, bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.access.posts import is_post_visible
from fanchant.database import ColumnSelect, select_columns
from fanchant.errors import NotFoundError, UnauthenticatedError
from fanchant.features.targets.queries import (
    TARGET_ID_TABLE,
    TARGET_PREVIEW,
    VISIBLE_TARGET_ID,
    join_visible_targets,
)
from fanchant.features.targets.schemas import TargetInput, TargetPreview
from fanchant.models.bookmarks import Bookmark
from fanchant.models.comments import Comment
from fanchant.models.content import ContentItem
from fanchant.models.likes import Like, TargetType
from fanchant.models.posts import Post
from fanchant.statements import VIEWER_ID, run_statement

StatementT = TypeVar("StatementT", ColumnSelect, Delete)
TargetedTable: TypeAlias = type[Bookmark | Comment | Like]


ITEM_ID_STATEMENT = select(ContentItem.id).where(
    col(ContentItem.id) == bindparam("target_id"), IS_CONTENT_ITEM_VISIBLE
)
AUTHOR_ID_STATEMENT = select(Post.author_id).where(
    col(Post.id) == bindparam("target_id"), is_post_visible(VIEWER_ID)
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

    @property
    def foreign_keys(self) -> dict[str, UUID | None]:
        return {"content_item_id": self.content_item_id, "post_id": self.post_id}


def build_statement_per_target_type(
    statement: StatementT, table: TargetedTable
) -> dict[TargetType, StatementT]:
    """Limit statement to the rows of table that refer to the parameter target_id."""
    target_id = bindparam("target_id", type_=Uuid())
    return {
        TargetType.CONTENT: statement.where(col(table.content_item_id) == target_id),
        TargetType.POST: statement.where(col(table.post_id) == target_id),
    }


async def get_visible_target(
    session: AsyncSession, reference: TargetInput, *, viewer_id: UUID | None
) -> Target:
    target_id = reference.target_id
    params = {"target_id": target_id, "viewer_id": viewer_id}
    if reference.target_type is TargetType.CONTENT:
        if (await run_statement(session, ITEM_ID_STATEMENT, **params)).first() is None:
            raise NotFoundError(f"item_id={target_id} does not exist or is hidden")
        return Target(TargetType.CONTENT, target_id)

    if viewer_id is None:
        raise UnauthenticatedError(f"post_id={target_id} is not visible to guests")
    author_id = (await run_statement(session, AUTHOR_ID_STATEMENT, **params)).scalar()
    if author_id is None:
        raise NotFoundError(f"post_id={target_id} is not visible to viewer_id={viewer_id}")
    return Target(TargetType.POST, target_id, author_id)


@cache
def build_previews_statement(*, is_guest: bool) -> ColumnSelect:
    return join_visible_targets(
        select_columns(TARGET_PREVIEW).select_from(TARGET_ID_TABLE),
        content_item_id=TARGET_ID_TABLE.c.id,
        post_id=TARGET_ID_TABLE.c.id,
        viewer_id=None if is_guest else VIEWER_ID,
    ).where(VISIBLE_TARGET_ID.is_not(None))


async def get_target_previews(
    session: AsyncSession, target_ids: Collection[UUID], *, viewer_id: UUID | None
) -> dict[UUID, TargetPreview]:
    """Map each visible target of target_ids to its preview, in one query."""
    rows = await session.exec(
        build_previews_statement(is_guest=viewer_id is None),
        params={"target_ids": list(target_ids), "viewer_id": viewer_id},
    )
    return {target.id: TargetPreview.model_validate(target) for (target,) in rows}
