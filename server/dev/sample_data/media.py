"""Sample artwork: {city,crowd,solo,stage,vinyl}_{1..6}.jpg, in pink, purple, blue, orange, green
and mauve."""

from pathlib import Path

SAMPLE_MEDIA_DIRECTORY = Path(__file__).parents[1] / "sample_media"
SAMPLE_MEDIA_PATH = "/dev/media"


def get_sample_media_url(public_url: str, file_name: str) -> str:
    return f"{public_url}{SAMPLE_MEDIA_PATH}/{file_name}"
