"""Arranges conversations and messages through the real services, and reads them over HTTP."""

from uuid import UUID, uuid4

from sqlmodel import update

from fanchant.features.conversations.direct import open_dm
from fanchant.features.conversations.groups import create_group
from fanchant.features.messages.schemas import SendMessageInput
from fanchant.features.messages.sending import authorize_send, create_message
from fanchant.features.open_chats.service import create_missing_open_chats, get_open_chat
from fanchant.models.media import Media, MediaFileKind, MediaPurpose, MediaStatus
from fanchant.models.messages import Conversation, Message
from fanchant.models.relationships import Follow
from tests.factories import create_missing_artists, create_user, insert_row
from tests.fixtures.application import NOW
from tests.fixtures.sockets import wait_until


async def create_mutual_follows(session, user, other_user):
    for follower, followee in [(user, other_user), (other_user, user)]:
        await session.merge(
            Follow(follower_id=follower.id, followee_id=followee.id, created_at=NOW)
        )
    await session.flush()


async def create_mutual(session, user):
    mutual = await create_user(session)
    await create_mutual_follows(session, user, mutual)
    return mutual


async def create_dm(runtime, user, peer):
    async with runtime.begin_transaction() as session:
        await create_mutual_follows(session, user, peer)
        return str(await open_dm(session, user_id=user.id, peer_id=peer.id, now=NOW))


async def create_group_chat(runtime, admin, members):
    async with runtime.begin_transaction() as session:
        for member in members:
            await create_mutual_follows(session, admin, member)
        user_ids = [member.id for member in members]
        return str(await create_group(session, user_ids, name="Crew", admin_id=admin.id, now=NOW))


async def create_open_chat(session):
    await create_missing_artists(session, ["twice"])
    await create_missing_open_chats(session)
    return str((await get_open_chat(session, "twice")).id)


async def create_image(session, owner, purpose=MediaPurpose.MESSAGE):
    media = Media(
        owner_id=owner.id,
        purpose=purpose,
        kind=MediaFileKind.IMAGE,
        status=MediaStatus.CONFIRMED,
        content_type="image/jpeg",
        byte_count=1,
        created_at=NOW,
    )
    return await insert_row(session, media)


def build_send_payload(conversation_id, text="Hello", **fields):
    return {
        "conversationId": conversation_id,
        "clientMessageId": uuid4().hex,
        "text": text,
    } | fields


async def store_message(runtime, sender, conversation_id, text="Hello", **fields):
    """Send a message without the rate limit."""
    body = SendMessageInput.model_validate(build_send_payload(conversation_id, text, **fields))
    adapters = runtime.adapters
    async with runtime.begin_transaction() as session:
        context = await authorize_send(session, body, sender_id=sender.id)
        return await create_message(session, adapters.storage, context, now=adapters.get_now())


async def insert_history(session, sender, conversation_id, message_count):
    """Fill an empty conversation with messages whose text is their sequence number."""
    messages = [
        Message(
            conversation_id=UUID(conversation_id),
            sequence_number=number,
            sender_id=sender.id,
            client_message_id=uuid4().hex,
            text=str(number),
            sent_at=NOW,
        )
        for number in range(1, message_count + 1)
    ]
    session.add_all(messages)
    await session.exec(
        update(Conversation)
        .where(Conversation.id == UUID(conversation_id))
        .values(last_sequence_number=message_count)
    )


async def send_message(socket, conversation_id, text="Hello", **fields):
    return await socket.call("message:send", build_send_payload(conversation_id, text, **fields))


async def join_room(socket, conversation_id):
    return await socket.call("conversation:join", {"conversationId": conversation_id})


async def wait_for_messages(socket, count=1):
    """Return the messages of both event types, in the order of their sequence numbers."""

    def get_received_messages():
        batches = socket.payloads_by_event["message:batch"]
        batched_messages = [message for batch in batches for message in batch]
        return socket.payloads_by_event["message:new"] + batched_messages

    await wait_until(lambda: len(get_received_messages()) >= count)
    return sorted(get_received_messages(), key=lambda message: message["sequenceNumber"])


def get_texts(messages):
    return [message["text"] for message in messages]


async def get_history(client, conversation_id):
    """Return every page, newest first."""
    messages, params = [], {}
    while True:
        response = await client.get(f"/conversations/{conversation_id}/messages", params=params)
        page = response.raise_for_status().json()
        messages += page["items"]
        if page["nextCursor"] is None:
            return messages
        params = {"cursor": page["nextCursor"]}


async def get_inbox(client, section="chats"):
    response = await client.get("/conversations", params={"section": section})
    return response.raise_for_status().json()["items"]


async def get_counts(client):
    return (await client.get("/conversations/counts")).raise_for_status().json()


async def get_detail(client, conversation_id):
    return (await client.get(f"/conversations/{conversation_id}")).raise_for_status().json()


async def post_conversation(client, kind, members, **fields):
    member_ids = [str(member.id) for member in members]
    return await client.post(
        "/conversations", json={"kind": kind, "memberIds": member_ids} | fields
    )
