"""Reads an RSS or Atom document into entries. It touches neither the network nor the database."""

import html
import re
from datetime import datetime, tzinfo
from io import BytesIO
from typing import NamedTuple
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

import feedparser

from fanchant.adapters.source_fetcher import SourceDocument
from fanchant.api.input_limits import LIMITS
from fanchant.features.ingestion.classification import classify_entry
from fanchant.features.ingestion.dates import parse_date
from fanchant.features.ingestion.errors import NotAFeedError
from fanchant.features.ingestion.korean_encoding import decode_korean_document
from fanchant.features.ingestion.media import EntryFields, find_media, list_links
from fanchant.features.ingestion.plain_text import clean_text, extract_prose
from fanchant.features.ingestion.urls import canonicalize_url, resolve_web_url
from fanchant.models.content import MediaKind
from fanchant.models.sources import Source
from fanchant.text.graphemes import truncate_graphemes
from fanchant.text.hashtags import extract_hashtags

SUMMARY_LENGTH = 280
DERIVED_TITLE_LENGTH = 120
# How much of an entry's text is searched for hashtags.
SCANNED_TEXT_LENGTH = 5_000
# Longer counts overflow a bigint column.
MAXIMUM_COUNT_DIGITS = 18

LEADING_SENTENCES_PATTERN = re.compile(rf"(.{{20,{DERIVED_TITLE_LENGTH}}}[.!?]) (.+)")


class FeedEntry(NamedTuple):
    url: str
    canonical_url: str
    title: str
    summary: str
    categories: list[str]
    text_hashtags: list[str]
    published_at: datetime
    media_kind: MediaKind
    thumb_url: str | None
    media_url: str | None
    embed_url: str | None
    engagement_count: int


class Feed(NamedTuple):
    title: str
    entries: list[FeedEntry]


def is_rated_adult(element: EntryFields) -> bool:
    rating = element.get("media_rating", {}).get("content", "")
    return bool(rating.lower() == "adult" or element.get("media_adult") == "true")


def find_page_url(entry: EntryFields, base_url: str) -> str | None:
    pages = [link.get("href") for link in list_links(entry, "alternate")]
    enclosures = [link.get("href") for link in list_links(entry, "enclosure")]
    # A feed proxy replaces the link with a redirect, which de-duplication would not recognize.
    original_link = entry.get("feedburner_origlink")
    # The link field falls back to a permalink guid. A podcast episode may have only its file.
    references = (original_link, *pages, entry.get("link"), *enclosures)
    return resolve_web_url(next(filter(None, references), None), base_url)


def get_markup(detail: dict[str, str]) -> str:
    value = detail.get("value", "")
    return html.escape(value) if detail.get("type") == "text/plain" else value


def list_bodies(entry: EntryFields) -> list[str]:
    """Return the markup of the entry's excerpt and of its full text, where it has them."""
    details = [entry.get("summary_detail", {}), *entry.get("content", [])]
    return [markup for detail in details if (markup := get_markup(detail))]


def find_published_at(entry: EntryFields, default_zone: tzinfo, now: datetime) -> datetime:
    for key in ("published", "created", "updated"):
        if key in entry and (date := parse_date(entry[key], default_zone)):
            return min(date, now)
    return now


def find_engagement_count(entry: EntryFields) -> int:
    statistics = entry.get("media_statistics")
    view_count = statistics.get("views") if isinstance(statistics, dict) else None
    for count in (view_count, entry.get("slash_comments"), entry.get("thr_total")):
        if isinstance(count, str) and count.isdecimal() and len(count) <= MAXIMUM_COUNT_DIGITS:
            return int(count)
    return 0


def remove_trailing_hashtags(text: str) -> str:
    words = text.split()
    while words and words[-1].startswith("#") and extract_hashtags(words[-1]):
        words.pop()
    return " ".join(words)


def split_caption(caption: str) -> tuple[str, str]:
    """Return a title and a summary for an entry that has only text."""
    if len(caption) > DERIVED_TITLE_LENGTH and (match := LEADING_SENTENCES_PATTERN.match(caption)):
        return match[1], match[2]
    return truncate_graphemes(caption, DERIVED_TITLE_LENGTH), caption


def parse_entry(
    entry: EntryFields, url: str, *, source: Source, fallback_title: str, now: datetime
) -> FeedEntry:
    bodies = list_bodies(entry)
    texts = [extract_prose(body, SCANNED_TEXT_LENGTH) for body in bodies]
    text = next(filter(None, texts), "")
    full_text = max(texts, key=len, default="")
    caption = remove_trailing_hashtags(text)
    own_title = clean_text(entry.get("title", ""))
    title, summary = (own_title, caption) if own_title else split_caption(caption or text)
    title = title or fallback_title
    media = find_media(entry, "".join(bodies), url)
    return FeedEntry(
        url=url,
        canonical_url=canonicalize_url(url),
        title=truncate_graphemes(title, LIMITS.title_length),
        summary="" if title in (text, caption) else truncate_graphemes(summary, SUMMARY_LENGTH),
        categories=[
            clean_text(tag.get("label") or tag.get("term") or "") for tag in entry.get("tags", [])
        ],
        text_hashtags=extract_hashtags(f"{own_title} {full_text}"),
        published_at=find_published_at(entry, ZoneInfo(source.time_zone), now),
        media_kind=classify_entry(
            url=url, title=title, text=full_text, media=media, source_type=source.source_type
        ),
        thumb_url=media.thumb_url,
        media_url=media.video_url or media.audio_url,
        embed_url=media.embed_url,
        engagement_count=0 if source.ignores_engagement else find_engagement_count(entry),
    )


def run_feedparser(document: SourceDocument) -> feedparser.FeedParserDict:
    content, content_type = document.content, document.content_type
    if text := decode_korean_document(document):
        content, content_type = text.encode(), "application/xml; charset=utf-8"
    try:
        # Given bytes, feedparser would try them as a file name. Markup is never stored, so its
        # sanitizer is off.
        result = feedparser.parse(
            BytesIO(content.lstrip()),
            response_headers={"content-type": content_type},
            sanitize_html=False,
            resolve_relative_uris=False,
        )
    except (ValueError, OverflowError) as error:
        raise NotAFeedError(f"the document is malformed: {error!r}") from error
    if not result.get("version"):
        raise NotAFeedError(f"the document at url={document.url} is neither RSS nor Atom")
    return result


def parse_feed(document: SourceDocument, source: Source, now: datetime) -> Feed:
    """Parse document, skipping entries that are rated adult or have no HTTP address."""
    result = run_feedparser(document)
    title = clean_text(result.feed.get("title", "")) or urlsplit(document.url).netloc
    if is_rated_adult(result.feed):
        return Feed(title, [])
    base_url = resolve_web_url(document.url) or result.feed.get("link", "")
    entries = [
        parse_entry(entry, url, source=source, fallback_title=source.name or title or url, now=now)
        # A look-up in feedparser's own dict class is many times slower.
        for entry in map(dict, result.entries)
        if (url := find_page_url(entry, base_url)) and not is_rated_adult(entry)
    ]
    return Feed(title, entries)
