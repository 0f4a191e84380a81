"""The format of artists.toml."""

from datetime import date
from functools import cache

from pydantic import BaseModel

from fanchant.catalog.files import read_toml_file
from fanchant.models.artists import ArtistType


class CatalogMember(BaseModel, extra="forbid"):
    name: str
    korean_name: str
    aliases: list[str] = []
    birth_date: date | None = None
    solo_artist_id: str | None = None


class CatalogArtist(BaseModel, extra="forbid"):
    id: str
    catalog_index: int
    name: str
    type: ArtistType
    korean_name: str
    aliases: list[str] = []
    fandom_name: str | None = None
    primary_color: str
    secondary_color: str
    debut_date: date | None = None
    birth_date: date | None = None
    music_catalog_id: str | None = None
    video_channel_id: str | None = None
    members: list[CatalogMember] = []


@cache
def read_catalog_artists() -> tuple[CatalogArtist, ...]:
    return tuple(
        CatalogArtist(id=artist_id, catalog_index=index, **fields)
        for index, (artist_id, fields) in enumerate(read_toml_file("artists.toml").items())
    )
