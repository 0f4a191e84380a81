"""Assigns artists and hashtags to entries."""

from collections.abc import Iterable
from dataclasses import dataclass

from fanchant.features.ingestion.parsing import FeedEntry
from fanchant.features.tagging.merging import merge_artist_ids, merge_hashtags
from fanchant.features.tagging.tagger import ArtistTagger
from fanchant.models.sources import Source


@dataclass
class LabeledEntry:
    entry: FeedEntry
    artist_ids: list[str]
    hashtags: list[str]


def label_entries(
    entries: Iterable[FeedEntry], source: Source, tagger: ArtistTagger
) -> list[LabeledEntry]:
    """Return one result per canonical URL, with the labels of all its entries."""
    result_by_url: dict[str, LabeledEntry] = {}
    for entry in entries:
        categories = [*entry.categories, *entry.text_hashtags]
        artist_ids = tagger.detect_artist_ids(
            entry.title, entry.summary, categories, fixed_artist_id=source.artist_id
        )
        if not artist_ids and source.drops_untagged_entries:
            continue
        result = result_by_url.setdefault(entry.canonical_url, LabeledEntry(entry, [], []))
        result.artist_ids = merge_artist_ids(result.artist_ids, artist_ids)
        result.hashtags = merge_hashtags(result.hashtags, tagger.list_names(artist_ids), categories)
    return list(result_by_url.values())
