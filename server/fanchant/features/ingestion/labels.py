"""Assigns artists and hashtags to entries."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.ingestion.parsing import FeedEntry
from fanchant.features.ingestion.urls import canonicalize_url
from fanchant.features.tagging.service import load_artist_tagger
from fanchant.features.tagging.tagger import ArtistTagger
from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID, Artist
from fanchant.models.sources import Source
from fanchant.text.hashtags import normalize_hashtags

MAXIMUM_HASHTAG_COUNT = 30
# What blog software files an entry under when its author chose nothing.
DEFAULT_CATEGORIES = {"uncategorized", "uncategorised", "미분류"}


@dataclass
class LabeledEntry:
    entry: FeedEntry
    canonical_url: str
    artist_ids: list[str]
    hashtags: list[str]


def merge_artist_ids(*artist_id_lists: Sequence[str]) -> list[str]:
    """Unite the lists in order. Entertainment remains only when they name no other artist."""
    artist_ids = dict.fromkeys(
        artist_id for artist_id_list in artist_id_lists for artist_id in artist_id_list
    )
    artist_ids.pop(ENTERTAINMENT_ARTIST_ID, None)
    return list(artist_ids) or [ENTERTAINMENT_ARTIST_ID]


def merge_hashtags(*label_lists: Sequence[str]) -> list[str]:
    hashtags = normalize_hashtags([label for labels in label_lists for label in labels])
    return [tag for tag in hashtags if tag not in DEFAULT_CATEGORIES][:MAXIMUM_HASHTAG_COUNT]


@dataclass(frozen=True)
class ArtistHashtags:
    name_by_artist_id: dict[str, str]

    def list_hashtags(self, artist_ids: Iterable[str]) -> list[str]:
        return normalize_hashtags(
            [self.name_by_artist_id.get(artist_id, "") for artist_id in artist_ids]
        )


@dataclass(frozen=True)
class EntryLabeler:
    tagger: ArtistTagger
    artist_hashtags: ArtistHashtags

    def label_entries(self, entries: Iterable[FeedEntry], source: Source) -> list[LabeledEntry]:
        """Return one result per canonical URL, with the labels of all its entries."""
        result_by_url: dict[str, LabeledEntry] = {}
        for entry in entries:
            topics = [*entry.categories, *entry.text_hashtags]
            artist_ids = self.tagger.detect_artist_ids(
                entry.title,
                summary=entry.summary,
                categories=topics,
                fixed_artist_id=source.artist_id,
            )
            if not artist_ids and source.drops_untagged_entries:
                continue
            url = canonicalize_url(entry.url)
            result = result_by_url.setdefault(url, LabeledEntry(entry, url, [], []))
            result.artist_ids = merge_artist_ids(result.artist_ids, artist_ids)
            result.hashtags = merge_hashtags(
                result.hashtags, self.artist_hashtags.list_hashtags(artist_ids), topics
            )
        return list(result_by_url.values())


async def load_artist_hashtags(session: AsyncSession) -> ArtistHashtags:
    names = await session.exec(
        select(Artist.id, Artist.name).where(Artist.id != ENTERTAINMENT_ARTIST_ID)
    )
    return ArtistHashtags(dict(names.all()))


async def load_entry_labeler(session: AsyncSession) -> EntryLabeler:
    return EntryLabeler(await load_artist_tagger(session), await load_artist_hashtags(session))
