"""Recognizes a music video, its song and its artists, by the title of an official upload."""

import re
from itertools import combinations

from fanchant.features.music.song_names import normalize_name
from fanchant.models.artists import Artist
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


def is_artist_named(artist: Artist, text: str) -> bool:
    """Compare whole words without the spaces between them, so that "Jung Kook" names Jungkook."""
    words = normalize_name(text).split()
    phrases = {"".join(words[start:end]) for start, end in combinations(range(len(words) + 1), 2)}
    names = [artist.name, artist.korean_name, *artist.aliases]
    return any(normalize_name(name).replace(" ", "") in phrases for name in names)


def select_credited_artists(
    tagged_artists: list[Artist], *, video_title: str, song_title: str
) -> list[Artist]:
    """Return the artists that video_title names outside its song, or else all tagged_artists.

    A soloist's upload is also tagged with their group, but the song is not the group's.
    """
    credit = video_title.replace(song_title, "", 1)
    named_artists = [artist for artist in tagged_artists if is_artist_named(artist, credit)]
    return named_artists or tagged_artists
