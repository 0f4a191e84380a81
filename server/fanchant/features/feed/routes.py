from typing import Annotated, Literal

from fastapi import APIRouter, Query

from fanchant.api.dependencies import DatabaseSession, OptionalViewerId
from fanchant.api.input_limits import LIMITS
from fanchant.api.pagination import Cursor, Page
from fanchant.api.schemas import ArtistId
from fanchant.features.content.schemas import ContentItemOutput
from fanchant.features.feed import service
from fanchant.models.content import MediaKind

router = APIRouter(tags=["feed"])


@router.get("/feed")
async def get_feed(
    session: DatabaseSession,
    viewer_id: OptionalViewerId,
    artists: Annotated[
        list[ArtistId] | None, Query(max_length=LIMITS.followed_artist_count)
    ] = None,
    kind: MediaKind | Literal["popular"] | None = None,
    cursor: Cursor | None = None,
) -> Page[ContentItemOutput]:
    """Items about `artists`, which defaults to the artists that the account follows."""
    if kind == "popular":
        return await service.get_popular_page(
            session, viewer_id=viewer_id, artist_ids=artists, cursor=cursor
        )
    return await service.get_recent_page(
        session, viewer_id=viewer_id, artist_ids=artists, media_kind=kind, cursor=cursor
    )
