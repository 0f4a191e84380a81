"""Read state and typing in DMs and groups. The recipient of a request reveals neither."""

from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.messages import IS_DM_FROZEN
from fanchant.errors import NotFoundError
from fanchant.features.messages.history import get_reader
from fanchant.features.messages.rooms import get_member_room, get_recipient_ids
from fanchant.features.messages.schemas import MessageReadEvent, TypingEvent
from fanchant.models.messages import Conversation, ConversationMember
from fanchant.realtime.events import get_user_room, queue_socket_event


async def get_other_member_rooms(
    session: AsyncSession, conversation_id: UUID, user_id: UUID
) -> list[str]:
    return [
        get_member_room(conversation_id, member_id)
        for member_id in await get_recipient_ids(session, conversation_id, actor_id=user_id)
        if member_id != user_id
    ]


async def mark_messages_read(
    session: AsyncSession, conversation_id: UUID, sequence_number: int, *, user_id: UUID
) -> None:
    """Advance the member's read state, at most to the conversation's last message."""
    reader = await get_reader(session, conversation_id, viewer_id=user_id)
    if reader.is_request:
        return
    read_number = func.least(sequence_number, Conversation.last_sequence_number)
    stored_number = await session.scalar(
        update(ConversationMember)
        .where(
            col(Conversation.id) == conversation_id,
            col(ConversationMember.conversation_id) == Conversation.id,
            col(ConversationMember.user_id) == user_id,
            col(ConversationMember.last_read_sequence_number) < read_number,
        )
        .values(last_read_sequence_number=read_number)
        .returning(col(ConversationMember.last_read_sequence_number))
    )
    if stored_number is None:
        return
    event = MessageReadEvent(
        conversation_id=conversation_id, user_id=user_id, last_read_sequence_number=stored_number
    )
    rooms = await get_other_member_rooms(session, conversation_id, user_id)
    queue_socket_event(session, "message:read", event, rooms=[*rooms, get_user_room(user_id)])


async def announce_typing(session: AsyncSession, conversation_id: UUID, *, user_id: UUID) -> None:
    is_suppressed = await session.scalar(
        select(col(ConversationMember.is_request) | IS_DM_FROZEN).where(
            ConversationMember.conversation_id == conversation_id,
            ConversationMember.user_id == user_id,
        )
    )
    if is_suppressed is None:
        raise NotFoundError(f"user_id={user_id} is not in conversation_id={conversation_id}")
    if is_suppressed:
        return
    queue_socket_event(
        session,
        "conversation:typing",
        TypingEvent(conversation_id=conversation_id, user_id=user_id),
        rooms=await get_other_member_rooms(session, conversation_id, user_id),
    )
