"""Patterns of muted words, in the syntax that PostgreSQL and JavaScript share."""

import regex

LATIN_CHARACTERS = "a-z0-9à-ɏ"
LATIN_PATTERN = regex.compile(f"[{LATIN_CHARACTERS}]")
SYNTAX_PATTERN = regex.compile(r"[\\^$.*+?()[\]{}|]")


def build_word_pattern(word: str) -> str:
    """Match word in lower-cased text: whole in Latin script, and before particles in Hangul."""
    # A muted hashtag also matches the plain word.
    text = " ".join(word.lower().split()).lstrip("# ")
    pattern = regex.sub("['’]", "['’]", SYNTAX_PATTERN.sub(r"\\\g<0>", text))
    prefix = f"(?:^|[^{LATIN_CHARACTERS}])" if LATIN_PATTERN.match(text[:1]) else ""
    suffix = f"(?:[^{LATIN_CHARACTERS}]|$)" if LATIN_PATTERN.match(text[-1:]) else ""
    return f"{prefix}{pattern}{suffix}"
