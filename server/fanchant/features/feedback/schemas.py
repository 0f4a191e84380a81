from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import EmailStr

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, limit_text


class CreateFeedbackInput(ApiInput):
    text: Annotated[str, limit_text(LIMITS.feedback_length)]
    reply_email: EmailStr | None = None


class SupportContactOutput(ApiOutput):
    email: str


class FeedbackEntry(ApiOutput):
    id: UUID
    # Both are null for a deleted account.
    handle: str | None
    avatar_url: str | None
    text: str
    reply_email: str | None
    created_at: datetime
    mailed_at: datetime | None
