from collections.abc import Collection, Iterator
from typing import Any

from sqlalchemy import ColumnElement, any_, bindparam
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, delete, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import ColumnSelect, select_columns
from fanchant.features.artists.schemas import ArtistSummary
from fanchant.features.artists.service import IS_ARTIST_LISTED
from fanchant.features.search.keys import (
    build_search_key,
    has_prefix,
    list_typo_variants,
    split_search_words,
)
from fanchant.features.search.schemas import ArtistMatch
from fanchant.models.artists import Artist, ArtistMember
from fanchant.models.columns import STRING_ARRAY
from fanchant.models.search import ArtistSearchKey

MAXIMUM_ARTIST_COUNT = 6
MINIMUM_TYPO_KEY_LENGTH = 4

HAS_KEY_PREFIX = has_prefix(col(ArtistSearchKey.key), "key")


def list_keys(names: list[str | None]) -> Iterator[str]:
    """Yield one key from each word onward, so that 'kids' finds Stray Kids."""
    for name in filter(None, names):
        words = split_search_words(name)
        yield from (build_search_key(words[index:]) for index in range(len(words)))


async def rebuild_artist_search_keys(session: AsyncSession, artist_ids: Collection[str]) -> None:
    """Update the search index after a change to the names of artists or of their members."""
    member_names: dict[tuple[str, str], str | None] = {}
    for member in await session.exec(
        select(ArtistMember).where(col(ArtistMember.artist_id).in_(artist_ids))
    ):
        for key in list_keys([member.name, member.korean_name, *member.aliases]):
            member_names[member.artist_id, key] = member.name
    for artist in await session.exec(select(Artist).where(col(Artist.id).in_(artist_ids))):
        for key in list_keys(
            [artist.name, artist.korean_name, artist.fandom_name, *artist.aliases]
        ):
            member_names[artist.id, key] = None

    await session.exec(
        delete(ArtistSearchKey).where(col(ArtistSearchKey.artist_id).in_(artist_ids))
    )
    rows: list[dict[str, Any]] = [
        {
            "artist_id": artist_id,
            "key": key,
            "member_name": member_name,
            "typo_variants": list_typo_variants(key),
        }
        for (artist_id, key), member_name in member_names.items()
    ]
    if rows:
        await session.exec(
            insert(ArtistSearchKey).execution_options(render_nulls=True), params=rows
        )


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
    summary_columns = (getattr(Artist, field_name) for field_name in ArtistSummary.model_fields)
    return (
        select_columns(*summary_columns, best_keys.c.member_name)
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
WHOLE_NAME_STATEMENT = select_artist_matches(
    col(ArtistSearchKey.key) == any_(bindparam("keys", type_=STRING_ARRAY))
)


async def search_artists(session: AsyncSession, query: str) -> list[ArtistMatch]:
    """Match the start of a name, else a name with one typo, else a name that starts query."""
    words = split_search_words(query)
    key = build_search_key(words)
    if not key:
        return []
    rows = (await session.exec(NAME_STATEMENT, params={"key": key})).all()
    if not rows and len(key) >= MINIMUM_TYPO_KEY_LENGTH:
        params = {"key": key, "variants": list_typo_variants(key)}
        rows = (await session.exec(TYPO_STATEMENT, params=params)).all()
    if not rows and len(words) > 1:
        # The first words of "twice comeback" or "stray kids felix" are a name.
        keys = [build_search_key(words[:word_count]) for word_count in range(1, len(words))]
        rows = (await session.exec(WHOLE_NAME_STATEMENT, params={"key": key, "keys": keys})).all()
    return [ArtistMatch.model_validate(row) for row in rows]
