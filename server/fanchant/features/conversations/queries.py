"""The inbox statements. Each reads the viewer's ConversationMember rows."""

from sqlalchemy import ScalarSelect, bindparam, func, true, tuple_
from sqlalchemy.orm import aliased
from sqlmodel import col, select

from fanchant.access.blocks import has_blocked
from fanchant.access.messages import IS_DM_FROZEN, IS_DM_PENDING, PEER_ID, is_message_visible
from fanchant.access.users import IS_USER_VISIBLE
from fanchant.api.pagination import PAGE_SIZE
from fanchant.database import ColumnSelect, select_columns
from fanchant.features.messages.excerpts import bundle_excerpt
from fanchant.features.messages.history import CONVERSATION_ID
from fanchant.features.user_summaries.queries import bundle_user_summary
from fanchant.models.messages import Conversation, ConversationMember, Message
from fanchant.models.users import User
from fanchant.statements import VIEWER_ID

# The app shows "99+", so counting further would only cost time.
MAXIMUM_BADGE_COUNT = 100
GROUP_AVATAR_COUNT = 2

Peer = aliased(User, name="peer")
Sender = aliased(User, name="sender")
OtherMember = aliased(ConversationMember, name="other_member")

IS_OWN_ROW = col(ConversationMember.user_id) == VIEWER_ID
IS_LISTED = col(ConversationMember.last_message_at).is_not(None) & ~has_blocked(VIEWER_ID, PEER_ID)
IS_IN_HISTORY = (col(Message.conversation_id) == ConversationMember.conversation_id) & (
    is_message_visible(VIEWER_ID, history_start=col(ConversationMember.history_start))
)
IS_SAME_CONVERSATION = col(OtherMember.conversation_id) == ConversationMember.conversation_id


def select_badge_count(statement: ColumnSelect) -> ScalarSelect[int]:
    rows = statement.limit(MAXIMUM_BADGE_COUNT).subquery()
    return select(func.count()).select_from(rows).scalar_subquery()


UNREAD_MESSAGES = select_columns(Message.id).where(
    IS_IN_HISTORY,
    col(Message.sequence_number) > ConversationMember.last_read_sequence_number,
    col(Message.sender_id) != VIEWER_ID,
)
UNREAD_COUNT = select_badge_count(
    UNREAD_MESSAGES.order_by(col(Message.sequence_number)).correlate(ConversationMember)
)

LastMessage = aliased(
    Message,
    select(Message)
    .where(IS_IN_HISTORY)
    .order_by(col(Message.sequence_number).desc())
    .limit(1)
    .correlate(ConversationMember)
    .lateral("last_message"),
)

MEMBER_IDS = select(OtherMember.user_id).where(IS_SAME_CONVERSATION).scalar_subquery()

AVATAR_URLS = (
    select(User.avatar_url)
    .join(OtherMember, col(OtherMember.user_id) == User.id)
    .where(
        IS_SAME_CONVERSATION,
        IS_USER_VISIBLE,
        col(User.id) != VIEWER_ID,
        col(User.avatar_url).is_not(None),
        ~has_blocked(VIEWER_ID, col(User.id)),
    )
    .order_by(col(OtherMember.user_id))
    .limit(GROUP_AVATAR_COUNT)
    .scalar_subquery()
)


OWN_CONVERSATIONS = (
    select_columns(
        Conversation.id,
        Conversation.kind,
        Conversation.name,
        Conversation.admin_id,
        func.array(MEMBER_IDS).label("member_ids"),
        bundle_user_summary("peer", Peer),
        func.array(AVATAR_URLS).label("avatar_urls"),
        ConversationMember.is_request,
        bundle_excerpt("last_message", LastMessage, Sender),
        ConversationMember.last_message_at,
        UNREAD_COUNT.label("unread_count"),
        IS_DM_FROZEN.label("is_frozen"),
        IS_DM_PENDING.label("is_pending"),
    )
    .select_from(ConversationMember)
    .join(Conversation)
    .outerjoin(Peer, col(Peer.id) == ConversationMember.peer_id)
    .outerjoin(LastMessage, true())
    .outerjoin(Sender, col(Sender.id) == LastMessage.sender_id)
    .where(IS_OWN_ROW)
)


INBOX_KEY = (col(ConversationMember.last_message_at), col(ConversationMember.conversation_id))

FIRST_PAGE_STATEMENT = (
    OWN_CONVERSATIONS.where(
        IS_LISTED, col(ConversationMember.is_request) == bindparam("is_request")
    )
    .order_by(*(column.desc() for column in INBOX_KEY))
    .limit(PAGE_SIZE + 1)
)

NEXT_PAGE_STATEMENT = FIRST_PAGE_STATEMENT.where(
    tuple_(*INBOX_KEY) < tuple_(bindparam("cursor_time"), bindparam("cursor_id"))
)

DETAIL_STATEMENT = OWN_CONVERSATIONS.where(
    col(ConversationMember.conversation_id) == CONVERSATION_ID
)

MEMBER_IDS_STATEMENT = select(ConversationMember.user_id).where(
    col(ConversationMember.conversation_id) == CONVERSATION_ID
)

MEMBERS_STATEMENT = (
    select_columns(
        bundle_user_summary("user"),
        ConversationMember.joined_at,
        ConversationMember.last_read_sequence_number,
    )
    .join_from(ConversationMember, User, col(User.id) == ConversationMember.user_id)
    .join(Conversation, col(Conversation.id) == ConversationMember.conversation_id)
    .where(
        col(Conversation.id) == CONVERSATION_ID,
        # An admin must be able to remove a member whom they have blocked.
        ~has_blocked(VIEWER_ID, col(User.id)) | (col(Conversation.admin_id) == VIEWER_ID),
    )
    .order_by(col(ConversationMember.joined_at), col(User.handle))
)

COUNTS_STATEMENT = select_columns(
    select_badge_count(
        UNREAD_MESSAGES.where(
            IS_OWN_ROW,
            ~col(ConversationMember.is_request),
            col(ConversationMember.last_received_sequence_number)
            > ConversationMember.last_read_sequence_number,
        )
    ).label("unread_count"),
    select_badge_count(
        select_columns(ConversationMember.conversation_id).where(
            IS_OWN_ROW, IS_LISTED, col(ConversationMember.is_request)
        )
    ).label("request_count"),
)
