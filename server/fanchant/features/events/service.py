import re
from collections.abc import Collection, Iterable
from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import select_columns
from fanchant.errors import InvalidInputError
from fanchant.features.events.recurrences import IS_ARTIST_REQUESTED, load_recurrences
from fanchant.features.events.schemas import EventOutput
from fanchant.models.artists import Artist
from fanchant.models.events import Event
from fanchant.statements import is_in_parameter, run_statement

# Korea has no daylight saving time.
KST = timezone(timedelta(hours=9))
MAXIMUM_RANGE_DAYS = 400

STORED_ID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
RECURRING_ID_PATTERN = re.compile(r"(?P<key>.+)\.(?P<year>[1-9][0-9]{3})")


STORED_EVENTS = (
    select_columns(Event.id, Event.artist_id, Event.kind, Event.title, Event.date, Event.time)
    .join(Artist)
    .where(IS_ARTIST_REQUESTED)
)
EVENTS_IN_RANGE = STORED_EVENTS.where(
    col(Event.date).between(bindparam("first_date"), bindparam("last_date"))
)
EVENTS_WITH_IDS = STORED_EVENTS.where(is_in_parameter(Event.id, "event_ids"))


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
    session: AsyncSession, *, first_date: date, last_date: date, artist_ids: list[str] | None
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
    rows = await run_statement(
        session, EVENTS_IN_RANGE, first_date=first_date, last_date=last_date, artist_ids=artist_ids
    )
    events += [build_event_output(row) for row in rows]
    return sort_events(event for event in events if first_date <= event.date <= last_date)


async def find_events(session: AsyncSession, event_ids: Collection[str]) -> list[EventOutput]:
    """List the events of event_ids that still exist."""
    stored_ids = [UUID(event_id) for event_id in event_ids if STORED_ID_PATTERN.fullmatch(event_id)]
    rows = await run_statement(session, EVENTS_WITH_IDS, event_ids=stored_ids, artist_ids=None)
    events = [build_event_output(row) for row in rows]

    recurrences = await load_recurrences(session, months=range(1, 13), artist_ids=None)
    for event_id in set(event_ids):
        match = RECURRING_ID_PATTERN.fullmatch(event_id)
        if match and match["key"] in recurrences:
            events.append(recurrences[match["key"]].build_event(int(match["year"])))
    return sort_events(events)
