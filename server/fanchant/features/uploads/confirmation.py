"""Confirmation owns several short transactions, so that conversion holds no connection."""

import asyncio
from pathlib import Path

from anyio import TemporaryDirectory

from fanchant.access.viewer import Viewer
from fanchant.adapters.storage import MediaStorage, MissingObjectError
from fanchant.errors import ApiError
from fanchant.features.media.objects import build_media_output, get_object_names, is_media_public
from fanchant.features.media.schemas import MediaOutput
from fanchant.features.posts.states import fail_post_upload, publish_post_if_complete
from fanchant.features.uploads.errors import UploadMissingError
from fanchant.features.uploads.images import convert_image
from fanchant.features.uploads.renditions import ConvertedMedia
from fanchant.features.uploads.service import get_upload
from fanchant.features.uploads.videos import convert_video
from fanchant.models.media import Media, MediaFileKind, MediaStatus
from fanchant.runtime import Runtime, run_after_commit

CONVERTERS = {MediaFileKind.IMAGE: convert_image, MediaFileKind.VIDEO: convert_video}

# These bound a process's memory, temporary files and threads. An image never waits for a video.
CONVERSION_SEMAPHORES = {
    MediaFileKind.IMAGE: asyncio.Semaphore(2),
    MediaFileKind.VIDEO: asyncio.Semaphore(1),
}


async def download_original(storage: MediaStorage, media: Media, path: Path) -> None:
    try:
        await storage.download_file(get_object_names(media).original, path)
    except MissingObjectError as error:
        raise UploadMissingError(f"key={media.key} has no uploaded file") from error
    # Not every S3-compatible server enforces the signed length.
    byte_count = (await asyncio.to_thread(path.stat)).st_size
    if byte_count != media.byte_count:
        raise UploadMissingError(f"byte_count={byte_count} is not the declared {media.byte_count}")


async def store_renditions(storage: MediaStorage, media: Media, converted: ConvertedMedia) -> None:
    names = get_object_names(media)
    for rendition, object_name in ((converted.file, names.file), (converted.thumb, names.thumb)):
        await storage.upload_file(rendition.path, object_name, content_type=rendition.content_type)
    if is_media_public(media):
        media.file_url = storage.get_public_url(names.file)
        media.thumb_url = storage.get_public_url(names.thumb)
    media.width, media.height = converted.size
    media.duration_seconds = converted.duration_seconds
    media.is_animated = converted.is_animated
    media.status = MediaStatus.CONFIRMED


async def convert_upload(runtime: Runtime, upload: Media, viewer: Viewer) -> Media:
    storage = runtime.adapters.storage
    async with CONVERSION_SEMAPHORES[upload.kind], TemporaryDirectory() as directory:
        original_path = Path(directory, "original")
        await download_original(storage, upload, original_path)
        converted = await asyncio.to_thread(CONVERTERS[upload.kind], original_path, Path(directory))
        async with runtime.begin_transaction() as session:
            # The lock keeps a concurrent confirmation or release from changing published objects.
            media = await get_upload(session, upload.key, viewer=viewer, with_for_update=True)
            if media.status is MediaStatus.PENDING:
                await store_renditions(storage, media, converted)
            original_names = [get_object_names(upload).original]
            run_after_commit(session, lambda _adapters: storage.delete_objects(original_names))
    return media


async def load_upload(runtime: Runtime, key: str, viewer: Viewer) -> Media:
    async with runtime.open_read_session() as session:
        return await get_upload(session, key, viewer=viewer)


async def convert_or_fail_post(runtime: Runtime, upload: Media, viewer: Viewer) -> Media:
    try:
        return await convert_upload(runtime, upload, viewer)
    except ApiError:
        media = await load_upload(runtime, upload.key, viewer)
        # A concurrent confirmation finished first and deleted the original.
        if media.status is MediaStatus.CONFIRMED:
            return media
        if media.post_id:
            async with runtime.begin_transaction() as session:
                await fail_post_upload(session, media.post_id)
        raise


async def confirm_upload(runtime: Runtime, key: str, *, viewer: Viewer) -> MediaOutput:
    media = await load_upload(runtime, key, viewer)
    if media.status is MediaStatus.PENDING:
        media = await convert_or_fail_post(runtime, media, viewer)
    if media.post_id:
        async with runtime.begin_transaction() as session:
            await publish_post_if_complete(session, media.post_id, now=runtime.adapters.get_now())
    return build_media_output(runtime.adapters.storage, media)
