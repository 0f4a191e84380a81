from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.input_limits import LIMITS
from fanchant.errors import InvalidInputError
from fanchant.features.artists.service import find_unlisted_artist_ids
from fanchant.features.blocked_terms.service import reject_blocked_terms
from fanchant.features.media.service import lock_owned_media, mark_attached
from fanchant.features.posts.errors import TooManyHashtagsError
from fanchant.features.posts.schemas import CreatePostInput, PostOutput
from fanchant.features.posts.service import get_post
from fanchant.features.posts.states import publish_post_if_complete, resume_post_upload
from fanchant.models.media import MediaFileKind, MediaPurpose
from fanchant.models.posts import Post, PostStatus
from fanchant.statements import run_statement
from fanchant.text.hashtags import extract_hashtags, normalize_hashtags

INSERT_STATEMENT = insert(Post).on_conflict_do_nothing().returning(col(Post.id))


def collect_hashtags(draft: CreatePostInput) -> list[str]:
    hashtags = normalize_hashtags([*extract_hashtags(draft.caption), *draft.hashtags])
    if len(hashtags) > LIMITS.post_hashtag_count:
        raise TooManyHashtagsError(
            f"hashtag_count={len(hashtags)} exceeds maximum={LIMITS.post_hashtag_count}"
        )
    return hashtags


async def attach_post_media(
    session: AsyncSession, post_id: UUID, keys: list[str], *, author_id: UUID
) -> None:
    """Unlike other uses of media, a post claims its uploads before they are confirmed."""
    post_media = await lock_owned_media(
        session, keys, owner_id=author_id, purpose=MediaPurpose.POST
    )
    for position, media in enumerate(post_media):
        if media.kind is MediaFileKind.VIDEO and len(keys) > 1:
            raise InvalidInputError(f"key={media.key} is a video, so it must be the only media")
        mark_attached(media)
        media.post_id = post_id
        media.position = position


async def create_post(
    session: AsyncSession, draft: CreatePostInput, *, author_id: UUID, now: datetime
) -> PostOutput:
    """Create the post. A repeated client_post_id returns its post, and resumes a failed one."""
    key = {"author_id": author_id, "client_post_id": draft.client_post_id}
    hashtags = collect_hashtags(draft)
    result = await run_statement(
        session,
        INSERT_STATEMENT,
        **key,
        caption=draft.caption,
        artist_ids=list(dict.fromkeys(draft.artist_ids)),
        hashtags=hashtags,
        status=PostStatus.UPLOADING,
        created_at=now,
        upload_active_at=now,
    )
    if post_id := result.scalar():
        if unlisted_ids := await find_unlisted_artist_ids(session, draft.artist_ids):
            raise InvalidInputError(f"artist_ids={unlisted_ids} are not in the catalog")
        await reject_blocked_terms(session, " ".join([draft.caption, *hashtags]))
        await attach_post_media(session, post_id, draft.media_keys, author_id=author_id)
    else:
        post_id = (await session.exec(select(Post.id).filter_by(**key))).one()
        await resume_post_upload(session, post_id, now=now)
    await publish_post_if_complete(session, post_id, now=now)
    return await get_post(session, post_id, viewer_id=author_id)
