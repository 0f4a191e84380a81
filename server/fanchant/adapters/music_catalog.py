"""Discographies from an API that is compatible with MusicBrainz's /ws/2."""

from asyncio import sleep
from dataclasses import dataclass
from typing import Protocol, TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError

from fanchant.models.music import AlbumKind

# MusicBrainz allows one request a second per address.
REQUEST_INTERVAL_SECONDS = 1.1
REQUEST_TIMEOUT_SECONDS = 15
BROWSE_PAGE_SIZE = 100

KIND_BY_PRIMARY_TYPE = {"Album": AlbumKind.ALBUM, "EP": AlbumKind.EP, "Single": AlbumKind.SINGLE}


class MusicCatalogError(Exception):
    """The catalog did not answer, refused the request or sent an unexpected body."""


@dataclass(frozen=True)
class AlbumListing:
    music_catalog_id: str
    title: str
    kind: AlbumKind
    release_date: str
    cover_url: str | None


@dataclass(frozen=True)
class TrackListing:
    title: str
    duration_seconds: int | None


class MusicCatalog(Protocol):
    async def list_albums(self, artist_catalog_id: str) -> list[AlbumListing]: ...

    async def list_tracks(self, album_catalog_id: str) -> list[TrackListing]:
        """Return an empty list when the album has no official release with tracks yet."""


def build_cover_url(release_group_id: str) -> str:
    """The address answers 404 when there is no cover, and the app then draws one."""
    return f"https://coverartarchive.org/release-group/{release_group_id}/front-500"


class ResponseBody(BaseModel):
    model_config = ConfigDict(alias_generator=lambda name: name.replace("_", "-"))


class ReleaseTrack(ResponseBody):
    title: str
    # In milliseconds.
    length: int | None = None


class Medium(ResponseBody):
    tracks: list[ReleaseTrack] = []


class Release(ResponseBody):
    id: str
    status: str | None = None
    date: str | None = None
    media: list[Medium] = []


class ReleaseGroup(ResponseBody):
    id: str
    title: str
    primary_type: str | None = None
    secondary_types: list[str] = []
    first_release_date: str | None = None
    releases: list[Release] = []


class ReleaseGroupPage(ResponseBody):
    release_group_count: int
    release_groups: list[ReleaseGroup]


BodyT = TypeVar("BodyT", bound=ResponseBody)


class MusicBrainzCatalog:
    def __init__(
        self,
        base_url: str,
        *,
        contact_email: str,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self.base_url = base_url
        self.user_agent = f"Fanchant/1.0 ( {contact_email} )"
        self.transport = transport

    async def list_albums(self, artist_catalog_id: str) -> list[AlbumListing]:
        groups: list[ReleaseGroup] = []
        while True:
            page = await self.fetch_body(
                ReleaseGroupPage,
                "release-group",
                artist=artist_catalog_id,
                type="album|ep|single",
                limit=BROWSE_PAGE_SIZE,
                offset=len(groups),
            )
            groups += page.release_groups
            if not page.release_groups or len(groups) >= page.release_group_count:
                break
        return [
            AlbumListing(
                music_catalog_id=group.id,
                title=group.title,
                kind=KIND_BY_PRIMARY_TYPE[group.primary_type],
                release_date=group.first_release_date or "",
                cover_url=build_cover_url(group.id),
            )
            for group in groups
            # Secondary types are live albums, remixes, compilations and the like.
            if group.primary_type in KIND_BY_PRIMARY_TYPE and not group.secondary_types
        ]

    async def list_tracks(self, album_catalog_id: str) -> list[TrackListing]:
        group = await self.fetch_body(
            ReleaseGroup, f"release-group/{album_catalog_id}", inc="releases"
        )
        official_releases = [release for release in group.releases if release.status == "Official"]
        if not official_releases:
            return []
        first_release = min(official_releases, key=lambda release: release.date or "9999")
        release = await self.fetch_body(Release, f"release/{first_release.id}", inc="recordings")
        return [
            TrackListing(track.title, round(track.length / 1000) if track.length else None)
            for medium in release.media
            for track in medium.tracks
        ]

    async def fetch_body(self, body_type: type[BodyT], path: str, **params: str | int) -> BodyT:
        # The import job holds a lock, so this interval applies across all workers.
        await sleep(REQUEST_INTERVAL_SECONDS)
        try:
            async with httpx.AsyncClient(
                base_url=self.base_url,
                headers={"User-Agent": self.user_agent},
                timeout=REQUEST_TIMEOUT_SECONDS,
                follow_redirects=True,
                transport=self.transport,
            ) as client:
                response = await client.get(path, params={**params, "fmt": "json"})
            if response.is_error:
                raise MusicCatalogError(f"GET {path} returned status_code={response.status_code}")
            return body_type.model_validate_json(response.content)
        except (httpx.HTTPError, ValidationError) as error:
            raise MusicCatalogError(f"GET {path} failed with {type(error).__name__}") from error
