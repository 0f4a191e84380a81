from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession
from fanchant.features.stories import service
from fanchant.features.stories.schemas import StoryCoverageOutput

router = APIRouter(tags=["content"])


@router.get("/content/{id}/coverage")
async def get_story_coverage(id: UUID, session: DatabaseSession) -> StoryCoverageOutput:
    """The visible items that report the same story as this one."""
    return await service.get_story_coverage(session, id)
