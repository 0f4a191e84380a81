"""Re-encodes an image: upright, bounded in size and without metadata."""

from pathlib import Path

from PIL import Image, ImageOps, ImageSequence
from pillow_heif import register_heif_opener

from fanchant.features.uploads.errors import TooManyPixelsError, UnsupportedMediaError
from fanchant.features.uploads.renditions import (
    IMAGE_QUALITY,
    ConvertedMedia,
    Rendition,
    downscale_image,
    fit_size,
    require_pixel_count,
    save_still,
    save_thumb,
)

ACCEPTED_FORMATS = ("JPEG", "PNG", "GIF", "WEBP", "AVIF", "HEIF")
# The further frames of a JPEG or HEIF file are depth maps or bursts.
ANIMATED_FORMATS = ("GIF", "PNG", "WEBP")
MAXIMUM_PIXEL_COUNT = 52_000_000
MAXIMUM_ANIMATION_PIXEL_COUNT = 150_000_000
MAXIMUM_EDGE = 2_560

# Pillow's plugins share no error class for malformed input.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, IndexError, RuntimeError)

register_heif_opener()


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256)
    converted_image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    if image.mode not in ("RGB", "RGBA", "P"):
        # A greyscale or CMYK profile does not describe the converted pixels.
        converted_image.info.pop("icc_profile", None)
    return converted_image


def convert_still(source: Image.Image, output_directory: Path) -> ConvertedMedia:
    # draft lets the JPEG decoder skip the resolution that downscale_image discards.
    source.draft(None, fit_size(source.size, MAXIMUM_EDGE))
    image = downscale_image(convert_to_rgb(source), MAXIMUM_EDGE)
    ImageOps.exif_transpose(image, in_place=True)
    return ConvertedMedia(
        file=save_still(image, output_directory / "file"),
        thumb=save_thumb(image, output_directory),
        size=image.size,
    )


def convert_animation(source: Image.Image, output_directory: Path) -> ConvertedMedia:
    """Encode as WebP, which takes one frame at a time; the GIF encoder holds all in memory."""
    thumb = save_thumb(convert_to_rgb(source), output_directory)
    frame_durations = []
    for frame in ImageSequence.Iterator(source):
        pixel_count = frame.width * frame.height * (frame.tell() + 1)
        require_pixel_count(pixel_count, MAXIMUM_ANIMATION_PIXEL_COUNT)
        frame.load()
        # Browsers show a frame without a duration for 100 ms.
        frame_durations.append(round(frame.info.get("duration") or 100))
    path = output_directory / "file"
    source.save(
        path,
        "webp",
        save_all=True,
        duration=frame_durations,
        background=(0, 0, 0, 0),
        quality=IMAGE_QUALITY,
    )
    return ConvertedMedia(Rendition(path, "image/webp"), thumb, source.size, is_animated=True)


def convert_image(source_path: Path, output_directory: Path) -> ConvertedMedia:
    try:
        with Image.open(source_path, formats=ACCEPTED_FORMATS) as source:
            require_pixel_count(source.width * source.height, MAXIMUM_PIXEL_COUNT)
            if source.format in ANIMATED_FORMATS and getattr(source, "is_animated", False):
                return convert_animation(source, output_directory)
            return convert_still(source, output_directory)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError(f"pixel_count exceeds maximum={MAXIMUM_PIXEL_COUNT}") from error
    except DECODING_ERRORS as error:
        raise UnsupportedMediaError(
            f"the file is not a complete image in one of formats={ACCEPTED_FORMATS}"
        ) from error
