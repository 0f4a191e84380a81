from uuid import uuid4

from tests.media.requests import confirm_upload, create_upload, put_file


async def request_post(client, uploads, **fields):
    body = {
        "clientPostId": uuid4().hex,
        "caption": "Encore night",
        "artistIds": ["twice"],
        "mediaKeys": [upload["key"] for upload in uploads],
    }
    return await client.post("/posts", json=body | fields)


async def start_post(client, image_count=1, **fields):
    """Return an uploading post and its uploads."""
    uploads = [await create_upload(client) for _ in range(image_count)]
    return (await request_post(client, uploads, **fields)).raise_for_status().json(), uploads


async def send_files(client, uploads):
    for upload in uploads:
        await put_file(client, upload)
        (await confirm_upload(client, upload)).raise_for_status()


async def fetch_post(client, post):
    return (await client.get(f"/posts/{post['id']}")).raise_for_status().json()


async def publish_post(client, image_count=1, **fields):
    post, uploads = await start_post(client, image_count, **fields)
    await send_files(client, uploads)
    return await fetch_post(client, post)


async def list_captions(client, **params):
    """Return the captions of every page."""
    page = (await client.get("/posts", params=params)).raise_for_status().json()
    captions = [post["caption"] for post in page["items"]]
    if page["nextCursor"]:
        captions += await list_captions(client, **params | {"cursor": page["nextCursor"]})
    return captions
