from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.api.input_limits import LIMITS
from fanchant.features.blocked_terms.service import reject_blocked_terms
from fanchant.features.conversations.errors import GroupAdminRequiredError, GroupFullError
from fanchant.features.conversations.events import queue_update_event
from fanchant.features.conversations.inbox import get_member_ids
from fanchant.features.conversations.invitations import get_invitees, require_follow
from fanchant.features.conversations.membership import leave_conversation, lock_membership
from fanchant.models.messages import Conversation, ConversationKind, ConversationMember


async def lock_own_group(
    session: AsyncSession, conversation_id: UUID, admin_id: UUID
) -> Conversation:
    group, _ = await lock_membership(session, conversation_id, admin_id)
    if group.admin_id != admin_id:
        raise GroupAdminRequiredError(
            f"user_id={admin_id} is not the admin of conversation_id={conversation_id}"
        )
    return group


async def add_members(
    session: AsyncSession,
    conversation_id: UUID,
    user_ids: Collection[UUID],
    *,
    admin_id: UUID,
    now: datetime,
) -> None:
    """Add the users who are not members yet. They see the messages sent from now on."""
    group = await lock_own_group(session, conversation_id, admin_id)
    member_ids = set(await get_member_ids(session, group.id))
    new_user_ids = set(user_ids) - member_ids
    if len(member_ids) + len(new_user_ids) > LIMITS.group_member_count:
        raise GroupFullError(
            f"conversation_id={group.id} would exceed {LIMITS.group_member_count} members"
        )
    for invitee in await get_invitees(session, new_user_ids, inviter_id=admin_id):
        require_follow(invitee)
        session.add(
            ConversationMember(
                conversation_id=group.id,
                user_id=invitee.user_id,
                is_request=not invitee.follows_inviter,
                history_start=group.last_sequence_number,
                last_message_at=now,
                joined_at=now,
            )
        )
    await queue_update_event(session, group.id)


async def create_group(
    session: AsyncSession,
    user_ids: Collection[UUID],
    *,
    name: str | None,
    admin_id: UUID,
    now: datetime,
) -> UUID:
    if name:
        await reject_blocked_terms(session, name)
    group = Conversation(kind=ConversationKind.GROUP, name=name, admin_id=admin_id)
    session.add(group)
    await session.flush()
    session.add(
        ConversationMember(
            conversation_id=group.id, user_id=admin_id, last_message_at=now, joined_at=now
        )
    )
    await add_members(session, group.id, user_ids, admin_id=admin_id, now=now)
    return group.id


async def rename_group(
    session: AsyncSession, conversation_id: UUID, name: str, *, admin_id: UUID
) -> None:
    await reject_blocked_terms(session, name)
    group = await lock_own_group(session, conversation_id, admin_id)
    group.name = name
    await queue_update_event(session, conversation_id)


async def remove_member(
    session: AsyncSession, conversation_id: UUID, user_id: UUID, *, admin_id: UUID
) -> None:
    await lock_own_group(session, conversation_id, admin_id)
    await leave_conversation(session, conversation_id, user_id=user_id)
