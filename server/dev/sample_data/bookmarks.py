"""The first test login's saved items and feed controls."""

from datetime import datetime, timedelta

from sqlmodel import col, select

from dev.test_logins import get_sample_user_id
from fanchant.features.feed_controls.schemas import FeedPreferenceInput, MuteDuration, MuteWordInput
from fanchant.features.feed_controls.service import mute_word, update_preference
from fanchant.models.bookmarks import Bookmark
from fanchant.models.content import ContentArtistLink, MediaKind
from fanchant.models.posts import Post
from fanchant.runtime import Runtime

SAVED_ITEMS = (("twice", MediaKind.NEWS), ("bts", MediaKind.MUSIC), ("iu", MediaKind.PHOTO))


async def load_samples(runtime: Runtime, now: datetime) -> None:
    user_id = get_sample_user_id("purple_hour")
    async with runtime.begin_transaction() as session:
        for index, (artist_id, media_kind) in enumerate(SAVED_ITEMS):
            item_id = await session.scalar(
                select(ContentArtistLink.item_id)
                .filter_by(artist_id=artist_id, media_kind=media_kind)
                .order_by(col(ContentArtistLink.published_at).desc())
                .limit(1)
            )
            saved_at = now - timedelta(hours=2 * index)
            session.add(Bookmark(user_id=user_id, content_item_id=item_id, created_at=saved_at))
        post_id = await session.scalar(select(Post.id).where(Post.author_id != user_id).limit(1))
        session.add(Bookmark(user_id=user_id, post_id=post_id, created_at=now - timedelta(hours=1)))

        preference = FeedPreferenceInput(groups_stories=True, official_only_artist_ids=["iu"])
        await update_preference(session, user_id, preference)
        mute = MuteWordInput(word="setlist spoilers", duration=MuteDuration.WEEK)
        await mute_word(session, user_id, mute, now=now)
