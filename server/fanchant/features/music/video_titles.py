"""Recognizes a music video, and its song, by the title of an official upload."""

import re

from fanchant.text.quotations import find_quoted_phrases

MUSIC_VIDEO_LABEL_PATTERN = re.compile(
    r"(?<![a-z])(?:(?:official\s+)?(?:m/?v|music\s+video)|official\s+video)(?![a-z])|뮤직비디오",
    re.IGNORECASE,
)
DERIVED_VIDEO_PATTERN = re.compile(
    r"(?<![a-z])(?:teasers?|trailer|preview|spoiler|reactions?|reacts?|reacting|behind|making"
    r"|sketch|(?<=v )shoot(?:ing)?|commentary|bloopers|highlight medley|countdown|challenge|shorts"
    r"|practice|vlog|episode|out now|views)(?![a-z])|티저|예고|리액션|비하인드|메이킹|촬영",
    re.IGNORECASE,
)
EMPTY_BRACKETS_PATTERN = re.compile(r"[(\[]\s*[)\]]")
ARTIST_SEPARATOR_PATTERN = re.compile(r"\s[-–—|]\s|_")


def find_song_title(video_title: str) -> str | None:
    """Return the song of a music video, and None for a teaser, a reaction or any other video."""
    if not MUSIC_VIDEO_LABEL_PATTERN.search(video_title):
        return None
    quoted_title = next(iter(find_quoted_phrases(video_title)), "")
    # A song may itself be called "Countdown" or "Behind You".
    if DERIVED_VIDEO_PATTERN.search(video_title.replace(quoted_title, "", 1)):
        return None
    if quoted_title:
        return quoted_title
    unlabelled = EMPTY_BRACKETS_PATTERN.sub("", MUSIC_VIDEO_LABEL_PATTERN.sub("", video_title))
    return ARTIST_SEPARATOR_PATTERN.split(unlabelled, maxsplit=1)[-1].strip(" _-|") or None
