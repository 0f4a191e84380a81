"""The short form of a message, for inbox previews and reply quotes."""

from typing import Any
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Bundle
from sqlmodel import col

from fanchant.api.schemas import ApiOutput
from fanchant.features.user_summaries.queries import bundle_user_summary
from fanchant.features.user_summaries.schemas import UserSummary
from fanchant.models.messages import Message
from fanchant.models.users import User

EXCERPT_CODE_POINT_COUNT = 140


class MessageExcerpt(ApiOutput):
    id: UUID
    sender: UserSummary
    text: str | None
    has_image: bool


def bundle_excerpt(label: str, message: type[Message], sender: type[User]) -> Bundle[Any]:
    """Select the fields of MessageExcerpt as row.<label>."""
    return Bundle(
        label,
        col(message.id),
        bundle_user_summary("sender", sender),
        func.left(message.text, EXCERPT_CODE_POINT_COUNT).label("text"),
        col(message.image_key).is_not(None).label("has_image"),
    )


def build_excerpt(bundle: Any) -> MessageExcerpt | None:
    """Return None when the outer join behind bundle matched no message."""
    return MessageExcerpt.model_validate(bundle) if bundle.id else None
