"""Birthdays and debut anniversaries, which recur yearly from the dates in the catalog."""

import calendar
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date

from sqlalchemy import ColumnElement, and_, extract, func
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import select_columns
from fanchant.features.artists.service import IS_ARTIST_LISTED
from fanchant.features.events.schemas import EventOutput
from fanchant.models.artists import Artist, ArtistMember
from fanchant.models.events import EventKind

Soloist = aliased(Artist, name="soloist")


def format_ordinal(number: int) -> str:
    suffix = (
        "th" if 11 <= number % 100 <= 13 else {1: "st", 2: "nd", 3: "rd"}.get(number % 10, "th")
    )
    return f"{number}{suffix}"


@dataclass(frozen=True)
class Recurrence:
    kind: EventKind
    artist_id: str
    name: str
    first_date: date

    @property
    def key(self) -> str:
        """Equal for one person, whether listed as a soloist or in any number of groups."""
        return f"{self.kind}.{self.first_date}.{self.name.casefold()}"

    def build_event(self, year: int) -> EventOutput:
        month, day = self.first_date.month, self.first_date.day
        # 29 February falls on the 28th in other years.
        _, last_day = calendar.monthrange(year, month)
        if self.kind is EventKind.BIRTHDAY:
            title = f"{self.name}’s birthday"
        else:
            title = f"{self.name} {format_ordinal(year - self.first_date.year)} debut anniversary"
        return EventOutput(
            id=f"{self.key}.{year}",
            artist_id=self.artist_id,
            kind=self.kind,
            title=title,
            date=date(year, month, min(day, last_day)),
            starts_at=None,
        )


def match_listed_artists(artist_ids: Collection[str] | None) -> ColumnElement[bool]:
    """Match the listed artists among artist_ids, or all of them for None."""
    if artist_ids is None:
        return IS_ARTIST_LISTED
    return and_(IS_ARTIST_LISTED, col(Artist.id).in_(artist_ids))


async def load_recurrences(
    session: AsyncSession, *, months: Collection[int], artist_ids: Collection[str] | None
) -> dict[str, Recurrence]:
    """Map the key of each recurrence in months to it. A soloist takes precedence over a group."""
    birth_date = func.coalesce(Soloist.birth_date, ArtistMember.birth_date, Artist.birth_date)
    birthdays = (
        select_columns(
            Artist.id, func.coalesce(Soloist.name, ArtistMember.name, Artist.name), birth_date
        )
        .select_from(Artist)
        .outerjoin(ArtistMember, col(ArtistMember.artist_id) == Artist.id)
        .outerjoin(Soloist, col(Soloist.id) == ArtistMember.solo_artist_id)
        .where(extract("month", birth_date).in_(months))
        .order_by(col(ArtistMember.id).is_not(None), col(Artist.catalog_index), col(Artist.id))
    )
    debuts = select_columns(Artist.id, Artist.name, Artist.debut_date).where(
        extract("month", col(Artist.debut_date)).in_(months)
    )

    recurrences: dict[str, Recurrence] = {}
    for kind, statement in ((EventKind.BIRTHDAY, birthdays), (EventKind.OTHER, debuts)):
        for row in await session.exec(statement.where(match_listed_artists(artist_ids))):
            recurrence = Recurrence(kind, *row)
            recurrences.setdefault(recurrence.key, recurrence)
    return recurrences
