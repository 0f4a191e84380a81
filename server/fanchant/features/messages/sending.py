"""Sending. A text message to an open chat takes three statements here."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from limits import RateLimitItemPerSecond
from sqlalchemy import bindparam, func, or_
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanchant.access.messages import IS_DM_FROZEN, IS_DM_PENDING, is_message_visible
from fanchant.adapters import Adapters
from fanchant.adapters.storage import MediaStorage
from fanchant.database import select_columns
from fanchant.errors import NotFoundError
from fanchant.features.blocked_terms.service import reject_blocked_terms
from fanchant.features.media.objects import build_media_output
from fanchant.features.media.service import attach_media
from fanchant.features.messages import delivery, history
from fanchant.features.messages.errors import (
    ConversationFrozenError,
    MessageAlreadySentError,
    TextOnlyError,
)
from fanchant.features.messages.excerpts import MessageExcerpt, build_excerpt, bundle_excerpt
from fanchant.features.messages.history import CONVERSATION_ID, IS_VIEWER_MEMBER
from fanchant.features.messages.schemas import MessageOutput, SendMessageInput
from fanchant.features.targets.service import get_target_previews, get_visible_target
from fanchant.features.user_summaries.queries import bundle_user_summary
from fanchant.features.user_summaries.schemas import UserSummary
from fanchant.models.media import MediaPurpose
from fanchant.models.messages import Conversation, ConversationKind, ConversationMember, Message
from fanchant.models.users import User
from fanchant.statements import VIEWER_ID, run_statement

MESSAGE_RATE_LIMIT = RateLimitItemPerSecond(1)

STORED_ID_STATEMENT = select(Message.id).where(
    col(Message.sender_id) == VIEWER_ID,
    col(Message.client_message_id) == bindparam("client_message_id"),
)

CONTEXT_STATEMENT = (
    select_columns(
        Conversation.kind,
        bundle_user_summary("sender"),
        func.array(delivery.select_blocker_ids(VIEWER_ID).scalar_subquery()).label("blocker_ids"),
        STORED_ID_STATEMENT.exists().label("is_repeated"),
        IS_DM_FROZEN.label("is_frozen"),
        IS_DM_PENDING.label("is_pending"),
    )
    .join_from(Conversation, User, col(User.id) == VIEWER_ID)
    .outerjoin(ConversationMember, IS_VIEWER_MEMBER)
    .where(
        col(Conversation.id) == CONVERSATION_ID,
        or_(
            col(Conversation.kind) == ConversationKind.ARTIST_OPEN,
            col(ConversationMember.user_id).is_not(None),
        ),
    )
)

QUOTE_STATEMENT = (
    select_columns(bundle_excerpt("quote", Message, User))
    .join_from(Message, User)
    .where(
        col(Message.id) == bindparam("message_id"),
        col(Message.conversation_id) == CONVERSATION_ID,
        is_message_visible(VIEWER_ID),
    )
)

# The row lock lasts until the commit, so messages commit in the order of their numbers.
COUNTER = (
    update(Conversation)
    .where(col(Conversation.id) == bindparam("new_conversation_id"))
    .values(last_sequence_number=Conversation.last_sequence_number + 1)
    .returning(col(Conversation.last_sequence_number))
    .cte("counter")
)

INSERT_STATEMENT = select(
    insert(Message)
    .values({name: bindparam(f"new_{name}") for name in Message.model_fields})
    .values(sequence_number=select(COUNTER.c.last_sequence_number).scalar_subquery())
    .on_conflict_do_nothing(index_elements=["sender_id", "client_message_id"])
    .returning(col(Message.sequence_number))
    .cte("inserted")
    .c.sequence_number
)


@dataclass(frozen=True)
class SendContext:
    body: SendMessageInput
    conversation_kind: ConversationKind
    sender: UserSummary
    blocker_ids: list[UUID]
    # True when body.client_message_id is already stored.
    is_repeated: bool


def build_params(body: SendMessageInput, sender_id: UUID) -> dict[str, object]:
    return {
        "viewer_id": sender_id,
        "conversation_id": body.conversation_id,
        "client_message_id": body.client_message_id,
        "message_id": body.reply_to_message_id,
    }


async def authorize_send(
    session: AsyncSession, body: SendMessageInput, *, sender_id: UUID
) -> SendContext:
    params = build_params(body, sender_id)
    row: Any = (await session.exec(CONTEXT_STATEMENT, params=params)).first()
    if row is None:
        raise NotFoundError(f"user_id={sender_id} is not in conversation_id={body.conversation_id}")
    if row.is_frozen and not row.is_repeated:
        raise ConversationFrozenError(f"conversation_id={body.conversation_id} is frozen")
    is_text_only = row.is_pending or row.kind is ConversationKind.ARTIST_OPEN
    if is_text_only and (body.image_key or body.shared_target):
        raise TextOnlyError(f"conversation_id={body.conversation_id} accepts only text")
    sender = UserSummary.model_validate(row.sender)
    return SendContext(body, row.kind, sender, row.blocker_ids, row.is_repeated)


async def get_stored_message(
    session: AsyncSession, storage: MediaStorage, context: SendContext
) -> MessageOutput:
    body, sender_id = context.body, context.sender.id
    result = await session.exec(STORED_ID_STATEMENT, params=build_params(body, sender_id))
    reader = await history.get_reader(session, body.conversation_id, viewer_id=sender_id)
    try:
        return await history.get_message(session, storage, reader, result.one())
    except NotFoundError as error:
        raise MessageAlreadySentError(
            f"client_message_id={body.client_message_id} is already stored"
        ) from error


async def find_quote(session: AsyncSession, context: SendContext) -> MessageExcerpt | None:
    """Return None for a message that is gone, so that a queued reply to it is still sent."""
    if context.body.reply_to_message_id is None:
        return None
    params = build_params(context.body, context.sender.id)
    row: Any = (await session.exec(QUOTE_STATEMENT, params=params)).first()
    return build_excerpt(row.quote) if row else None


async def create_message(
    session: AsyncSession, storage: MediaStorage, context: SendContext, *, now: datetime
) -> MessageOutput:
    """Store the message, and deliver it after the commit."""
    body, sender_id = context.body, context.sender.id
    is_open_chat = context.conversation_kind is ConversationKind.ARTIST_OPEN
    if is_open_chat and body.text:
        await reject_blocked_terms(session, body.text)

    image = target = target_preview = None
    if body.image_key:
        media = await attach_media(
            session, body.image_key, owner_id=sender_id, purpose=MediaPurpose.MESSAGE
        )
        image = build_media_output(storage, media)
    if body.shared_target:
        target = await get_visible_target(session, body.shared_target, viewer_id=sender_id)
        previews = await get_target_previews(session, [target.id], viewer_id=sender_id)
        target_preview = previews.get(target.id)
    quote = await find_quote(session, context)

    fields = Message(
        conversation_id=body.conversation_id,
        # INSERT_STATEMENT assigns the number.
        sequence_number=0,
        sender_id=sender_id,
        client_message_id=body.client_message_id,
        text=body.text,
        image_key=body.image_key,
        reply_to_message_id=quote.id if quote else None,
        content_item_id=target.content_item_id if target else None,
        post_id=target.post_id if target else None,
        sent_at=now,
    ).model_dump(exclude={"sequence_number"})
    params = {f"new_{name}": value for name, value in fields.items()}
    sequence_number = (await run_statement(session, INSERT_STATEMENT, **params)).scalar()
    if sequence_number is None:
        # A concurrent repetition of this send has committed first.
        return await get_stored_message(session, storage, context)

    message = MessageOutput(
        **fields,
        conversation_kind=context.conversation_kind,
        sequence_number=sequence_number,
        sender=context.sender,
        image=image,
        reply_to=quote,
        shared_target=target_preview,
    )
    if is_open_chat:
        await delivery.deliver_to_open_chat(session, message, context.blocker_ids)
    else:
        await delivery.deliver_to_members(session, message)
    return message


async def send_message(
    session: AsyncSession,
    adapters: Adapters,
    body: SendMessageInput,
    *,
    sender_id: UUID,
    now: datetime,
) -> MessageOutput:
    """Answer a repeated send with the stored message, without counting it against the limit."""
    context = await authorize_send(session, body, sender_id=sender_id)
    if context.is_repeated:
        return await get_stored_message(session, adapters.storage, context)
    await adapters.rate_limiter.enforce(MESSAGE_RATE_LIMIT, f"message:{sender_id}")
    return await create_message(session, adapters.storage, context, now=now)
