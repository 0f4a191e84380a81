from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession, Now, SignedInViewer
from fanchant.features.accounts import service
from fanchant.features.accounts.handles import get_handle_status
from fanchant.features.accounts.schemas import (
    CurrentUserOutput,
    Handle,
    HandleAvailabilityOutput,
    UpdateCurrentUserInput,
)

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_current_user(session: DatabaseSession, viewer: SignedInViewer) -> CurrentUserOutput:
    return await service.get_current_user(session, viewer.user_id)


@router.patch("/me")
async def update_current_user(
    body: UpdateCurrentUserInput, session: DatabaseSession, viewer: SignedInViewer, now: Now
) -> CurrentUserOutput:
    await service.update_current_user(session, viewer, body, now=now)
    return await service.get_current_user(session, viewer.user_id)


@router.delete("/me", status_code=204)
async def delete_current_user(session: DatabaseSession, viewer: SignedInViewer, now: Now) -> None:
    await service.delete_account(session, viewer.user_id, now=now)


@router.get("/handle-availability")
async def get_handle_availability(
    handle: Handle, session: DatabaseSession, viewer: SignedInViewer
) -> HandleAvailabilityOutput:
    return HandleAvailabilityOutput(status=await get_handle_status(session, handle, viewer))
