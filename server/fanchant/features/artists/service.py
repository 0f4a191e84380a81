from collections.abc import Collection

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.artists.schemas import ArtistDetail, ArtistMemberSummary, ArtistSummary
from fanchant.models.artists import Artist, ArtistMember
from fanchant.models.content import ContentArtistLink, ContentItem, MediaKind
from fanchant.models.sources import SourceType
from fanchant.statements import fetch_dicts, is_in_parameter, run_statement

BANNER_CANDIDATE_COUNT = 50

IS_ARTIST_LISTED = col(Artist.archived_at).is_(None)
IS_IN_ARTIST_IDS = is_in_parameter(Artist.id, "artist_ids")
ARTIST_SUMMARY_COLUMNS = [getattr(Artist, name) for name in ArtistSummary.model_fields]

LISTED_IDS_STATEMENT = select(Artist.id).where(IS_IN_ARTIST_IDS, IS_ARTIST_LISTED)
ARTIST_LIST_STATEMENT = (
    select_columns(*ARTIST_SUMMARY_COLUMNS)
    .where(IS_ARTIST_LISTED)
    .order_by(col(Artist.follower_count).desc(), col(Artist.catalog_index), col(Artist.id))
)


async def list_artists(session: AsyncSession) -> list[ArtistSummary]:
    rows = await fetch_dicts(session, ARTIST_LIST_STATEMENT)
    return [ArtistSummary.model_validate(row) for row in rows]


async def find_unlisted_artist_ids(session: AsyncSession, artist_ids: Collection[str]) -> list[str]:
    result = await run_statement(session, LISTED_IDS_STATEMENT, artist_ids=list(artist_ids))
    return sorted(set(artist_ids) - set(result.scalars()))


async def require_artists(session: AsyncSession, artist_ids: Collection[str]) -> None:
    if unlisted_ids := await find_unlisted_artist_ids(session, artist_ids):
        raise NotFoundError(f"artist_ids={unlisted_ids} are not in the catalog")


async def find_banner_url(session: AsyncSession, artist_id: str) -> str | None:
    recent_links = (
        select(ContentArtistLink.item_id, ContentArtistLink.published_at)
        .where(ContentArtistLink.artist_id == artist_id)
        .order_by(col(ContentArtistLink.published_at).desc())
        .limit(BANNER_CANDIDATE_COUNT)
        .subquery()
    )
    return await session.scalar(
        select(ContentItem.thumb_url)
        .join(recent_links, recent_links.c.item_id == ContentItem.id)
        .where(
            ContentItem.source_type == SourceType.OFFICIAL,
            col(ContentItem.media_kind).in_([MediaKind.PHOTO, MediaKind.VIDEO]),
            col(ContentItem.thumb_url).is_not(None),
        )
        .order_by(recent_links.c.published_at.desc())
        .limit(1)
    )


async def get_artist_detail(session: AsyncSession, artist_id: str) -> ArtistDetail:
    artist = await session.scalar(select(Artist).where(Artist.id == artist_id, IS_ARTIST_LISTED))
    if artist is None:
        raise NotFoundError(f"artist_id={artist_id} is not in the catalog")
    members = await session.exec(
        select(ArtistMember)
        .where(ArtistMember.artist_id == artist_id)
        .order_by(col(ArtistMember.position))
    )
    group_ids = await session.exec(
        select(ArtistMember.artist_id).where(ArtistMember.solo_artist_id == artist_id)
    )
    return ArtistDetail(
        **artist.model_dump(),
        members=[ArtistMemberSummary.model_validate(member) for member in members],
        group_ids=list(group_ids),
        banner_url=await find_banner_url(session, artist_id),
    )
