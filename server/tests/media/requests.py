from tests.media.files import encode_image

JPEG_BYTES = encode_image()


async def request_upload(client, content=JPEG_BYTES, *, purpose="post", content_type="image/jpeg"):
    body = {"purpose": purpose, "contentType": content_type, "byteCount": len(content)}
    return await client.post("/media/uploads", json=body)


async def create_upload(client, content=JPEG_BYTES, **fields):
    """Return {key, uploadUrl}."""
    return (await request_upload(client, content, **fields)).raise_for_status().json()


async def put_file(client, upload, content=JPEG_BYTES, *, content_type="image/jpeg"):
    headers = {"Content-Type": content_type}
    (await client.put(upload["uploadUrl"], content=content, headers=headers)).raise_for_status()


async def confirm_upload(client, upload):
    return await client.post(f"/media/{upload['key']}/confirm")


async def submit_file(client, content=JPEG_BYTES, *, purpose="post", content_type="image/jpeg"):
    """Create an upload, PUT content, and return the response of its confirmation."""
    upload = await create_upload(client, content, purpose=purpose, content_type=content_type)
    await put_file(client, upload, content, content_type=content_type)
    return await confirm_upload(client, upload)


async def upload_media(client, content=JPEG_BYTES, **fields):
    """Return the MediaOutput of a confirmed upload."""
    return (await submit_file(client, content, **fields)).raise_for_status().json()
