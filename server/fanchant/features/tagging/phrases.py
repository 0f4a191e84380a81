"""Finds known phrases in a text, whatever their casing, spacing and Korean particles."""

import re
import unicodedata
from collections.abc import Iterable, Iterator
from typing import Generic, NamedTuple, TypeVar

from fanchant.catalog.vocabulary import VOCABULARY

ValueT = TypeVar("ValueT")

HANGUL = "가-힣"
KANA_AND_HAN = "ぁ-ゖァ-ヺー一-鿿"
# A change of script ends a word, so 'BTS가' is two words. '&' is a word for the sake of '&TEAM'.
WORD_PATTERN = re.compile(rf"([{HANGUL}]+|[{KANA_AND_HAN}]+|[^\W_{HANGUL}{KANA_AND_HAN}]+|&(?=\w))")
# What may stand between two words of one phrase, as in "(G)I-DLE" and "Girls' Generation".
PHRASE_SEPARATORS = {"", " ", "-", "‐", "_", ".", ". ", ")", ") ", "' ", "! ", "/"}
MAXIMUM_PARTICLE_LENGTH = max(map(len, VOCABULARY.context.particles))


class TokenizedText:
    """separators[index] precedes words[index], and one more separator ends the text."""

    def __init__(self, text: str) -> None:
        self.text = unicodedata.normalize("NFKC", text).replace("’", "'")
        self.parts: list[str] = WORD_PATTERN.split(self.text)
        self.separators = self.parts[::2]
        self.words = [word.lower() for word in self.parts[1::2]]

    def is_all_capitals(self) -> bool:
        """Unlike str.isupper, this is false for a text with Hangul or other caseless letters."""
        return all(character.isupper() for character in self.text if character.isalpha())

    def get_word(self, index: int) -> str:
        """Return '' when index is outside the text."""
        return self.words[index] if 0 <= index < len(self.words) else ""

    def get_spelling(self, start: int, end: int) -> str:
        """Return words[start:end] with their original casing and separators."""
        return "".join(self.parts[2 * start + 1 : 2 * end])


def split_words(phrase: str) -> tuple[str, ...]:
    return tuple(TokenizedText(phrase).words)


def build_phrase_key(phrase: str) -> str:
    return "".join(split_words(phrase))


def list_stems(word: str) -> list[str]:
    """Return word, then word without each particle that it ends in."""
    if word.isascii():
        return [word]
    lengths = range(1, min(MAXIMUM_PARTICLE_LENGTH + 1, len(word)))
    particles = VOCABULARY.context.particles
    return [word, *(word[:-length] for length in lengths if word[-length:] in particles)]


class PhraseMatch(NamedTuple):
    start: int
    end: int
    # The matched words, without the particle of the last one.
    words: tuple[str, ...]


class PhraseIndex(Generic[ValueT]):
    def __init__(
        self, entries: Iterable[tuple[str, ValueT]], *, excluded_phrases: Iterable[str] = ()
    ) -> None:
        """An excluded phrase has no value, and hides the phrases inside it."""
        self.values: dict[str, list[ValueT]] = {
            build_phrase_key(phrase): [] for phrase in excluded_phrases
        }
        for phrase, value in entries:
            self.values.setdefault(build_phrase_key(phrase), []).append(value)
        self.prefixes = {key[: index + 1] for key in self.values for index in range(len(key))}

    def match_longest(self, text: TokenizedText, start: int) -> PhraseMatch | None:
        match = None
        prefix = ""
        for index in range(start, len(text.words)):
            for stem in list_stems(text.words[index]):
                if prefix + stem in self.values:
                    match = PhraseMatch(start, index + 1, (*text.words[start:index], stem))
                    break
            prefix += text.words[index]
            if prefix not in self.prefixes or text.separators[index + 1] not in PHRASE_SEPARATORS:
                break
        return match

    def find_matches(self, text: TokenizedText) -> Iterator[tuple[PhraseMatch, ValueT]]:
        """Yield the leftmost longest matches, once for each of their values."""
        next_start = 0
        for start, word in enumerate(text.words):
            # A Hangul word may end in a particle, so only its first syllables must begin a phrase.
            may_begin_phrase = word in self.prefixes or (
                not word.isascii() and (word[:2] in self.prefixes or word[0] in self.values)
            )
            if not may_begin_phrase or start < next_start:
                continue
            if match := self.match_longest(text, start):
                next_start = match.end
                for value in self.values["".join(match.words)]:
                    yield match, value

    def find_values(self, texts: Iterable[TokenizedText]) -> set[ValueT]:
        return {value for text in texts for _, value in self.find_matches(text)}
