import re
from datetime import UTC, date, datetime, time, timedelta, timezone, tzinfo
from email.utils import parsedate_to_datetime

from dateutil import parser

# Feeds write the Unix epoch or the year 1 when they have no date.
EARLIEST_DATE = datetime(1990, 1, 1, tzinfo=UTC)
# Supplies the fields that a text lacks, so that a text without a year counts as no date.
DEFAULT_FIELDS = datetime.combine(date(1904, 1, 1), time())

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
# Without -0000, which parsedate_to_datetime reads as no zone.
RFC_822_DATE_PATTERN = re.compile(r"\w{3}, \d\d \w{3} \d{4} [\d:]{8} (?:GMT|(?!-0000)[+-]\d{4})")
DOTTED_DATE_PATTERN = re.compile(r"^(\d{4})\.(\d\d)\.(\d\d)")
# Korean forms, and their replacements that dateutil reads.
KOREAN_DATE_REWRITES = (
    (re.compile(r"(\d{4})년 ?(\d\d?)월 ?(\d\d?)일"), r"\1-\2-\3"),
    (re.compile(r"(\d\d?) (\d\d?)월 (\d{4})"), r"\3-\2-\1"),
    (re.compile(r"오전 ?([\d:]+)"), r"\1 AM"),
    (re.compile(r"오후 ?([\d:]+)"), r"\1 PM"),
)


def get_named_zone(name: str | None, offset_seconds: int | None) -> tzinfo | None:
    if offset_seconds is not None:
        return timezone(timedelta(seconds=offset_seconds))
    return timezone(timedelta(hours=UTC_OFFSET_HOURS[name])) if name in UTC_OFFSET_HOURS else None


def parse_local_date(text: str) -> datetime:
    """Try the standard library first, which reads the common forms far faster than dateutil."""
    try:
        if RFC_822_DATE_PATTERN.fullmatch(text):
            return parsedate_to_datetime(text)
        return datetime.fromisoformat(DOTTED_DATE_PATTERN.sub(r"\1-\2-\3", text))
    except ValueError:
        date_text = IGNORED_TEXT_PATTERN.sub("", text)
        for pattern, replacement in KOREAN_DATE_REWRITES:
            date_text = pattern.sub(replacement, date_text)
        return parser.parse(date_text, default=DEFAULT_FIELDS, tzinfos=get_named_zone)


def parse_date(text: str, default_zone: tzinfo) -> datetime | None:
    """Parse text to UTC. feedparser's own result reads KST and zoneless dates as UTC."""
    try:
        local_date = parse_local_date(text)
        utc_date = local_date.replace(tzinfo=local_date.tzinfo or default_zone).astimezone(UTC)
    except (ValueError, ArithmeticError):
        return None
    return utc_date if utc_date >= EARLIEST_DATE else None
