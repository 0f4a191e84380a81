from functools import lru_cache

from pydantic import TypeAdapter
from sqlalchemy import ScalarSelect, Text, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import ColumnSelect, select_columns
from fanchant.features.artists.service import IS_ARTIST_LISTED
from fanchant.features.tagging.records import ArtistRecord, MemberRecord
from fanchant.features.tagging.tagger import ArtistTagger
from fanchant.models.artists import Artist, ArtistMember, ArtistType

IS_TAGGABLE = IS_ARTIST_LISTED & (col(Artist.type) != ArtistType.ENTERTAINMENT)


def aggregate_as_json(statement: ColumnSelect) -> ScalarSelect[str]:
    rows = statement.subquery().table_valued()
    return select(func.coalesce(func.json_agg(rows).cast(Text), "[]")).scalar_subquery()


RECORDS_STATEMENT = select(
    aggregate_as_json(
        select_columns(*(getattr(Artist, name) for name in ArtistRecord.model_fields))
        .where(IS_TAGGABLE)
        .order_by(col(Artist.catalog_index), col(Artist.id))
    ),
    aggregate_as_json(
        select_columns(*(getattr(ArtistMember, name) for name in MemberRecord.model_fields))
        .join(Artist, col(Artist.id) == ArtistMember.artist_id)
        .where(IS_TAGGABLE)
        .order_by(col(Artist.catalog_index), col(Artist.id), col(ArtistMember.position))
    ),
)


# The records are the cache key, so every process sees an edit without being notified.
@lru_cache(maxsize=1)
def build_artist_tagger(artists_json: str, members_json: str) -> ArtistTagger:
    return ArtistTagger(
        TypeAdapter(list[ArtistRecord]).validate_json(artists_json),
        TypeAdapter(list[MemberRecord]).validate_json(members_json),
    )


async def load_artist_tagger(session: AsyncSession) -> ArtistTagger:
    """Return a tagger for the artists that are not archived."""
    artists_json, members_json = (await session.exec(RECORDS_STATEMENT)).one()
    return build_artist_tagger(artists_json, members_json)
