from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.pagination import CursorCodec, Page, build_page
from fanchant.errors import NotFoundError
from fanchant.features.conversations import queries
from fanchant.features.conversations.schemas import (
    ConversationDetail,
    ConversationOutput,
    InboxCounts,
    InboxSection,
)
from fanchant.features.messages.excerpts import build_excerpt
from fanchant.statements import run_statement

CURSOR_CODEC = CursorCodec(tuple[datetime, UUID])


def get_conversation_fields(row: Any) -> dict[str, Any]:
    return {
        **row._mapping,
        "peer": row.peer if row.peer.id else None,
        "last_message": build_excerpt(row.last_message),
    }


async def list_conversations(
    session: AsyncSession, *, viewer_id: UUID, section: InboxSection, cursor: str | None
) -> Page[ConversationOutput]:
    statement = queries.NEXT_PAGE_STATEMENT if cursor else queries.FIRST_PAGE_STATEMENT
    params = {"viewer_id": viewer_id, "is_request": section is InboxSection.REQUESTS}
    if cursor:
        params["cursor_time"], params["cursor_id"] = CURSOR_CODEC.decode(cursor)
    result = await session.exec(statement, params=params)
    return build_page(
        result.all(),
        build_item=lambda row: ConversationOutput.model_validate(get_conversation_fields(row)),
        build_cursor=lambda row: CURSOR_CODEC.encode((row.last_message_at, row.id)),
    )


async def get_conversation(
    session: AsyncSession, conversation_id: UUID, *, viewer_id: UUID
) -> ConversationDetail:
    params = {"conversation_id": conversation_id, "viewer_id": viewer_id}
    row = (await session.exec(queries.DETAIL_STATEMENT, params=params)).first()
    if row is None:
        raise NotFoundError(f"user_id={viewer_id} is not in conversation_id={conversation_id}")
    members = await session.exec(queries.MEMBERS_STATEMENT, params=params)
    return ConversationDetail.model_validate(
        get_conversation_fields(row) | {"members": members.all()}
    )


async def get_member_ids(session: AsyncSession, conversation_id: UUID) -> list[UUID]:
    statement = queries.MEMBER_IDS_STATEMENT
    result = await run_statement(session, statement, conversation_id=conversation_id)
    return list(result.scalars())


async def get_inbox_counts(session: AsyncSession, *, viewer_id: UUID) -> InboxCounts:
    result = await session.exec(queries.COUNTS_STATEMENT, params={"viewer_id": viewer_id})
    return InboxCounts.model_validate(result.one())
