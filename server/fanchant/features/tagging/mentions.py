"""One occurrence of a name, and what its spelling and the adjacent words say about it."""

import re

from fanchant.catalog.vocabulary import VOCABULARY
from fanchant.features.tagging.names import LISTED_AMBIGUITIES, Ambiguity, Name, are_common_words
from fanchant.features.tagging.phrases import PhraseMatch, TokenizedText

ROLE_SCORE = 3
STYLIZED_CASING_SCORE = 3
LOWER_CASE_SCORE = -2
SURNAME_SCORE = -3
POSITION_SCORE = 1

CLAUSE_BOUNDARY_PATTERN = re.compile(r"[\n:;|\]#]|\.\.|[.!?] ")
# Aggregators end a headline with the outlet's name, which is often in capitals.
OUTLET_SEPARATORS = {" - ", " – ", " — ", " | "}
# What follows the artist in 'Rain - Gang' and 'Rain (비)'.
CREDIT_SEPARATORS = (" - ", " – ", " (", " '", ' "', " ‘", " “")
LIST_SEPARATORS = {",", "·", "&", "+", "×", "/", "♥"}
LIST_CONJUNCTIONS = {"and", "x", "with", "feat", "ft", "featuring"}
VERB_AND_ADVERB_SUFFIXES = ("s", "ed", "ing", "ly")


