"""Writes the keys by which artists are found."""

from collections.abc import Iterator, Sequence

from sqlmodel import delete, insert
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.catalog.artists import CatalogArtist, CatalogMember
from fanchant.features.search.keys import build_search_key, list_typo_variants, split_search_words
from fanchant.models.artists import Artist, ArtistMember
from fanchant.models.search import ArtistSearchKey

# Without render_nulls, rows are split into one statement per combination of null columns.
INSERT_STATEMENT = insert(ArtistSearchKey).execution_options(render_nulls=True)


def iterate_keys(*names: str | None) -> Iterator[str]:
    """Yield one key from each word onward, so that 'kids' finds Stray Kids."""
    for name in filter(None, names):
        words = split_search_words(name)
        yield from (build_search_key(words[index:]) for index in range(len(words)))


def build_key_rows(
    artist: Artist | CatalogArtist, members: Sequence[ArtistMember | CatalogMember]
) -> list[dict[str, object]]:
    member_name_by_key = {
        key: member.name
        for member in members
        for key in iterate_keys(member.name, member.korean_name, *member.aliases)
    }
    own_keys = iterate_keys(artist.name, artist.korean_name, artist.fandom_name, *artist.aliases)
    return [
        {
            "artist_id": artist.id,
            "key": key,
            "member_name": member_name,
            "typo_variants": list_typo_variants(key),
        }
        for key, member_name in (member_name_by_key | dict.fromkeys(own_keys)).items()
    ]


async def insert_search_keys(session: AsyncSession, rows: list[dict[str, object]]) -> None:
    if rows:
        await session.exec(INSERT_STATEMENT, params=rows)


async def delete_search_keys(session: AsyncSession, artist_id: str) -> None:
    await session.exec(delete(ArtistSearchKey).filter_by(artist_id=artist_id))
