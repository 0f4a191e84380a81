from uuid import uuid4

from sqlmodel import select, update

from fanchant.models.posts import Post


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


async def list_items(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()["items"]


async def list_comments(client, target):
    return await list_items(client, "/comments", **build_reference(target))


async def list_notifications(client, **params):
    return await list_items(client, "/notifications", **params)


async def get_unread_count(client):
    return (await client.get("/notifications/unread-count")).json()["unreadCount"]


async def read_column(session, row, column_name):
    return await session.scalar(select(getattr(type(row), column_name)).filter_by(id=row.id))


async def update_row(session, row, **values):
    await session.exec(update(type(row)).filter_by(id=row.id).values(values))
