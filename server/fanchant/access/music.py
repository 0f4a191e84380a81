from sqlalchemy import and_, or_
from sqlmodel import col, select

from fanchant.models.content import ContentArtistLink
from fanchant.models.music import Album, MusicVideo

IS_ALBUM_VISIBLE = col(Album.deleted_at).is_(None)

# A recognized video disappears when an editor hides its item or removes the artist's tag.
IS_MUSIC_VIDEO_VISIBLE = and_(
    col(MusicVideo.deleted_at).is_(None),
    or_(
        col(MusicVideo.content_item_id).is_(None),
        select(ContentArtistLink.item_id)
        .where(
            ContentArtistLink.item_id == MusicVideo.content_item_id,
            ContentArtistLink.artist_id == MusicVideo.artist_id,
        )
        .correlate(MusicVideo)
        .scalar_subquery()
        .is_not(None),
    ),
)
