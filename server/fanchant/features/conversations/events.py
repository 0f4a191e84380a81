from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.conversations.inbox import get_member_ids
from fanchant.features.conversations.schemas import ConversationEvent
from fanchant.models.messages import ConversationMember
from fanchant.realtime.events import get_user_room, queue_socket_event


async def queue_update_event(session: AsyncSession, conversation_id: UUID) -> None:
    """Tell every member to refetch the conversation."""
    user_ids = await get_member_ids(session, conversation_id)
    queue_socket_event(
        session,
        "conversation:updated",
        ConversationEvent(conversation_id=conversation_id),
        rooms=[get_user_room(user_id) for user_id in user_ids],
    )


def queue_removal_event(session: AsyncSession, member: ConversationMember) -> None:
    """Tell the devices of member to erase their copy of the conversation."""
    queue_socket_event(
        session,
        "conversation:removed",
        ConversationEvent(conversation_id=member.conversation_id),
        rooms=[get_user_room(member.user_id)],
    )
