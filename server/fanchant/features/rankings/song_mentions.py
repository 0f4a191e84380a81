"""Finds the phrases of a headline that may name a song. Many songs are named after common words."""

from fanchant.features.music.song_names import normalize_name, split_words
from fanchant.text.quotations import find_quoted_phrases

MAXIMUM_UNQUOTED_WORD_COUNT = 6


def is_title_case(words: list[str]) -> bool:
    long_words = [word for word in words if len(word) > 3]
    return sum(word.istitle() for word in long_words) > 2 * sum(map(str.islower, long_words))


def find_candidate_names(headline: str, *, artist_name: str) -> set[str]:
    """Return the normalized quoted phrases, and the phrases that start with a capital.

    Without quotes, the artist's name and its words do not count, and neither does a single word
    of a headline that capitalizes every word.
    """
    words = split_words(headline)
    minimum_word_count = 2 if is_title_case(words) else 1
    unquoted_names = {
        " ".join(words[start : start + word_count]).casefold()
        for start, first_word in enumerate(words)
        if not first_word.islower()
        for word_count in range(minimum_word_count, MAXIMUM_UNQUOTED_WORD_COUNT + 1)
        if start + word_count <= len(words)
    }
    quoted_names = {normalize_name(phrase) for phrase in find_quoted_phrases(headline)}
    own_name = normalize_name(artist_name)
    return quoted_names | (unquoted_names - {own_name, *own_name.split()})
