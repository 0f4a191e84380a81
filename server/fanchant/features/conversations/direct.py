from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.features.conversations.invitations import Invitee, get_invitees, require_follow
from fanchant.models.messages import Conversation, ConversationKind, ConversationMember
from fanchant.statements import VIEWER_ID, run_statement

INSERT_STATEMENT = insert(Conversation).on_conflict_do_nothing().returning(col(Conversation.id))
OWN_MEMBER_STATEMENT = (
    select(ConversationMember)
    .join(Conversation)
    .where(
        col(Conversation.pair_key) == bindparam("pair_key"),
        col(ConversationMember.user_id) == VIEWER_ID,
    )
)


def build_pair_key(first_user_id: UUID, second_user_id: UUID) -> str:
    return ":".join(sorted([str(first_user_id), str(second_user_id)]))


async def create_missing_dm(
    session: AsyncSession, peer: Invitee, *, user_id: UUID, now: datetime
) -> None:
    pair_key = build_pair_key(user_id, peer.user_id)
    result = await run_statement(
        session, INSERT_STATEMENT, kind=ConversationKind.DM, pair_key=pair_key
    )
    conversation_id = result.scalar()
    if conversation_id is None:
        return
    own_member = ConversationMember(
        conversation_id=conversation_id, user_id=user_id, peer_id=peer.user_id, joined_at=now
    )
    peer_member = ConversationMember(
        conversation_id=conversation_id,
        user_id=peer.user_id,
        peer_id=user_id,
        is_request=not peer.follows_inviter,
        joined_at=now,
    )
    session.add_all([own_member, peer_member])


async def open_dm(session: AsyncSession, *, user_id: UUID, peer_id: UUID, now: datetime) -> UUID:
    """Return the id of the pair's DM. The peer's inbox lists it from its first message."""
    [peer] = await get_invitees(session, [peer_id], inviter_id=user_id)
    await create_missing_dm(session, peer, user_id=user_id, now=now)
    params = {"pair_key": build_pair_key(user_id, peer_id), "viewer_id": user_id}
    member = (await session.exec(OWN_MEMBER_STATEMENT, params=params)).one()
    # A DM that is already in the user's inbox needs no follow.
    if member.last_message_at is None:
        require_follow(peer)
        member.last_message_at = now
    if peer.is_followed:
        member.is_request = False
    await session.flush()
    return member.conversation_id
