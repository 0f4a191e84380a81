from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import any_, bindparam, func
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.features.bookmarks.schemas import BookmarkOutput
from fanchant.features.content.service import get_content_items
from fanchant.features.posts.service import get_posts
from fanchant.features.targets.queries import VISIBLE_TARGET_ID, join_visible_targets
from fanchant.features.targets.schemas import TargetInput
from fanchant.features.targets.service import (
    build_statement_per_target_type,
    get_visible_target,
)
from fanchant.models.bookmarks import Bookmark
from fanchant.models.content import ContentItem
from fanchant.models.posts import Post
from fanchant.statements import run_statement

NEWEST_FIRST = SortOrder([col(Bookmark.created_at), col(Bookmark.id)], tuple[AwareDatetime, UUID])

ALL_BOOKMARKS = join_visible_targets(
    select_columns(Bookmark.id, VISIBLE_TARGET_ID.label("target_id")).select_from(Bookmark),
    content_item_id=col(Bookmark.content_item_id),
    post_id=col(Bookmark.post_id),
    viewer_id=bindparam("user_id"),
).where(col(Bookmark.user_id) == bindparam("user_id"), VISIBLE_TARGET_ID.is_not(None))
ARTIST_BOOKMARKS = ALL_BOOKMARKS.where(
    bindparam("artist_id") == any_(func.coalesce(ContentItem.artist_ids, Post.artist_ids))
)

INSERT_STATEMENT = insert(Bookmark).on_conflict_do_nothing()
DELETE_STATEMENTS = build_statement_per_target_type(
    delete(Bookmark).where(col(Bookmark.user_id) == bindparam("user_id")), Bookmark
)


async def list_bookmarks(
    session: AsyncSession, user_id: UUID, *, artist_id: str | None, cursor: str | None
) -> Page[BookmarkOutput]:
    page: Page[Any] = await fetch_page(
        session,
        ARTIST_BOOKMARKS if artist_id else ALL_BOOKMARKS,
        params={"user_id": user_id, "artist_id": artist_id},
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=lambda row: row,
    )
    target_ids = [row.target_id for row in page.items]
    items = await get_content_items(session, target_ids, viewer_id=user_id)
    posts = await get_posts(session, target_ids, viewer_id=user_id)
    bookmarks = [
        BookmarkOutput(id=row.id, item=items.get(row.target_id), post=posts.get(row.target_id))
        for row in page.items
    ]
    return Page(items=bookmarks, next_cursor=page.next_cursor)


async def create_bookmark(
    session: AsyncSession, reference: TargetInput, *, user_id: UUID, now: datetime
) -> None:
    target = await get_visible_target(session, reference, viewer_id=user_id)
    await run_statement(
        session, INSERT_STATEMENT, user_id=user_id, created_at=now, **target.foreign_keys
    )


async def delete_bookmark(session: AsyncSession, reference: TargetInput, *, user_id: UUID) -> None:
    statement = DELETE_STATEMENTS[reference.target_type]
    await run_statement(session, statement, user_id=user_id, target_id=reference.target_id)
