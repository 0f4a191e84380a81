"""Finds an entry's thumbnail and what the app can play."""

import mimetypes
from itertools import chain
from typing import Any, NamedTuple
from urllib.parse import urlsplit

from selectolax.lexbor import LexborHTMLParser, LexborNode

from fanchant.features.ingestion.images import (
    ImageCandidate,
    build_candidate,
    choose_thumbnail,
    iterate_body_images,
    parse_pixel_count,
)
from fanchant.features.ingestion.urls import resolve_media_url
from fanchant.features.ingestion.video_sites import find_hosted_video

# An entry as feedparser reads it.
EntryFields = dict[str, Any]

PREFERRED_VIDEO_HEIGHT_PIXELS = 1080
MEDIA_SELECTOR = "img, iframe, video, audio, source"
PLAYER_TAGS = ("video", "audio", "source")

# The formats that both iOS and Android play.
PLAYABLE_VIDEO_TYPES = {
    "video/mp4",
    "video/quicktime",
    "video/x-m4v",
    "application/x-mpegurl",
    "application/vnd.apple.mpegurl",
}


class Attachment(NamedTuple):
    url: str
    mime_type: str
    # The medium attribute of Media RSS, else the first part of mime_type.
    medium: str
    width: int | None
    height: int | None


class EntryMedia(NamedTuple):
    thumb_url: str | None = None
    video_url: str | None = None
    audio_url: str | None = None
    embed_url: str | None = None
    is_animation: bool = False


def guess_mime_type(url: str) -> str:
    return mimetypes.guess_type(urlsplit(url).path)[0] or ""


def list_links(entry: EntryFields, relation: str) -> list[dict[str, str]]:
    return [link for link in entry.get("links", []) if link.get("rel") == relation]


def list_attachments(
    entry: EntryFields, elements: list[LexborNode], page_url: str
) -> list[Attachment]:
    players = [element.attributes for element in elements if element.tag in PLAYER_TAGS]
    attachments = []
    for fields in chain(list_links(entry, "enclosure"), entry.get("media_content", []), players):
        reference = fields.get("href") or fields.get("url") or fields.get("src")
        if url := resolve_media_url(reference, page_url):
            mime_type = (fields.get("type") or guess_mime_type(url)).lower().partition(";")[0]
            attachments.append(
                Attachment(
                    url=url,
                    mime_type=mime_type,
                    medium=fields.get("medium") or mime_type.partition("/")[0],
                    width=parse_pixel_count(fields.get("width")),
                    height=parse_pixel_count(fields.get("height")),
                )
            )
    return attachments


def list_declared_images(entry: EntryFields, attachments: list[Attachment]) -> list[ImageCandidate]:
    # An attachment of unknown type is nearly always an image from an address without a suffix.
    images = [
        ImageCandidate(attachment.url, attachment.width, attachment.height)
        for attachment in attachments
        if attachment.medium in ("image", "") and not attachment.mime_type.startswith("video/")
    ]
    thumbnails = [
        build_candidate(fields.get("url"), fields) for fields in entry.get("media_thumbnail", [])
    ]
    return [*images, *thumbnails, ImageCandidate(entry.get("image", {}).get("href"))]


def choose_video(attachments: list[Attachment]) -> Attachment | None:
    """Return the playable rendition whose height is nearest to a phone's resolution."""
    return min(
        (attachment for attachment in attachments if attachment.mime_type in PLAYABLE_VIDEO_TYPES),
        key=lambda video: abs((video.height or 0) - PREFERRED_VIDEO_HEIGHT_PIXELS),
        default=None,
    )


def find_embed_url(entry: EntryFields, elements: list[LexborNode], page_url: str) -> str | None:
    frame_urls = [
        resolve_media_url(element.attributes.get("src"), page_url)
        for element in elements
        if element.tag == "iframe"
    ]
    for url in (page_url, *frame_urls):
        if url and (video := find_hosted_video(url)):
            return video.embed_url
    # feedparser stores an element that it does not know as its attributes, or else as its text.
    embed = entry.get("media_embed")
    return resolve_media_url(embed.get("url"), page_url) if isinstance(embed, dict) else None


def find_media(entry: EntryFields, markup: str, page_url: str) -> EntryMedia:
    elements = LexborHTMLParser(markup).css(MEDIA_SELECTOR) if "<" in markup else []
    attachments = list_attachments(entry, elements, page_url)
    images = chain(list_declared_images(entry, attachments), iterate_body_images(elements))
    thumb_url = choose_thumbnail(images, page_url)
    if video := choose_video(attachments):
        # Social sites convert a GIF to a video file and keep calling it an image.
        return EntryMedia(thumb_url, video_url=video.url, is_animation=video.medium == "image")
    if audio := next((file for file in attachments if file.medium == "audio"), None):
        return EntryMedia(thumb_url, audio_url=audio.url)
    if embed_url := find_embed_url(entry, elements, page_url):
        return EntryMedia(thumb_url, embed_url=embed_url)
    is_gif = thumb_url is not None and guess_mime_type(thumb_url) == "image/gif"
    return EntryMedia(thumb_url, is_animation=is_gif)


def find_link_media(url: str) -> EntryMedia:
    """Return the media of a link that is itself a file, or a video site's page."""
    if video := find_hosted_video(url):
        return EntryMedia(embed_url=video.embed_url)
    mime_type = guess_mime_type(url)
    file_url = resolve_media_url(url)
    return EntryMedia(
        thumb_url=file_url if mime_type.startswith("image/") else None,
        video_url=file_url if mime_type in PLAYABLE_VIDEO_TYPES else None,
        audio_url=file_url if mime_type.startswith("audio/") else None,
        is_animation=mime_type == "image/gif",
    )
