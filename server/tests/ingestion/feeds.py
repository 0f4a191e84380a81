"""Builds feed documents, and serves them to the real fetcher through a mock transport."""

from html import escape
from uuid import uuid4

import httpx

from fanchant.adapters.source_fetcher import HttpSourceFetcher, SourceDocument
from fanchant.features.ingestion.parsing import parse_feed
from fanchant.models.sources import Source, SourceType
from tests.factories import insert_row
from tests.fixtures.application import NOW

FEED_URL = "https://news.example/feed.xml"
PUBLIC_ADDRESS = "93.184.215.14"
NAMESPACES = (
    'xmlns:media="http://search.yahoo.com/mrss/" '
    'xmlns:content="http://purl.org/rss/1.0/modules/content/" '
    'xmlns:feedburner="http://rssnamespace.org/feedburner/ext/1.0" '
    'xmlns:slash="http://purl.org/rss/1.0/modules/slash/"'
)


def build_item(elements="", *, title="A headline", link="https://news.example/a", body=""):
    return (
        f"<item><title>{escape(title)}</title><link>{escape(link)}</link>"
        f"<description>{escape(body)}</description>{elements}</item>"
    )


def build_rss(*items):
    channel = f"<channel><title>Sample Wire</title>{''.join(items)}</channel>"
    return f'<rss version="2.0" {NAMESPACES}>{channel}</rss>'


def build_atom(elements):
    return (
        f'<feed xmlns="http://www.w3.org/2005/Atom" {NAMESPACES}><entry>{elements}</entry></feed>'
    )


def build_source(**fields):
    return Source(
        **{"url": FEED_URL, "name": "Sample Wire", "source_type": SourceType.NEWS} | fields
    )


def parse_entries(content, **source_fields):
    document = SourceDocument(FEED_URL, content.encode() if isinstance(content, str) else content)
    return parse_feed(document, build_source(**source_fields), NOW).entries


def parse_item(item, **source_fields):
    [entry] = parse_entries(build_rss(item), **source_fields)
    return entry


class MockNetwork:
    """Answers by host name. It opens no socket and makes no DNS query."""

    def __init__(self):
        self.handler_by_host = {}
        self.addresses_by_host = {}
        self.requests = []

    def set_response(self, host, status_code=200, **response_fields):
        self.handler_by_host[host] = lambda _: httpx.Response(status_code, **response_fields)

    def handle_request(self, request):
        self.requests.append(request)
        return self.handler_by_host[request.headers["Host"]](request)

    async def resolve_host(self, host):
        return self.addresses_by_host.get(host, [PUBLIC_ADDRESS])

    def create_fetcher(self, allowed_hosts=(), **options):
        return HttpSourceFetcher(
            list(allowed_hosts),
            transport=httpx.MockTransport(self.handle_request),
            resolve_host=self.resolve_host,
            **{"host_interval_seconds": 0} | options,
        )


async def create_source(session, host="news.example", **fields):
    defaults = {"url": f"https://{host}/feed.xml", "name": f"Source {uuid4().hex[:6]}"}
    return await insert_row(session, build_source(**defaults | fields))
