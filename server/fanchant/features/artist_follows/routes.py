from typing import Annotated

from fastapi import APIRouter, Query

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, Now
from fanchant.api.schemas import ArtistId
from fanchant.features.artist_follows import service
from fanchant.features.artist_follows.schemas import ArtistFollowInput

router = APIRouter(tags=["artist-follows"])


@router.post("/artist-follows", status_code=204)
async def follow_artist(
    body: ArtistFollowInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> None:
    await service.follow_artist(session, user_id=viewer.user_id, artist_id=body.artist_id, now=now)


@router.delete("/artist-follows", status_code=204)
async def unfollow_artist(
    artist_id: Annotated[ArtistId, Query(alias="artistId")],
    session: DatabaseSession,
    viewer: ActiveViewer,
) -> None:
    await service.unfollow_artist(session, user_id=viewer.user_id, artist_id=artist_id)
