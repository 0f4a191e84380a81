"""The rules for an item's artist_ids and hashtags, whoever sets them."""

from collections.abc import Sequence
from itertools import chain

from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID
from fanchant.text.hashtags import normalize_hashtags

MAXIMUM_HASHTAG_COUNT = 30
# The categories that blog software assigns when the author chose none.
DEFAULT_CATEGORIES = {"uncategorized", "uncategorised", "미분류"}


def merge_artist_ids(*artist_id_lists: Sequence[str]) -> list[str]:
    """Merge the lists in order. Entertainment remains only when they name no other artist."""
    artist_ids = dict.fromkeys(chain(*artist_id_lists))
    artist_ids.pop(ENTERTAINMENT_ARTIST_ID, None)
    return list(artist_ids) or [ENTERTAINMENT_ARTIST_ID]


def merge_hashtags(*label_lists: Sequence[str]) -> list[str]:
    hashtags = normalize_hashtags(chain(*label_lists))
    return [tag for tag in hashtags if tag not in DEFAULT_CATEGORIES][:MAXIMUM_HASHTAG_COUNT]


def remove_hashtags(hashtags: Sequence[str], labels: Sequence[str]) -> list[str]:
    removed_hashtags = normalize_hashtags(labels)
    return [hashtag for hashtag in hashtags if hashtag not in removed_hashtags]
