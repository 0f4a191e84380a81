"""Brings a development database to the state that the dev server expects."""

from sqlalchemy import func
from sqlmodel import SQLModel, col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.sample_data import (
    accounts,
    articles,
    bookmarks,
    content,
    engagement,
    events,
    giveaways,
    messages,
    moderation,
    music,
    posts,
    relationships,
    trending_notes,
)
from dev.test_logins import DEV_ISSUER
from fanchant.features.catalog.service import load_catalog
from fanchant.features.music.tasks import recognize_music_videos
from fanchant.features.rankings.tasks import rank_artists, rank_songs
from fanchant.features.scores.tasks import snapshot_trend_scores
from fanchant.features.search.tasks import count_hashtags
from fanchant.models.users import User
from fanchant.runtime import Runtime

# In dependency order.
SAMPLE_LOADERS = (
    accounts.load_samples,
    relationships.load_samples,
    content.load_samples,
    posts.load_samples,
    articles.load_samples,
    giveaways.load_samples,
    engagement.load_samples,
    bookmarks.load_samples,
    events.load_samples,
    music.load_samples,
    messages.load_samples,
    moderation.load_samples,
    # The items now have likes and comments.
    snapshot_trend_scores,
    trending_notes.load_samples,
    recognize_music_videos,
    rank_artists,
    rank_songs,
    count_hashtags,
)

DEV_URL_PATTERN = "^http://[^/]+/dev/"


async def refuse_real_accounts(session: AsyncSession) -> None:
    if await session.scalar(select(User.id).where(col(User.issuer) != DEV_ISSUER).limit(1)):
        raise SystemExit("DATABASE_URL holds real accounts, and the dev server accepts test logins")


async def rewrite_media_origin(session: AsyncSession, public_url: str) -> None:
    """Point stored URLs of dev media at public_url, which changes with DEV_HOST and PORT."""
    prefix = f"{public_url}/dev/"
    for table in SQLModel.metadata.tables.values():
        for column in table.columns:
            if column.name.endswith("_url"):
                await session.exec(
                    update(table)
                    .where(column.regexp_match(DEV_URL_PATTERN), ~column.startswith(prefix))
                    .values({column: func.regexp_replace(column, DEV_URL_PATTERN, prefix)})
                )


async def prepare_data(runtime: Runtime) -> None:
    """Load the catalog and, into a database without accounts, the sample data."""
    async with runtime.begin_transaction() as session:
        await refuse_real_accounts(session)
        await load_catalog(session)
        await rewrite_media_origin(session, runtime.settings.public_url)
        if await session.scalar(select(User.id).limit(1)):
            return
    for load_samples in SAMPLE_LOADERS:
        await load_samples(runtime, runtime.adapters.get_now())
