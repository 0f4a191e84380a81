import pytest

from fanchant.models.content import ContentItem
from tests.factories import count_rows, create_artist, create_content_item
from tests.fixtures.application import NOW
from tests.ingestion.feeds import FEED_URL, create_source

SOURCE_BODY = {"url": FEED_URL, "name": "Sample Wire", "sourceType": "news"}


async def list_names(editor_client, **params):
    response = await editor_client.get("/editor/sources", params=params)
    return [source["name"] for source in response.json()["items"]]


def request_preview(editor_client, **params):
    defaults = {"url": "https://night-owl.example/feed.xml", "sourceType": "news"}
    return editor_client.get("/editor/source-preview", params=defaults | params)


async def test_new_source_is_fetched_at_once(editor_client, adapters):
    await editor_client.post("/editor/sources", json=SOURCE_BODY)

    assert adapters.job_queue.job_names == ["ingest_due_sources"]


async def test_duplicate_address_returns_409(editor_client):
    await editor_client.post("/editor/sources", json=SOURCE_BODY)

    response = await editor_client.post("/editor/sources", json=SOURCE_BODY)

    assert (response.status_code, response.json()["code"]) == (409, "source_exists")


@pytest.mark.parametrize(
    "fields",
    [
        {"url": "javascript:alert(1)"},
        {"name": " "},
        {"sourceType": "editorial"},
        {"timeZone": "Seoul"},
    ],
)
async def test_invalid_field_returns_422(editor_client, fields):
    response = await editor_client.post("/editor/sources", json=SOURCE_BODY | fields)

    assert response.status_code == 422


async def test_unknown_artist_returns_404(editor_client):
    response = await editor_client.post(
        "/editor/sources", json=SOURCE_BODY | {"artistId": "nobody"}
    )

    assert response.status_code == 404


async def test_youtube_source_ignores_engagement_by_default(editor_client):
    url = "https://www.youtube.com/feeds/videos.xml?channel_id=UC1"

    response = await editor_client.post("/editor/sources", json=SOURCE_BODY | {"url": url})

    assert response.json()["ignoresEngagement"] is True


async def test_list_is_alphabetical_in_any_case(editor_client, session):
    for name in ("TWICE", "aespa", "BTS"):
        await create_source(session, f"{name}.example", name=name)

    assert await list_names(editor_client) == ["aespa", "BTS", "TWICE"]


@pytest.mark.parametrize("status", ["pending", "active", "failing", "paused"])
async def test_list_filters_by_status(editor_client, session, status):
    await create_source(session, "a.example", name="pending")
    await create_source(session, "b.example", name="active", last_success_at=NOW)
    await create_source(session, "c.example", name="failing", failure_count=1)
    await create_source(session, "d.example", name="paused", failure_count=1, is_paused=True)

    assert await list_names(editor_client, status=status) == [status]


async def test_search_text_is_literal(editor_client, session):
    await create_source(session, "a.example", name="100% K-pop")
    await create_source(session, "b.example", name="Sample Wire")

    assert await list_names(editor_client, query="%") == ["100% K-pop"]


async def test_source_can_be_paused(editor_client, session):
    source = await create_source(session)

    response = await editor_client.put(
        f"/editor/sources/{source.id}", json=SOURCE_BODY | {"isPaused": True}
    )

    assert response.json()["status"] == "paused"


async def test_saving_a_failing_source_ends_its_backoff(editor_client, session):
    source = await create_source(session, failure_count=9, next_fetch_at=NOW.replace(hour=18))

    response = await editor_client.put(f"/editor/sources/{source.id}", json=SOURCE_BODY)

    assert response.json()["nextFetchAt"] is None


async def test_renaming_a_source_renames_its_items(editor_client, session):
    source = await create_source(session, name="Old name")
    item = await create_content_item(session, source_id=source.id, source_name="Old name")

    await editor_client.put(f"/editor/sources/{source.id}", json=SOURCE_BODY)

    assert (await session.get(ContentItem, item.id)).source_name == "Sample Wire"


async def test_deleting_a_source_keeps_its_items(editor_client, session):
    source = await create_source(session)
    item = await create_content_item(session, source_id=source.id)

    await editor_client.delete(f"/editor/sources/{source.id}")

    assert (await session.get(ContentItem, item.id)).source_id is None


async def test_preview_applies_the_source_settings(editor_client, session):
    await create_artist(session, "mamamoo")

    preview = (await request_preview(editor_client, dropsUntaggedEntries=True)).json()

    assert [entry["artistIds"] for entry in preview["entries"]] == [["mamamoo"]]


async def test_preview_stores_nothing(editor_client, session):
    (await request_preview(editor_client)).raise_for_status()

    assert await count_rows(session, ContentItem) == 0


async def test_preview_of_a_page_returns_the_cause(editor_client):
    response = await request_preview(editor_client, url="https://night-owl.example/about")

    assert (response.status_code, response.json()["code"]) == (422, "source_not_a_feed")
