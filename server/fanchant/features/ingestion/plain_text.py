"""Converts a feed's markup to the plain text that is stored."""

import html
import re
import unicodedata
from html.entities import html5

from selectolax.lexbor import LexborHTMLParser

BLOCK_SELECTOR = "p, br, div, li, td, blockquote, figure, h1, h2, h3, h4, h5, h6"
NON_PROSE_TAGS = ["script", "style", "iframe", "video", "audio", "figcaption"]

# html.unescape alone also converts references without a semicolon, as in "rock&notes".
CHARACTER_REFERENCE_PATTERN = re.compile(r"&(?:amp;)*(#?\w{1,32};)")
# Only known tags, because Korean headlines put the names of works in angle brackets.
FORMATTING_TAG_PATTERN = re.compile(
    r"</?(?:a|b|i|u|em|strong|span|font|cite|sup|sub|img)(?:\s+[\w-]+=[^<>]*)?\s*/?>"
)
LINE_BREAK_TAG_PATTERN = re.compile(r"</?(?:br|p|div)(?:\s+[\w-]+=[^<>]*)?\s*/?>", re.IGNORECASE)
# PostgreSQL rejects U+0000 and unpaired surrogates.
CONTROL_CHARACTER_PATTERN = re.compile("[\x00-\x1f\x7f\ud800-\udfff\u200b\ufeff]")
URL_PATTERN = re.compile(r"https?://\S+")
BOILERPLATE_PATTERN = re.compile(
    r"^.{1,60} posted a (?:photo|video):|The post .{1,300} (?:appeared first|first appeared) on .*$"
    r"|submitted by .{1,80} \[link\] \[comments\]$"
)
READ_MORE_PATTERN = re.compile(
    r" ?(?:\[(?:…|\.\.\.)\]|(?:…|\.\.\.) ?(?:Continue reading|Read more)).*$"
)


def decode_reference(match: re.Match[str]) -> str:
    name = match[1]
    if name.startswith("#") or name in html5:
        return html.unescape(f"&{name}")
    # In a malformed feed, feedparser reads "Q&A" as "Q&A;".
    return f"&{name.removesuffix(';')}"


def clean_text(text: str) -> str:
    """Return one line in NFC, without character references or formatting tags."""
    text = CHARACTER_REFERENCE_PATTERN.sub(decode_reference, text)
    text = LINE_BREAK_TAG_PATTERN.sub(" ", FORMATTING_TAG_PATTERN.sub("", text))
    return unicodedata.normalize("NFC", " ".join(CONTROL_CHARACTER_PATTERN.sub(" ", text).split()))


def extract_markup_text(markup: str) -> str:
    document = LexborHTMLParser(markup)
    document.strip_tags(NON_PROSE_TAGS)
    for block in document.css(BLOCK_SELECTOR):
        block.insert_before(" ")
        block.insert_after(" ")
    return document.text()


def extract_prose(markup: str, maximum_length: int) -> str:
    """Return the start of the text, without URLs and the boilerplate that feed software adds."""
    text = extract_markup_text(markup) if "<" in markup else markup
    text = clean_text(URL_PATTERN.sub("", text.lstrip()[:maximum_length]))
    return READ_MORE_PATTERN.sub("…", BOILERPLATE_PATTERN.sub("", text)).strip()
