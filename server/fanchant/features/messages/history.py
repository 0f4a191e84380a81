from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Uuid, and_, bindparam, func
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.messages import is_message_visible, select_history_start
from fanchant.adapters.storage import MediaStorage
from fanchant.api.pagination import CursorCodec, Page, build_page
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.media.objects import build_media_output
from fanchant.features.messages.excerpts import build_excerpt, bundle_excerpt
from fanchant.features.messages.schemas import MAXIMUM_SEQUENCE_NUMBER, MessageOutput
from fanchant.features.targets.queries import TARGET_PREVIEW, join_visible_targets
from fanchant.features.user_summaries.queries import bundle_user_summary
from fanchant.models.media import Media, MediaStatus
from fanchant.models.messages import Conversation, ConversationKind, ConversationMember, Message
from fanchant.models.users import User
from fanchant.statements import VIEWER_ID

MESSAGE_PAGE_SIZE = 30
CURSOR_CODEC = CursorCodec(tuple[int])

CONVERSATION_ID = bindparam("conversation_id", type_=Uuid())
HISTORY_START = bindparam("history_start", type_=Integer())

Quoted = aliased(Message, name="quoted")
QuotedSender = aliased(User, name="quoted_sender")

IS_VIEWER_MEMBER = and_(
    col(ConversationMember.conversation_id) == Conversation.id,
    col(ConversationMember.user_id) == VIEWER_ID,
)

READER_STATEMENT = (
    select_columns(
        Conversation.kind,
        select_history_start(VIEWER_ID, CONVERSATION_ID).label("history_start"),
        func.coalesce(ConversationMember.is_request, False).label("is_request"),
    )
    .outerjoin_from(Conversation, ConversationMember, IS_VIEWER_MEMBER)
    .where(col(Conversation.id) == CONVERSATION_ID)
)

VISIBLE_MESSAGES = join_visible_targets(
    select_columns(
        Message.id,
        Message.client_message_id,
        Message.sequence_number,
        bundle_user_summary("sender"),
        Message.text,
        Message.image_key,
        Message.sent_at,
        bundle_excerpt("reply_to", Quoted, QuotedSender),
        Media,
        TARGET_PREVIEW,
    )
    .join_from(Message, User, col(User.id) == Message.sender_id)
    .outerjoin(
        Quoted,
        and_(
            col(Quoted.id) == Message.reply_to_message_id,
            is_message_visible(VIEWER_ID, Quoted, history_start=HISTORY_START),
        ),
    )
    .outerjoin(QuotedSender, col(QuotedSender.id) == Quoted.sender_id)
    .outerjoin(
        Media, and_(col(Media.key) == Message.image_key, col(Media.status) == MediaStatus.CONFIRMED)
    ),
    content_item_id=col(Message.content_item_id),
    post_id=col(Message.post_id),
    viewer_id=VIEWER_ID,
).where(
    col(Message.conversation_id) == CONVERSATION_ID,
    is_message_visible(VIEWER_ID, history_start=HISTORY_START),
)

PAGE_STATEMENT = (
    VISIBLE_MESSAGES.where(col(Message.sequence_number) < bindparam("page_end"))
    .order_by(col(Message.sequence_number).desc())
    .limit(MESSAGE_PAGE_SIZE + 1)
)

MESSAGE_STATEMENT = VISIBLE_MESSAGES.where(col(Message.id) == bindparam("message_id"))


@dataclass(frozen=True)
class Reader:
    """A member of a DM or group, or any viewer of an open chat."""

    conversation_id: UUID
    conversation_kind: ConversationKind
    user_id: UUID | None
    history_start: int
    is_request: bool

    def build_params(self) -> dict[str, Any]:
        return {
            "conversation_id": self.conversation_id,
            "viewer_id": self.user_id,
            "history_start": self.history_start,
        }


async def get_reader(
    session: AsyncSession, conversation_id: UUID, *, viewer_id: UUID | None
) -> Reader:
    """Raise NotFoundError unless viewer_id may read the conversation."""
    params = {"conversation_id": conversation_id, "viewer_id": viewer_id}
    row: Any = (await session.exec(READER_STATEMENT, params=params)).first()
    if row is None or row.history_start is None:
        raise NotFoundError(f"user_id={viewer_id} is not in conversation_id={conversation_id}")
    return Reader(conversation_id, row.kind, viewer_id, row.history_start, row.is_request)


def build_message_output(row: Any, reader: Reader, storage: MediaStorage) -> MessageOutput:
    # A request is text only until its recipient accepts it.
    shows_attachments = not reader.is_request
    return MessageOutput(
        id=row.id,
        conversation_id=reader.conversation_id,
        conversation_kind=reader.conversation_kind,
        client_message_id=row.client_message_id,
        sequence_number=row.sequence_number,
        sender_id=row.sender.id,
        sender=row.sender,
        text=row.text,
        image_key=row.image_key,
        image=build_media_output(storage, row.Media) if row.Media and shows_attachments else None,
        reply_to=build_excerpt(row.reply_to),
        shared_target=row.target if row.target.id and shows_attachments else None,
        sent_at=row.sent_at,
    )


async def list_messages(
    session: AsyncSession, storage: MediaStorage, reader: Reader, *, cursor: str | None
) -> Page[MessageOutput]:
    [page_end] = CURSOR_CODEC.decode(cursor) if cursor else (MAXIMUM_SEQUENCE_NUMBER,)
    params = reader.build_params() | {"page_end": page_end}
    return build_page(
        (await session.exec(PAGE_STATEMENT, params=params)).all(),
        build_item=lambda row: build_message_output(row, reader, storage),
        build_cursor=lambda row: CURSOR_CODEC.encode((row.sequence_number,)),
        page_size=MESSAGE_PAGE_SIZE,
    )


async def get_message(
    session: AsyncSession, storage: MediaStorage, reader: Reader, message_id: UUID
) -> MessageOutput:
    params = reader.build_params() | {"message_id": message_id}
    row = (await session.exec(MESSAGE_STATEMENT, params=params)).first()
    if row is None:
        raise NotFoundError(f"message_id={message_id} is not visible to user_id={reader.user_id}")
    return build_message_output(row, reader, storage)
