import re

from fanchant.features.ingestion.media import EntryMedia
from fanchant.features.ingestion.video_sites import find_hosted_video
from fanchant.models.content import MediaKind
from fanchant.models.sources import SourceType

# From this length, a blog entry is an illustrated article and not a captioned picture.
MINIMUM_ARTICLE_LENGTH = 600
BLOG_SOURCE_TYPES = (SourceType.FAN, SourceType.OFFICIAL)

AUDIO_UPLOAD_PATTERN = re.compile(
    r"official audio|[(\[]audio[)\]]|audio (?:only|ver)|full album|highlight medley|album sampler"
    r"|visuali[sz]er|공식 음원|[(\[]음원[)\]]",
    re.IGNORECASE,
)


def classify_entry(
    *, url: str, title: str, text: str, media: EntryMedia, source_type: SourceType
) -> MediaKind:
    # An outlet's article stays news whatever it embeds.
    if source_type is SourceType.NEWS and not find_hosted_video(url):
        return MediaKind.NEWS
    if media.audio_url:
        return MediaKind.MUSIC
    if media.is_animation:
        return MediaKind.GIF
    if media.video_url or media.embed_url or source_type is SourceType.VIDEO:
        return MediaKind.MUSIC if AUDIO_UPLOAD_PATTERN.search(title) else MediaKind.VIDEO
    is_article = source_type in BLOG_SOURCE_TYPES and len(text) >= MINIMUM_ARTICLE_LENGTH
    return MediaKind.PHOTO if media.thumb_url and not is_article else MediaKind.NEWS
