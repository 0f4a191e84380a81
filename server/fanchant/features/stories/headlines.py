"""Distinguishes headlines that have a high trigram similarity but report different events."""

import re
from collections import Counter
from collections.abc import Collection
from functools import lru_cache

from fanchant.text.quotations import find_quoted_phrases

NUMBER_WORDS = (
    ("one", "first", "첫"),
    ("two", "second", "ii", "두"),
    ("three", "third", "iii", "세"),
    ("four", "fourth", "iv", "네"),
    ("five", "fifth", "다섯"),
    ("six", "sixth", "여섯"),
    ("seven", "seventh", "일곱"),
    ("eight", "eighth", "여덟"),
    ("nine", "ninth", "아홉"),
    ("ten", "tenth", "열"),
)
DIGITS_BY_WORD = {
    word: str(number) for number, words in enumerate(NUMBER_WORDS, start=1) for word in words
}

TOKEN_PATTERN = re.compile(r"\d+(?:[.,]\d+)*|[^\W\d]+")
NON_WORD_PATTERN = re.compile(r"\W+")


def find_numbers(headline: str) -> list[str]:
    tokens = [DIGITS_BY_WORD.get(token, token) for token in TOKEN_PATTERN.findall(headline)]
    return [token.replace(",", "").lstrip("0") for token in tokens if token[0].isdecimal()]


def find_quotations(headline: str) -> list[str]:
    return [NON_WORD_PATTERN.sub("", text) for text in find_quoted_phrases(headline)]


def find_names(headline: str, names: Collection[str]) -> list[str]:
    # Only Latin letters end a match, because a Hangul name takes particles.
    return [
        name
        for name in names
        if re.search(rf"(?<!\w){re.escape(name.casefold())}(?![a-z])", headline)
    ]


# Each headline of a story is compared again with every item that joins it.
@lru_cache(maxsize=1_024)
def count_details(headline: str, member_names: frozenset[str]) -> tuple[Counter[str], ...]:
    text = headline.casefold()
    details = (find_numbers(text), find_quotations(text), find_names(text, member_names))
    return tuple(map(Counter, details))


def have_conflicting_details(first: str, second: str, member_names: frozenset[str]) -> bool:
    """Whether each headline has a number, a quoted title or a member that the other lacks.

    A detail in only one of them is no conflict: "2027 tour" and "tour" can be one story.
    """
    detail_pairs = zip(
        count_details(first, member_names), count_details(second, member_names), strict=True
    )
    return any(
        first_details - second_details and second_details - first_details
        for first_details, second_details in detail_pairs
    )
