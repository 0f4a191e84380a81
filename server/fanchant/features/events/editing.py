"""What editors do with events."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.errors import NotFoundError
from fanchant.features.artists.service import require_artists
from fanchant.features.events.schemas import EventInput, EventOutput
from fanchant.features.events.service import KST, STORED_EVENTS, build_event_output
from fanchant.models.events import Event

EARLIEST_FIRST = SortOrder([col(Event.date), col(Event.id)], tuple[date, UUID], is_ascending=True)
LATEST_FIRST = SortOrder([col(Event.date), col(Event.id)], tuple[date, UUID])
PAST_EVENTS = STORED_EVENTS.where(col(Event.date) < bindparam("today"))
UPCOMING_EVENTS = STORED_EVENTS.where(col(Event.date) >= bindparam("today"))


async def list_stored_events(
    session: AsyncSession, *, is_past: bool, cursor: str | None, now: datetime
) -> Page[EventOutput]:
    return await fetch_page(
        session,
        PAST_EVENTS if is_past else UPCOMING_EVENTS,
        order=LATEST_FIRST if is_past else EARLIEST_FIRST,
        cursor=cursor,
        build_item=build_event_output,
        params={"today": now.astimezone(KST).date(), "artist_ids": None},
    )


async def get_stored_event(session: AsyncSession, event_id: UUID) -> Event:
    event = await session.get(Event, event_id)
    if event is None:
        raise NotFoundError(f"event_id={event_id} does not exist")
    return event


async def create_event(session: AsyncSession, fields: EventInput) -> EventOutput:
    await require_artists(session, [fields.artist_id])
    event = Event(**fields.model_dump())
    session.add(event)
    return build_event_output(event)


async def update_event(session: AsyncSession, event_id: UUID, fields: EventInput) -> EventOutput:
    await require_artists(session, [fields.artist_id])
    event = await get_stored_event(session, event_id)
    return build_event_output(event.sqlmodel_update(fields.model_dump()))


async def delete_event(session: AsyncSession, event_id: UUID) -> Event:
    event = await get_stored_event(session, event_id)
    await session.delete(event)
    return event
