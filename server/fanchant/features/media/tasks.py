from datetime import datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select, update

from fanchant.features.media.evidence import HAS_OPEN_REPORT, get_evidence_names, move_to_evidence
from fanchant.features.media.objects import get_object_names
from fanchant.jobs import PeriodicJob
from fanchant.models.media import Media, MediaStatus
from fanchant.runtime import Runtime

UNATTACHED_RETENTION = timedelta(hours=24)
# Storage checks a URL's expiry when a PUT starts, so its object can appear later.
MAXIMUM_PUT_DURATION = timedelta(hours=1)
BATCH_SIZE = 2_000

IS_RELEASED = col(Media.status) == MediaStatus.RELEASED


async def list_media(runtime: Runtime, *conditions: ColumnElement[bool]) -> list[Media]:
    async with runtime.open_read_session() as session:
        return list(await session.exec(select(Media).where(*conditions).limit(BATCH_SIZE)))


async def release_unattached_media(runtime: Runtime, now: datetime) -> None:
    async with runtime.begin_transaction() as session:
        await session.exec(
            update(Media)
            .where(~col(Media.is_attached), col(Media.created_at) < now - UNATTACHED_RETENTION)
            .values(status=MediaStatus.RELEASED)
        )


async def delete_late_originals(runtime: Runtime, now: datetime) -> None:
    """Delete what a PUT stored after its upload was confirmed or released."""
    expired_media = await list_media(
        runtime,
        col(Media.status) != MediaStatus.PENDING,
        col(Media.upload_expires_at) < now - MAXIMUM_PUT_DURATION,
    )
    object_names = [get_object_names(media).original for media in expired_media]
    await runtime.adapters.storage.delete_objects(object_names)
    keys = [media.key for media in expired_media]
    async with runtime.begin_transaction() as session:
        await session.exec(
            update(Media).where(col(Media.key).in_(keys)).values(upload_expires_at=None)
        )


async def move_reported_media(runtime: Runtime) -> None:
    for media in await list_media(runtime, IS_RELEASED, HAS_OPEN_REPORT):
        await move_to_evidence(runtime.adapters.storage, media)


async def delete_released_media(runtime: Runtime) -> None:
    released_media = await list_media(runtime, IS_RELEASED, ~HAS_OPEN_REPORT)
    for media in released_media:
        object_names = {*get_object_names(media), *get_evidence_names(media)}
        await runtime.adapters.storage.delete_objects(list(object_names))
    # A row whose upload URL may still be in use stays for delete_late_originals.
    keys = [media.key for media in released_media if media.upload_expires_at is None]
    async with runtime.begin_transaction() as session:
        await session.exec(delete(Media).where(col(Media.key).in_(keys)))


async def purge_media(runtime: Runtime, now: datetime) -> None:
    await release_unattached_media(runtime, now)
    await delete_late_originals(runtime, now)
    await move_reported_media(runtime)
    await delete_released_media(runtime)


PERIODIC_JOBS = [PeriodicJob(purge_media, timedelta(minutes=10))]
