from datetime import datetime, timedelta

from sqlmodel import col, delete, select

from fanchant.access.messages import OPEN_CHAT_HISTORY_LENGTH
from fanchant.jobs import PeriodicJob
from fanchant.models.messages import Conversation, Message
from fanchant.runtime import Runtime

# A message that has left the shown history stays this long, so that a late retry is recognized.
OPEN_CHAT_RETENTION = timedelta(days=7)


async def purge_open_chat_history(runtime: Runtime, now: datetime) -> None:
    """Delete the messages that are neither shown nor recent. A report keeps its own snapshot."""
    async with runtime.open_read_session() as session:
        result = await session.exec(
            select(Conversation.id, Conversation.last_sequence_number).where(
                col(Conversation.artist_id).is_not(None),
                Conversation.last_sequence_number > OPEN_CHAT_HISTORY_LENGTH,
            )
        )
        open_chats = result.all()
    for conversation_id, last_sequence_number in open_chats:
        async with runtime.begin_transaction() as session:
            await session.exec(
                delete(Message)
                .where(
                    col(Message.conversation_id) == conversation_id,
                    col(Message.sequence_number) <= last_sequence_number - OPEN_CHAT_HISTORY_LENGTH,
                    col(Message.sent_at) < now - OPEN_CHAT_RETENTION,
                )
                .execution_options(synchronize_session=False)
            )


PERIODIC_JOBS = [PeriodicJob(purge_open_chat_history, timedelta(hours=1))]
