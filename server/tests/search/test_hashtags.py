from fanchant.features.search.tasks import count_hashtags
from fanchant.models.content import ContentStatus
from tests.factories import create_content_item
from tests.fixtures.application import NOW
from tests.search.requests import request_search


async def test_prefix_lists_the_most_used_hashtag_first(session, runtime, guest_client):
    await create_content_item(session, hashtags=["comeback", "concert", "live"])
    await create_content_item(session, hashtags=["concert"])
    await count_hashtags(runtime, NOW)

    results = await request_search(guest_client, "#Co")

    assert results["hashtags"] == [
        {"hashtag": "concert", "itemCount": 2},
        {"hashtag": "comeback", "itemCount": 1},
    ]


async def test_underscore_is_not_a_wildcard(session, runtime, guest_client):
    await create_content_item(session, hashtags=["concert"])
    await count_hashtags(runtime, NOW)

    assert (await request_search(guest_client, "_"))["hashtags"] == []


async def test_hashtag_of_a_hidden_item_is_not_popular(session, runtime, guest_client):
    await create_content_item(session, hashtags=["concert"])
    await create_content_item(session, hashtags=["rumor"], status=ContentStatus.HIDDEN)
    await count_hashtags(runtime, NOW)

    response = await guest_client.get("/search/popular-hashtags")

    assert [match["hashtag"] for match in response.json()["items"]] == ["concert"]
