from typing import Annotated, Literal

from fastapi import APIRouter, Query
from pydantic import AwareDatetime

from fanchant.api.dependencies import DatabaseSession, Now, OptionalViewer, UncheckedSessionId
from fanchant.api.input_limits import LIMITS
from fanchant.api.pagination import Cursor, Page
from fanchant.api.schemas import ArtistId
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.feed import service
from fanchant.features.feed.digest import get_digest_sections
from fanchant.features.feed.queries import FeedScope
from fanchant.features.feed.schemas import DigestOutput
from fanchant.models.content import MediaKind

router = APIRouter(tags=["feed"])

FeedArtistIds = Annotated[
    list[ArtistId] | None,
    Query(
        max_length=LIMITS.followed_artist_count,
        description="Defaults to the artists that the account follows.",
    ),
]


@router.get("/feed")
async def get_feed(
    session: DatabaseSession,
    session_id: UncheckedSessionId,
    now: Now,
    artists: FeedArtistIds = None,
    kind: MediaKind | Literal["popular"] | None = None,
    cursor: Cursor | None = None,
) -> Page[ContentItemOutput]:
    scope = FeedScope(session_id=session_id, artist_ids=artists, now=now)
    if kind == "popular":
        return await service.get_popular_page(session, scope, cursor=cursor)
    return await service.get_recent_page(session, scope, media_kind=kind, cursor=cursor)


@router.get("/digest")
async def get_digest(
    session: DatabaseSession,
    viewer: OptionalViewer,
    now: Now,
    since: AwareDatetime,
    artists: FeedArtistIds = None,
) -> DigestOutput:
    """Each artist's top three items after `since`, which is limited to the last seven days."""
    sections = await get_digest_sections(session, viewer, artist_ids=artists, since=since, now=now)
    return DigestOutput(sections=sections)
