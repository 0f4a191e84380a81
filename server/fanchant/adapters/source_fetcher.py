"""Downloads from addresses that editors supply, which are not trusted."""

import asyncio
import socket
import ssl
import time
import zlib
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import cache
from ipaddress import IPv6Address, ip_address
from typing import Protocol

import httpx

from fanchant.errors import InvalidInputError

MAXIMUM_DOCUMENT_BYTES = 5 * 1024 * 1024
MAXIMUM_REDIRECT_COUNT = 5
REQUEST_TIMEOUT_SECONDS = 20.0
HOST_INTERVAL_SECONDS = 1.0

REQUEST_HEADERS = {
    "User-Agent": "Fanchant/1.0 (feed reader)",
    "Accept": "application/atom+xml, application/rss+xml, application/xml;q=0.9, */*;q=0.8",
    "Accept-Encoding": "gzip",
}
ACCEPTED_ENCODINGS = {"identity", "gzip"}
GZIP_WINDOW_BITS = zlib.MAX_WBITS | 16

HostResolver = Callable[[str], Awaitable[list[str]]]


class SourceError(InvalidInputError):
    """The address does not yield a usable document."""


class SourceUnreachableError(SourceError):
    code = "source_unreachable"


class SourceTimeoutError(SourceError):
    code = "source_timeout"


class SourceNotFoundError(SourceError):
    code = "source_not_found"


class SourceResponseError(SourceError):
    code = "source_bad_response"


class SourceTooLargeError(SourceError):
    code = "source_too_large"


class SourceAddressError(SourceError):
    code = "source_address_forbidden"


@dataclass(frozen=True)
class SourceDocument:
    # The address after redirects, against which relative links resolve.
    url: str
    content: bytes
    content_type: str = "application/xml"
    etag: str | None = None
    last_modified: str | None = None
    # False for a 304 response, whose content is empty.
    is_modified: bool = True


class SourceFetcher(Protocol):
    async def fetch_document(
        self, url: str, *, etag: str | None = None, last_modified: str | None = None
    ) -> SourceDocument:
        """Download a feed or a page, or raise SourceError."""


# Loading the certificates blocks the event loop for longer than parsing a feed.
@cache
def get_tls_context() -> ssl.SSLContext:
    return httpx.create_ssl_context(trust_env=False)


async def resolve_host(host: str) -> list[str]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in records]


def is_public_address(address_text: str) -> bool:
    address = ip_address(address_text)
    if isinstance(address, IPv6Address):
        if address.is_site_local:
            return False
        address = address.ipv4_mapped or address.sixtofour or address
    return address.is_global and not address.is_multicast and not address.is_reserved


async def read_content(response: httpx.Response) -> bytes:
    # With the header, httpx would decompress each chunk whole, to 1,000 times its size.
    encoding = response.headers.pop("Content-Encoding", "identity").lower()
    if encoding not in ACCEPTED_ENCODINGS:
        raise SourceResponseError(f"the response has Content-Encoding={encoding!r}")
    decompressor = zlib.decompressobj(GZIP_WINDOW_BITS)
    content = bytearray()
    async for chunk in response.aiter_bytes():
        if encoding == "gzip":
            chunk = decompressor.decompress(chunk, MAXIMUM_DOCUMENT_BYTES + 1)
        content += chunk
        if len(content) > MAXIMUM_DOCUMENT_BYTES:
            raise SourceTooLargeError(f"the document exceeds {MAXIMUM_DOCUMENT_BYTES} bytes")
        # The decompressor would keep whatever follows the compressed data.
        if decompressor.eof:
            break
    return bytes(content)


