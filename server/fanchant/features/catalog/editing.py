from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.artists.service import IS_ARTIST_LISTED
from fanchant.features.catalog.errors import ArtistAlreadyExistsError, EntertainmentProfileError
from fanchant.features.catalog.members import list_members, replace_members
from fanchant.features.catalog.schemas import ArtistInput, EditorArtistOutput, EditorArtistSummary
from fanchant.features.media.service import replace_image
from fanchant.features.open_chats.service import create_missing_open_chats
from fanchant.features.search.artists import HAS_KEY_PREFIX, rebuild_artist_search_keys
from fanchant.features.search.keys import build_search_key, split_search_words
from fanchant.features.tagging.tasks import retag_content
from fanchant.jobs import queue_job
from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID, Artist, ArtistType
from fanchant.models.media import MediaPurpose
from fanchant.models.search import ArtistSearchKey

MAXIMUM_SLUG_LENGTH = 50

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


async def build_artist_output(session: AsyncSession, artist: Artist) -> EditorArtistOutput:
    members = await list_members(session, artist.id)
    return EditorArtistOutput.model_validate(artist.model_dump() | {"members": members})


async def require_unused_name(session: AsyncSession, name: str) -> None:
    # The lock makes a concurrent request with the same name wait, and then fail here.
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtext("artist_names"))))
    if artist_id := await session.scalar(
        select(Artist.id).where(func.lower(Artist.name) == func.lower(name))
    ):
        raise ArtistAlreadyExistsError(f"artist_id={artist_id} already has name={name!r}")


async def generate_artist_id(session: AsyncSession, name: str) -> str:
    """Return the slug of name. It gets a random suffix when it is taken."""
    latin_words = [word for word in split_search_words(name) if word.isascii()]
    slug = "-".join(latin_words)[:MAXIMUM_SLUG_LENGTH] or "artist"
    return f"{slug}-{uuid4().hex[:6]}" if await session.get(Artist, slug) else slug


def build_artist_fields(body: ArtistInput) -> dict[str, Any]:
    music_catalog_id = str(body.music_catalog_id) if body.music_catalog_id else None
    return body.model_dump(exclude={"image_key", "members"}) | {
        "music_catalog_id": music_catalog_id
    }


def request_retagging(session: AsyncSession, artist: Artist) -> None:
    artist.retag_request_count += 1
    queue_job(session, retag_content)


async def save_artist(
    session: AsyncSession, artist: Artist, body: ArtistInput, *, editor_id: UUID
) -> None:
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
    session.add(artist)
    await session.flush()
    await replace_members(session, artist.id, body.members)
    await rebuild_artist_search_keys(session, [artist.id])
    request_retagging(session, artist)


async def create_artist(session: AsyncSession, body: ArtistInput, *, editor_id: UUID) -> Artist:
    await require_unused_name(session, body.name)
    artist = Artist(
        id=await generate_artist_id(session, body.name),
        catalog_index=(await session.exec(select(func.count()).select_from(Artist))).one(),
        **build_artist_fields(body),
    )
    await save_artist(session, artist, body, editor_id=editor_id)
    await create_missing_open_chats(session)
    return artist


async def update_artist(
    session: AsyncSession, artist_id: str, body: ArtistInput, *, editor_id: UUID
) -> Artist:
    artist = await get_artist_row(session, artist_id, should_lock=True)
    if body.name.lower() != artist.name.lower():
        await require_unused_name(session, body.name)
    artist.sqlmodel_update(build_artist_fields(body))
    await save_artist(session, artist, body, editor_id=editor_id)
    return artist


async def set_archived_at(
    session: AsyncSession, artist_id: str, archived_at: datetime | None
) -> Artist:
    if artist_id == ENTERTAINMENT_ARTIST_ID:
        raise EntertainmentProfileError(f"artist_id={artist_id} cannot be archived")
    artist = await get_artist_row(session, artist_id, should_lock=True)
    artist.archived_at = archived_at
    request_retagging(session, artist)
    return artist
