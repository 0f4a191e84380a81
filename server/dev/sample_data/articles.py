from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path

from dev.sample_data.media import get_sample_media_url
from dev.test_logins import get_sample_user_id
from fanchant.features.articles.editing import save_article
from fanchant.features.articles.schemas import ArticleInput
from fanchant.models.articles import Article, ArticleStatus
from fanchant.runtime import Runtime

BODY_DIRECTORY = Path(__file__).parents[1] / "sample_articles"


@dataclass(frozen=True)
class SampleArticle:
    body_file_name: str
    title: str
    summary: str
    cover_file_name: str
    # Negative for a scheduled article, and None for a draft.
    age_hours: int | None
    artist_ids: tuple[str, ...] = ()


SAMPLE_ARTICLES = (
    SampleArticle(
        "lightstick_oceans.md",
        "Why every lightstick ocean looks different",
        "Color, plastic and a very busy lighting desk: how a crowd becomes the best effect in the "
        "show.",
        "crowd_6.jpg",
        age_hours=9,
        artist_ids=("bts", "twice", "seventeen"),
    ),
    SampleArticle(
        "seoul_weekend.md",
        "A fan’s first weekend in Seoul",
        "Record shops, birthday cafés and noodles by the river, in two unhurried days.",
        "city_4.jpg",
        age_hours=30,
    ),
    SampleArticle(
        "first_fanchant.md",
        "Learn your first fanchant in one evening",
        "It sounds impossible from the outside. It is really three small things.",
        "stage_3.jpg",
        age_hours=76,
        artist_ids=("stray-kids", "aespa"),
    ),
    SampleArticle(
        "photocard_care.md",
        "How to keep a photocard forever",
        "Sleeves, binders and the quiet menace of a sunny shelf.",
        "solo_1.jpg",
        age_hours=125,
        artist_ids=("ive",),
    ),
    SampleArticle(
        "comeback_calendar.md",
        "A comeback schedule, decoded",
        "What drops when, and why Monday sometimes means Sunday.",
        "stage_5.jpg",
        age_hours=200,
    ),
    SampleArticle(
        "b_sides.md",
        "In praise of track five",
        "The best song on the album is rarely the one with the video.",
        "vinyl_2.jpg",
        age_hours=290,
        artist_ids=("iu",),
    ),
    SampleArticle(
        "concert_bag.md",
        "The only concert packing list you need",
        "Four essentials, and room for a bracelet.",
        "crowd_4.jpg",
        age_hours=-48,
    ),
    SampleArticle("encore_notes.md", "The art of the encore", "", "stage_2.jpg", age_hours=None),
)


def build_article_input(sample: SampleArticle, now: datetime) -> ArticleInput:
    # A scheduled time that has passed publishes the article at once, with that time.
    published_at = None if sample.age_hours is None else now - timedelta(hours=sample.age_hours)
    return ArticleInput(
        title=sample.title,
        summary=sample.summary,
        body=(BODY_DIRECTORY / sample.body_file_name).read_text(encoding="utf-8"),
        artist_ids=list(sample.artist_ids),
        status=ArticleStatus.SCHEDULED if published_at else ArticleStatus.DRAFT,
        published_at=published_at,
    )


async def load_samples(runtime: Runtime, now: datetime) -> None:
    public_url = runtime.settings.public_url
    async with runtime.begin_transaction() as session:
        for sample in SAMPLE_ARTICLES:
            cover_url = get_sample_media_url(public_url, sample.cover_file_name)
            article = Article(title=sample.title, cover_url=cover_url, updated_at=now)
            await save_article(
                session,
                article,
                build_article_input(sample, now),
                editor_id=get_sample_user_id("fanchant_desk"),
                public_url=public_url,
                now=now,
            )
            article.updated_at = min(article.published_at or now, now)
