"""Writes sample entries as RSS, Atom and HTML documents."""

import mimetypes
from email.utils import format_datetime
from html import escape

from dev.sample_data.media import get_sample_media_url
from dev.sample_feeds.timeline import SampleEntry

MEDIA_NAMESPACE = 'xmlns:media="http://search.yahoo.com/mrss/"'


def render_media(entry: SampleEntry, public_url: str) -> str:
    files = "".join(
        f'<media:content url="{get_sample_media_url(public_url, file_name)}"'
        f' type="{mimetypes.guess_type(file_name)[0]}"/>'
        for file_name in (entry.image_file_name, entry.playable_file_name)
        if file_name
    )
    return f'{files}<media:statistics views="{entry.view_count}"/>'


def render_rss_item(entry: SampleEntry, public_url: str) -> str:
    categories = "".join(f"<category>{escape(name)}</category>" for name in entry.categories)
    return (
        f"<item><title>{escape(entry.title)}</title><link>{escape(entry.url)}</link>"
        f"<description>{escape(entry.summary)}</description>"
        f"<pubDate>{format_datetime(entry.published_at)}</pubDate>"
        f"{categories}{render_media(entry, public_url)}</item>"
    )


def render_atom_entry(entry: SampleEntry, public_url: str) -> str:
    categories = "".join(f'<category term="{escape(name)}"/>' for name in entry.categories)
    return (
        f'<entry><title>{escape(entry.title)}</title><link href="{escape(entry.url)}"/>'
        f"<summary>{escape(entry.summary)}</summary>"
        f"<published>{entry.published_at.isoformat(timespec='seconds')}</published>"
        f"{categories}{render_media(entry, public_url)}</entry>"
    )


def render_rss(title: str, entries: list[SampleEntry], public_url: str) -> str:
    items = "".join(render_rss_item(entry, public_url) for entry in entries)
    return (
        f'<rss version="2.0" {MEDIA_NAMESPACE}>'
        f"<channel><title>{escape(title)}</title>{items}</channel></rss>"
    )


def render_atom(title: str, entries: list[SampleEntry], public_url: str) -> str:
    items = "".join(render_atom_entry(entry, public_url) for entry in entries)
    return (
        f'<feed xmlns="http://www.w3.org/2005/Atom" {MEDIA_NAMESPACE}>'
        f"<title>{escape(title)}</title>{items}</feed>"
    )


def render_page(site_name: str, entry: SampleEntry, public_url: str) -> str:
    properties = {"site_name": site_name, "title": entry.title, "description": entry.summary}
    if entry.image_file_name:
        properties["image"] = get_sample_media_url(public_url, entry.image_file_name)
    tags = "".join(
        f'<meta property="og:{name}" content="{escape(value)}">'
        for name, value in properties.items()
    )
    return f'<!doctype html><html><head><meta charset="utf-8">{tags}</head></html>'
