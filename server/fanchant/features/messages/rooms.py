from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.blocks import has_blocked
from fanchant.models.messages import ConversationMember


def get_open_chat_room(conversation_id: UUID) -> str:
    return f"conversation:{conversation_id}"


def get_member_room(conversation_id: UUID, user_id: UUID) -> str:
    """Return the room of the sockets on which user_id has a DM or group open.

    Events address the rooms of the current members, so a removed member needs no eviction.
    """
    return f"conversation:{conversation_id}:user:{user_id}"


async def get_recipient_ids(
    session: AsyncSession, conversation_id: UUID, *, actor_id: UUID
) -> list[UUID]:
    """Return the members who have not blocked actor_id."""
    user_ids = await session.exec(
        select(ConversationMember.user_id).where(
            ConversationMember.conversation_id == conversation_id,
            ~has_blocked(col(ConversationMember.user_id), actor_id),
        )
    )
    return list(user_ids)
