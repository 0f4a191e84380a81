from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.media.service import release_matching_media
from fanchant.models.media import Media, MediaPurpose


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    # Articles and giveaways outlive their editor's account, and keep their images.
    await release_matching_media(
        session, col(Media.owner_id) == user_id, col(Media.purpose) != MediaPurpose.EDITORIAL
    )
