from uuid import UUID

from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession, SignedInViewer
from fanchant.features.profiles import service
from fanchant.features.profiles.schemas import ProfileOutput

router = APIRouter(tags=["profiles"])


@router.get("/users/{id}")
async def get_profile(id: UUID, session: DatabaseSession, viewer: SignedInViewer) -> ProfileOutput:
    """`isBlocked` is the viewer's own block. A block of the viewer is not disclosed."""
    return await service.get_profile(session, user_id=id, viewer_id=viewer.user_id)
