from uuid import uuid4

from fanchant.models.posts import Post
from tests.requests import list_items


def build_reference(target):
    target_type = "post" if isinstance(target, Post) else "content"
    return {"targetType": target_type, "targetId": str(target.id)}


async def send_like(client, target):
    return await client.post("/likes", json=build_reference(target))


async def send_unlike(client, target):
    return await client.delete("/likes", params=build_reference(target))


async def send_comment(client, target, text="So good", **fields):
    body = {"clientCommentId": uuid4().hex, "text": text, **build_reference(target), **fields}
    return await client.post("/comments", json=body)


async def create_comment(client, target, text="So good", **fields):
    return (await send_comment(client, target, text, **fields)).raise_for_status().json()


async def list_comments(client, target):
    return await list_items(client, "/comments", **build_reference(target))


async def list_notifications(client, **params):
    return await list_items(client, "/notifications", **params)


async def get_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["unreadCount"]
