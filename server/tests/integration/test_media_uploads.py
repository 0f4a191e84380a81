import asyncio
import random
import sys
from io import BytesIO

import av
import pytest
from PIL import Image

from tests.integration.processes import MEGABYTE
from tests.media.requests import confirm_upload, create_upload, put_file


def encode_large_video():
    """Repeat one 1080p key frame of noise until the file has almost 100 MB."""
    size = (1_920, 1_080)
    noise = Image.frombytes("RGB", size, random.randbytes(size[0] * size[1] * 3))
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream(
            "libx264", rate=30, options={"preset": "ultrafast"}, width=size[0], height=size[1]
        )
        [key_frame] = [*stream.encode(av.VideoFrame.from_image(noise)), *stream.encode()]
        for index in range(99 * MEGABYTE // key_frame.size):
            packet = av.Packet(bytes(key_frame))
            packet.stream, packet.time_base, packet.is_keyframe = stream, key_frame.time_base, True
            packet.pts = packet.dts = index
            container.mux(packet)
    return output.getvalue()


async def test_confirmed_image_is_served_at_the_public_url(api_client, http_client):
    upload = await create_upload(api_client)
    await put_file(http_client, upload)

    media = (await confirm_upload(api_client, upload)).json()

    assert (await http_client.get(media["url"])).headers["Content-Type"] == "image/jpeg"


async def test_confirm_returns_503_while_storage_is_down(api_client, s3_server):
    upload = await create_upload(api_client)
    s3_server.stop()

    response = await confirm_upload(api_client, upload)

    assert response.status_code == 503


async def test_confirm_succeeds_after_storage_restarts(api_client, http_client, s3_server):
    upload = await create_upload(api_client)
    await put_file(http_client, upload)
    s3_server.stop()
    await confirm_upload(api_client, upload)
    s3_server.start()

    response = await confirm_upload(api_client, upload)

    assert response.status_code == 200


@pytest.mark.skipif(sys.platform != "linux", reason="reads the peak memory from /proc")
async def test_confirming_a_100_mb_video_adds_under_100_mb(api_server, api_client, http_client):
    video = await asyncio.to_thread(encode_large_video)
    upload = await create_upload(api_client, video, content_type="video/mp4")
    await put_file(http_client, upload, video, content_type="video/mp4")
    initial_peak = api_server.read_peak_memory_bytes()

    (await confirm_upload(api_client, upload)).raise_for_status()

    assert api_server.read_peak_memory_bytes() - initial_peak < 100 * MEGABYTE