class Mention:
    def __init__(self, text: TokenizedText, match: PhraseMatch, name: Name) -> None:
        self.text = text
        self.start, self.end, self.words = match
        self.name = name
        self.performer = name.performer
        self.spelling = text.get_spelling(self.start, self.end)
        self.separator_before = text.separators[self.start]
        self.separator_after = text.separators[self.end]
        self.ambiguity = self.get_ambiguity()

    def get_ambiguity(self) -> Ambiguity:
        """A name is more ambiguous when the text breaks it into other words."""
        if self.words == self.name.words or self.name.ambiguity is Ambiguity.GROUP_ONLY:
            return self.name.ambiguity
        if self.words in LISTED_AMBIGUITIES:
            return LISTED_AMBIGUITIES[self.words]
        # Two syllables of someone's full name can spell a stage name: 'Lee Seo Jin' and Leeseo.
        if self.performer.is_person and len(self.name.words) == 1:
            return Ambiguity.GROUP_ONLY
        # As in 'day 6' and DAY6.
        return Ambiguity.FREQUENT if are_common_words(self.words) else self.name.ambiguity

    def is_hangul(self) -> bool:
        return "가" <= self.spelling[-1] <= "힣"

    def is_lower_cased(self) -> bool:
        """Whether the name lost its capitals. Hashtags and all-lower-case texts never have any."""
        return (
            self.spelling.islower()
            and not self.name.spelling.islower()
            and not self.separator_before.endswith("#")
            and not self.text.text.islower()
        )

    def has_stylized_casing(self) -> bool:
        """Whether the name has a casing of its own that the sentence does not explain."""
        spelling = self.spelling
        if spelling != self.name.spelling or spelling in (spelling.title(), spelling.lower()):
            return False
        is_outlet = self.separator_before in OUTLET_SEPARATORS and self.end == len(self.text.words)
        is_all_capitals = self.text.is_all_capitals() and len(self.text.words) > len(self.words)
        return not (is_outlet or is_all_capitals or self.ambiguity <= Ambiguity.SHARED)

    def starts_clause(self) -> bool:
        return self.start == 0 or bool(CLAUSE_BOUNDARY_PATTERN.search(self.separator_before))

    def is_possessive(self) -> bool:
        return self.separator_after == "'" and self.text.get_word(self.end) == "s"

    def is_subject(self) -> bool:
        verb_index = self.end + 1 if self.text.get_word(self.end) == "to" else self.end
        is_credit = (
            self.separator_after.startswith(CREDIT_SEPARATORS)
            or self.text.get_word(self.end) in LIST_CONJUNCTIONS
        )
        # A Korean headline marks its subject with a comma.
        has_subject_comma = self.is_hangul() and self.separator_after.startswith(",")
        return (
            self.is_possessive()
            or self.text.get_word(verb_index) in VOCABULARY.context.verbs
            or has_subject_comma
            or (self.starts_clause() and is_credit)
        )

    def follows_word(self, words: set[str]) -> bool:
        return self.separator_before == " " and self.text.get_word(self.start - 1) in words

    def is_part_of_other_name(self) -> bool:
        """As in 'Han Jimin', 'Jin-woo' and 'Park Hae Jin'."""
        surnames = VOCABULARY.context.surnames
        if self.follows_word(surnames):
            return True
        if self.ambiguity < Ambiguity.COMMON or self.is_hangul():
            return False
        ends_full_name = (
            self.separator_before == " "
            and self.text.get_word(self.start - 2) in surnames
            and self.text.get_word(self.start - 1) not in VOCABULARY.common_words
        )
        return ends_full_name or "-" in (self.separator_before, self.separator_after)

    def precedes_surname(self) -> bool:
        """As in 'Lisa Kudrow announces', where an uncommon word comes before the verb."""
        word = self.text.get_word(self.end)
        return (
            self.performer.is_person
            and self.separator_after == " "
            and self.text.get_spelling(self.end, self.end + 1).istitle()
            and self.text.get_word(self.end + 1) in VOCABULARY.context.verbs
            and not (word.endswith(VERB_AND_ADVERB_SUFFIXES) or are_common_words([word]))
            and word not in VOCABULARY.context.surnames
        )

    def find_preceding_acronym(self) -> str | None:
        """Return 'nct' for "NCT's Johnny" and for 'NCT Johnny'."""
        index = self.start - 2 if self.follows_word({"s"}) else self.start - 1
        if index < 0 or self.separator_before != " ":
            return None
        is_acronym = self.text.get_spelling(index, index + 1).isupper()
        return self.text.get_word(index) if is_acronym else None

    def follows_parent_group(self) -> bool:
        """As in "NCT's Johnny", where the acronym begins the name of his group, NCT 127."""
        acronym = self.find_preceding_acronym()
        if acronym is None or are_common_words([acronym]):
            return False
        return any(group_id.startswith(f"{acronym}-") for group_id in self.performer.group_ids)

    def follows_unknown_group(self) -> bool:
        """As in "AOA's Jimin"."""
        acronym = self.find_preceding_acronym()
        return (
            acronym is not None
            and self.follows_word({"s"})
            and self.ambiguity is not Ambiguity.UNIQUE
            and acronym not in VOCABULARY.context.kpop
            and not self.follows_parent_group()
        )

    def directly_precedes(self, other: "Mention") -> bool:
        """As in 'SHINee Key', "SHINee's Key" and 'Key (SHINee)'."""
        next_index = self.end + 1 if self.is_possessive() else self.end
        return (
            other.start == next_index
            and other.text is self.text
            and other.separator_before.strip(" ") in ("", "'", "(")
        )

    def precedes_in_list(self, other: "Mention") -> bool:
        """As in 'Rain, PSY' and 'Rain and PSY'."""
        if other.text is not self.text:
            return False
        if other.start == self.end:
            return self.separator_after.strip() in LIST_SEPARATORS
        return other.start == self.end + 1 and self.text.get_word(self.end) in LIST_CONJUNCTIONS

    def compute_wording_score(self) -> int:
        return (
            ROLE_SCORE * self.follows_word(VOCABULARY.context.roles)
            + STYLIZED_CASING_SCORE * self.has_stylized_casing()
            + LOWER_CASE_SCORE * self.is_lower_cased()
            + SURNAME_SCORE * self.precedes_surname()
            + POSITION_SCORE * self.starts_clause()
            + POSITION_SCORE * self.is_subject()
        )
