from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    SQLColumnExpression,
    Uuid,
    and_,
    case,
    exists,
    or_,
    select,
    type_coerce,
)
from sqlalchemy.orm import aliased
from sqlmodel import col

from fanchant.access.blocks import has_block_between, has_blocked
from fanchant.access.follows import is_following
from fanchant.access.viewer import UserIdExpression
from fanchant.models.messages import Conversation, ConversationKind, ConversationMember, Message
from fanchant.models.users import User

OPEN_CHAT_HISTORY_LENGTH = 500


def select_history_start(
    viewer_id: UserIdExpression, conversation_id: SQLColumnExpression[UUID]
) -> ScalarSelect[int]:
    """Select the sequence number after which viewer_id may read; null without access."""
    conversation, member = aliased(Conversation), aliased(ConversationMember)
    is_open_chat = col(conversation.kind) == ConversationKind.ARTIST_OPEN
    open_chat_start = col(conversation.last_sequence_number) - OPEN_CHAT_HISTORY_LENGTH
    return (
        select(case((is_open_chat, open_chat_start), else_=col(member.history_start)))
        .select_from(conversation)
        .outerjoin(
            member,
            and_(col(member.conversation_id) == conversation.id, col(member.user_id) == viewer_id),
        )
        .where(col(conversation.id) == conversation_id)
        .correlate_except(conversation, member)
        .scalar_subquery()
    )


def is_message_visible(
    viewer_id: UserIdExpression,
    message: type[Message] = Message,
    *,
    history_start: SQLColumnExpression[int] | None = None,
) -> ColumnElement[bool]:
    """Match the messages that viewer_id may read, quote and report.

    A statement that already has the viewer's history_start passes it, to bound its index scan.
    """
    if history_start is None:
        history_start = select_history_start(viewer_id, col(message.conversation_id))
    return and_(
        col(message.sequence_number) > history_start,
        col(message.removed_at).is_(None),
        ~has_blocked(viewer_id, col(message.sender_id)),
    )


# Null in a group, where it matches no block or follow.
PEER_ID = type_coerce(ConversationMember.peer_id, Uuid())

PeerAccount = aliased(User, name="peer_account")
PeerMember = aliased(ConversationMember, name="peer_member")

# Matches a ConversationMember whose DM accepts no further message.
IS_DM_FROZEN = or_(
    has_block_between(col(ConversationMember.user_id), PEER_ID),
    exists()
    .where(
        col(PeerAccount.id) == ConversationMember.peer_id, col(PeerAccount.deleted_at).is_not(None)
    )
    .correlate_except(PeerAccount),
)

# Matches a ConversationMember whose DM would arrive under the peer's Requests.
IS_DM_PENDING = (
    exists()
    .where(
        col(PeerMember.conversation_id) == ConversationMember.conversation_id,
        col(PeerMember.user_id) == ConversationMember.peer_id,
        col(PeerMember.is_request),
        ~is_following(col(PeerMember.user_id), col(ConversationMember.user_id)),
    )
    .correlate_except(PeerMember)
)
