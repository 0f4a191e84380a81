from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from fanchant.api.dependencies import (
    AppRuntime,
    DatabaseSession,
    Now,
    OptionalViewerId,
    SignedInViewer,
)
from fanchant.api.pagination import Cursor, Page
from fanchant.features.messages import history, removal
from fanchant.features.messages.schemas import MessageOutput

router = APIRouter(prefix="/conversations/{id}/messages", tags=["messages"])


async def get_reader(
    id: UUID, session: DatabaseSession, viewer_id: OptionalViewerId
) -> history.Reader:
    return await history.get_reader(session, id, viewer_id=viewer_id)


ConversationReader = Annotated[history.Reader, Depends(get_reader)]
MessageId = Annotated[UUID, Path(alias="messageId")]


@router.get("")
async def list_messages(
    session: DatabaseSession,
    runtime: AppRuntime,
    reader: ConversationReader,
    cursor: Cursor | None = None,
) -> Page[MessageOutput]:
    """Newest first. Guests may read an open chat."""
    return await history.list_messages(session, runtime.adapters.storage, reader, cursor=cursor)


@router.get("/{messageId}")
async def get_message(
    message_id: MessageId, session: DatabaseSession, runtime: AppRuntime, reader: ConversationReader
) -> MessageOutput:
    """One message, with newly signed image URLs."""
    return await history.get_message(session, runtime.adapters.storage, reader, message_id)


@router.delete("/{messageId}", status_code=204)
async def unsend_message(
    id: UUID, message_id: MessageId, session: DatabaseSession, viewer: SignedInViewer, now: Now
) -> None:
    await removal.unsend_message(session, id, message_id, user_id=viewer.user_id, now=now)
