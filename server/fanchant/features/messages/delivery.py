"""Live delivery of a new message. Each recipient gets what history would show them."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Uuid, bindparam, case, exists
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fanchant.access.blocks import has_blocked
from fanchant.access.follows import is_following
from fanchant.access.messages import PEER_ID, is_message_visible
from fanchant.access.posts import is_post_visible
from fanchant.access.viewer import UserIdExpression
from fanchant.features.messages.rooms import get_open_chat_room
from fanchant.features.messages.schemas import MessageOutput
from fanchant.models.likes import TargetType
from fanchant.models.messages import ConversationMember, Message
from fanchant.models.posts import Post
from fanchant.models.relationships import Block
from fanchant.realtime.events import (
    BatchedBroadcast,
    PayloadOverride,
    get_user_room,
    queue_bus_event,
    queue_socket_event,
)

SENDER_ID = bindparam("new_sender_id", type_=Uuid())
MEMBER_ID = col(ConversationMember.user_id)

RECIPIENTS = (
    update(ConversationMember)
    .where(
        col(ConversationMember.conversation_id) == bindparam("new_conversation_id"),
        ~has_blocked(MEMBER_ID, SENDER_ID),
    )
    .values(
        last_message_at=bindparam("new_sent_at"),
        last_received_sequence_number=case(
            (MEMBER_ID == SENDER_ID, ConversationMember.last_received_sequence_number),
            else_=bindparam("new_sequence_number"),
        ),
        # Replying accepts a request, and so does following the peer of a DM.
        is_request=col(ConversationMember.is_request)
        & (MEMBER_ID != SENDER_ID)
        & ~is_following(MEMBER_ID, PEER_ID),
    )
    .returning(MEMBER_ID, col(ConversationMember.is_request), col(ConversationMember.history_start))
    .cte("recipients")
)

RECIPIENTS_STATEMENT = select(
    RECIPIENTS.c.user_id,
    RECIPIENTS.c.is_request,
    exists().where(
        col(Message.id) == bindparam("quote_id"),
        is_message_visible(RECIPIENTS.c.user_id, history_start=RECIPIENTS.c.history_start),
    ),
    exists().where(col(Post.id) == bindparam("post_id"), is_post_visible(RECIPIENTS.c.user_id)),
)


def select_blocker_ids(user_id: UserIdExpression) -> SelectOfScalar[UUID]:
    return select(Block.blocker_id).where(Block.blocked_id == user_id)


def hide_fields(message: MessageOutput, field_names: Iterable[str]) -> MessageOutput:
    return message.model_copy(update=dict.fromkeys(field_names))


async def deliver_to_members(session: AsyncSession, message: MessageOutput) -> None:
    """Move the conversation to the top of each member's inbox, and address all their devices."""
    target = message.shared_target
    post_id = target.id if target and target.target_type is TargetType.POST else None
    params = {
        "new_conversation_id": message.conversation_id,
        "new_sender_id": message.sender_id,
        "new_sequence_number": message.sequence_number,
        "new_sent_at": message.sent_at,
        "quote_id": message.reply_to.id if message.reply_to else None,
        "post_id": post_id,
    }
    recipients = await session.exec(RECIPIENTS_STATEMENT, params=params)

    rooms_by_hidden_fields: dict[frozenset[str], list[str]] = defaultdict(list)
    for user_id, is_request, sees_quote, sees_post in recipients:
        hidden_fields = {"image", "shared_target"} if is_request else set()
        if not sees_quote:
            hidden_fields.add("reply_to")
        if post_id and not sees_post:
            hidden_fields.add("shared_target")
        rooms_by_hidden_fields[frozenset(hidden_fields)].append(get_user_room(user_id))
    for field_names, rooms in rooms_by_hidden_fields.items():
        queue_socket_event(session, "message:new", hide_fields(message, field_names), rooms=rooms)


def build_override(user_ids: Iterable[UUID], message: MessageOutput | None) -> PayloadOverride:
    return PayloadOverride(
        rooms=[get_user_room(user_id) for user_id in user_ids],
        payload=message.model_dump(mode="json") if message else None,
    )


async def deliver_to_open_chat(
    session: AsyncSession, message: MessageOutput, blocker_ids: Iterable[UUID]
) -> None:
    overrides = []
    if message.reply_to:
        quote_blocker_ids = await session.exec(select_blocker_ids(message.reply_to.sender.id))
        overrides.append(build_override(quote_blocker_ids, hide_fields(message, ["reply_to"])))
    overrides.append(build_override(blocker_ids, None))
    broadcast = BatchedBroadcast(
        event_name="message:new",
        batch_event_name="message:batch",
        payload=message.model_dump(mode="json"),
        room=get_open_chat_room(message.conversation_id),
        overrides=overrides,
    )
    queue_bus_event(session, broadcast)
