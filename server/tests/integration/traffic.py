"""Fans who write at the same time, and repeat each write until it is acknowledged."""

import asyncio
from dataclasses import dataclass, field
from functools import partial
from itertools import cycle
from random import Random

import httpx
from socketio.exceptions import SocketIOError
from sqlmodel import select

from fanchant.models.likes import Like
from fanchant.models.media import Media, MediaStatus
from fanchant.models.messages import Message
from tests.media.requests import create_upload, put_file
from tests.messages.chat import build_send_payload

RETRY_DELAY_SECONDS = 0.5
MESSAGES_PER_FAN = 8
UPLOADS_PER_FAN = 2


class RetryableAckError(Exception):
    pass


@dataclass
class Writes:
    """Lists, so that a duplicate makes two records differ."""

    # (id, sequence_number)
    messages: list = field(default_factory=list)
    # (user_id, post_id)
    likes: list = field(default_factory=list)
    media_urls: list = field(default_factory=list)

    def __len__(self):
        return len(self.messages) + len(self.likes) + len(self.media_urls)

    def to_sorted(self):
        return Writes(sorted(self.messages), sorted(self.likes), sorted(self.media_urls))


async def read_stored_writes(session):
    messages = await session.exec(select(Message.id, Message.sequence_number))
    likes = await session.exec(select(Like.user_id, Like.post_id))
    media = await session.exec(select(Media.file_url).where(Media.status == MediaStatus.CONFIRMED))
    return Writes(
        messages=[(str(message_id), number) for message_id, number in messages],
        likes=[tuple(like) for like in likes],
        media_urls=list(media),
    ).to_sorted()


class RetryingFan:
    """Moves to the next API process after a connection failure, as a load balancer does."""

    def __init__(self, user, *, api_client, storage_client, api_urls, open_socket, acknowledged):
        self.user = user
        self.api_client = api_client
        self.storage_client = storage_client
        self.api_urls = cycle(api_urls)
        self.open_socket = open_socket
        self.acknowledged = acknowledged
        self.token = api_client.headers["Authorization"].removeprefix("Bearer ")
        self.socket = None

    async def repeat_until_acknowledged(self, send_request):
        while True:
            try:
                return await send_request()
            except (httpx.TransportError, SocketIOError):
                self.api_client.base_url = next(self.api_urls)
                self.socket = None
            except httpx.HTTPStatusError as error:
                if error.response.status_code != 503:
                    raise
            except RetryableAckError:
                pass
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def post_json(self, path, body=None):
        return (await self.api_client.post(path, json=body)).raise_for_status().json()

    async def emit_message(self, payload):
        if self.socket is None:
            self.socket = await self.open_socket(str(self.api_client.base_url), token=self.token)
        ack = await self.socket.call("message:send", payload)
        if "error" in ack:
            assert ack["error"]["code"] in ("rate_limited", "unavailable")
            raise RetryableAckError
        return ack["message"]

    async def send_message(self, conversation_id):
        payload = build_send_payload(conversation_id)
        message = await self.repeat_until_acknowledged(lambda: self.emit_message(payload))
        self.acknowledged.messages.append((message["id"], message["sequenceNumber"]))

    async def like_post(self, post):
        body = {"targetType": "post", "targetId": str(post.id)}
        await self.repeat_until_acknowledged(lambda: self.post_json("/likes", body))
        self.acknowledged.likes.append((self.user.id, post.id))

    async def upload_image(self):
        upload = await self.repeat_until_acknowledged(lambda: create_upload(self.api_client))
        await put_file(self.storage_client, upload)
        path = f"/media/{upload['key']}/confirm"
        media = await self.repeat_until_acknowledged(lambda: self.post_json(path))
        self.acknowledged.media_urls.append(media["url"])

    async def send_writes(self, conversation_id, posts, *, seed):
        """Like each post, send messages and upload images, in an order that depends on seed."""
        writes = [
            *(partial(self.like_post, post) for post in posts),
            *[partial(self.send_message, conversation_id)] * MESSAGES_PER_FAN,
            *[self.upload_image] * UPLOADS_PER_FAN,
        ]
        Random(seed).shuffle(writes)
        for send_write in writes:
            await send_write()
