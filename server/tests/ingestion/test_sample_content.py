import dataclasses
from collections import Counter
from datetime import timedelta

import pytest
from sqlmodel import select

from dev.sample_data.content import load_samples
from dev.sample_data.media import SAMPLE_MEDIA_DIRECTORY
from dev.sample_feeds.outlets import OUTLETS
from dev.sample_feeds.timeline import list_outlet_entries
from dev.stand_ins.source_fetcher import SampleSourceFetcher
from fanchant.catalog.artists import read_catalog_artists
from fanchant.features.catalog.service import load_catalog
from fanchant.models.content import ContentArtistLink, MediaKind
from tests.fixtures.application import NOW


@pytest.fixture
def adapters(adapters, settings):
    return dataclasses.replace(adapters, source_fetcher=SampleSourceFetcher(settings, lambda: NOW))


def list_entries(now):
    return [entry for outlet in OUTLETS for entry in list_outlet_entries(outlet, now)]


async def test_every_artist_has_every_media_kind(runtime, session):
    await load_catalog(session)

    await load_samples(runtime, NOW)

    links = await session.exec(
        select(ContentArtistLink.artist_id, ContentArtistLink.media_kind).distinct()
    )
    kind_counts = Counter(artist_id for artist_id, _ in links)
    assert [
        artist.id for artist in read_catalog_artists() if kind_counts[artist.id] < len(MediaKind)
    ] == []


def test_later_fetch_adds_only_entries_published_since():
    known_urls = {entry.url for entry in list_entries(NOW)}

    later_entries = list_entries(NOW + timedelta(hours=3))

    assert min(entry.published_at for entry in later_entries if entry.url not in known_urls) > NOW


def test_every_sample_media_file_exists():
    file_names = {
        file_name
        for entry in list_entries(NOW)
        for file_name in (entry.image_file_name, entry.playable_file_name)
        if file_name
    }

    assert file_names <= {path.name for path in SAMPLE_MEDIA_DIRECTORY.iterdir()}
