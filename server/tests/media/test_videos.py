import pytest

from tests.media.files import download_image, download_video, encode_video
from tests.media.requests import JPEG_BYTES, submit_file, upload_media


async def upload_video(client, **options):
    return await upload_media(client, encode_video(**options), content_type="video/mp4")


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
async def test_location_tag_is_removed(fan_client, container_format):
    tags = {"location": "+37.5665+126.9780/"}
    media = await upload_video(fan_client, container_format=container_format, tags=tags)

    video = await download_video(fan_client, media["url"])

    assert not [name for name in video.metadata if "location" in name]


async def test_rotation_is_kept(fan_client):
    media = await upload_video(fan_client, rotation=-90)

    video = await download_video(fan_client, media["url"])

    assert next(video.decode(video=0)).rotation == -90


async def test_rotated_video_has_an_upright_poster_and_size(fan_client):
    media = await upload_video(fan_client, size=(320, 240), rotation=-90)

    poster = await download_image(fan_client, media["thumbUrl"])

    assert poster.size == (media["width"], media["height"]) == (240, 320)


async def test_sound_is_kept(fan_client):
    media = await upload_video(fan_client)

    assert (await download_video(fan_client, media["url"])).streams.audio


async def test_index_precedes_the_samples(fan_client):
    media = await upload_video(fan_client)

    content = (await fan_client.get(media["url"])).content

    assert content.index(b"moov") < content.index(b"mdat")


async def test_hevc_gets_the_tag_that_ios_plays(fan_client):
    media = await upload_video(fan_client, codec="libx265", container_format="mov")

    video = await download_video(fan_client, media["url"])

    assert video.streams.video[0].cctx.codec_tag == "hvc1"


async def test_video_of_60_seconds_is_accepted(fan_client):
    assert (await upload_video(fan_client, seconds=60))["durationSec"] == 60


async def test_video_of_61_seconds_is_rejected(fan_client):
    response = await submit_file(fan_client, encode_video(seconds=61), content_type="video/mp4")

    assert response.json()["code"] == "video_too_long"


@pytest.mark.parametrize("content", [JPEG_BYTES, b"not a video"], ids=["JPEG", "text"])
async def test_other_bytes_are_rejected(fan_client, content):
    response = await submit_file(fan_client, content, content_type="video/mp4")

    assert response.json()["code"] == "unsupported_media"


async def test_other_container_is_rejected(fan_client):
    content = encode_video(container_format="mpegts")

    response = await submit_file(fan_client, content, content_type="video/mp4")

    assert response.json()["code"] == "unsupported_media"
