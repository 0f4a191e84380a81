from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession
from fanchant.api.pagination import Page
from fanchant.api.schemas import ArtistId
from fanchant.features.artists import service
from fanchant.features.artists.schemas import ArtistDetail, ArtistSummary

router = APIRouter(tags=["artists"])


@router.get("/artists")
async def list_artists(session: DatabaseSession) -> Page[ArtistSummary]:
    """The whole catalog in one page, most followed first. The app keeps it for offline use."""
    return Page(items=await service.list_artists(session), next_cursor=None)


@router.get("/artists/{id}")
async def get_artist(id: ArtistId, session: DatabaseSession) -> ArtistDetail:
    return await service.get_artist_detail(session, id)
