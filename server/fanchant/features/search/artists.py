from sqlalchemy import ColumnElement, bindparam
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import ColumnSelect, select_columns
from fanchant.features.artists.service import ARTIST_SUMMARY_COLUMNS, IS_ARTIST_LISTED
from fanchant.features.search.keys import (
    build_search_key,
    has_prefix,
    list_typo_variants,
    split_search_words,
)
from fanchant.features.search.schemas import ArtistMatch
from fanchant.models.artists import Artist
from fanchant.models.columns import STRING_ARRAY
from fanchant.models.search import ArtistSearchKey
from fanchant.statements import fetch_dicts, is_in_parameter

MAXIMUM_ARTIST_COUNT = 6
MINIMUM_TYPO_KEY_LENGTH = 4

HAS_KEY_PREFIX = has_prefix(col(ArtistSearchKey.key), "key")


def select_artist_matches(condition: ColumnElement[bool]) -> ColumnSelect:
    """Select the artists with a key that meets condition. Whole names and own names come first."""
    is_partial = (col(ArtistSearchKey.key) != bindparam("key")).label("is_partial")
    best_keys = (
        select(ArtistSearchKey.artist_id, ArtistSearchKey.member_name, is_partial)
        .where(condition)
        .ext(distinct_on(col(ArtistSearchKey.artist_id)))
        .order_by(
            col(ArtistSearchKey.artist_id),
            is_partial,
            col(ArtistSearchKey.member_name).nulls_first(),
        )
        .subquery()
    )
    return (
        select_columns(*ARTIST_SUMMARY_COLUMNS, best_keys.c.member_name)
        .join(best_keys, best_keys.c.artist_id == Artist.id)
        .where(IS_ARTIST_LISTED)
        .order_by(
            best_keys.c.is_partial,
            best_keys.c.member_name.is_not(None),
            col(Artist.follower_count).desc(),
            col(Artist.catalog_index),
        )
        .limit(MAXIMUM_ARTIST_COUNT)
    )


NAME_STATEMENT = select_artist_matches(HAS_KEY_PREFIX)
TYPO_STATEMENT = select_artist_matches(
    col(ArtistSearchKey.typo_variants).bool_op("&&")(bindparam("variants", type_=STRING_ARRAY))
)
WHOLE_NAME_STATEMENT = select_artist_matches(is_in_parameter(ArtistSearchKey.key, "keys"))


async def search_artists(session: AsyncSession, query: str) -> list[ArtistMatch]:
    """Match the start of a name, else a name with one typo, else a name that starts query."""
    words = split_search_words(query)
    key = build_search_key(words)
    if not key:
        return []
    rows = await fetch_dicts(session, NAME_STATEMENT, key=key)
    if not rows and len(key) >= MINIMUM_TYPO_KEY_LENGTH:
        rows = await fetch_dicts(session, TYPO_STATEMENT, key=key, variants=list_typo_variants(key))
    if not rows and len(words) > 1:
        # The first words of "twice comeback" or "stray kids felix" are a name.
        keys = [build_search_key(words[:word_count]) for word_count in range(1, len(words))]
        rows = await fetch_dicts(session, WHOLE_NAME_STATEMENT, key=key, keys=keys)
    return [ArtistMatch.model_validate(row) for row in rows]
