"""Copies what a reporter sees of a target, so that a later edit or removal cannot hide it."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.comments import is_comment_visible
from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.access.messages import is_message_visible
from fanchant.access.posts import is_post_visible
from fanchant.access.users import IS_USER_VISIBLE
from fanchant.database import ColumnSelect, select_columns
from fanchant.errors import NotFoundError
from fanchant.features.targets.queries import VISIBLE_TARGET_ID, join_visible_targets
from fanchant.models.comments import Comment
from fanchant.models.content import ContentItem
from fanchant.models.media import Media
from fanchant.models.messages import Message
from fanchant.models.posts import Post
from fanchant.models.reports import ReportTargetType
from fanchant.models.users import User


class Snapshot(BaseModel):
    author_id: UUID | None = None
    text: str
    thumb_url: str | None = None
    media_keys: list[str] = []


def select_post(post_id: UUID, viewer_id: UUID) -> ColumnSelect:
    media_keys = select(Media.key).where(Media.post_id == post_id).order_by(col(Media.position))
    return select_columns(
        Post.author_id,
        col(Post.caption).label("text"),
        Post.thumb_url,
        func.array(media_keys.scalar_subquery()).label("media_keys"),
    ).where(Post.id == post_id, is_post_visible(viewer_id))


def select_comment(comment_id: UUID, viewer_id: UUID) -> ColumnSelect:
    return join_visible_targets(
        select_columns(Comment.author_id, Comment.text),
        content_item_id=col(Comment.content_item_id),
        post_id=col(Comment.post_id),
        viewer_id=viewer_id,
    ).where(Comment.id == comment_id, is_comment_visible(viewer_id), VISIBLE_TARGET_ID.is_not(None))


def select_message(message_id: UUID, viewer_id: UUID) -> ColumnSelect:
    media_keys = select(Media.key).where(Media.key == Message.image_key)
    # The joined item or post is the one that the message shares.
    return join_visible_targets(
        select_columns(
            col(Message.sender_id).label("author_id"),
            func.concat_ws("\n", Message.text, ContentItem.title, Post.caption).label("text"),
            func.coalesce(ContentItem.thumb_url, Post.thumb_url).label("thumb_url"),
            func.array(media_keys.scalar_subquery()).label("media_keys"),
        ).select_from(Message),
        content_item_id=col(Message.content_item_id),
        post_id=col(Message.post_id),
        viewer_id=viewer_id,
    ).where(Message.id == message_id, is_message_visible(viewer_id))


def select_user(user_id: UUID, _viewer_id: UUID) -> ColumnSelect:
    media_keys = select(Media.key).where(Media.file_url == User.avatar_url)
    return select_columns(
        col(User.id).label("author_id"),
        func.concat("@", User.handle, "\n", User.bio).label("text"),
        col(User.avatar_url).label("thumb_url"),
        func.array(media_keys.scalar_subquery()).label("media_keys"),
    ).where(User.id == user_id, IS_USER_VISIBLE)


def select_content_item(item_id: UUID, _viewer_id: UUID) -> ColumnSelect:
    return select_columns(
        func.concat_ws("\n", ContentItem.title, ContentItem.summary).label("text"),
        ContentItem.thumb_url,
    ).where(ContentItem.id == item_id, IS_CONTENT_ITEM_VISIBLE)


SELECT_BY_TARGET_TYPE = {
    ReportTargetType.POST: select_post,
    ReportTargetType.COMMENT: select_comment,
    ReportTargetType.MESSAGE: select_message,
    ReportTargetType.USER: select_user,
    ReportTargetType.CONTENT: select_content_item,
}


async def capture_snapshot(
    session: AsyncSession, target_type: ReportTargetType, target_id: UUID, *, viewer_id: UUID
) -> Snapshot:
    select_target = SELECT_BY_TARGET_TYPE[target_type]
    row = (await session.exec(select_target(target_id, viewer_id))).first()
    if row is None:
        raise NotFoundError(f"{target_type} id={target_id} is not visible to viewer_id={viewer_id}")
    return Snapshot.model_validate(row, from_attributes=True)
