from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession, Now
from fanchant.features.editor_overview import service
from fanchant.features.editor_overview.schemas import EditorOverview

router = APIRouter(tags=["editor"])


@router.get("/overview")
async def get_editor_overview(session: DatabaseSession, now: Now) -> EditorOverview:
    return await service.get_overview(session, now=now)
