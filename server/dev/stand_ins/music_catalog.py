"""Invented albums for any artist. The same id always gives the same albums."""

from datetime import date
from random import Random

from dev.sample_data.media import get_sample_media_url
from fanchant.adapters.music_catalog import AlbumListing, TrackListing
from fanchant.models.music import AlbumKind

TRACK_COUNTS = {AlbumKind.ALBUM: 10, AlbumKind.EP: 6, AlbumKind.SINGLE: 2}
ALBUM_KINDS = (AlbumKind.SINGLE, AlbumKind.EP, AlbumKind.ALBUM, AlbumKind.EP)
TITLES = (
    "Afterglow",
    "Blue Hour Radio",
    "Cherry Static",
    "Daybreak Drive",
    "Firefly Season",
    "Glass Garden",
    "Han River Lights",
    "Last Train Home",
    "Midnight Polaroid",
    "Neon Rain",
    "Paper Planets",
    "Rooftop Letter",
    "Slow Comet",
    "Velvet Signal",
    "첫눈 (First Snow)",
)


class SampleMusicCatalog:
    def __init__(self, public_url: str) -> None:
        self.public_url = public_url

    async def list_albums(self, artist_catalog_id: str) -> list[AlbumListing]:
        random = Random(artist_catalog_id)
        titles = random.sample(TITLES, len(ALBUM_KINDS))
        cover_numbers = random.sample(range(1, 7), len(ALBUM_KINDS))
        return [
            AlbumListing(
                music_catalog_id=f"{kind}:{titles[index]}",
                title=titles[index],
                kind=kind,
                release_date=str(date(2022 + index, random.randint(1, 12), random.randint(1, 28))),
                cover_url=get_sample_media_url(
                    self.public_url, f"vinyl_{cover_numbers[index]}.jpg"
                ),
            )
            for index, kind in enumerate(ALBUM_KINDS)
        ]

    async def list_tracks(self, album_catalog_id: str) -> list[TrackListing]:
        random = Random(album_catalog_id)
        kind, album_title = album_catalog_id.split(":")
        other_titles = [title for title in TITLES if title != album_title]
        titles = [album_title, *random.sample(other_titles, TRACK_COUNTS[AlbumKind(kind)] - 1)]
        return [TrackListing(title, random.randint(150, 235)) for title in titles]
