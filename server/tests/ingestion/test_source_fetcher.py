import asyncio
import gzip
import time

import httpx
import pytest

from fanchant.adapters.source_fetcher import (
    MAXIMUM_DOCUMENT_BYTES,
    SourceAddressError,
    SourceResponseError,
    SourceTimeoutError,
    SourceTooLargeError,
    SourceUnreachableError,
)
from tests.ingestion.feeds import FEED_URL, PUBLIC_ADDRESS


async def test_request_connects_to_the_checked_address_under_the_host_name(network):
    network.set_response("news.example")

    await network.create_fetcher().fetch_document(FEED_URL)

    [request] = network.requests
    assert (request.url.host, request.extensions["sni_hostname"]) == (
        PUBLIC_ADDRESS,
        "news.example",
    )


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1",
        "10.0.0.8",
        "192.168.1.8",
        "169.254.10.10",
        "100.64.0.8",
        "0.0.0.0",
        "224.0.0.8",
        "::1",
        "fd12::8",
        "fec0::8",
        "::ffff:10.0.0.8",
        "64:ff9b::a00:8",
        "2002:a00:8::",
    ],
)
async def test_host_with_a_private_address_gets_no_request(network, address):
    network.addresses_by_host["news.example"] = [PUBLIC_ADDRESS, address]

    with pytest.raises(SourceAddressError):
        await network.create_fetcher().fetch_document(FEED_URL)

    assert network.requests == []


@pytest.mark.parametrize("location", ["http://intranet.example/", "ftp://files.example/feed.xml"])
async def test_redirect_to_a_forbidden_address_is_not_followed(network, location):
    network.addresses_by_host["intranet.example"] = ["10.0.0.8"]
    network.set_response("news.example", 302, headers={"Location": location})

    with pytest.raises(SourceAddressError):
        await network.create_fetcher().fetch_document(FEED_URL)

    assert len(network.requests) == 1


async def test_allowed_host_may_have_a_private_address(network):
    network.addresses_by_host["news.example"] = ["10.0.0.8"]
    network.set_response("news.example", text="feed")

    document = await network.create_fetcher(["News.example"]).fetch_document(FEED_URL)

    assert document.content == b"feed"


async def test_document_has_the_url_after_redirects(network):
    network.set_response("news.example", 301, headers={"Location": "https://moved.example/rss"})
    network.set_response("moved.example")

    document = await network.create_fetcher().fetch_document(FEED_URL)

    assert document.url == "https://moved.example/rss"


async def test_redirect_loop_ends(network):
    network.set_response("news.example", 302, headers={"Location": "/feed.xml"})

    with pytest.raises(SourceResponseError):
        await network.create_fetcher().fetch_document(FEED_URL)


def set_gzip_response(network, body):
    headers = {"Content-Encoding": "gzip"}
    network.set_response("news.example", stream=httpx.ByteStream(body), headers=headers)


async def test_compressed_document_is_decompressed(network):
    set_gzip_response(network, gzip.compress(b"feed"))

    document = await network.create_fetcher().fetch_document(FEED_URL)

    assert document.content == b"feed"


async def test_corrupt_compression_is_a_source_error(network):
    set_gzip_response(network, b"feed")

    with pytest.raises(SourceUnreachableError):
        await network.create_fetcher().fetch_document(FEED_URL)


async def test_size_cap_applies_after_decompression(network):
    set_gzip_response(network, gzip.compress(bytes(MAXIMUM_DOCUMENT_BYTES + 1)))

    with pytest.raises(SourceTooLargeError):
        await network.create_fetcher().fetch_document(FEED_URL)


async def test_nested_compression_is_refused(network):
    content = gzip.compress(gzip.compress(b"feed"))
    network.set_response(
        "news.example", content=content, headers={"Content-Encoding": "gzip, gzip"}
    )

    with pytest.raises(SourceResponseError):
        await network.create_fetcher().fetch_document(FEED_URL)


async def test_endless_response_times_out(network):
    async def stream_slowly():
        while True:
            yield b" "
            await asyncio.sleep(0.01)

    network.set_response("news.example", content=stream_slowly())

    with pytest.raises(SourceTimeoutError):
        await network.create_fetcher(timeout_seconds=0.05).fetch_document(FEED_URL)


async def test_connection_failure_is_a_source_error(network):
    def refuse_connection(request):
        raise httpx.ConnectError("connection refused")

    network.handler_by_host["news.example"] = refuse_connection

    with pytest.raises(SourceUnreachableError):
        await network.create_fetcher().fetch_document(FEED_URL)


async def test_requests_to_one_host_are_spaced(network):
    network.set_response("news.example")
    fetcher = network.create_fetcher(host_interval_seconds=0.05)
    start_time = time.monotonic()

    await asyncio.gather(*(fetcher.fetch_document(FEED_URL) for _ in range(3)))

    assert time.monotonic() - start_time >= 0.1


async def test_throttled_host_does_not_delay_another_host(network):
    network.set_response("news.example")
    network.set_response("other.example")
    fetcher = network.create_fetcher(host_interval_seconds=0.2)

    await asyncio.gather(
        *map(fetcher.fetch_document, [FEED_URL, FEED_URL, "https://other.example"])
    )

    assert network.requests[1].headers["Host"] == "other.example"
