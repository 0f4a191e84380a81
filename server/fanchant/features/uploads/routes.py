from fastapi import APIRouter
from limits import RateLimitItemPerHour

from fanchant.api.dependencies import AppRuntime, DatabaseSession, Now, SignedInViewer, limit_rate
from fanchant.features.media.schemas import MediaOutput
from fanchant.features.uploads import confirmation, service
from fanchant.features.uploads.schemas import CreateUploadInput, UploadOutput

# The purpose decides which accounts may upload, so the services check the account's state.
router = APIRouter(tags=["media"])


@router.post(
    "/media/uploads",
    status_code=201,
    dependencies=[limit_rate("upload", RateLimitItemPerHour(300))],
)
async def create_upload(
    body: CreateUploadInput,
    runtime: AppRuntime,
    session: DatabaseSession,
    viewer: SignedInViewer,
    now: Now,
) -> UploadOutput:
    return service.create_upload(session, runtime.adapters.storage, body, viewer=viewer, now=now)


@router.post("/media/{key}/upload-url")
async def renew_upload_url(
    key: str, runtime: AppRuntime, session: DatabaseSession, viewer: SignedInViewer, now: Now
) -> UploadOutput:
    storage = runtime.adapters.storage
    return await service.renew_upload_url(session, storage, key, viewer=viewer, now=now)


@router.post("/media/{key}/confirm")
async def confirm_upload(
    key: str, runtime: AppRuntime, session: DatabaseSession, viewer: SignedInViewer
) -> MediaOutput:
    # Returns the connection that authenticated viewer to the pool before the conversion starts.
    await session.commit()
    return await confirmation.confirm_upload(runtime, key, viewer=viewer)
