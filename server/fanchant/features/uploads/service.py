from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.viewer import Viewer, require_active_account
from fanchant.adapters.storage import MediaStorage
from fanchant.api.input_limits import LIMITS
from fanchant.errors import ForbiddenError, NotFoundError
from fanchant.features.media.objects import get_object_names
from fanchant.features.posts.states import resume_post_upload
from fanchant.features.uploads.errors import (
    ImageTooLargeError,
    UnsupportedMediaError,
    VideoTooLargeError,
)
from fanchant.features.uploads.schemas import CreateUploadInput, UploadOutput
from fanchant.models.media import Media, MediaFileKind, MediaPurpose, MediaStatus
from fanchant.models.users import UserRole

UPLOAD_URL_LIFETIME = timedelta(minutes=15)

# iOS declares JPEG, HEIC and WebP files as image/jpg. Confirmation reads the real format.
IMAGE_CONTENT_TYPES = {
    f"image/{subtype}" for subtype in ("jpeg", "jpg", "png", "gif", "webp", "avif", "heic", "heif")
}
VIDEO_CONTENT_TYPES = {
    f"video/{subtype}" for subtype in ("mp4", "quicktime", "x-m4v", "3gpp", "webm")
}


def require_upload_permission(viewer: Viewer, purpose: MediaPurpose) -> None:
    # A new account adds its avatar before it has a handle.
    if purpose is not MediaPurpose.AVATAR or viewer.is_suspended:
        require_active_account(viewer)
    if purpose is MediaPurpose.EDITORIAL and viewer.role is not UserRole.EDITOR:
        raise ForbiddenError(f"role={viewer.role} cannot upload with purpose={purpose}")


def validate_declared_file(upload: CreateUploadInput) -> MediaFileKind:
    byte_count = upload.byte_count
    if upload.content_type in IMAGE_CONTENT_TYPES:
        if byte_count > LIMITS.image_bytes:
            raise ImageTooLargeError(f"byte_count={byte_count} exceeds {LIMITS.image_bytes}")
        return MediaFileKind.IMAGE
    if upload.content_type in VIDEO_CONTENT_TYPES and upload.purpose is MediaPurpose.POST:
        if byte_count > LIMITS.video_bytes:
            raise VideoTooLargeError(f"byte_count={byte_count} exceeds {LIMITS.video_bytes}")
        return MediaFileKind.VIDEO
    raise UnsupportedMediaError(
        f"content_type={upload.content_type!r} is not accepted for purpose={upload.purpose}"
    )


def issue_upload_url(storage: MediaStorage, media: Media, now: datetime) -> UploadOutput:
    media.upload_expires_at = now + UPLOAD_URL_LIFETIME
    upload_url = storage.sign_upload_url(
        get_object_names(media).original,
        content_type=media.content_type,
        byte_count=media.byte_count,
        lifetime=UPLOAD_URL_LIFETIME,
    )
    return UploadOutput(key=media.key, upload_url=upload_url)


def create_upload(
    session: AsyncSession,
    storage: MediaStorage,
    upload: CreateUploadInput,
    *,
    viewer: Viewer,
    now: datetime,
) -> UploadOutput:
    require_upload_permission(viewer, upload.purpose)
    media = Media(
        owner_id=viewer.user_id,
        purpose=upload.purpose,
        kind=validate_declared_file(upload),
        content_type=upload.content_type,
        byte_count=upload.byte_count,
        created_at=now,
    )
    session.add(media)
    return issue_upload_url(storage, media, now)


async def get_upload(
    session: AsyncSession, key: str, *, viewer: Viewer, with_for_update: bool = False
) -> Media:
    media = await session.get(Media, key, with_for_update=with_for_update)
    if media is None or media.owner_id != viewer.user_id or media.status is MediaStatus.RELEASED:
        raise NotFoundError(f"key={key} is not an upload of user_id={viewer.user_id}")
    require_upload_permission(viewer, media.purpose)
    return media


async def renew_upload_url(
    session: AsyncSession, storage: MediaStorage, key: str, *, viewer: Viewer, now: datetime
) -> UploadOutput:
    media = await get_upload(session, key, viewer=viewer)
    if media.post_id:
        await resume_post_upload(session, media.post_id, now=now)
    return issue_upload_url(storage, media, now)
