"""What converting an image or a video produces."""

from dataclasses import dataclass
from pathlib import Path

from PIL import Image

from fanchant.features.uploads.errors import TooManyPixelsError

THUMB_EDGE = 960
IMAGE_QUALITY = 85


@dataclass(frozen=True)
class Rendition:
    path: Path
    content_type: str


@dataclass(frozen=True)
class ConvertedMedia:
    file: Rendition
    thumb: Rendition
    size: tuple[int, int]
    duration_seconds: float | None = None
    is_animated: bool = False


def require_pixel_count(pixel_count: int, maximum: int) -> None:
    if pixel_count > maximum:
        raise TooManyPixelsError(f"pixel_count={pixel_count} exceeds maximum={maximum}")


def fit_size(size: tuple[int, int], maximum_edge: int) -> tuple[int, int]:
    """Scale size down, keeping its aspect ratio, until no edge exceeds maximum_edge."""
    width, height = size
    scale = min(maximum_edge / max(size), 1)
    return max(round(width * scale), 1), max(round(height * scale), 1)


def downscale_image(image: Image.Image, maximum_edge: int) -> Image.Image:
    # HAMMING downscales about as sharply as the default, BICUBIC, in two thirds of the time.
    return image.resize(
        fit_size(image.size, maximum_edge), Image.Resampling.HAMMING, reducing_gap=2
    )


def save_still(image: Image.Image, path: Path) -> Rendition:
    """Save an RGB or RGBA image with its colour profile and no other metadata."""
    icc_profile = image.info.get("icc_profile")
    image.info = {"icc_profile": icc_profile}
    image_format = "webp" if image.mode == "RGBA" else "jpeg"
    image.save(path, image_format, quality=IMAGE_QUALITY, icc_profile=icc_profile)
    return Rendition(path, f"image/{image_format}")


def save_thumb(image: Image.Image, output_directory: Path) -> Rendition:
    return save_still(downscale_image(image, THUMB_EDGE), output_directory / "thumb")
