from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession
from fanchant.api.schemas import ArtistId
from fanchant.features.open_chats import service
from fanchant.features.open_chats.schemas import OpenChatOutput

router = APIRouter(tags=["messages"])


@router.get("/artists/{id}/open-chat")
async def get_open_chat(id: ArtistId, session: DatabaseSession) -> OpenChatOutput:
    return await service.get_open_chat(session, id)
