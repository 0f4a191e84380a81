from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from fanchant.api.input_limits import LIMITS
from fanchant.api.schemas import ApiInput, ApiOutput, ClientId, limit_text
from fanchant.features.media.schemas import MediaKey, MediaOutput
from fanchant.features.messages.excerpts import MessageExcerpt
from fanchant.features.targets.schemas import TargetInput, TargetPreview
from fanchant.features.user_summaries.schemas import UserSummary
from fanchant.models.messages import ConversationKind

MAXIMUM_SEQUENCE_NUMBER = 2**31 - 1


class MessageOutput(ApiOutput):
    """replyTo, image and sharedTarget are null where the reader may not see them."""

    id: UUID
    conversation_id: UUID
    conversation_kind: ConversationKind
    client_message_id: str
    sequence_number: int
    sender_id: UUID
    sender: UserSummary
    text: str | None
    image_key: str | None
    image: MediaOutput | None
    reply_to: MessageExcerpt | None
    shared_target: TargetPreview | None
    sent_at: datetime


class ConversationRoomInput(ApiInput):
    """The payload of conversation:join, conversation:leave and conversation:typing."""

    conversation_id: UUID


class SendMessageInput(ApiInput):
    conversation_id: UUID
    client_message_id: ClientId
    text: Annotated[str, limit_text(LIMITS.message_length)] | None = None
    image_key: MediaKey | None = None
    reply_to_message_id: UUID | None = None
    shared_target: TargetInput | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not (self.text or self.image_key or self.shared_target):
            raise ValueError("one of text, imageKey and sharedTarget is required")
        return self


class SendMessageAck(ApiOutput):
    message: MessageOutput


class MarkMessagesReadInput(ApiInput):
    conversation_id: UUID
    sequence_number: int = Field(default=MAXIMUM_SEQUENCE_NUMBER, ge=0, le=MAXIMUM_SEQUENCE_NUMBER)


class MessageReadEvent(ApiOutput):
    conversation_id: UUID
    user_id: UUID
    last_read_sequence_number: int


class MessageRemovedEvent(ApiOutput):
    conversation_id: UUID
    message_id: UUID


class TypingEvent(ApiOutput):
    conversation_id: UUID
    user_id: UUID
