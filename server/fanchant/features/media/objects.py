"""Where the objects of a Media row are stored, and their URLs."""

from datetime import timedelta
from typing import NamedTuple

from fanchant.adapters.storage import PUBLIC_PREFIX, MediaStorage
from fanchant.features.media.schemas import MediaOutput
from fanchant.models.media import Media, MediaFileKind, MediaPurpose

DOWNLOAD_URL_LIFETIME = timedelta(minutes=15)


class ObjectNames(NamedTuple):
    original: str
    file: str
    thumb: str


def is_media_public(media: Media) -> bool:
    return media.purpose is not MediaPurpose.MESSAGE


def build_object_names(media: Media, *, prefix: str) -> ObjectNames:
    # Video players choose a demuxer by the URL's extension.
    extension = ".mp4" if media.kind is MediaFileKind.VIDEO else ""
    return ObjectNames(
        original=f"uploads/{media.key}",
        file=f"{prefix}{media.key}{extension}",
        thumb=f"{prefix}{media.key}-thumb",
    )


def get_object_names(media: Media) -> ObjectNames:
    return build_object_names(media, prefix=PUBLIC_PREFIX if is_media_public(media) else "private/")


def build_media_output(storage: MediaStorage, media: Media) -> MediaOutput:
    """Describe confirmed media. Private media gets signed URLs, so authorize the reader first."""

    def sign_url(object_name: str) -> str:
        return storage.sign_download_url(object_name, lifetime=DOWNLOAD_URL_LIFETIME)

    names = get_object_names(media)
    return MediaOutput(
        key=media.key,
        kind=media.kind,
        url=media.file_url or sign_url(names.file),
        thumb_url=media.thumb_url or sign_url(names.thumb),
        width=media.width,
        height=media.height,
        duration_sec=media.duration_seconds,
        is_animated=media.is_animated,
    )
