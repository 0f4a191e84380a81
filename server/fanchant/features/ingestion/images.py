"""Chooses an entry's thumbnail among the images that its feed and its markup offer."""

import re
from collections.abc import Iterable, Iterator, Mapping
from typing import NamedTuple
from urllib.parse import urlsplit

from selectolax.lexbor import LexborNode

from fanchant.features.ingestion.urls import parse_authority, resolve_media_url

MINIMUM_SIDE_PIXELS = 100
PREFERRED_WIDTH_PIXELS = 300

# A lazy-loaded image has a placeholder in src, so src comes after the data attributes.
URL_ATTRIBUTES = ("data-src", "data-lazy-src", "data-original", "src")
SOURCE_SET_ATTRIBUTES = ("data-srcset", "srcset")

PIXEL_COUNT_PATTERN = re.compile(r"(\d{1,5})(?:px)?")
SHARE_LINK_PATTERN = re.compile(r"/(?:sharer?|shareArticle|intent/\w+|pin/create)\b[^?]*\?")
DECORATIVE_CLASS_PATTERN = re.compile(r"avatar|emoji|smiley|\bicon\b|\bauthor\b", re.IGNORECASE)
DECORATIVE_HOST_PATTERN = re.compile(
    r"^(?:pixel|stats?|track(?:ing|er)?|counter|analytics|ads?)\."
    r"|(?:^|\.)(?:gravatar|feedburner|feedblitz|feedsportal|doubleclick|addtoany)\."
)
DECORATIVE_DIRECTORY_PATTERN = re.compile(
    r"/(?:(?:user_)?avatars?|buddyicons|profile_images|emojis?|emoticons?|smilies|icons?|buttons?"
    r"|badges?|plugins|tracking|~r|~ff)/|/avatar_[0-9a-f]+_\d+\.",
    re.IGNORECASE,
)
# The whole file name must consist of these words, so "fashion-icon-jennie.jpg" is a photo.
DECORATIVE_FILE_NAME_PATTERN = re.compile(
    r"(?:(?:facebook|fb|twitter|pinterest|linkedin|reddit|whatsapp|email|rss|social|share|icon"
    r"|button|btn|logo|avatar|pixel|tracking|spacer|blank|transparent|placeholder|loading|1x1)"
    r"(?:[-_@x\d]|large|small)*+)+(?:\.[^.]+)?",
    re.IGNORECASE,
)

# Addresses of previews, and their replacements that fill a phone's width.
FULL_SIZE_REWRITES = (
    (re.compile(r"(i\.pinimg\.com)/236x/"), r"\1/736x/"),
    (re.compile(r"((?:googleusercontent|blogspot)\.com/.*[/=])s72-[\w-]+"), r"\1s1200"),
    # A .gifv address is a page that wraps the GIF of the same name.
    (re.compile(r"\.gifv(?=\?|$)"), ".gif"),
)


class ImageCandidate(NamedTuple):
    reference: str | None
    width: int | None = None
    height: int | None = None


def parse_pixel_count(text: str | None) -> int | None:
    match = text and PIXEL_COUNT_PATTERN.fullmatch(text)
    return int(match[1]) if match else None


def build_candidate(reference: str | None, attributes: Mapping[str, str | None]) -> ImageCandidate:
    return ImageCandidate(
        reference,
        width=parse_pixel_count(attributes.get("width")),
        height=parse_pixel_count(attributes.get("height")),
    )


def is_decorative_element(element: LexborNode) -> bool:
    link_url = element.parent.attributes.get("href") if element.parent else None
    return bool(
        DECORATIVE_CLASS_PATTERN.search(element.attributes.get("class") or "")
        or SHARE_LINK_PATTERN.search(link_url or "")
    )


def is_decorative_url(url: str) -> bool:
    parts = urlsplit(url)
    file_name = parts.path.rstrip("/").rpartition("/")[2]
    return bool(
        DECORATIVE_HOST_PATTERN.search(parse_authority(parts.netloc).host)
        or DECORATIVE_DIRECTORY_PATTERN.search(parts.path)
        or DECORATIVE_FILE_NAME_PATTERN.fullmatch(file_name)
    )


def is_too_small(candidate: ImageCandidate) -> bool:
    sides = (candidate.width, candidate.height)
    return any(side is not None and side < MINIMUM_SIDE_PIXELS for side in sides)


def rewrite_to_full_size(url: str) -> str:
    for pattern, replacement in FULL_SIZE_REWRITES:
        if pattern.search(url):
            return pattern.sub(replacement, url)
    return url


def iterate_body_images(elements: list[LexborNode]) -> Iterator[ImageCandidate]:
    for element in elements:
        attributes = element.attributes
        if element.tag == "video":
            yield ImageCandidate(attributes.get("poster"))
        if element.tag != "img" or is_decorative_element(element):
            continue
        for name in URL_ATTRIBUTES:
            yield build_candidate(attributes.get(name), attributes)
        for name in SOURCE_SET_ATTRIBUTES:
            last_source = (attributes.get(name) or "").split(", ")[-1]
            yield build_candidate(last_source.strip().partition(" ")[0], attributes)


def choose_thumbnail(candidates: Iterable[ImageCandidate], base_url: str) -> str | None:
    """Return the first content image that is wide enough for a card, else the first narrow one."""
    narrow_url = None
    for candidate in candidates:
        url = resolve_media_url(candidate.reference, base_url)
        if url is None or is_decorative_url(url):
            continue
        full_size_url = rewrite_to_full_size(url)
        if full_size_url != url:
            return full_size_url
        if is_too_small(candidate):
            continue
        if candidate.width is None or candidate.width >= PREFERRED_WIDTH_PIXELS:
            return url
        narrow_url = narrow_url or url
    return narrow_url
