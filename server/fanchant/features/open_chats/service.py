from sqlalchemy import func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.errors import NotFoundError
from fanchant.features.open_chats.schemas import OpenChatOutput
from fanchant.models.artists import Artist
from fanchant.models.messages import Conversation, ConversationKind
from fanchant.statements import run_statement

OPEN_CHAT_ROWS = select(
    func.gen_random_uuid(), literal(ConversationKind.ARTIST_OPEN.value), col(Artist.id)
)
INSERT_STATEMENT = (
    insert(Conversation)
    .from_select(["id", "kind", "artist_id"], OPEN_CHAT_ROWS)
    .on_conflict_do_nothing()
)


async def create_missing_open_chats(session: AsyncSession) -> None:
    """Give every artist an open chat. Call this after inserting artists."""
    await run_statement(session, INSERT_STATEMENT)


async def get_open_chat(session: AsyncSession, artist_id: str) -> OpenChatOutput:
    conversation_id = await session.scalar(
        select(Conversation.id).where(Conversation.artist_id == artist_id)
    )
    if conversation_id is None:
        raise NotFoundError(f"artist_id={artist_id} has no open chat")
    return OpenChatOutput(id=conversation_id, artist_id=artist_id)
