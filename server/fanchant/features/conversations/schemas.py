from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, limit_text
from fanchant.features.messages.excerpts import MessageExcerpt
from fanchant.features.user_summaries.schemas import UserSummary
from fanchant.models.messages import ConversationKind

GroupName = Annotated[str, limit_text(LIMITS.name_length)]
MemberIds = Annotated[list[UUID], Field(min_length=1, max_length=LIMITS.group_member_count)]


class InboxSection(StrEnum):
    CHATS = "chats"
    REQUESTS = "requests"


class CreateConversationInput(ApiInput):
    kind: Literal["dm", "group"]
    member_ids: MemberIds
    name: GroupName | None = None


class RenameGroupInput(ApiInput):
    name: GroupName


class AddGroupMembersInput(ApiInput):
    member_ids: MemberIds


class ConversationOutput(ApiOutput):
    """A DM or group, as one member sees it."""

    id: UUID
    kind: ConversationKind
    name: str | None
    admin_id: UUID | None
    member_ids: list[UUID]
    peer: UserSummary | None = Field(description="The other user of a DM.")
    avatar_urls: list[str] = Field(description="The avatars of up to two other members.")
    is_request: bool
    is_frozen: bool = Field(description="True for a DM after a block or the peer's deletion.")
    is_pending: bool = Field(description="True for a DM that the peer has not accepted.")
    last_message: MessageExcerpt | None
    last_message_at: datetime | None
    unread_count: int = Field(description="At most 100.")


class ConversationMemberOutput(ApiOutput):
    user: UserSummary
    joined_at: datetime
    last_read_sequence_number: int


class ConversationDetail(ConversationOutput):
    members: list[ConversationMemberOutput]


class InboxCounts(ApiOutput):
    """Each count is at most 100."""

    unread_count: int
    request_count: int


class ConversationEvent(ApiOutput):
    """The payload of conversation:updated and conversation:removed."""

    conversation_id: UUID
