import re
from collections.abc import Collection, Iterable
from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import Any
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import ColumnSelect, select_columns
from fanchant.errors import InvalidInputError, NotFoundError
from fanchant.features.artists.service import require_artists
from fanchant.features.events.recurrences import load_recurrences, match_listed_artists
from fanchant.features.events.schemas import EventInput, EventOutput
from fanchant.models.artists import Artist
from fanchant.models.events import Event

# Korea has no daylight saving time.
KST = timezone(timedelta(hours=9))
MAXIMUM_RANGE_DAYS = 400

STORED_ID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
RECURRING_ID_PATTERN = re.compile(r"(?P<key>.+)\.(?P<year>[1-9][0-9]{3})")

EARLIEST_FIRST = SortOrder([col(Event.date), col(Event.id)], tuple[date, UUID], is_ascending=True)
LATEST_FIRST = SortOrder([col(Event.date), col(Event.id)], tuple[date, UUID])


def select_stored_events(artist_ids: Collection[str] | None = None) -> ColumnSelect:
    return (
        select_columns(Event.id, Event.artist_id, Event.kind, Event.title, Event.date, Event.time)
        .join(Artist)
        .where(match_listed_artists(artist_ids))
    )


def build_event_output(row: Any) -> EventOutput:
    starts_at = None
    if row.time is not None:
        starts_at = datetime.combine(row.date, row.time, KST).astimezone(UTC)
    return EventOutput(
        id=str(row.id),
        artist_id=row.artist_id,
        kind=row.kind,
        title=row.title,
        date=row.date,
        starts_at=starts_at,
    )


def sort_events(events: Iterable[EventOutput]) -> list[EventOutput]:
    return sorted(
        events,
        key=lambda event: (
            event.starts_at or datetime.combine(event.date, time(), KST),
            event.title,
        ),
    )


async def list_events(
    session: AsyncSession, *, first_date: date, last_date: date, artist_ids: Collection[str] | None
) -> list[EventOutput]:
    """List the stored and recurring events of an inclusive range of days in Korea."""
    day_count = (last_date - first_date).days + 1
    if not 1 <= day_count <= MAXIMUM_RANGE_DAYS:
        raise InvalidInputError(
            f"from={first_date} and to={last_date} must span 1 to {MAXIMUM_RANGE_DAYS} days"
        )

    months = {(first_date + timedelta(days=offset)).month for offset in range(day_count)}
    recurrences = await load_recurrences(session, months=months, artist_ids=artist_ids)
    events = [
        recurrence.build_event(year)
        for recurrence in recurrences.values()
        for year in range(first_date.year, last_date.year + 1)
        if year > recurrence.first_date.year
    ]
    rows = await session.exec(
        select_stored_events(artist_ids).where(col(Event.date).between(first_date, last_date))
    )
    events += [build_event_output(row) for row in rows]
    return sort_events(event for event in events if first_date <= event.date <= last_date)


async def find_events(session: AsyncSession, event_ids: Collection[str]) -> list[EventOutput]:
    """List the events of event_ids that still exist."""
    stored_ids = [UUID(event_id) for event_id in event_ids if STORED_ID_PATTERN.fullmatch(event_id)]
    rows = await session.exec(select_stored_events().where(col(Event.id).in_(stored_ids)))
    events = [build_event_output(row) for row in rows]

    recurrences = await load_recurrences(session, months=range(1, 13), artist_ids=None)
    for event_id in set(event_ids):
        match = RECURRING_ID_PATTERN.fullmatch(event_id)
        if match and match["key"] in recurrences:
            events.append(recurrences[match["key"]].build_event(int(match["year"])))
    return sort_events(events)


async def list_stored_events(
    session: AsyncSession, *, is_past: bool, cursor: str | None, now: datetime
) -> Page[EventOutput]:
    has_passed = col(Event.date) < now.astimezone(KST).date()
    return await fetch_page(
        session,
        select_stored_events().where(has_passed if is_past else ~has_passed),
        order=LATEST_FIRST if is_past else EARLIEST_FIRST,
        cursor=cursor,
        build_item=build_event_output,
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
