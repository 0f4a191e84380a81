from limits import RateLimitItemPerMinute

from fanchant.access.viewer import require_active_account
from fanchant.features.messages import activity, history, sending
from fanchant.features.messages.rooms import get_member_room, get_open_chat_room
from fanchant.features.messages.schemas import (
    ConversationRoomInput,
    MarkMessagesReadInput,
    MessageReadEvent,
    MessageRemovedEvent,
    SendMessageAck,
    SendMessageInput,
    TypingEvent,
)
from fanchant.models.messages import ConversationKind
from fanchant.realtime.server import SocketContext, SocketHandler

TYPING_RATE_LIMIT = RateLimitItemPerMinute(60)


async def send_message(context: SocketContext, body: SendMessageInput) -> SendMessageAck:
    adapters = context.runtime.adapters
    async with context.runtime.begin_transaction() as session:
        viewer = await context.get_viewer(session)
        require_active_account(viewer)
        message = await sending.send_message(
            session, adapters, body, sender_id=viewer.user_id, now=adapters.get_now()
        )
    return SendMessageAck(message=message)


async def mark_messages_read(context: SocketContext, body: MarkMessagesReadInput) -> None:
    async with context.runtime.begin_transaction() as session:
        viewer = await context.get_viewer(session)
        await activity.mark_messages_read(
            session, body.conversation_id, body.sequence_number, user_id=viewer.user_id
        )


async def announce_typing(context: SocketContext, body: ConversationRoomInput) -> None:
    rate_limiter = context.runtime.adapters.rate_limiter
    async with context.runtime.begin_transaction() as session:
        viewer = await context.get_viewer(session)
        require_active_account(viewer)
        await rate_limiter.enforce(TYPING_RATE_LIMIT, f"typing:{viewer.user_id}")
        await activity.announce_typing(session, body.conversation_id, user_id=viewer.user_id)


async def join_conversation(context: SocketContext, body: ConversationRoomInput) -> None:
    async with context.runtime.open_read_session() as session:
        reader = await history.get_reader(session, body.conversation_id, viewer_id=context.user_id)
    if context.user_id and reader.conversation_kind is not ConversationKind.ARTIST_OPEN:
        room = get_member_room(body.conversation_id, context.user_id)
    else:
        room = get_open_chat_room(body.conversation_id)
    # The socket may have ended during the query.
    if context.is_connected():
        await context.server.enter_room(context.socket_id, room)


async def leave_conversation(context: SocketContext, body: ConversationRoomInput) -> None:
    """Undo conversation:join. The user stays a member."""
    await context.server.leave_room(context.socket_id, get_open_chat_room(body.conversation_id))
    if context.user_id:
        room = get_member_room(body.conversation_id, context.user_id)
        await context.server.leave_room(context.socket_id, room)


HANDLERS = [
    SocketHandler("message:send", SendMessageInput, send_message),
    SocketHandler("message:read", MarkMessagesReadInput, mark_messages_read),
    SocketHandler("conversation:typing", ConversationRoomInput, announce_typing),
    SocketHandler("conversation:join", ConversationRoomInput, join_conversation),
    SocketHandler("conversation:leave", ConversationRoomInput, leave_conversation),
]

PAYLOAD_MODELS = [
    ConversationRoomInput,
    MarkMessagesReadInput,
    MessageReadEvent,
    MessageRemovedEvent,
    SendMessageAck,
    SendMessageInput,
    TypingEvent,
]
