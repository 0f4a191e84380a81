from typing import Any

from sqlalchemy import (
    ARRAY,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    case,
    false,
    func,
)
from sqlalchemy.orm import Bundle, aliased
from sqlmodel import col

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.access.posts import is_post_visible
from fanchant.access.viewer import UserIdExpression
from fanchant.database import ColumnSelect
from fanchant.models.content import ContentItem
from fanchant.models.likes import TargetType
from fanchant.models.posts import Post
from fanchant.models.users import User

PostAuthor = aliased(User, name="post_author")

# Null when the viewer may not see the target.
VISIBLE_TARGET_ID = func.coalesce(ContentItem.id, Post.id)

# The fields of TargetPreview as row.target. The statement must pass through join_visible_targets.
TARGET_PREVIEW: Bundle[Any] = Bundle(
    "target",
    VISIBLE_TARGET_ID.label("id"),
    case((col(Post.id).is_(None), TargetType.CONTENT.value), else_=TargetType.POST.value).label(
        "target_type"
    ),
    func.coalesce(ContentItem.title, Post.caption).label("title"),
    func.coalesce(ContentItem.source_name, func.concat("@", PostAuthor.handle)).label("byline"),
    col(Post.author_id),
    func.coalesce(ContentItem.thumb_url, Post.thumb_url).label("thumb_url"),
    col(ContentItem.media_kind),
    col(ContentItem.source_type),
    func.coalesce(ContentItem.artist_ids, Post.artist_ids).label("artist_ids"),
)

# The parameter target_ids as a table with the column id.
TARGET_ID_TABLE = (
    func.unnest(bindparam("target_ids", type_=ARRAY(Uuid))).table_valued("id").render_derived()
)


def join_visible_targets(
    statement: ColumnSelect,
    *,
    content_item_id: SQLColumnExpression[Any],
    post_id: SQLColumnExpression[Any],
    viewer_id: UserIdExpression,
) -> ColumnSelect:
    """Outer-join each row's content item or post, where viewer_id may see it."""
    may_see_post = false() if viewer_id is None else is_post_visible(viewer_id)
    return (
        statement.outerjoin(
            ContentItem, and_(col(ContentItem.id) == content_item_id, IS_CONTENT_ITEM_VISIBLE)
        )
        .outerjoin(Post, and_(col(Post.id) == post_id, may_see_post))
        .outerjoin(PostAuthor, col(PostAuthor.id) == Post.author_id)
    )
