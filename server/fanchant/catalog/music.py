"""The albums and music videos that ship with the server. docs/artists.md credits the sources."""

from datetime import date
from importlib.resources import files

from pydantic import BaseModel

from fanchant.models.music import AlbumKind


class CatalogAlbum(BaseModel):
    artist_id: str
    title: str
    kind: AlbumKind
    release_date: str
    music_catalog_id: str
    # The title and the duration in seconds.
    tracks: list[tuple[str, int | None]]


class CatalogMusicVideo(BaseModel):
    artist_id: str
    title: str
    youtube_id: str
    published_on: date


def read_lines(file_name: str) -> list[bytes]:
    return files("fanchant.catalog").joinpath(file_name).read_bytes().splitlines()


def read_catalog_albums() -> list[CatalogAlbum]:
    return [CatalogAlbum.model_validate_json(line) for line in read_lines("albums.jsonl")]


def read_catalog_music_videos() -> list[CatalogMusicVideo]:
    return [
        CatalogMusicVideo.model_validate_json(line) for line in read_lines("music_videos.jsonl")
    ]
