from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.errors import NotFoundError
from fanchant.features.media.service import release_media
from fanchant.features.messages.rooms import get_open_chat_room, get_recipient_ids
from fanchant.features.messages.schemas import MessageRemovedEvent
from fanchant.models.messages import Message
from fanchant.realtime.events import get_user_room, queue_socket_event


async def remove_message(session: AsyncSession, message_id: UUID, *, now: datetime) -> None:
    """Erase a message's content for everyone. It is idempotent, and the caller authorizes it."""
    message = await session.get(Message, message_id)
    if message is None or message.removed_at is not None:
        return
    if message.image_key:
        await release_media(session, message.image_key)
    message.text = message.image_key = None
    message.content_item_id = message.post_id = message.reply_to_message_id = None
    message.removed_at = now

    conversation_id = message.conversation_id
    member_ids = await get_recipient_ids(session, conversation_id, actor_id=message.sender_id)
    queue_socket_event(
        session,
        "message:removed",
        MessageRemovedEvent(conversation_id=conversation_id, message_id=message_id),
        # A conversation has either members or an open chat room.
        rooms=[get_open_chat_room(conversation_id), *map(get_user_room, member_ids)],
    )


async def unsend_message(
    session: AsyncSession, conversation_id: UUID, message_id: UUID, *, user_id: UUID, now: datetime
) -> None:
    own_message = select(Message.id).where(
        Message.id == message_id,
        Message.conversation_id == conversation_id,
        Message.sender_id == user_id,
    )
    if await session.scalar(own_message) is None:
        raise NotFoundError(f"user_id={user_id} did not send message_id={message_id}")
    await remove_message(session, message_id, now=now)
