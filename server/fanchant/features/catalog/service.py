from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.models.artists import ENTERTAINMENT_ARTIST_ID, Artist, ArtistType


async def load_catalog(session: AsyncSession) -> None:
    """Insert what is missing. Existing rows keep the editors' changes."""
    entertainment = Artist(
        id=ENTERTAINMENT_ARTIST_ID,
        name="Entertainment",
        type=ArtistType.ENTERTAINMENT,
        korean_name="연예",
        primary_color="#D9C3A5",
        secondary_color="#3D2817",
    )
    await session.exec(insert(Artist).values(entertainment.model_dump()).on_conflict_do_nothing())
