"""The names that tag an artist, and how ambiguous each one is."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from enum import IntEnum

from fanchant.catalog.vocabulary import VOCABULARY
from fanchant.features.tagging.phrases import build_phrase_key, split_words
from fanchant.features.tagging.records import ArtistRecord, MemberRecord, PerformerRecord
from fanchant.models.artists import ArtistType

MAXIMUM_SHORT_WORD_LENGTH = 2
MINIMUM_LATIN_STAGE_NAME_LENGTH = 4


class Ambiguity(IntEnum):
    """The evidence score that a mention needs. tagging.toml describes each level."""

    UNIQUE = -100
    LIKELY = 0
    SHARED = 2
    COMMON = 3
    FREQUENT = 4
    GROUP_ONLY = 100


LISTED_AMBIGUITIES = {
    split_words(name): ambiguity
    for ambiguity, names in [
        (Ambiguity.UNIQUE, VOCABULARY.names.unique),
        (Ambiguity.LIKELY, VOCABULARY.names.likely),
        (Ambiguity.SHARED, VOCABULARY.names.shared),
        (Ambiguity.COMMON, VOCABULARY.names.common),
        (Ambiguity.FREQUENT, VOCABULARY.names.frequent),
        (Ambiguity.GROUP_ONLY, VOCABULARY.names.group_only),
    ]
    for name in names
}


@dataclass(frozen=True)
class Performer:
    """A group, a soloist or a member."""

    # What a mention tags: the performer's own profile, if any, then the groups.
    artist_ids: tuple[str, ...]
    group_ids: tuple[str, ...]
    is_person: bool


@dataclass(frozen=True)
class Name:
    spelling: str
    words: tuple[str, ...]
    ambiguity: Ambiguity
    performer: Performer


def are_common_words(words: Sequence[str]) -> bool:
    return all(
        len(word) <= MAXIMUM_SHORT_WORD_LENGTH
        or word.isdecimal()
        or word in VOCABULARY.common_words
        for word in words
    )


def build_name(spelling: str, performer: Performer) -> Name:
    words = split_words(spelling)
    default = Ambiguity.COMMON if are_common_words(words) else Ambiguity.UNIQUE
    return Name(spelling, words, LISTED_AMBIGUITIES.get(words, default), performer)


def build_stage_name(spelling: str, performer: Performer, *, has_namesake: bool) -> Name:
    """A member's stage name is usually a given name, so its default is stricter."""
    words = split_words(spelling)
    is_short = spelling.isascii() and len(spelling) < MINIMUM_LATIN_STAGE_NAME_LENGTH
    default = Ambiguity.GROUP_ONLY if is_short or are_common_words(words) else Ambiguity.COMMON
    ambiguity = Ambiguity.GROUP_ONLY if has_namesake else LISTED_AMBIGUITIES.get(words, default)
    return Name(spelling, words, ambiguity, performer)


def find_namesake_keys(records: Sequence[PerformerRecord]) -> set[str]:
    """Return the keys of names that several performers have."""
    identities: defaultdict[str, set[date | str]] = defaultdict(set)
    for record in records:
        for spelling in record.list_spellings():
            # A member of two groups has two records with one birth_date.
            identities[build_phrase_key(spelling)].add(record.birth_date or record.id)
    return {key for key, key_identities in identities.items() if len(key_identities) > 1}


def build_performers(
    artists: Sequence[ArtistRecord], members: Sequence[MemberRecord]
) -> dict[str, Performer]:
    """Map each artist's id to its performer."""
    group_ids: defaultdict[str | None, list[str]] = defaultdict(list)
    for member in members:
        group_ids[member.solo_artist_id].append(member.artist_id)
    return {
        artist.id: Performer(
            artist_ids=(artist.id, *group_ids[artist.id]),
            group_ids=tuple(group_ids[artist.id]),
            is_person=artist.type is ArtistType.SOLO,
        )
        for artist in artists
    }


def build_names(
    artists: Sequence[ArtistRecord],
    members: Sequence[MemberRecord],
    performers: dict[str, Performer],
) -> Iterator[Name]:
    for artist in artists:
        for spelling in artist.list_spellings():
            yield build_name(spelling, performers[artist.id])

    namesake_keys = find_namesake_keys([*artists, *members])
    for member in members:
        group_ids = (member.artist_id,)
        performer = Performer(artist_ids=group_ids, group_ids=group_ids, is_person=True)
        if member.solo_artist_id in performers:
            # The solo profile already supplies the stage name.
            performer = performers[member.solo_artist_id]
        else:
            for spelling in filter(None, (member.name, member.korean_name)):
                has_namesake = build_phrase_key(spelling) in namesake_keys
                yield build_stage_name(spelling, performer, has_namesake=has_namesake)
        for alias in member.aliases:
            yield build_name(alias, performer)
