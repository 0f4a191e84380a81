"""The statements behind comment threads. Each takes the parameter viewer_id."""

from typing import Any

from sqlalchemy import bindparam, func, or_
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from fanchant.access.comments import is_comment_visible
from fanchant.database import select_columns
from fanchant.features.comments.schemas import CommentOutput
from fanchant.features.targets.schemas import TargetInput
from fanchant.features.targets.service import build_statement_per_target_type
from fanchant.features.user_summaries.queries import bundle_user_summary
from fanchant.features.user_summaries.schemas import UserSummary
from fanchant.models.comments import Comment
from fanchant.models.likes import TargetType
from fanchant.models.users import User
from fanchant.statements import VIEWER_ID

Reply = aliased(Comment, name="reply")

IS_VISIBLE = is_comment_visible(VIEWER_ID)
REPLY_COUNT = (
    select(func.count())
    .select_from(Reply)
    .where(Reply.parent_id == Comment.id, is_comment_visible(VIEWER_ID, Reply))
    .scalar_subquery()
)

COMMENTS_STATEMENT = select_columns(
    Comment.id,
    Comment.content_item_id,
    Comment.post_id,
    Comment.parent_id,
    Comment.text,
    Comment.status,
    Comment.created_at,
    IS_VISIBLE.label("is_visible"),
    REPLY_COUNT.label("reply_count"),
    bundle_user_summary("author"),
).outerjoin_from(Comment, User)

# A root comment that the viewer may not read stays, as a placeholder, while it has replies.
ROOT_COMMENTS_BY_TARGET_TYPE = build_statement_per_target_type(
    COMMENTS_STATEMENT.where(col(Comment.parent_id).is_(None), or_(IS_VISIBLE, REPLY_COUNT > 0)),
    Comment,
)

COMMENT_STATEMENT = COMMENTS_STATEMENT.where(col(Comment.id) == bindparam("comment_id"))
# Skips REPLY_COUNT, which reads every reply.
TARGET_STATEMENT = select_columns(Comment.content_item_id, Comment.post_id).where(
    col(Comment.id) == bindparam("comment_id")
)
REPLIES_STATEMENT = COMMENTS_STATEMENT.where(
    col(Comment.parent_id) == bindparam("root_id"), IS_VISIBLE
)


def build_target_reference(row: Any) -> TargetInput:
    target_type = TargetType.POST if row.post_id else TargetType.CONTENT
    return TargetInput(target_type=target_type, target_id=row.post_id or row.content_item_id)


def build_comment(row: Any) -> CommentOutput:
    author = UserSummary.model_validate(row.author) if row.is_visible else None
    target = build_target_reference(row)
    return CommentOutput(
        id=row.id,
        target_type=target.target_type,
        target_id=target.target_id,
        parent_id=row.parent_id,
        author_id=author.id if author else None,
        author=author,
        text=row.text if author else "",
        status=row.status,
        reply_count=row.reply_count,
        created_at=row.created_at,
    )
