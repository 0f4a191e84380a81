from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession
from fanchant.api.pagination import Page
from fanchant.features.artists import service
from fanchant.features.artists.schemas import ArtistSummary

router = APIRouter(tags=["artists"])


@router.get("/artists")
async def list_artists(session: DatabaseSession) -> Page[ArtistSummary]:
    """The whole catalog in one page, most followed first. The app keeps it for offline use."""
    return Page(items=await service.list_artists(session), next_cursor=None)
