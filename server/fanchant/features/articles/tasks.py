from datetime import datetime, timedelta

from sqlmodel import col, select

from fanchant.features.articles.publication import update_publication
from fanchant.jobs import PeriodicJob
from fanchant.models.articles import Article, ArticleStatus
from fanchant.runtime import Runtime


async def publish_due_articles(runtime: Runtime, now: datetime) -> None:
    public_url = runtime.settings.public_url
    async with runtime.begin_transaction() as session:
        due_articles = await session.exec(
            select(Article)
            .where(Article.status == ArticleStatus.SCHEDULED, col(Article.published_at) <= now)
            .with_for_update()
        )
        for article in due_articles:
            await update_publication(session, article, public_url=public_url, now=now)


PERIODIC_JOBS = [PeriodicJob(publish_due_articles, timedelta(seconds=30))]
