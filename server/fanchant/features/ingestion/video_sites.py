"""Video sites whose pages play inline. The app gets an embed URL and names no provider."""

import re
from dataclasses import dataclass


@dataclass(frozen=True)
class VideoSite:
    # Its first group is the video's id, which fills the templates.
    url_pattern: re.Pattern[str]
    page_template: str
    embed_template: str


@dataclass(frozen=True)
class HostedVideo:
    page_url: str
    embed_url: str


VIDEO_SITES = (
    VideoSite(
        re.compile(
            r"https?://(?:(?:www\.|m\.|music\.)?youtube(?:-nocookie)?\.com/"
            r"(?:watch/?\?(?:[^#]*?&)??v=|shorts/|live/|embed/(?!videoseries)|v/)|youtu\.be/)"
            r"([\w-]+)",
            re.IGNORECASE | re.ASCII,
        ),
        page_template="https://youtube.com/watch?v={}",
        embed_template="https://www.youtube.com/embed/{}?playsinline=1",
    ),
    VideoSite(
        re.compile(
            r"https?://(?:www\.|player\.)?vimeo\.com/(?:video/)?(\d+)/?(?:[?#]|$)",
            re.IGNORECASE | re.ASCII,
        ),
        page_template="https://vimeo.com/{}",
        embed_template="https://player.vimeo.com/video/{}?playsinline=1",
    ),
)

YOUTUBE_URL_PATTERN = re.compile(r"https?://(?:\w+\.)?youtube\.com/", re.IGNORECASE)


def find_hosted_video(url: str) -> HostedVideo | None:
    for site in VIDEO_SITES:
        if match := site.url_pattern.match(url):
            video_id = match[1]
            return HostedVideo(
                site.page_template.format(video_id), site.embed_template.format(video_id)
            )
    return None


def forbids_derived_scores(feed_url: str) -> bool:
    """YouTube's terms restrict scores that are derived from its view counts."""
    return YOUTUBE_URL_PATTERN.match(feed_url) is not None
