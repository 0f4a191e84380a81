from fanchant.features.bookmarks.purge import purge_user_rows
from tests.factories import create_block, create_content_item, create_post


async def save_target(client, target, target_type="content"):
    body = {"targetType": target_type, "targetId": str(target.id)}
    (await client.post("/bookmarks", json=body)).raise_for_status()


async def get_saved_ids(client, **parameters):
    page = (await client.get("/bookmarks", params=parameters)).raise_for_status().json()
    return [(bookmark["item"] or bookmark["post"])["id"] for bookmark in page["items"]]


async def test_items_and_posts_are_listed_most_recent_first(fan_client, other_fan, session, clock):
    item, post = await create_content_item(session), await create_post(session, other_fan)

    await save_target(fan_client, item)
    clock.advance(seconds=1)
    await save_target(fan_client, post, "post")

    assert await get_saved_ids(fan_client) == [str(post.id), str(item.id)]


async def test_saving_twice_stores_one_bookmark(fan_client, session):
    item = await create_content_item(session)
    await save_target(fan_client, item)

    await save_target(fan_client, item)

    assert await get_saved_ids(fan_client) == [str(item.id)]


async def test_bookmarks_are_private(fan_client, other_fan_client, session):
    await save_target(fan_client, await create_content_item(session))

    assert await get_saved_ids(other_fan_client) == []


async def test_artist_filters_the_list(fan_client, other_fan, session):
    post = await create_post(session, other_fan, artist_ids=["bts"])
    await save_target(fan_client, post, "post")
    await save_target(fan_client, await create_content_item(session, artist_ids=["twice"]))

    assert await get_saved_ids(fan_client, artistId="bts") == [str(post.id)]


async def test_deleted_bookmark_is_not_listed(fan_client, session):
    item = await create_content_item(session)
    await save_target(fan_client, item)

    await fan_client.delete("/bookmarks", params={"targetType": "content", "targetId": item.id})

    assert await get_saved_ids(fan_client) == []


async def test_post_of_a_blocked_author_is_not_listed(fan_client, fan, other_fan, session):
    await save_target(fan_client, await create_post(session, other_fan), "post")

    await create_block(session, fan, other_fan)

    assert await get_saved_ids(fan_client) == []


async def test_purge_deletes_the_bookmarks(fan_client, fan, session):
    await save_target(fan_client, await create_content_item(session))

    await purge_user_rows(session, fan.id)

    assert await get_saved_ids(fan_client) == []
