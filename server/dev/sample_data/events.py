"""Invented events and announcements. Birthdays and anniversaries come from the catalog."""

from datetime import datetime, time, timedelta

from fanchant.features.events.service import KST
from fanchant.models.announcements import Announcement
from fanchant.models.events import Event, EventKind
from fanchant.runtime import Runtime

# The artist, the kind, the title, the days from today and the time in KST.
EVENTS = (
    ("ive", EventKind.COMEBACK, "IVE comeback", -4, time(18)),
    ("twice", EventKind.OTHER, "TWICE pop-up store opens", 0, None),
    ("bts", EventKind.OTHER, "BTS live stream", 1, time(21)),
    ("aespa", EventKind.COMEBACK, "aespa comeback", 3, time(18)),
    ("stray-kids", EventKind.COMEBACK, "Stray Kids comeback", 6, time(13)),
    ("iu", EventKind.OTHER, "IU encore concert tickets", 9, time(20)),
    ("twice", EventKind.COMEBACK, "TWICE comeback", 13, time(13)),
    ("seventeen", EventKind.OTHER, "SEVENTEEN fan meeting", 16, None),
    ("bts", EventKind.COMEBACK, "BTS digital single", 20, time(13)),
    ("blackpink", EventKind.OTHER, "BLACKPINK concert film premiere", 27, None),
    ("ateez", EventKind.COMEBACK, "ATEEZ comeback", 34, time(14)),
)

ANNOUNCEMENTS = {
    "aespa": "Comeback week is here! New teasers drop every night at midnight KST.",
    "twice": "Encore shows are confirmed. The fan club presale opens first.",
    "bts": "Send in your fan art for this month’s gallery. Our favorites go in Featured.",
}


async def load_samples(runtime: Runtime, now: datetime) -> None:
    today = now.astimezone(KST).date()
    async with runtime.begin_transaction() as session:
        session.add_all(
            Event(
                artist_id=artist_id,
                kind=kind,
                title=title,
                date=today + timedelta(days=day_offset),
                time=start_time,
            )
            for artist_id, kind, title, day_offset, start_time in EVENTS
        )
        session.add_all(
            Announcement(
                artist_id=artist_id,
                text=text,
                pinned_until=now + timedelta(weeks=index + 1),
                created_at=now - timedelta(hours=index + 1),
            )
            for index, (artist_id, text) in enumerate(ANNOUNCEMENTS.items())
        )
