"""Decides which mentions mean a catalog artist. docs/catalog.md describes the rules."""

from collections.abc import Iterable, Sequence

from fanchant.catalog.vocabulary import VOCABULARY
from fanchant.features.tagging.mentions import Mention
from fanchant.features.tagging.names import Ambiguity, build_names, build_performers
from fanchant.features.tagging.phrases import PhraseIndex, TokenizedText
from fanchant.features.tagging.records import ArtistRecord, MemberRecord
from fanchant.features.tagging.topics import Topic, detect_topic

ARTIST_LIST_SCORE = 2
# Mentions are compared in pairs, so this bounds the time for an entry that is a list of names.
MAXIMUM_MENTION_COUNT = 100


def are_related(first: Mention, second: Mention) -> bool:
    """Whether the mentions name one performer, or a group and its member."""
    if first.performer.is_person and second.performer.is_person:
        return first.performer is second.performer
    return not set(first.performer.artist_ids).isdisjoint(second.performer.artist_ids)


def has_adjacent_related_name(mention: Mention, mentions: Sequence[Mention]) -> bool:
    """As in '아이들 민니', where two ambiguous names confirm each other."""
    return not mention.is_lower_cased() and any(
        (mention.directly_precedes(other) or other.directly_precedes(mention))
        and other.words != mention.words
        and are_related(mention, other)
        and not other.is_lower_cased()
        for other in mentions
    )


def is_named_in_both_scripts(mention: Mention, mentions: Sequence[Mention]) -> bool:
    """As in '#Lisa #리사'."""
    return any(
        other.performer is mention.performer and other.is_hangul() != mention.is_hangul()
        for other in mentions
    )


def is_namesake(mention: Mention, mentions: Sequence[Mention]) -> bool:
    """As in 'Han Jimin' and "SF9's Taeyang"."""
    if not mention.performer.is_person:
        return False
    groups = [
        other
        for other in mentions
        if not other.performer.is_person and other.directly_precedes(mention)
    ]
    if groups:
        return not any(are_related(group, mention) for group in groups)
    return mention.is_part_of_other_name() or mention.follows_unknown_group()


def has_enough_evidence(mention: Mention, mentions: Sequence[Mention], context_score: int) -> bool:
    score = mention.compute_wording_score() + context_score
    return (
        score >= mention.ambiguity
        or mention.follows_parent_group()
        or has_adjacent_related_name(mention, mentions)
        or is_named_in_both_scripts(mention, mentions)
    )


def confirm_mentions(mentions: Sequence[Mention], texts: Sequence[TokenizedText]) -> list[Mention]:
    """Return the mentions that count without the support of another artist in the entry."""
    if unique_mentions := [
        mention for mention in mentions if mention.ambiguity is Ambiguity.UNIQUE
    ]:
        return unique_mentions
    topic = detect_topic(texts) if mentions else Topic.UNKNOWN
    return [mention for mention in mentions if has_enough_evidence(mention, mentions, topic)]


def is_supported(
    mention: Mention,
    mentions: Sequence[Mention],
    confirmed: Sequence[Mention],
    confirmed_ids: set[str],
) -> bool:
    """Whether mention counts in an entry that is known to be about confirmed_ids."""
    if confirmed_ids.issuperset(mention.performer.artist_ids):
        return True
    if not confirmed_ids.isdisjoint(mention.performer.group_ids):
        return not mention.is_lower_cased()
    is_listed = any(
        mention.precedes_in_list(other) or other.precedes_in_list(mention) for other in confirmed
    )
    return has_enough_evidence(mention, mentions, Topic.KPOP + ARTIST_LIST_SCORE * is_listed)


def collect_artist_ids(fixed_ids: Sequence[str], mentions: Sequence[Mention]) -> list[str]:
    named_ids = [artist_id for mention in mentions for artist_id in mention.performer.artist_ids]
    return list(dict.fromkeys([*fixed_ids, *named_ids]))


def tokenize_entry(title: str, summary: str, categories: Sequence[str]) -> list[TokenizedText]:
    hashtags = " ".join([f"#{category}" for category in categories])
    return [TokenizedText(text) for text in (title, hashtags, summary) if text]


class ArtistTagger:
    def __init__(self, artists: Sequence[ArtistRecord], members: Sequence[MemberRecord]) -> None:
        self.name_by_artist_id = {artist.id: artist.name for artist in artists}
        self.performers = build_performers(artists, members)
        self.names = list(build_names(artists, members, self.performers))
        self.name_index = PhraseIndex(
            ((name.spelling, name) for name in self.names),
            excluded_phrases=VOCABULARY.names.excluded_phrases,
        )

    def list_names(self, artist_ids: Iterable[str]) -> list[str]:
        return [self.name_by_artist_id[artist_id] for artist_id in artist_ids]

    def find_related_ids(self, artist_ids: set[str]) -> set[str]:
        """Return the ids that one name tags together with any of artist_ids, these included."""
        return {
            artist_id
            for performer in self.performers.values()
            if not artist_ids.isdisjoint(performer.artist_ids)
            for artist_id in performer.artist_ids
        }

    def find_mentions(self, texts: Sequence[TokenizedText]) -> list[Mention]:
        mentions = [
            Mention(text, match, name)
            for text in texts
            for match, name in self.name_index.find_matches(text)
        ][:MAXIMUM_MENTION_COUNT]
        return [mention for mention in mentions if not is_namesake(mention, mentions)]

    def detect_artist_ids(
        self,
        title: str,
        summary: str = "",
        categories: Sequence[str] = (),
        fixed_artist_id: str | None = None,
    ) -> list[str]:
        """Return the fixed artist, then the named artists in order. The list may be empty."""
        texts = tokenize_entry(title, summary, categories)
        mentions = self.find_mentions(texts)
        fixed_ids = (
            self.performers[fixed_artist_id].artist_ids
            if fixed_artist_id in self.performers
            else ()
        )

        # Each confirmed artist is context for the other mentions: 'BTS' confirms 'V'.
        confirmed = confirm_mentions(mentions, texts)
        confirmed_ids: set[str] = set()
        while (artist_ids := set(collect_artist_ids(fixed_ids, confirmed))) != confirmed_ids:
            confirmed_ids = artist_ids
            confirmed = [
                mention
                for mention in mentions
                if is_supported(mention, mentions, confirmed, confirmed_ids)
            ]
        return collect_artist_ids(fixed_ids, confirmed)
