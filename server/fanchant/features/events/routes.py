from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query

from fanchant.api.dependencies import DatabaseSession
from fanchant.api.input_limits import LIMITS
from fanchant.api.pagination import Page
from fanchant.api.schemas import ArtistId
from fanchant.features.events import service
from fanchant.features.events.schemas import EventId, EventOutput

router = APIRouter(tags=["events"])


@router.get("/events")
async def list_events(
    session: DatabaseSession,
    first_date: Annotated[date, Query(alias="from")],
    last_date: Annotated[date, Query(alias="to")],
    artists: Annotated[
        list[ArtistId] | None, Query(max_length=LIMITS.followed_artist_count)
    ] = None,
) -> Page[EventOutput]:
    """Every event of an inclusive range of days in Korea, in one page."""
    events = await service.list_events(
        session, first_date=first_date, last_date=last_date, artist_ids=artists
    )
    return Page(items=events, next_cursor=None)


@router.get("/events/lookup")
async def find_events(
    session: DatabaseSession, ids: Annotated[list[EventId], Query(max_length=100)]
) -> Page[EventOutput]:
    """The current state of the events that have reminders. Deleted events are left out."""
    return Page(items=await service.find_events(session, ids), next_cursor=None)
