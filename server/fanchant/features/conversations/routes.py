from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from limits import RateLimitItemPerHour

from fanchant.api.dependencies import (
    ActiveViewer,
    DatabaseSession,
    Now,
    SignedInViewer,
    limit_rate,
)
from fanchant.api.pagination import Cursor, Page
from fanchant.features.conversations import groups, inbox, membership, service
from fanchant.features.conversations.schemas import (
    AddGroupMembersInput,
    ConversationDetail,
    ConversationOutput,
    CreateConversationInput,
    InboxCounts,
    InboxSection,
    RenameGroupInput,
)

CREATION_RATE_LIMIT = RateLimitItemPerHour(200)

router = APIRouter(prefix="/conversations", tags=["messages"])


@router.get("")
async def list_conversations(
    session: DatabaseSession,
    viewer: SignedInViewer,
    section: InboxSection = InboxSection.CHATS,
    cursor: Cursor | None = None,
) -> Page[ConversationOutput]:
    return await inbox.list_conversations(
        session, viewer_id=viewer.user_id, section=section, cursor=cursor
    )


@router.post("", status_code=201, dependencies=[limit_rate("conversation", CREATION_RATE_LIMIT)])
async def create_conversation(
    body: CreateConversationInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> ConversationDetail:
    """Create a group, or return the one DM of a pair."""
    user_id = viewer.user_id
    conversation_id = await service.create_conversation(session, body, user_id=user_id, now=now)
    return await inbox.get_conversation(session, conversation_id, viewer_id=user_id)


@router.get("/counts")
async def get_inbox_counts(session: DatabaseSession, viewer: SignedInViewer) -> InboxCounts:
    return await inbox.get_inbox_counts(session, viewer_id=viewer.user_id)


@router.get("/{id}")
async def get_conversation(
    id: UUID, session: DatabaseSession, viewer: SignedInViewer
) -> ConversationDetail:
    return await inbox.get_conversation(session, id, viewer_id=viewer.user_id)


@router.patch("/{id}")
async def rename_group(
    id: UUID, body: RenameGroupInput, session: DatabaseSession, viewer: ActiveViewer
) -> ConversationDetail:
    await groups.rename_group(session, id, body.name, admin_id=viewer.user_id)
    return await inbox.get_conversation(session, id, viewer_id=viewer.user_id)


@router.delete("/{id}", status_code=204)
async def leave_conversation(id: UUID, session: DatabaseSession, viewer: SignedInViewer) -> None:
    """Leave a group, or delete a DM or request for the viewer only."""
    await membership.leave_conversation(session, id, user_id=viewer.user_id)


@router.post("/{id}/accept", status_code=204)
async def accept_message_request(id: UUID, session: DatabaseSession, viewer: ActiveViewer) -> None:
    await membership.accept_request(session, id, user_id=viewer.user_id)


@router.post("/{id}/members")
async def add_group_members(
    id: UUID, body: AddGroupMembersInput, session: DatabaseSession, viewer: ActiveViewer, now: Now
) -> ConversationDetail:
    await groups.add_members(session, id, body.member_ids, admin_id=viewer.user_id, now=now)
    return await inbox.get_conversation(session, id, viewer_id=viewer.user_id)


@router.delete("/{id}/members/{userId}", status_code=204)
async def remove_group_member(
    id: UUID,
    user_id: Annotated[UUID, Path(alias="userId")],
    session: DatabaseSession,
    viewer: ActiveViewer,
) -> None:
    await groups.remove_member(session, id, user_id, admin_id=viewer.user_id)
