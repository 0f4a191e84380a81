"""Compares the titles that tracks, videos and headlines give to one song."""

import unicodedata

import regex

WORD_PATTERN = regex.compile(r"[\p{L}\p{N}]+")
PARENTHESES_PATTERN = regex.compile(r"[(\[](.*?)[)\]]")
CREDIT_PATTERN = regex.compile(r"(?i)^(?:feat|ft|with|prod|sung by)\b|\bsolo$")
VERSION_PATTERN = regex.compile(
    r"(?i)[(\[‐–-].*\b(?:ver|version|inst|instrumental|remix|mix|edit|acoustic|sped up)\b"
)


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(unicodedata.normalize("NFKC", text))


def normalize_name(text: str) -> str:
    """Fold case and drop punctuation."""
    return " ".join(split_words(text)).casefold()


def list_song_names(title: str) -> list[str]:
    """List the normalized names in a title: "자각몽 (Lucid Dream)" has two."""
    parts = [PARENTHESES_PATTERN.sub("", title)]
    parts += [
        part for part in PARENTHESES_PATTERN.findall(title) if not CREDIT_PATTERN.search(part)
    ]
    return [name for part in parts if (name := normalize_name(part))]


def is_alternate_version(title: str) -> bool:
    return VERSION_PATTERN.search(title) is not None
