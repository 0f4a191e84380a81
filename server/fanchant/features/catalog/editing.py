from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.artists.service import IS_ARTIST_LISTED
from fanchant.features.catalog.errors import EntertainmentProfileError
from fanchant.features.catalog.members import list_members, replace_members
from fanchant.features.catalog.naming import (
    generate_artist_id,
    lock_artist_names,
    require_unused_name,
)
from fanchant.features.catalog.schemas import ArtistInput, EditorArtistOutput, EditorArtistSummary
from fanchant.features.media.service import replace_image
from fanchant.features.open_chats.service import create_missing_open_chats
from fanchant.features.search.artist_index import (
    build_key_rows,
    delete_search_keys,
    insert_search_keys,
)
from fanchant.features.search.artists import HAS_KEY_PREFIX
from fanchant.features.search.keys import build_search_key, split_search_words
from fanchant.features.tagging.tasks import retag_content
from fanchant.jobs import queue_job
from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID, Artist, ArtistMember, ArtistType
from fanchant.models.media import MediaPurpose
from fanchant.models.search import ArtistSearchKey

ALPHABETICAL_ORDER = SortOrder(
    [func.lower(Artist.name), col(Artist.id)], tuple[str, str], is_ascending=True
)


async def list_editor_artists(
    session: AsyncSession, *, query: str, is_archived: bool, cursor: str | None
) -> Page[EditorArtistSummary]:
    statement = select_columns(Artist).where(~IS_ARTIST_LISTED if is_archived else IS_ARTIST_LISTED)
    if key := build_search_key(split_search_words(query)):
        matching_ids = select(ArtistSearchKey.artist_id).where(HAS_KEY_PREFIX)
        statement = statement.where(col(Artist.id).in_(matching_ids))
    return await fetch_page(
        session,
        statement,
        order=ALPHABETICAL_ORDER,
        cursor=cursor,
        build_item=lambda row: EditorArtistSummary.model_validate(row.Artist),
        params={"key": key},
    )


async def get_artist_row(
    session: AsyncSession, artist_id: str, *, should_lock: bool = False
) -> Artist:
    artist = await session.get(
        Artist, artist_id, with_for_update={"key_share": True} if should_lock else None
    )
    if artist is None:
        raise NotFoundError(f"artist_id={artist_id} does not exist")
    return artist


def build_artist_output(artist: Artist, members: Sequence[ArtistMember]) -> EditorArtistOutput:
    return EditorArtistOutput.model_validate(artist.model_dump() | {"members": members})


async def get_editor_artist(session: AsyncSession, artist_id: str) -> EditorArtistOutput:
    artist = await get_artist_row(session, artist_id)
    return build_artist_output(artist, await list_members(session, artist_id))


def build_artist_fields(body: ArtistInput) -> dict[str, Any]:
    music_catalog_id = str(body.music_catalog_id) if body.music_catalog_id else None
    return body.model_dump(exclude={"image_key", "members"}) | {
        "music_catalog_id": music_catalog_id
    }


def request_retagging(session: AsyncSession, artist: Artist) -> None:
    artist.retag_request_count += 1
    queue_job(session, retag_content)


async def save_artist(
    session: AsyncSession,
    artist: Artist,
    body: ArtistInput,
    *,
    previous_members: Sequence[ArtistMember],
    editor_id: UUID,
) -> EditorArtistOutput:
    if (body.type is ArtistType.ENTERTAINMENT) != (artist.id == ENTERTAINMENT_ARTIST_ID):
        raise EntertainmentProfileError(f"artist_id={artist.id} cannot have type={body.type}")
    if "image_key" in body.model_fields_set:
        artist.image_url = await replace_image(
            session,
            body.image_key,
            current_url=artist.image_url,
            owner_id=editor_id,
            purpose=MediaPurpose.EDITORIAL,
        )
    request_retagging(session, artist)
    session.add(artist)
    await session.flush()
    members = await replace_members(session, artist.id, previous_members, body.members)
    await insert_search_keys(session, build_key_rows(artist, members))
    return build_artist_output(artist, members)


async def create_artist(
    session: AsyncSession, body: ArtistInput, *, editor_id: UUID
) -> EditorArtistOutput:
    name_by_artist_id = await lock_artist_names(session)
    require_unused_name(body.name, name_by_artist_id)
    artist = Artist(
        id=generate_artist_id(body.name, name_by_artist_id),
        catalog_index=len(name_by_artist_id),
        **build_artist_fields(body),
    )
    output = await save_artist(session, artist, body, previous_members=[], editor_id=editor_id)
    await create_missing_open_chats(session)
    return output


def list_removed_aliases(
    artist: Artist, members: Sequence[ArtistMember], body: ArtistInput
) -> list[str]:
    """Return the aliases that body removes, with earlier ones that await retag_content."""
    previous_aliases = set(artist.aliases).union(*(member.aliases for member in members))
    aliases = set(body.aliases).union(*(member.aliases for member in body.members))
    return sorted(previous_aliases.union(artist.removed_aliases) - aliases)


async def update_artist(
    session: AsyncSession, artist_id: str, body: ArtistInput, *, editor_id: UUID
) -> EditorArtistOutput:
    artist = await get_artist_row(session, artist_id, should_lock=True)
    if body.name.lower() != artist.name.lower():
        require_unused_name(body.name, await lock_artist_names(session))
    members = await list_members(session, artist_id)
    await delete_search_keys(session, artist_id)
    artist.removed_aliases = list_removed_aliases(artist, members, body)
    artist.sqlmodel_update(build_artist_fields(body))
    return await save_artist(session, artist, body, previous_members=members, editor_id=editor_id)


async def set_archived_at(
    session: AsyncSession, artist_id: str, archived_at: datetime | None
) -> Artist:
    if artist_id == ENTERTAINMENT_ARTIST_ID:
        raise EntertainmentProfileError(f"artist_id={artist_id} cannot be archived")
    artist = await get_artist_row(session, artist_id, should_lock=True)
    artist.archived_at = archived_at
    request_retagging(session, artist)
    return artist
