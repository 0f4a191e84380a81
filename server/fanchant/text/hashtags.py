"""Hashtags are stored without '#', lower-cased and in NFC."""

import unicodedata
from collections.abc import Iterable

import regex

MAXIMUM_HASHTAG_LENGTH = 100

# \w of the regex package includes the combining marks that Thai needs.
# The lookbehind skips URL fragments and character references.
HASHTAG_PATTERN = regex.compile(r"(?<![\w&/])(?:[#＃](?!\p{M})(\w+))+")
NON_WORD_PATTERN = regex.compile(r"[\W\p{Variation_Selector}\p{Join_Control}]+")
VARIATION_SELECTOR_PATTERN = regex.compile(r"\p{Variation_Selector}")


def normalize_hashtag(label: str) -> str:
    """Convert '#BTS' or a category such as 'Stray Kids' to its stored form, possibly empty."""
    word = label if label.isalpha() else NON_WORD_PATTERN.sub("", label)
    return unicodedata.normalize("NFC", word.lower())[:MAXIMUM_HASHTAG_LENGTH]


def normalize_hashtags(labels: Iterable[str]) -> list[str]:
    """Normalize labels in order, without duplicates and without numbers such as '#1'."""
    hashtags = dict.fromkeys(map(normalize_hashtag, labels))
    return [hashtag for hashtag in hashtags if hashtag and not hashtag.isdecimal()]


def extract_hashtags(text: str) -> list[str]:
    if "#" not in text and "＃" not in text:
        return []
    # \w matches the variation selector that ends an emoji, which would hide the tag in '❤️#BTS'.
    matches = HASHTAG_PATTERN.finditer(VARIATION_SELECTOR_PATTERN.sub("", text))
    return normalize_hashtags([label for match in matches for label in match.captures(1)])
