"""Builds and inspects small media files."""

from io import BytesIO

import av
from PIL import Image


def encode_image(image_format="JPEG", *, size=(400, 300), mode="RGB", color="purple", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def encode_video(
    *, seconds=2, size=(320, 240), codec="libx264", container_format="mp4", rotation=0, tags=None
):
    """Encode one frame a second, with a silent AAC track."""
    output = BytesIO()
    with av.open(output, "w", format=container_format) as container:
        container.metadata.update(tags or {})
        video = container.add_stream(codec, rate=1, width=size[0], height=size[1])
        if rotation:
            video.set_display_rotation(rotation)
        audio = container.add_stream("aac", rate=8_000, layout="mono")
        for index in range(seconds):
            frame = av.VideoFrame.from_image(Image.new("RGB", size, "purple"))
            frame.pts = index
            container.mux(video.encode(frame))
        silence = av.AudioFrame(format="fltp", layout="mono", samples=8_000)
        silence.planes[0].update(bytes(silence.planes[0].buffer_size))
        silence.sample_rate, silence.pts = 8_000, 0
        container.mux([*audio.encode(silence), *audio.encode(), *video.encode()])
    return output.getvalue()


async def download_image(client, url):
    return Image.open(BytesIO((await client.get(url)).raise_for_status().content))


async def download_video(client, url):
    return av.open(BytesIO((await client.get(url)).raise_for_status().content))
