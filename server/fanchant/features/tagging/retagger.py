"""Decides how a change to the catalog changes the tags of a stored item."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from fanchant.features.tagging.merging import merge_artist_ids, merge_hashtags, remove_hashtags
from fanchant.features.tagging.phrases import PhraseIndex
from fanchant.features.tagging.tagger import ArtistTagger, tokenize_entry
from fanchant.models.artists import Artist


class StoredItem(NamedTuple):
    id: UUID
    title: str
    summary: str
    artist_ids: list[str]
    hashtags: list[str]
    has_editor_tags: bool
    fixed_artist_id: str | None


class TagUpdate(NamedTuple):
    id: UUID
    artist_ids: list[str]
    hashtags: list[str]


class Retagger:
    """Removes a tag only when its artist is archived, or a removed alias accounts for it.

    Any other tag that the text does not explain may come from a second source, which is not stored.
    """

    def __init__(self, tagger: ArtistTagger, changed_artists: Sequence[Artist]) -> None:
        self.tagger = tagger
        self.archived_ids = {artist.id for artist in changed_artists if artist.archived_at}
        self.changed_ids = tagger.find_related_ids({artist.id for artist in changed_artists})
        self.changed_name_index = PhraseIndex(
            (name.spelling, name.performer)
            for name in tagger.names
            if not self.changed_ids.isdisjoint(name.performer.artist_ids)
        )
        self.removed_alias_index = PhraseIndex(
            (alias, artist_id)
            for artist in changed_artists
            for alias in artist.removed_aliases
            for artist_id in tagger.find_related_ids({artist.id})
        )

    def detect_changes(self, item: StoredItem) -> tuple[list[str], set[str]]:
        """Return the ids that the current names add to item, and those that they remove."""
        texts = tokenize_entry(item.title, item.summary, item.hashtags)
        unconfirmed_ids = self.removed_alias_index.find_values(texts).intersection(item.artist_ids)
        if not (
            unconfirmed_ids
            or item.fixed_artist_id in self.changed_ids
            or self.changed_name_index.find_values(texts)
        ):
            return [], set()
        # An artist's hashtag was added with the tag, so it cannot confirm the tag.
        hashtags = remove_hashtags(item.hashtags, self.tagger.list_names(unconfirmed_ids))
        detected_ids = self.tagger.detect_artist_ids(
            item.title, item.summary, hashtags, item.fixed_artist_id
        )
        added_ids = [
            artist_id
            for artist_id in detected_ids
            if artist_id in self.changed_ids and artist_id not in item.artist_ids
        ]
        return added_ids, unconfirmed_ids.difference(detected_ids)

    def compute_update(self, item: StoredItem) -> TagUpdate | None:
        added_ids, removed_ids = ([], set()) if item.has_editor_tags else self.detect_changes(item)
        kept_ids = [
            artist_id
            for artist_id in item.artist_ids
            if artist_id not in removed_ids and artist_id not in self.archived_ids
        ]
        if kept_ids == item.artist_ids and not added_ids:
            return None
        # An archived artist's hashtag stays, so that a restore finds the item again.
        kept_hashtags = remove_hashtags(item.hashtags, self.tagger.list_names(removed_ids))
        return TagUpdate(
            id=item.id,
            artist_ids=merge_artist_ids(kept_ids, added_ids),
            hashtags=merge_hashtags(self.tagger.list_names(added_ids), kept_hashtags),
        )
