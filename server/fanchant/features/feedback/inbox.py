from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.users import IS_USER_VISIBLE
from fanchant.api.pagination import Page, SortOrder, fetch_page
from fanchant.database import select_columns
from fanchant.features.feedback.schemas import FeedbackEntry
from fanchant.models.feedback import Feedback
from fanchant.models.users import User

NEWEST_FIRST = SortOrder([col(Feedback.created_at), col(Feedback.id)], tuple[AwareDatetime, UUID])

INBOX_STATEMENT = select_columns(
    Feedback.id,
    User.handle,
    User.avatar_url,
    Feedback.text,
    Feedback.reply_email,
    Feedback.created_at,
    Feedback.mailed_at,
).outerjoin_from(Feedback, User, (col(User.id) == Feedback.user_id) & IS_USER_VISIBLE)


async def list_feedback(session: AsyncSession, *, cursor: str | None) -> Page[FeedbackEntry]:
    return await fetch_page(
        session,
        INBOX_STATEMENT,
        order=NEWEST_FIRST,
        cursor=cursor,
        build_item=FeedbackEntry.model_validate,
    )
