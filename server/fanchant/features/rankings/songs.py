"""The Songs chart. A song is a track, a music video, or both when their names match."""

from dataclasses import dataclass
from datetime import datetime
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import and_, func, or_
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.content import IS_CONTENT_ITEM_VISIBLE
from fanchant.access.music import IS_ALBUM_VISIBLE, IS_MUSIC_VIDEO_VISIBLE
from fanchant.database import select_columns
from fanchant.features.artists.service import IS_ARTIST_LISTED
from fanchant.features.content.queries import LATEST_GENERATION
from fanchant.features.music.song_names import is_alternate_version, list_song_names
from fanchant.features.rankings.schemas import SongOutput
from fanchant.features.rankings.song_mentions import find_candidate_names
from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID, Artist
from fanchant.models.content import ContentItem
from fanchant.models.music import Album, MusicVideo, Song, Track
from fanchant.models.scores import ScoreSnapshot

CHART_SIZE = 50

IS_ARTIST_RANKED = and_(IS_ARTIST_LISTED, col(Artist.id) != ENTERTAINMENT_ARTIST_ID)

CHART_STATEMENT = (
    select_columns(
        Song.id,
        Song.rank,
        Song.artist_id,
        Song.title,
        col(Album.id).label("album_id"),
        col(Album.title).label("album_name"),
        col(MusicVideo.id).label("music_video_id"),
        func.coalesce(Album.cover_url, MusicVideo.thumb_url).label("cover_url"),
    )
    .select_from(Song)
    .join(Artist, col(Artist.id) == Song.artist_id)
    .outerjoin(Album, and_(col(Album.id) == Song.album_id, IS_ALBUM_VISIBLE))
    .outerjoin(MusicVideo, and_(col(MusicVideo.id) == Song.music_video_id, IS_MUSIC_VIDEO_VISIBLE))
    .where(IS_ARTIST_LISTED, or_(col(Album.id).is_not(None), col(MusicVideo.id).is_not(None)))
    .order_by(col(Song.rank))
)


@dataclass(eq=False)
class SongCandidate:
    artist_id: str
    title: str
    release_date: str
    album_id: UUID | None = None
    music_video_id: UUID | None = None
    score: float = 0


class SongIndex:
    def __init__(self) -> None:
        self.songs: list[SongCandidate] = []
        self.songs_by_name: dict[tuple[str, str], SongCandidate] = {}

    def find_songs(self, artist_id: str, names: list[str] | set[str]) -> list[SongCandidate]:
        matches = (self.songs_by_name.get((artist_id, name)) for name in names)
        return list(dict.fromkeys(song for song in matches if song))

    def add_song(self, song: SongCandidate) -> SongCandidate:
        """Add song and return it, or return the earlier song that has one of its names."""
        names = list_song_names(song.title) or [song.title]
        if earlier_songs := self.find_songs(song.artist_id, names):
            return earlier_songs[0]
        self.songs.append(song)
        self.songs_by_name.update({(song.artist_id, name): song for name in names})
        return song


async def load_song_index(session: AsyncSession, *, now: datetime) -> SongIndex:
    index = SongIndex()
    tracks = await session.exec(
        select_columns(Album.artist_id, Track.title, Album.release_date, Album.id)
        .select_from(Track)
        .join(Album)
        .join(Artist)
        .where(IS_ALBUM_VISIBLE, IS_ARTIST_RANKED, Album.release_date <= now.date().isoformat())
        .order_by(col(Album.release_date) == "", col(Album.release_date), col(Track.position))
    )
    for artist_id, title, release_date, album_id in tracks:
        if not is_alternate_version(title):
            index.add_song(SongCandidate(artist_id, title, release_date, album_id))

    videos = await session.exec(
        select_columns(
            MusicVideo.artist_id, MusicVideo.title, MusicVideo.published_at, MusicVideo.id
        )
        .join(Artist)
        .where(IS_MUSIC_VIDEO_VISIBLE, IS_ARTIST_RANKED)
        .order_by(col(MusicVideo.published_at))
    )
    for artist_id, title, published_at, video_id in videos:
        song = index.add_song(SongCandidate(artist_id, title, published_at.date().isoformat()))
        song.music_video_id = song.music_video_id or video_id
    return index


async def update_song_chart(session: AsyncSession, *, now: datetime) -> None:
    """Rank by the summed trendScore of the artist's items that name a song, then by release."""
    index = await load_song_index(session, now=now)
    scored_items = await session.exec(
        select_columns(Artist.id, Artist.name, ContentItem.title, ScoreSnapshot.trend_score)
        .select_from(ScoreSnapshot)
        .join(ContentItem, col(ContentItem.id) == ScoreSnapshot.item_id)
        .join(Artist, col(Artist.id) == ScoreSnapshot.artist_id)
        .where(
            ScoreSnapshot.generation == LATEST_GENERATION, IS_CONTENT_ITEM_VISIBLE, IS_ARTIST_RANKED
        )
    )
    for artist_id, artist_name, headline, trend_score in scored_items:
        names = find_candidate_names(headline, artist_name=artist_name)
        for song in index.find_songs(artist_id, names):
            song.score += trend_score

    songs = sorted(index.songs, key=lambda song: (song.score, song.release_date), reverse=True)
    await session.exec(delete(Song))
    session.add_all(
        Song(
            # A song keeps its id from one ranking to the next.
            id=uuid5(NAMESPACE_URL, f"{song.artist_id}/{song.title}"),
            rank=rank,
            artist_id=song.artist_id,
            title=song.title,
            album_id=song.album_id,
            music_video_id=song.music_video_id,
        )
        for rank, song in enumerate(songs[:CHART_SIZE], start=1)
    )


async def list_songs(session: AsyncSession) -> list[SongOutput]:
    return [SongOutput.model_validate(row) for row in await session.exec(CHART_STATEMENT)]
