from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.adapters import Adapters
from fanchant.features.media.errors import MediaUnavailableError
from fanchant.features.media.evidence import HAS_OPEN_REPORT, move_to_evidence
from fanchant.features.media.objects import get_object_names
from fanchant.models.media import Media, MediaPurpose, MediaStatus
from fanchant.runtime import run_after_commit
from fanchant.statements import is_in_parameter

LOCK_OWNED_MEDIA_STATEMENT = (
    select(Media)
    .filter_by(owner_id=bindparam("owner_id"), purpose=bindparam("purpose"))
    .where(is_in_parameter(Media.key, "keys"), Media.status != MediaStatus.RELEASED)
    .order_by(Media.key)
    .with_for_update()
)
RELEASE_STATEMENT = (
    update(Media)
    .where(col(Media.status) != MediaStatus.RELEASED)
    .values(status=MediaStatus.RELEASED)
    .returning(Media, HAS_OPEN_REPORT.correlate(Media))
)


async def lock_owned_media(
    session: AsyncSession, keys: Sequence[str], *, owner_id: UUID, purpose: MediaPurpose
) -> list[Media]:
    """Lock the media of keys, and return it in that order."""
    params = {"keys": list(keys), "owner_id": owner_id, "purpose": purpose}
    rows = await session.exec(LOCK_OWNED_MEDIA_STATEMENT, params=params)
    media_by_key = {media.key: media for media in rows}
    if missing_keys := [key for key in keys if key not in media_by_key]:
        raise MediaUnavailableError(
            f"keys={missing_keys} are not uploads of owner_id={owner_id} for purpose={purpose}"
        )
    return [media_by_key[key] for key in keys]


def mark_attached(media: Media) -> None:
    # With two uses, releasing one would delete the other's file.
    if media.is_attached:
        raise MediaUnavailableError(f"key={media.key} is already attached")
    media.is_attached = True


async def attach_media(
    session: AsyncSession, key: str, *, owner_id: UUID, purpose: MediaPurpose
) -> Media:
    """Claim a confirmed upload for its one use. It is then kept until it is released."""
    [media] = await lock_owned_media(session, [key], owner_id=owner_id, purpose=purpose)
    if media.status is not MediaStatus.CONFIRMED:
        raise MediaUnavailableError(f"key={key} is not confirmed")
    mark_attached(media)
    return media


async def release_matching_media(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Stop serving the media after the commit. purge_media repeats a storage call that fails."""
    rows = (await session.exec(RELEASE_STATEMENT.where(*conditions))).all()

    async def remove_objects(adapters: Adapters) -> None:
        for media, has_open_report in rows:
            if has_open_report:
                await move_to_evidence(adapters.storage, media)
            else:
                await adapters.storage.delete_objects(get_object_names(media))

    run_after_commit(session, remove_objects)


async def release_media(session: AsyncSession, key: str) -> None:
    await release_matching_media(session, col(Media.key) == key)


async def release_image_url(session: AsyncSession, url: str | None) -> None:
    """Release the upload that is served at url, if there is one."""
    if url is not None:
        await release_matching_media(session, col(Media.file_url) == url)


async def replace_image(
    session: AsyncSession,
    key: str | None,
    *,
    current_url: str | None,
    owner_id: UUID,
    purpose: MediaPurpose,
) -> str | None:
    """Attach key, release the image at current_url, and return the URL to store in its column."""
    new_url = await session.scalar(select(Media.file_url).filter_by(key=key)) if key else None
    if new_url is not None and new_url == current_url:
        return current_url
    await release_image_url(session, current_url)
    if key is None:
        return None
    return (await attach_media(session, key, owner_id=owner_id, purpose=purpose)).file_url
