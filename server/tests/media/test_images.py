from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageSequence

from tests.media.files import download_image, encode_image
from tests.media.requests import JPEG_BYTES, submit_file, upload_media


def encode_camera_photo(image_format="JPEG"):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (37.0, 33.0, 59.0)}
    return encode_image(image_format, exif=exif.tobytes(), xmp=b"<city>Seoul</city>")


def encode_animation(image_format, **options):
    first, *others = (Image.new("RGB", (40, 30), color) for color in ("red", "green", "blue"))
    output = BytesIO()
    first.save(output, image_format, save_all=True, append_images=others, **options)
    return output.getvalue()


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "WEBP", "PNG"])
async def test_orientation_is_applied(fan_client, image_format):
    media = await upload_media(fan_client, encode_camera_photo(image_format))

    image = await download_image(fan_client, media["url"])

    assert image.size == (media["width"], media["height"]) == (300, 400)


@pytest.mark.parametrize("url_field", ["url", "thumbUrl"])
async def test_location_is_removed(fan_client, url_field):
    media = await upload_media(fan_client, encode_camera_photo())

    image = await download_image(fan_client, media[url_field])

    assert not image.getexif()
    assert "xmp" not in image.info


async def test_heic_declared_as_jpg_becomes_a_jpeg(fan_client):
    media = await upload_media(fan_client, encode_image("HEIF"), content_type="image/jpg")

    assert (await download_image(fan_client, media["url"])).format == "JPEG"


async def test_gif_keeps_its_three_frames_and_their_durations(fan_client):
    gif = encode_animation("GIF", duration=[50, 200, 400])
    media = await upload_media(fan_client, gif, content_type="image/gif")

    frames = ImageSequence.all_frames(await download_image(fan_client, media["url"]))

    assert [frame.info["duration"] for frame in frames] == [50, 200, 400]


async def test_location_is_removed_from_an_animation(fan_client):
    media = await upload_media(fan_client, encode_animation("WEBP", xmp=b"<city>Seoul</city>"))

    assert b"Seoul" not in (await fan_client.get(media["url"])).content


async def test_transparency_is_kept(fan_client):
    png = encode_image("PNG", mode="RGBA", color=(0, 0, 0, 0))
    media = await upload_media(fan_client, png, content_type="image/png")

    assert (await download_image(fan_client, media["url"])).getpixel((0, 0))[3] == 0


@pytest.mark.parametrize(("image_format", "mode"), [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P")])
async def test_other_colour_modes_become_rgb(fan_client, image_format, mode):
    media = await upload_media(fan_client, encode_image(image_format, mode=mode, color=0))

    assert (await download_image(fan_client, media["url"])).mode == "RGB"


async def test_16_bit_grey_keeps_its_brightness(fan_client):
    media = await upload_media(fan_client, encode_image("PNG", mode="I;16", color=32_768))

    assert (await download_image(fan_client, media["url"])).getpixel((0, 0)) == (128, 128, 128)


async def test_large_photo_gets_a_full_size_and_a_list_size(fan_client):
    media = await upload_media(fan_client, encode_image(size=(4_000, 3_000)))

    assert (await download_image(fan_client, media["url"])).size == (2_560, 1_920)
    assert (await download_image(fan_client, media["thumbUrl"])).size == (960, 720)


async def test_image_over_the_pixel_cap_is_rejected(fan_client):
    png = encode_image("PNG", mode="1", size=(8_000, 8_000), color=0)

    response = await submit_file(fan_client, png, content_type="image/png")

    assert response.json()["code"] == "too_many_pixels"


@pytest.mark.parametrize(
    "content",
    [b"<html></html>", JPEG_BYTES[:-600], encode_image("TIFF")],
    ids=["HTML", "truncated JPEG", "TIFF"],
)
async def test_other_bytes_are_rejected(fan_client, content):
    response = await submit_file(fan_client, content)

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_media")
