"""Copies a video's picture and sound, packet by packet, into an MP4 file without metadata."""

from pathlib import Path

import av
from av.container import InputContainer

from fanchant.api.input_limits import LIMITS
from fanchant.features.uploads.errors import UnsupportedMediaError, VideoTooLongError
from fanchant.features.uploads.renditions import (
    THUMB_EDGE,
    ConvertedMedia,
    Rendition,
    fit_size,
    require_pixel_count,
    save_thumb,
)

ACCEPTED_CODECS = ("h264", "hevc", "mpeg4", "vp9", "av1")
MAXIMUM_FRAME_PIXEL_COUNT = 4_096 * 2_304
# A clip trimmed to the limit ends up to a few frames after it.
DURATION_TOLERANCE_SECONDS = 0.5


def open_video(path: Path) -> InputContainer:
    # Other demuxers accept playlists, which make FFmpeg open the files and URLs that they name.
    options = {"format_whitelist": "mov,matroska", "protocol_whitelist": "file"}
    return av.open(path, container_options=options)


def require_supported_stream(source_path: Path) -> None:
    with open_video(source_path) as source:
        decoder = source.streams.video[0].cctx if source.streams.video else None
        if decoder is None or decoder.codec.canonical_name not in ACCEPTED_CODECS:
            raise UnsupportedMediaError(f"the file has no video in one of codecs={ACCEPTED_CODECS}")
        require_pixel_count(decoder.width * decoder.height, MAXIMUM_FRAME_PIXEL_COUNT)


def remux_video(source_path: Path, output_path: Path) -> None:
    """Copy the first video and audio streams, without the tags and data that hold a location."""
    with (
        open_video(source_path) as source,
        av.open(output_path, "w", format="mp4", options={"movflags": "+faststart"}) as output,
    ):
        streams = [source.streams.video[0], *source.streams.audio[:1]]
        output_streams = {
            stream.index: output.add_stream_from_template(stream, opaque=True) for stream in streams
        }
        if source.streams.video[0].cctx.codec.canonical_name == "hevc":
            # iOS does not play FFmpeg's default tag, hev1.
            output.streams.video[0].cctx.codec_tag = "hvc1"
        for packet in source.demux(*streams):
            # demux ends each stream with an empty packet.
            if packet.size:
                packet.stream = output_streams[packet.stream_index]
                output.mux(packet)


def measure_duration_seconds(path: Path) -> float:
    with open_video(path) as video:
        return float((video.duration or 0) / av.time_base)


def decode_first_frame(path: Path) -> av.VideoFrame:
    with open_video(path) as video:
        stream = video.streams.video[0]
        # Each decoder thread allocates its own frames.
        stream.cctx.thread_count = 1
        for frame in video.decode(stream):
            return frame
    raise UnsupportedMediaError("the video has no decodable frame")


def save_poster(frame: av.VideoFrame, output_directory: Path) -> Rendition:
    width, height = fit_size((frame.width, frame.height), THUMB_EDGE)
    image = frame.to_image(width=width, height=height)
    return save_thumb(image.rotate(frame.rotation, expand=True), output_directory)


def convert_video(source_path: Path, output_directory: Path) -> ConvertedMedia:
    path = output_directory / "file"
    try:
        require_supported_stream(source_path)
        remux_video(source_path, path)
        # The output's duration comes from the packets; the source's header could state any.
        duration_seconds = measure_duration_seconds(path)
        frame = decode_first_frame(path)
    except (av.FFmpegError, ValueError) as error:
        raise UnsupportedMediaError("the file is not a complete MP4, MOV or WebM video") from error
    if duration_seconds > LIMITS.video_seconds + DURATION_TOLERANCE_SECONDS:
        raise VideoTooLongError(
            f"duration_seconds={duration_seconds:.1f} exceeds maximum={LIMITS.video_seconds}"
        )
    is_transposed = frame.rotation % 180 == 90
    return ConvertedMedia(
        file=Rendition(path, "video/mp4"),
        thumb=save_poster(frame, output_directory),
        size=(frame.height, frame.width) if is_transposed else (frame.width, frame.height),
        duration_seconds=duration_seconds,
    )
