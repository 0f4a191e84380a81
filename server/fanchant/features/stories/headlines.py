"""Tells apart headlines that trigrams find similar but that report different events."""

import re
from collections import Counter
from collections.abc import Collection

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
QUOTATION_PATTERN = re.compile(r"(?<!\w)[\"'‘“](.+?)[\"'’”](?![a-z])")
NON_WORD_PATTERN = re.compile(r"\W+")


def find_numbers(headline: str) -> list[str]:
    tokens = [DIGITS_BY_WORD.get(token, token) for token in TOKEN_PATTERN.findall(headline)]
    return [token.replace(",", "").lstrip("0") for token in tokens if token[0].isdecimal()]


def find_quotations(headline: str) -> list[str]:
    return [NON_WORD_PATTERN.sub("", text) for text in QUOTATION_PATTERN.findall(headline)]


def find_names(headline: str, names: Collection[str]) -> list[str]:
    # Only Latin letters end a match, because a Hangul name takes particles.
    return [
        name
        for name in names
        if re.search(rf"(?<!\w){re.escape(name.casefold())}(?![a-z])", headline)
    ]


def have_conflicting_details(first: str, second: str, member_names: Collection[str] = ()) -> bool:
    """Whether each headline has a number, a quoted title or a member that the other lacks.

    A detail in only one of them is no conflict: "2027 tour" and "tour" can be one story.
    """
    first, second = first.casefold(), second.casefold()
    detail_pairs = (
        (find_numbers(first), find_numbers(second)),
        (find_quotations(first), find_quotations(second)),
        (find_names(first, member_names), find_names(second, member_names)),
    )
    return any(
        Counter(first_details) - Counter(second_details)
        and Counter(second_details) - Counter(first_details)
        for first_details, second_details in detail_pairs
    )
