from fastapi import APIRouter

from fanchant.api.dependencies import ActiveViewer, DatabaseSession, SignedInViewer
from fanchant.features.push import service
from fanchant.features.push.schemas import PushSettingInput, PushSettings, PushTokenInput
from fanchant.models.push import PushType

router = APIRouter(tags=["push"])


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    body: PushTokenInput, session: DatabaseSession, viewer: ActiveViewer
) -> None:
    await service.register_push_token(session, body.token, session_id=viewer.session_id)


@router.get("/me/push-settings")
async def get_push_settings(session: DatabaseSession, viewer: SignedInViewer) -> PushSettings:
    return await service.get_push_settings(session, viewer.user_id)


@router.put("/me/push-settings/{type}", status_code=204)
async def update_push_setting(
    type: PushType, body: PushSettingInput, session: DatabaseSession, viewer: ActiveViewer
) -> None:
    await service.update_push_setting(
        session, type, user_id=viewer.user_id, is_enabled=body.is_enabled
    )
