import re
from datetime import UTC, datetime, timedelta, timezone, tzinfo

from dateutil import parser

# Feeds write the Unix epoch or the year 1 when they have no date.
EARLIEST_DATE = datetime(1990, 1, 1, tzinfo=UTC)
# Supplies the fields that a text lacks, so that a text without a year counts as no date.
DEFAULT_FIELDS = datetime.min.replace(year=1904)

# The zones of RFC 822, and those of the regions that K-pop outlets publish from.
UTC_OFFSET_HOURS = {
    "UT": 0,
    "EST": -5,
    "EDT": -4,
    "CST": -6,
    "CDT": -5,
    "MST": -7,
    "MDT": -6,
    "PST": -8,
    "PDT": -7,
    "BST": 1,
    "CET": 1,
    "CEST": 2,
    "ICT": 7,
    "WIB": 7,
    "HKT": 8,
    "PHT": 8,
    "SGT": 8,
    "JST": 9,
    "KST": 9,
    "AEST": 10,
    "AEDT": 11,
}

# A weekday in any language, and the prefix of GMT+0900, whose sign dateutil would invert.
IGNORED_TEXT_PATTERN = re.compile(r"^[^\d,]+,|(?:GMT|UTC)(?=[+-]\d)")


def parse_date(text: str, default_zone: tzinfo) -> datetime | None:
    """Parse text to UTC. feedparser's own result reads KST and zoneless dates as UTC."""

    def get_zone(name: str | None, offset_seconds: int | None) -> tzinfo:
        if offset_seconds is not None:
            return timezone(timedelta(seconds=offset_seconds))
        if name in UTC_OFFSET_HOURS:
            return timezone(timedelta(hours=UTC_OFFSET_HOURS[name]))
        return default_zone

    try:
        local_date = parser.parse(
            IGNORED_TEXT_PATTERN.sub("", text), default=DEFAULT_FIELDS, tzinfos=get_zone
        )
        date = local_date.astimezone(UTC)
    except (ValueError, ArithmeticError):
        return None
    return date if date >= EARLIEST_DATE else None
