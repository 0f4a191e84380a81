"""Birthdays and debut anniversaries, which recur yearly from the dates in the catalog."""

import calendar
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date

from sqlalchemy import and_, any_, bindparam, extract, func, or_
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.database import select_columns
from fanchant.features.artists.service import IS_ARTIST_LISTED
from fanchant.features.events.schemas import EventOutput
from fanchant.models.artists import Artist, ArtistMember
from fanchant.models.columns import STRING_ARRAY
from fanchant.models.events import EventKind
from fanchant.statements import run_statement

Soloist = aliased(Artist, name="soloist")

ARTIST_IDS = bindparam("artist_ids", type_=STRING_ARRAY)
# A null artist_ids matches every listed artist.
IS_ARTIST_REQUESTED = and_(
    IS_ARTIST_LISTED, or_(ARTIST_IDS.is_(None), col(Artist.id) == any_(ARTIST_IDS))
)
BIRTH_DATE = func.coalesce(Soloist.birth_date, ArtistMember.birth_date, Artist.birth_date)
BIRTHDAYS_STATEMENT = (
    select_columns(
        Artist.id, func.coalesce(Soloist.name, ArtistMember.name, Artist.name), BIRTH_DATE
    )
    .select_from(Artist)
    .outerjoin(ArtistMember, col(ArtistMember.artist_id) == Artist.id)
    .outerjoin(Soloist, col(Soloist.id) == ArtistMember.solo_artist_id)
    .where(extract("month", BIRTH_DATE).in_(bindparam("months")), IS_ARTIST_REQUESTED)
    .order_by(col(ArtistMember.id).is_not(None), col(Artist.catalog_index), col(Artist.id))
)
DEBUTS_STATEMENT = select_columns(Artist.id, Artist.name, Artist.debut_date).where(
    extract("month", col(Artist.debut_date)).in_(bindparam("months")), IS_ARTIST_REQUESTED
)
STATEMENT_BY_KIND = {EventKind.BIRTHDAY: BIRTHDAYS_STATEMENT, EventKind.OTHER: DEBUTS_STATEMENT}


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


async def load_recurrences(
    session: AsyncSession, *, months: Collection[int], artist_ids: list[str] | None
) -> dict[str, Recurrence]:
    """Map the key of each recurrence in months to it. A soloist takes precedence over a group."""
    recurrences: dict[str, Recurrence] = {}
    for kind, statement in STATEMENT_BY_KIND.items():
        rows = await run_statement(session, statement, months=list(months), artist_ids=artist_ids)
        for row in rows:
            recurrence = Recurrence(kind, *row)
            recurrences.setdefault(recurrence.key, recurrence)
    return recurrences
