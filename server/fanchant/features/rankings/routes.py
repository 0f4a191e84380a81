from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession
from fanchant.api.pagination import Page
from fanchant.features.rankings import songs
from fanchant.features.rankings.schemas import SongOutput

router = APIRouter(tags=["music"])


@router.get("/songs")
async def list_songs(session: DatabaseSession) -> Page[SongOutput]:
    """The whole chart in one page, so that a new ranking cannot fall between two pages."""
    return Page(items=await songs.list_songs(session), next_cursor=None)
