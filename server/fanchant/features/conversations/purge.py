from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.conversations.membership import leave_conversation
from fanchant.models.messages import ConversationMember


async def purge_user_rows(session: AsyncSession, user_id: UUID) -> None:
    """Leave every conversation, which gives each of the user's groups a new admin."""
    conversation_ids = await session.exec(
        select(ConversationMember.conversation_id)
        .where(ConversationMember.user_id == user_id)
        # A fixed lock order prevents deadlocks.
        .order_by(col(ConversationMember.conversation_id))
    )
    for conversation_id in conversation_ids.all():
        await leave_conversation(session, conversation_id, user_id=user_id)
    # leave_conversation keeps a DM's row for its next message, which a deleted account never gets.
    await session.exec(delete(ConversationMember).filter_by(user_id=user_id))