async def read_document(url: httpx.URL, response: httpx.Response) -> SourceDocument:
    if response.status_code == httpx.codes.NOT_MODIFIED:
        return SourceDocument(str(url), b"", is_modified=False)
    if response.status_code in (httpx.codes.NOT_FOUND, httpx.codes.GONE):
        raise SourceNotFoundError(f"host={url.host} returned status={response.status_code}")
    if not response.is_success:
        raise SourceResponseError(f"host={url.host} returned status={response.status_code}")
    return SourceDocument(
        url=str(url),
        content=await read_content(response),
        content_type=response.headers.get("Content-Type", SourceDocument.content_type),
        etag=response.headers.get("ETag"),
        last_modified=response.headers.get("Last-Modified"),
    )


class HttpSourceFetcher:
    def __init__(
        self,
        allowed_hosts: list[str],
        *,
        transport: httpx.AsyncBaseTransport | None = None,
        resolve_host: HostResolver = resolve_host,
        timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
        host_interval_seconds: float = HOST_INTERVAL_SECONDS,
    ) -> None:
        self.allowed_hosts = {host.lower() for host in allowed_hosts}
        self.transport = transport
        self.resolve_host = resolve_host
        self.timeout_seconds = timeout_seconds
        self.host_interval_seconds = host_interval_seconds
        self.next_request_time_by_host: dict[str, float] = {}

    async def fetch_document(
        self, url: str, *, etag: str | None = None, last_modified: str | None = None
    ) -> SourceDocument:
        validators = {"If-None-Match": etag, "If-Modified-Since": last_modified}
        headers = REQUEST_HEADERS | {
            name: value for name, value in validators.items() if value and value.isascii()
        }
        try:
            return await self.follow_redirects(httpx.URL(url), headers)
        except (TimeoutError, httpx.TimeoutException) as error:
            raise SourceTimeoutError(f"no response in {self.timeout_seconds} seconds") from error
        except (OSError, UnicodeError, zlib.error, httpx.HTTPError, httpx.InvalidURL) as error:
            raise SourceUnreachableError(f"the request failed with {error!r}") from error

    async def follow_redirects(self, url: httpx.URL, headers: dict[str, str]) -> SourceDocument:
        for _ in range(MAXIMUM_REDIRECT_COUNT + 1):
            await self.throttle_host(url.host)
            # httpx's timeout applies to each read, so it does not end a slow, endless response.
            async with asyncio.timeout(self.timeout_seconds):
                result = await self.send_request(url, headers)
            if isinstance(result, SourceDocument):
                return result
            url = result
        raise SourceResponseError(f"the address redirects more than {MAXIMUM_REDIRECT_COUNT} times")

    async def throttle_host(self, host: str) -> None:
        current_time = time.monotonic()
        request_time = max(current_time, self.next_request_time_by_host.get(host, current_time))
        self.next_request_time_by_host[host] = request_time + self.host_interval_seconds
        await asyncio.sleep(request_time - current_time)

    async def resolve_permitted_address(self, url: httpx.URL) -> str:
        if url.scheme not in ("http", "https") or not url.host:
            raise SourceAddressError(f"url={url} is not an HTTP address")
        addresses = await self.resolve_host(url.raw_host.decode())
        if url.host not in self.allowed_hosts and not all(map(is_public_address, addresses)):
            raise SourceAddressError(
                f"host={url.host} has a private address and is not in SOURCE_ALLOWED_HOSTS"
            )
        return addresses[0]

    async def send_request(
        self, url: httpx.URL, headers: dict[str, str]
    ) -> SourceDocument | httpx.URL:
        """Return the document at url, or the URL that it redirects to."""
        # Connecting to the checked address prevents DNS rebinding.
        address = await self.resolve_permitted_address(url)
        # A pool would key connections by address, and reuse one host's TLS session for another.
        async with (
            httpx.AsyncClient(
                transport=self.transport,
                verify=get_tls_context(),
                timeout=self.timeout_seconds,
                trust_env=False,
            ) as client,
            client.stream(
                "GET",
                url.copy_with(host=address),
                headers=headers | {"Host": url.netloc.decode()},
                extensions={"sni_hostname": url.raw_host.decode()},
            ) as response,
        ):
            if response.has_redirect_location:
                return url.join(response.headers["Location"])
            return await read_document(url, response)
