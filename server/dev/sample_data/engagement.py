"""Likes, threads and notifications. Every count equals its number of rows."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import any_
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.sample_data.bulk_accounts import insert_bulk_accounts, insert_bulk_activity
from dev.test_logins import get_sample_user_id
from fanchant.features.comments.schemas import CreateCommentInput
from fanchant.features.comments.service import create_comment
from fanchant.features.likes.service import create_like
from fanchant.features.notifications.inbox import mark_notifications_read
from fanchant.features.notifications.service import notify_follow
from fanchant.features.recommendations.schemas import CreateRecommendationInput
from fanchant.features.recommendations.service import create_recommendation
from fanchant.features.targets.schemas import TargetInput
from fanchant.models.content import ContentItem, MediaKind
from fanchant.models.likes import TargetType
from fanchant.models.posts import Post, PostStatus
from fanchant.models.relationships import Follow
from fanchant.runtime import Runtime

LIKED_ARTIST_IDS = ("aespa", "bts", "iu", "seventeen", "stray-kids", "twice")
LOGIN_USER_IDS = [get_sample_user_id(handle) for handle in ("purple_hour", "nova_jay")]
# The first is a mutual follow of both logins.
ACTOR_IDS = [get_sample_user_id(handle) for handle in ("my_winter", "carat_cam", "candy_bong")]


async def create_thread(
    session: AsyncSession, reference: TargetInput, comments: list[tuple[UUID, str]], now: datetime
) -> None:
    """Create comments as (author id, text), each a reply to the one before, ending at now."""
    parent_id = None
    for index, (author_id, text) in enumerate(comments, start=1):
        body = CreateCommentInput(
            **reference.model_dump(), client_comment_id=uuid4().hex, parent_id=parent_id, text=text
        )
        created_at = now - timedelta(minutes=len(comments) - index)
        parent_id = (await create_comment(session, body, author_id=author_id, now=created_at)).id


async def add_follow_notifications(session: AsyncSession, user_id: UUID) -> None:
    follows = await session.exec(
        select(Follow).filter_by(followee_id=user_id).order_by(col(Follow.created_at))
    )
    for follow in follows.all()[-3:]:
        await notify_follow(
            session, follower_id=follow.follower_id, followee_id=user_id, now=follow.created_at
        )


async def add_video_activity(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    video_ids = await session.exec(
        select(ContentItem.id)
        .where(
            any_(col(ContentItem.artist_ids)) == "twice",
            ContentItem.media_kind == MediaKind.VIDEO,
            ContentItem.published_at < now - timedelta(hours=2),
        )
        .order_by(col(ContentItem.published_at).desc())
    )
    video_id = video_ids.all()[LOGIN_USER_IDS.index(user_id)]
    recommendation = CreateRecommendationInput(
        target_type=TargetType.CONTENT, target_id=video_id, recipient_id=user_id
    )
    await create_recommendation(
        session, recommendation, sender_id=ACTOR_IDS[0], now=now - timedelta(hours=2)
    )
    comments = [
        (user_id, "The formation change in the bridge is unreal"),
        (ACTOR_IDS[1], "Watch it at half speed. Nobody misses a single count"),
    ]
    reference = TargetInput(target_type=TargetType.CONTENT, target_id=video_id)
    await create_thread(session, reference, comments, now - timedelta(minutes=50))


async def like_artist_items(
    session: AsyncSession, user_id: UUID, artist_id: str, now: datetime
) -> None:
    items = await session.exec(
        select(ContentItem)
        .where(
            any_(col(ContentItem.artist_ids)) == artist_id,
            ContentItem.published_at < now - timedelta(hours=6),
        )
        .order_by(col(ContentItem.published_at).desc())
        .limit(2)
    )
    for item in items.all():
        reference = TargetInput(target_type=TargetType.CONTENT, target_id=item.id)
        await create_like(session, reference, user_id=user_id, now=item.published_at)


async def add_post_activity(session: AsyncSession, post: Post, now: datetime) -> None:
    reference = TargetInput(target_type=TargetType.POST, target_id=post.id)
    active_at = post.created_at + (now - post.created_at) / 2
    for index, actor_id in enumerate(ACTOR_IDS):
        liked_at = active_at + timedelta(seconds=index)
        await create_like(session, reference, user_id=actor_id, now=liked_at)
    comments = [
        (ACTOR_IDS[0], "This is gorgeous! Can I use it as my lock screen?"),
        (post.author_id, "Of course, that makes my day"),
    ]
    await create_thread(session, reference, comments, active_at)


async def load_samples(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        items = await session.exec(select(ContentItem).order_by(col(ContentItem.published_at)))
        posts = (await session.exec(select(Post).filter_by(status=PostStatus.LIVE))).all()
        await insert_bulk_accounts(session, runtime.settings.public_url, now)
        await insert_bulk_activity(session, [*items, *posts], now)

    async with runtime.begin_transaction() as session:
        for user_id in LOGIN_USER_IDS:
            await add_follow_notifications(session, user_id)
            await mark_notifications_read(session, user_id)
            await add_video_activity(session, user_id, now)
            for artist_id in LIKED_ARTIST_IDS:
                await like_artist_items(session, user_id, artist_id, now)
            own_posts = [post for post in posts if post.author_id == user_id]
            for post in sorted(own_posts, key=lambda post: post.created_at)[-1:]:
                await add_post_activity(session, post, now)
