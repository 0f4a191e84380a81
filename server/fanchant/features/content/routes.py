from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession, OptionalViewerId
from fanchant.features.content import service
from fanchant.features.content.schemas import ContentItemOutput

router = APIRouter(tags=["content"])


@router.get("/content/{id}")
async def get_content_item(
    id: UUID, session: DatabaseSession, viewer_id: OptionalViewerId
) -> ContentItemOutput:
    return await service.get_content_item(session, id, viewer_id=viewer_id)
