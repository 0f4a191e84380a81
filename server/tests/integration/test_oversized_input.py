"""Each input would take more memory than the cap, if the API process held it whole."""

import gzip
import sys
from contextlib import suppress

import aiohttp
import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer

from tests.integration.processes import HOST, MEGABYTE
from tests.media.files import encode_image
from tests.media.requests import confirm_upload, create_upload, put_file

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="reads the peak memory from /proc")

MEMORY_CAP_BYTES = 100 * MEGABYTE
INPUT_MEGABYTES = 200


@pytest.fixture
def production_environment(production_environment):
    return production_environment | {"SOURCE_ALLOWED_HOSTS": HOST}


@pytest.fixture
def measure_added_memory(api_server):
    initial_peak = api_server.read_peak_memory_bytes()
    return lambda: api_server.read_peak_memory_bytes() - initial_peak


@pytest.fixture
async def compressed_feed_url():
    body = gzip.compress(bytes(INPUT_MEGABYTES * MEGABYTE))

    async def send_feed(_request):
        return web.Response(body=body, headers={"Content-Encoding": "gzip"})

    async with RawTestServer(send_feed, host=HOST) as server:
        yield str(server.make_url("/feed.xml"))


async def generate_body():
    for _ in range(INPUT_MEGABYTES):
        yield b" " * MEGABYTE


@pytest.mark.parametrize(
    "headers", [{"Content-Length": str(INPUT_MEGABYTES * MEGABYTE)}, {}], ids=["length", "chunked"]
)
async def test_oversized_body_is_refused(api_client, measure_added_memory, headers):
    response = await api_client.post("/feedback", content=generate_body(), headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")
    assert measure_added_memory() < MEMORY_CAP_BYTES


async def test_oversized_frame_closes_the_socket(api_server, measure_added_memory):
    url = f"{api_server.url}/socket.io/?EIO=4&transport=websocket"
    async with aiohttp.ClientSession() as client, client.ws_connect(url) as websocket:
        await websocket.receive_str()

        with suppress(ConnectionError):
            await websocket.send_bytes(bytes(INPUT_MEGABYTES * MEGABYTE))
        await websocket.receive()

        assert websocket.closed
    assert measure_added_memory() < MEMORY_CAP_BYTES


async def test_feed_that_expands_past_the_limit_is_refused(
    api_server, create_api_client, editor, compressed_feed_url, measure_added_memory
):
    editor_client = await create_api_client(api_server, editor)
    params = {"url": compressed_feed_url, "sourceType": "news"}

    response = await editor_client.get("/editor/source-preview", params=params)

    assert response.json()["code"] == "source_too_large"
    assert measure_added_memory() < MEMORY_CAP_BYTES


async def test_image_that_expands_past_the_limit_is_refused(
    api_client, http_client, measure_added_memory
):
    png = encode_image("PNG", mode="1", size=(12_000, 12_000), color=0)
    upload = await create_upload(api_client, png, content_type="image/png")
    await put_file(http_client, upload, png, content_type="image/png")

    response = await confirm_upload(api_client, upload)

    assert response.json()["code"] == "too_many_pixels"
    assert measure_added_memory() < MEMORY_CAP_BYTES
