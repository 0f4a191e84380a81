"""The normalized forms in which queries and stored names are compared."""

import unicodedata

import regex
from sqlalchemy import ColumnElement, String, bindparam
from sqlalchemy.orm import Mapped

ACCENT_PATTERN = regex.compile(r"[\u0300-\u036f]")
WORD_PATTERN = regex.compile(r"[a-z0-9]+(?=\p{Hangul})|[\p{L}\p{N}][\p{Alphabetic}\p{N}]*")
LAST_CODE_POINT = "\U0010ffff"


def split_search_words(text: str) -> list[str]:
    """Split text as PostgreSQL splits a title for TITLE_WORDS."""
    unaccented_text = ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", text))
    return WORD_PATTERN.findall(unicodedata.normalize("NFC", unaccented_text).lower())


def build_search_key(words: list[str]) -> str:
    """Join words, with Hangul as jamo so that a half-typed syllable is a prefix."""
    return unicodedata.normalize("NFD", "".join(words))


def list_typo_variants(key: str) -> list[str]:
    """Return key, and key without each one of its characters.

    Two keys share a variant when a missing, extra, wrong or swapped character separates them.
    """
    return [key, *(key[:index] + key[index + 1 :] for index in range(len(key)))]


def has_prefix(column: Mapped[str], parameter_name: str) -> ColumnElement[bool]:
    """Unlike LIKE, a range uses the text_pattern_ops index in a prepared statement too."""
    prefix = bindparam(parameter_name, type_=String)
    return column.bool_op("~>=~")(prefix) & column.bool_op("~<~")(
        (prefix + LAST_CODE_POINT).self_group()
    )
