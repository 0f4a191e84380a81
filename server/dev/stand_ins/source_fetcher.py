"""Serves invented sites on .example hosts, and never uses the network.

Besides the sample outlets, any https://<name>.example/feed.xml is a short feed, and any other path
on such a host is a page, so that editors can try Sources and Add link.
"""

from collections.abc import Callable
from datetime import datetime, timedelta
from urllib.parse import urlsplit

from dev.sample_feeds.documents import render_atom, render_page, render_rss
from dev.sample_feeds.outlets import OUTLETS, Outlet
from dev.sample_feeds.templates import read_templates
from dev.sample_feeds.timeline import SampleEntry, list_outlet_entries
from fanchant.adapters import get_system_time
from fanchant.adapters.source_fetcher import SourceDocument, SourceUnreachableError
from fanchant.models.sources import SourceType
from fanchant.settings import Settings

OUTLET_BY_ID = {outlet.id: outlet for outlet in OUTLETS}


def list_generic_entries(outlet: Outlet, now: datetime) -> list[SampleEntry]:
    return [
        SampleEntry(
            url=f"{outlet.site_url}/posts/{number}",
            title=template.title,
            summary=template.summary,
            categories=[template.category],
            published_at=now - timedelta(hours=5 * number),
            image_file_name=f"{template.scene}_{number}.jpg" if template.scene else None,
        )
        for number, template in enumerate(read_templates().generic_entries, start=1)
    ]


class SampleSourceFetcher:
    def __init__(
        self, settings: Settings, get_now: Callable[[], datetime] = get_system_time
    ) -> None:
        self.public_url = settings.public_url
        self.get_now = get_now

    async def fetch_document(
        self, url: str, *, etag: str | None = None, last_modified: str | None = None
    ) -> SourceDocument:
        outlet_id, _, domain = (urlsplit(url).hostname or "").rpartition(".")
        if domain != "example":
            raise SourceUnreachableError(f"url={url}: the dev server fetches only .example hosts")
        if outlet := OUTLET_BY_ID.get(outlet_id):
            entries = list_outlet_entries(outlet, self.get_now())
        else:
            outlet = Outlet(outlet_id, outlet_id.replace("-", " ").title(), SourceType.NEWS)
            entries = list_generic_entries(outlet, self.get_now())
        if url != outlet.feed_url:
            page = render_page(outlet.name, entries[0], self.public_url)
            return SourceDocument(url, page.encode(), "text/html")
        render_feed = render_atom if outlet.uses_atom else render_rss
        return SourceDocument(url, render_feed(outlet.name, entries, self.public_url).encode())
