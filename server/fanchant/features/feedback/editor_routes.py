from fastapi import APIRouter

from fanchant.api.dependencies import DatabaseSession
from fanchant.api.pagination import Cursor, Page
from fanchant.features.feedback import inbox
from fanchant.features.feedback.schemas import FeedbackEntry

router = APIRouter(tags=["editor"])


@router.get("/feedback")
async def list_feedback(
    session: DatabaseSession, cursor: Cursor | None = None
) -> Page[FeedbackEntry]:
    return await inbox.list_feedback(session, cursor=cursor)
