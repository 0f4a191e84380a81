from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.posts import is_post_detail_visible
from fanchant.api.input_limits import LIMITS
from fanchant.errors import ForbiddenError, InvalidInputError, NotFoundError
from fanchant.features.blocked_terms.service import reject_blocked_terms
from fanchant.features.media.service import lock_owned_media, mark_attached
from fanchant.features.posts.errors import TooManyHashtagsError
from fanchant.features.posts.queries import VISIBLE_POSTS, select_post_columns
from fanchant.features.posts.schemas import CreatePostInput, PostOutput
from fanchant.features.posts.states import publish_post_if_complete, resume_post_upload
from fanchant.models.artists import Artist
from fanchant.models.media import MediaFileKind, MediaPurpose
from fanchant.models.posts import Post, PostStatus
from fanchant.text.hashtags import extract_hashtags, normalize_hashtags

POST_STATEMENT = select_post_columns(bindparam("viewer_id")).where(
    col(Post.id) == bindparam("post_id"), is_post_detail_visible(bindparam("viewer_id"))
)
POSTS_STATEMENT = VISIBLE_POSTS.where(
    col(Post.id) == any_(bindparam("post_ids", type_=ARRAY(Uuid)))
)


async def get_post(session: AsyncSession, post_id: UUID, *, viewer_id: UUID) -> PostOutput:
    result = await session.exec(POST_STATEMENT, params={"post_id": post_id, "viewer_id": viewer_id})
    row = result.first()
    if row is None:
        raise NotFoundError(f"post_id={post_id} is not visible to user_id={viewer_id}")
    return PostOutput.model_validate(row)


async def get_posts(
    session: AsyncSession, post_ids: Collection[UUID], *, viewer_id: UUID
) -> dict[UUID, PostOutput]:
    """Map each live, visible post of post_ids to its output."""
    params = {"viewer_id": viewer_id, "post_ids": list(post_ids)}
    rows = await session.exec(POSTS_STATEMENT, params=params)
    return {post.id: post for post in map(PostOutput.model_validate, rows)}


async def require_post_author(session: AsyncSession, post_id: UUID, *, user_id: UUID) -> None:
    post = await get_post(session, post_id, viewer_id=user_id)
    if post.author_id != user_id:
        raise ForbiddenError(f"user_id={user_id} is not the author of post_id={post_id}")


async def require_known_artists(session: AsyncSession, artist_ids: list[str]) -> None:
    known_ids = await session.exec(
        select(Artist.id).where(col(Artist.id).in_(artist_ids), col(Artist.archived_at).is_(None))
    )
    if unknown_ids := sorted(set(artist_ids) - set(known_ids)):
        raise InvalidInputError(f"artist_ids={unknown_ids} are not in the catalog")


def collect_hashtags(draft: CreatePostInput) -> list[str]:
    hashtags = normalize_hashtags([*extract_hashtags(draft.caption), *draft.hashtags])
    if len(hashtags) > LIMITS.post_hashtag_count:
        raise TooManyHashtagsError(
            f"hashtag_count={len(hashtags)} exceeds maximum={LIMITS.post_hashtag_count}"
        )
    return hashtags


async def attach_post_media(session: AsyncSession, post: Post, keys: list[str]) -> None:
    """Unlike other uses of media, a post claims its uploads before they are confirmed."""
    post_media = await lock_owned_media(
        session, keys, owner_id=post.author_id, purpose=MediaPurpose.POST
    )
    for position, media in enumerate(post_media):
        if media.kind is MediaFileKind.VIDEO and len(keys) > 1:
            raise InvalidInputError(f"key={media.key} is a video, so it must be the only media")
        mark_attached(media)
        media.post_id = post.id
        media.position = position


async def create_post(
    session: AsyncSession, draft: CreatePostInput, *, author_id: UUID, now: datetime
) -> PostOutput:
    """Create the post. A repeated client_post_id returns its post, and resumes a failed one."""
    post = Post(
        author_id=author_id,
        client_post_id=draft.client_post_id,
        caption=draft.caption,
        artist_ids=list(dict.fromkeys(draft.artist_ids)),
        hashtags=collect_hashtags(draft),
        status=PostStatus.UPLOADING,
        created_at=now,
        upload_active_at=now,
    )
    await session.exec(insert(Post).values(post.model_dump()).on_conflict_do_nothing())
    stored_ids = await session.exec(
        select(Post.id).where(
            Post.author_id == author_id, Post.client_post_id == draft.client_post_id
        )
    )
    post_id = stored_ids.one()
    if post_id == post.id:
        await require_known_artists(session, post.artist_ids)
        await reject_blocked_terms(session, " ".join([post.caption, *post.hashtags]))
        await attach_post_media(session, post, draft.media_keys)
    else:
        await resume_post_upload(session, post_id, now=now)
    await publish_post_if_complete(session, post_id, now=now)
    return await get_post(session, post_id, viewer_id=author_id)
