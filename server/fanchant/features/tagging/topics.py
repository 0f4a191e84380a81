from collections.abc import Sequence
from enum import IntEnum

from fanchant.catalog.vocabulary import VOCABULARY
from fanchant.features.tagging.phrases import PhraseIndex, TokenizedText


class Topic(IntEnum):
    """What an entry is about. The value is added to the evidence score of each mention."""

    UNRELATED = -3
    UNKNOWN = 0
    ENTERTAINMENT = 1
    KPOP = 2


TOPIC_INDEX = PhraseIndex(
    (term, topic)
    for topic, terms in [
        (Topic.KPOP, VOCABULARY.context.kpop),
        (Topic.ENTERTAINMENT, VOCABULARY.context.entertainment),
        (Topic.UNRELATED, VOCABULARY.context.unrelated),
    ]
    for term in terms
)


def detect_topic(texts: Sequence[TokenizedText]) -> Topic:
    topics = TOPIC_INDEX.find_values(texts)
    # Terms of both kinds cancel out: a comeback can be a football team's.
    if Topic.UNRELATED in topics and len(topics) > 1:
        return Topic.UNKNOWN
    return max(topics, default=Topic.UNKNOWN)
