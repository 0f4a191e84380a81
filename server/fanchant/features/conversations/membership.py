"""Accepting and leaving a DM or group."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.users import IS_USER_VISIBLE
from fanchant.errors import NotFoundError
from fanchant.features.conversations.events import queue_removal_event, queue_update_event
from fanchant.features.messages.history import CONVERSATION_ID
from fanchant.models.messages import Conversation, ConversationKind, ConversationMember
from fanchant.models.users import User
from fanchant.statements import VIEWER_ID

LOCK_STATEMENT = select(Conversation).filter_by(id=CONVERSATION_ID).with_for_update()
OWN_MEMBER_STATEMENT = select(ConversationMember).filter_by(
    conversation_id=CONVERSATION_ID, user_id=VIEWER_ID
)


async def lock_membership(
    session: AsyncSession, conversation_id: UUID, user_id: UUID
) -> tuple[Conversation, ConversationMember]:
    """Lock the conversation against sends and membership changes, then read the member."""
    params = {"conversation_id": conversation_id, "viewer_id": user_id}
    conversation = await session.scalar(LOCK_STATEMENT, params)
    member = await session.scalar(OWN_MEMBER_STATEMENT, params)
    if conversation is None or member is None:
        raise NotFoundError(f"user_id={user_id} is not in conversation_id={conversation_id}")
    return conversation, member


async def accept_request(session: AsyncSession, conversation_id: UUID, *, user_id: UUID) -> None:
    _, member = await lock_membership(session, conversation_id, user_id)
    member.is_request = False
    await queue_update_event(session, conversation_id)


async def find_successor_id(session: AsyncSession, conversation_id: UUID) -> UUID | None:
    """Return the longest-standing member, preferring those who have accepted the group."""
    result = await session.exec(
        select(ConversationMember.user_id)
        .join(User, col(User.id) == ConversationMember.user_id)
        .where(ConversationMember.conversation_id == conversation_id, IS_USER_VISIBLE)
        .order_by(col(ConversationMember.is_request), col(ConversationMember.joined_at))
        .limit(1)
    )
    return result.first()


async def leave_conversation(
    session: AsyncSession, conversation_id: UUID, *, user_id: UUID
) -> None:
    """Leave a group, or clear a DM for this user only; its next message lists it again."""
    conversation, member = await lock_membership(session, conversation_id, user_id)
    queue_removal_event(session, member)
    if conversation.kind is ConversationKind.DM:
        member.history_start = conversation.last_sequence_number
        member.last_received_sequence_number = 0
        member.last_message_at = None
        return
    await session.delete(member)
    if conversation.admin_id == user_id:
        conversation.admin_id = await find_successor_id(session, conversation_id)
    await queue_update_event(session, conversation_id)
