"""An endless, deterministic timeline of entries.

Time is divided into numbered slots, and an entry depends only on its series, artist and slot. A
later fetch therefore returns the same entries under the same URLs, plus those published since.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from random import Random

from dev.sample_feeds.artwork import VARIANT_COUNT, choose_artwork_variant
from dev.sample_feeds.outlets import Outlet
from dev.sample_feeds.templates import Series, Story, read_templates
from fanchant.catalog.artists import CatalogArtist, read_catalog_artists
from fanchant.models.artists import ArtistType

EPOCH = datetime(2020, 1, 1, tzinfo=UTC)
OTHER_ARTIST_INTERVAL_FACTOR = 8
STORY_INTERVAL = timedelta(hours=6)
STORY_REPORT_DELAY = timedelta(hours=4, minutes=37)
# Each outlet illustrates a story with its own picture.
STORY_SCENES = ("crowd", "stage", "city", "solo")


@dataclass(frozen=True)
class SampleEntry:
    url: str
    title: str
    summary: str
    categories: list[str]
    published_at: datetime
    image_file_name: str | None
    playable_file_name: str | None = None
    view_count: int = 0


def list_categories(artist: CatalogArtist, category: str) -> list[str]:
    if artist.type is ArtistType.ENTERTAINMENT:
        return [category]
    if artist.id in read_templates().songs_by_featured_artist_id:
        return [artist.name, category, artist.korean_name]
    # The tagger accepts a name such as Rain or Key when its Hangul form follows it.
    return [artist.name, artist.korean_name, category]


def choose_placeholders(artist: CatalogArtist, slot_index: int) -> dict[str, str]:
    templates = read_templates()
    values_by_name = dict(templates.placeholder_values)
    if songs := templates.songs_by_featured_artist_id.get(artist.id):
        values_by_name["song"] = songs
    value_index = slot_index + artist.catalog_index
    return {name: values[value_index % len(values)] for name, values in values_by_name.items()} | {
        "name": artist.name,
        "korean_name": artist.korean_name,
        "s": "" if artist.type is ArtistType.GROUP else "s",
    }


def build_series_entry(
    url: str, series: Series, artist: CatalogArtist, slot_index: int, published_at: datetime
) -> SampleEntry:
    # Artists start at different templates, so that one feed page rarely shows a template twice.
    featured_count = len(read_templates().songs_by_featured_artist_id)
    offset = artist.catalog_index * len(series.templates) // featured_count
    template = series.templates[(slot_index + offset) % len(series.templates)]
    placeholders = choose_placeholders(artist, slot_index)
    variant = choose_artwork_variant(artist.secondary_color)
    if artist.type is ArtistType.ENTERTAINMENT:
        variant = slot_index % VARIANT_COUNT + 1
    scene = (
        "solo" if (template.scene, artist.type) == ("stage", ArtistType.SOLO) else template.scene
    )
    suffix = "gif" if series.attachment == "gif" else "jpg"
    playable_file_names = {"video": f"stage_{variant}.mp4", "audio": "track.mp3"}
    return SampleEntry(
        url=url,
        title=template.title.format_map(placeholders),
        summary=template.summary.format_map(placeholders),
        categories=list_categories(artist, template.category),
        published_at=published_at,
        image_file_name=f"{scene}_{variant}.{suffix}" if scene else None,
        playable_file_name=playable_file_names.get(series.attachment),
        view_count=int(10 ** Random(url).uniform(1, 6)),
    )


def get_schedule(series: Series, artist: CatalogArtist) -> tuple[timedelta, int]:
    """Return the interval between the artist's entries, and how many a feed holds."""
    interval = timedelta(hours=series.interval_hours)
    if artist.type is ArtistType.ENTERTAINMENT:
        return interval, series.entertainment_entry_count
    if artist.id in read_templates().songs_by_featured_artist_id:
        return interval, series.featured_artist_entry_count
    return interval * OTHER_ARTIST_INTERVAL_FACTOR, series.other_artist_entry_count


def iterate_series_entries(
    outlet: Outlet, series_id: str, series: Series, now: datetime
) -> Iterator[SampleEntry]:
    for artist in read_catalog_artists():
        interval, entry_count = get_schedule(series, artist)
        start = EPOCH + interval * Random(f"{series_id}/{artist.id}").random()
        last_slot_index = (now - start) // interval
        for slot_index in range(last_slot_index, last_slot_index - entry_count, -1):
            path = f"{series_id}/{artist.id}-{slot_index}"
            if Random(path).choice(series.outlet_ids) == outlet.id:
                url = f"{outlet.site_url}/{path}"
                yield build_series_entry(
                    url, series, artist, slot_index, start + interval * slot_index
                )


def build_story_entry(url: str, story: Story, outlet: Outlet, slot_index: int) -> SampleEntry:
    artist = next(artist for artist in read_catalog_artists() if artist.id == story.artist_id)
    placeholders = choose_placeholders(artist, slot_index)
    later_report_count = list(reversed(story.title_by_outlet_id)).index(outlet.id)
    scene = STORY_SCENES[later_report_count % len(STORY_SCENES)]
    return SampleEntry(
        url=url,
        title=story.title_by_outlet_id[outlet.id].format_map(placeholders),
        summary=story.summary.format_map(placeholders),
        categories=list_categories(artist, story.category),
        published_at=EPOCH + STORY_INTERVAL * slot_index - STORY_REPORT_DELAY * later_report_count,
        image_file_name=f"{scene}_{choose_artwork_variant(artist.secondary_color)}.jpg",
    )


def iterate_story_entries(outlet: Outlet, now: datetime) -> Iterator[SampleEntry]:
    stories = list(read_templates().stories.items())
    last_slot_index = (now - EPOCH) // STORY_INTERVAL
    for slot_index in range(last_slot_index, last_slot_index - len(stories), -1):
        story_id, story = stories[slot_index % len(stories)]
        if outlet.id in story.title_by_outlet_id:
            url = f"{outlet.site_url}/stories/{story_id}-{slot_index}"
            yield build_story_entry(url, story, outlet, slot_index)


def list_outlet_entries(outlet: Outlet, now: datetime) -> list[SampleEntry]:
    entries = list(iterate_story_entries(outlet, now))
    for series_id, series in read_templates().series.items():
        if outlet.id in series.outlet_ids:
            entries += iterate_series_entries(outlet, series_id, series, now)
    return sorted(entries, key=lambda entry: entry.published_at, reverse=True)
