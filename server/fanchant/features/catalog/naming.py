"""Keeps artists' names and ids unique."""

from collections.abc import Collection
from uuid import uuid4

from sqlalchemy import func
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.catalog.errors import ArtistAlreadyExistsError
from fanchant.features.search.keys import split_search_words
from fanchant.models.artists import Artist

MAXIMUM_SLUG_LENGTH = 50

NAME_LOCK_STATEMENT = select(func.pg_advisory_xact_lock(func.hashtext("artist_names")))
NAMES_STATEMENT = select(Artist.id, Artist.name)


async def lock_artist_names(session: AsyncSession) -> dict[str, str]:
    """Map every artist's id to its name. Other requests add no name until the transaction ends."""
    await session.exec(NAME_LOCK_STATEMENT)
    return dict((await session.exec(NAMES_STATEMENT)).all())


def require_unused_name(name: str, name_by_artist_id: dict[str, str]) -> None:
    for artist_id, used_name in name_by_artist_id.items():
        if used_name.lower() == name.lower():
            raise ArtistAlreadyExistsError(f"artist_id={artist_id} already has name={name!r}")


def generate_artist_id(name: str, used_ids: Collection[str]) -> str:
    """Return the slug of name, with a random suffix when it is in used_ids."""
    latin_words = [word for word in split_search_words(name) if word.isascii()]
    slug = "-".join(latin_words)[:MAXIMUM_SLUG_LENGTH] or "artist"
    return f"{slug}-{uuid4().hex[:6]}" if slug in used_ids else slug
