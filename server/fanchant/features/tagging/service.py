from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.tagging.tagger import ArtistTagger
from fanchant.models.artists import Artist, ArtistMember, ArtistType


async def load_artist_tagger(session: AsyncSession) -> ArtistTagger:
    """Build a tagger for the artists that are not archived. Reuse it for a whole run."""
    is_taggable = col(Artist.archived_at).is_(None) & (col(Artist.type) != ArtistType.ENTERTAINMENT)
    artists = await session.exec(
        select(Artist).where(is_taggable).order_by(col(Artist.catalog_index))
    )
    members = await session.exec(
        select(ArtistMember)
        .join(Artist, col(Artist.id) == ArtistMember.artist_id)
        .where(is_taggable)
        .order_by(col(Artist.catalog_index), col(ArtistMember.position))
    )
    return ArtistTagger(artists.all(), members.all())
